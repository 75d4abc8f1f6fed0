// The entry point of the browser preview.
import { browserLocalPersistence } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { createRoot } from 'react-dom/client';
import { languageSchema } from '@kervan/domain/language';
import { App } from '../../App';
import { devStack, testStack } from '../stack/stacks';
import { devActions, SOFIA } from '../standIns/devActions';
import { emulatedBackend } from '../standIns/emulatedBackend';
import { createStandIns } from '../standIns/standIns';
import { browserImagePicker } from './browserImagePicker';

const stack =
  Number(window.location.port) === testStack.ports.preview
    ? testStack
    : devStack;

const services = {
  ...createStandIns(),
  backend: emulatedBackend(stack, browserLocalPersistence),
  phoneLanguage: languageSchema
    .catch('en')
    .parse(navigator.language.slice(0, 2)),
};
services.location.standAt(SOFIA);
// The app itself switches Firestore back on when the connection returns.
services.connection.watch(
  online => online || disableNetwork(services.backend.db),
);

function rootAt(id: string) {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`The page has no #${id}.`);
  }
  return createRoot(element);
}

rootAt('phone').render(
  <App services={{ ...services, imagePicker: browserImagePicker }} />,
);
rootAt('controls').render(
  <>
    <strong>Stand-ins for the road</strong>
    {Object.entries(devActions(services)).map(([label, act]) => (
      <button key={label} onClick={act}>
        {label}
      </button>
    ))}
  </>,
);
