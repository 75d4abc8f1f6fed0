/* eslint-env jest */
// The libraries' own mocks for their native code.
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Firestore's phone build and axios both speak XMLHttpRequest.
global.XMLHttpRequest = class extends require('xhr2') {
  // Firestore's GET requests have an empty body, of which xhr2 would warn.
  send(body) {
    super.send(body || null);
  }
};
