// Mocks that the libraries publish.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The backend.
jest.mock('firebase/auth', () => require('../standIns/auth'));
jest.mock('../../../app/src/services/backend/callFunction', () => require('../standIns/functions'));
jest.mock('../../../app/src/services/firestore/database', () => require('../standIns/firestore'));
jest.mock('../../../app/src/services/firestore/reads', () => require('../standIns/firestore'));
jest.mock('../../../app/src/services/firestore/writes', () => require('../standIns/firestore'));
jest.mock('../../../app/src/services/crashes/crashReporting');

// The device.
jest.mock('@react-native-community/netinfo', () => require('../standIns/netInfo'));
jest.mock('expo-file-system', () => require('../standIns/fileSystem'));
jest.mock('expo-notifications', () => require('../standIns/notifications'));
jest.mock('expo-print', () => require('../standIns/print'));
jest.mock('expo-secure-store', () => require('../standIns/secureStore'));
jest.mock('expo-sqlite', () => require('../standIns/sqlite'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({ createURL: () => 'entretempo://' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'pt' }],
  getCalendars: () => [{ timeZone: 'America/Sao_Paulo' }],
}));
