// The app's whole component tree, with stand-ins for the device, on the emulators.
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import type { Fix } from '@kervan/domain/geo';
import type { Language } from '@kervan/domain/language';
import { App } from '../../App';
import { TEST_PASSWORD, type Login } from '../../dev/samples/logins';
import { emulatedBackend } from '../../dev/standIns/emulatedBackend';
import { createStandIns } from '../../dev/standIns/standIns';
import type { Backend } from '../../src/shared/services/backend';
import { phonePersistence } from '../../src/shared/services/phonePersistence';
import { storage } from '../../src/shared/services/storage';
import { useSession } from '../../src/store/session';
import { useToast } from '../../src/store/toast';
import { Radio, type Reception } from './Radio';

/** The stand-ins of the phone under test, new for each test. */
export let phone = createStandIns();
const realNow = Date.now;
let radio = new Radio();
let backend: Backend | null = null;

export async function launch({
  as,
  language = 'en',
}: { as?: Login; language?: Language } = {}): Promise<Backend> {
  backend = emulatedBackend(await radio.open(), phonePersistence);
  if (as) {
    await signInWithEmailAndPassword(backend.auth, as.email, TEST_PASSWORD);
  }
  render(
    <App
      services={{
        ...phone,
        backend,

        phoneLanguage: language,
      }}
    />,
  );
  await screen.findAllByRole('button');
  if (as) {
    await waitFor(() => expect(useSession.getState().driver?.id).toBe(as.id));
  }
  return backend;
}

/** Ends the app as the system would. What it stored stays on the phone. */
export async function kill(): Promise<void> {
  if (backend) {
    cleanup();
    radio.close();
    await deleteApp(backend.auth.app);
    useToast.setState({ message: null });
    backend = null;
  }
}

export async function relaunch(): Promise<void> {
  await kill();
  await launch();
}

export function setReception(reception: Reception): Promise<void> {
  radio.set(reception);
  return act(async () => phone.connection.setOnline(reception !== 'airplane'));
}

/** Gives the app these fixes, once it is listening. */
export async function drive(fixes: Fix[]): Promise<void> {
  await waitFor(() => expect(phone.location.watched).toBe(true));
  await act(async () => fixes.forEach(fix => phone.location.moveTo(fix)));
}

/** Puts the phone's clock ahead of the server's, or behind it, for the rest of the test. */
export function shiftClock(by: number): void {
  Date.now = () => realNow() + by;
}

/** Presses the control with that name, once it is there. */
export async function tap(name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(
    /^(button|radio|switch|checkbox|tab|link)$/,
    {
      name,
    },
  );
  if (control.props.accessibilityState?.selected === undefined) {
    await userEvent.press(control);
  } else {
    // A tab. If a slow render held the finger down, it would take that for a long press.
    await act(async () => fireEvent.press(control));
  }
}

/** Replaces the text of the field with that label. */
export async function fill(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

beforeEach(async () => {
  await storage.clear();
  phone = createStandIns();
  radio = new Radio();
});

afterEach(async () => {
  await kill();
  Date.now = realNow;
});
