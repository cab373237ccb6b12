import Constants from 'expo-constants';
import { Platform, Share } from 'react-native';
import { DateTimePicker } from './DateTimePicker';
import { hasMapboxToken, MapboxView } from './MapboxView';
import { SignaturePad } from './SignaturePad';
import { reportCrash } from './crashReporting';
import { files } from './files';
import { location } from './location';
import { notifications } from './notifications';
import { secureStore } from './secureStore';

const { apiUrl } = Constants.expoConfig.extra;
if (!apiUrl) throw new Error('API_URL was not set when this app was built');

/** @type {import('./currentDevice').Device} */
export const phoneDevice = {
  apiUrl,
  deviceName: Constants.deviceName || Platform.OS,
  secureStore,
  files,
  location,
  notifications,
  openSocket: (url, token) => new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } }),
  shareText: (message) => Share.share({ message }),
  reportCrash,
  MapView: hasMapboxToken ? MapboxView : null,
  DateTimePicker,
  SignaturePad,
};
