import { TestLogins } from '../TestLogins';
import { CoastlineMap } from './CoastlineMap';
import { DateTimePicker } from './DateTimePicker';
import { SignaturePad } from './SignaturePad';
import { files } from './files';
import { location } from './location';
import { notifications } from './notifications';

/**
 * Stand-ins for the adapters that a browser lacks. The browser tests set `apiUrl` and `hidesMap` in localStorage.
 * @type {import('../../src/device/currentDevice').Device}
 */
export const browserDevice = {
  apiUrl: localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL,
  deviceName: 'Browser preview',
  secureStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  files,
  location,
  notifications,
  openSocket: (url, token) => new WebSocket(url, ['bearer', token]),
  shareText: (text) => navigator.clipboard.writeText(text),
  reportCrash: (error) => reportError(error),
  MapView: localStorage.getItem('hidesMap') ? null : CoastlineMap,
  DateTimePicker,
  SignaturePad,
  SignInAccessory: TestLogins,
};
