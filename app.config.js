const { version } = require('./package.json');

const INK = '#0B0D10';
const BRAND = '#F26B1D';
const APPLICATION_ID = 'com.haulyard.app';
const CAMERA_TEXT =
  'Haulyard uses the camera to photograph documents, deliveries, number plates and containers.';
const LOCATION_TEXT =
  'Haulyard shares your location with the shipper and your fleet from the start of a trip until delivery.';

module.exports = {
  name: 'Haulyard',
  slug: 'haulyard',
  scheme: 'haulyard',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: BRAND },
    // Android schedules the location task as a persisted job, which needs this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 120, backgroundColor: INK },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_TEXT, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Haulyard lets you attach a photo that you have already taken.',
        cameraPermission: CAMERA_TEXT,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_TEXT,
        locationAlwaysAndWhenInUsePermission: LOCATION_TEXT,
        locationAlwaysPermission: LOCATION_TEXT,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    ...(process.env.SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    apiUrl: process.env.API_URL,
    mapboxToken: process.env.MAPBOX_TOKEN,
    sentryDsn: process.env.SENTRY_DSN,
  },
};
