// The two local deployments. Each has its own ports, so that tests can run
// while `npm run dev` does.
import { FUNCTIONS_REGION } from '@kervan/domain/call';
import devConfig from '../../firebase.dev.json';
import testConfig from '../../firebase.test.json';

export const LOOPBACK = '127.0.0.1';

function emulatorPorts({ emulators }: typeof devConfig) {
  return {
    auth: emulators.auth.port,
    firestore: emulators.firestore.port,
    functions: emulators.functions.port,
  };
}

export const devStack = {
  projectId: 'demo-kervan',
  config: 'firebase.dev.json',
  ports: {
    ...emulatorPorts(devConfig),
    smtp: 2525,
    inbox: 2580,
    cameras: 2590,
    preview: 5173,
  },
};
export type Stack = typeof devStack;

export const testStack: Stack = {
  projectId: 'demo-kervan-test',
  config: 'firebase.test.json',
  ports: {
    ...emulatorPorts(testConfig),
    smtp: 12525,
    inbox: 12580,
    cameras: 12590,
    preview: 15173,
  },
};

export function addressOf(stack: Stack, server: keyof Stack['ports']): string {
  return `http://${LOOPBACK}:${stack.ports[server]}`;
}

export function functionsUrlOf(stack: Stack): string {
  return `${addressOf(stack, 'functions')}/${stack.projectId}/${FUNCTIONS_REGION}`;
}
