import { createFakeSocketServer } from './fakeSocketServer';

/** @returns {import('../../src/device/currentDevice').Device} */
export function createFakeDevice(overrides) {
  const secrets = new Map();
  return {
    apiUrl: 'http://api.test',
    deviceName: 'Test phone',
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => secrets.set(key, value),
      removeItem: async (key) => secrets.delete(key),
    },
    files: {
      keepFile: async (uri) => `kept-${uri}`,
      getKeptUri: (name) => name,
      deleteKeptFile: jest.fn(),
      getByteCount: async () => 1,
      toFormPart: async (uri) => uri,
      shareFile: jest.fn(),
    },
    location: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => {}),
      switchOn: jest.fn(async () => {}),
      startUpdates: jest.fn(async () => {}),
      stopUpdates: jest.fn(async () => {}),
      findRecentPosition: async () => null,
    },
    notifications: {
      getPermission: async () => 'granted',
      enableAlerts: jest.fn(async () => {}),
      presentAlert: jest.fn(async () => {}),
      dismissAlerts: jest.fn(async () => {}),
      subscribeToTaps: () => () => {},
    },
    openSocket: createFakeSocketServer().openSocket,
    shareText: jest.fn(),
    reportCrash: jest.fn(),
    MapView: null,
    DateTimePicker: () => null,
    SignaturePad: () => null,
    ...overrides,
  };
}
