// The entry point of release builds. Debug builds start from dev/phone.
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { backendSettings } from './src/device/config';
import { deviceServices } from './src/device/deviceServices';
import { registerNotificationTasks } from './src/device/notifications';
import { connectBackend } from './src/shared/services/backend';
import { phonePersistence } from './src/shared/services/phonePersistence';

const services = deviceServices(
  connectBackend(backendSettings(), phonePersistence),
);

registerNotificationTasks();
AppRegistry.registerComponent(name, () => () => <App services={services} />);
