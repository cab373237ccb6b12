import AsyncStorage from '@react-native-async-storage/async-storage';
import '../../src/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `haulyard:/${path}`,
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));

beforeEach(() => AsyncStorage.clear());
