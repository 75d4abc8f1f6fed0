import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

// A function's first call starts a process in the emulator.
configure({ asyncUtilTimeout: 30_000 });

// Firestore would log each time that a test cuts its connection.
setLogLevel('silent');

const ONLY_UNDER_JEST = [
  // The server's answers arrive when they will, not inside act().
  'act(...)',
  // Jest loads the swipeable's compiled build, in which Babel misses worklets. Metro loads its source.
  'are worklets and some are not',
];
const logError = console.error;
console.error = (message, ...details) => {
  if (!ONLY_UNDER_JEST.some(text => String(message).includes(text))) {
    logError(message, ...details);
  }
};
