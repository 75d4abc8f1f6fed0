import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

// A function's first call starts a process in the emulator.
configure({ asyncUtilTimeout: 30_000 });

// Firestore would log each time that a test cuts its connection.
setLogLevel('silent');

// The server's answers arrive when they will, not inside act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('act(...)')) {
    logError(message, ...details);
  }
};
