// The entry point of debug builds: the real device, on the local emulators.
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { deviceServices } from '../../src/device/deviceServices';
import { registerNotificationTasks } from '../../src/device/notifications';
import { phonePersistence } from '../../src/shared/services/phonePersistence';
import { devStack } from '../stack/stacks';
import { emulatedBackend } from '../standIns/emulatedBackend';
import { FakeBilling } from '../standIns/FakeBilling';
import { FakePush } from '../standIns/FakePush';

const device = deviceServices(emulatedBackend(devStack, phonePersistence));
const services = {
  ...device,
  billing: new FakeBilling(),
  push: new FakePush(device.push.show),
};

registerNotificationTasks();
AppRegistry.registerComponent(name, () => () => <App services={services} />);
