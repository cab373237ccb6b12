const { version } = require('./package.json');

const INK = '#0B0D10';
const BRAND = '#F26B1D';
const APPLICATION_ID = 'com.haulyard.app';
const PERMISSION_TEXTS = {
  en: {
    camera:
      'Haulyard uses the camera to photograph documents, deliveries, number plates, containers and drivers at a gate.',
    photos: 'Haulyard lets you attach a photo that you have already taken.',
    location:
      'Haulyard shares your location with the shipper and your fleet from the start of a trip until delivery.',
  },
  hi: {
    camera: 'Haulyard कैमरे से काग़ज़ात, डिलीवरी, नंबर प्लेट, कंटेनर और गेट पर ड्राइवर की फ़ोटो लेता है।',
    photos: 'Haulyard में आप पहले से खींची हुई फ़ोटो जोड़ सकते हैं।',
    location: 'ट्रिप शुरू होने से डिलीवरी तक Haulyard आपकी लोकेशन शिपर और आपके फ़्लीट को दिखाता है।',
  },
};
const { camera: CAMERA_TEXT, photos: PHOTOS_TEXT, location: LOCATION_TEXT } = PERMISSION_TEXTS.en;

function buildLocale({ camera, photos, location }) {
  return {
    ios: {
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
      NSLocationWhenInUseUsageDescription: location,
      NSLocationAlwaysAndWhenInUseUsageDescription: location,
      NSLocationAlwaysUsageDescription: location,
    },
  };
}

module.exports = {
  name: 'Haulyard',
  slug: 'haulyard',
  scheme: 'haulyard',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales: { en: buildLocale(PERMISSION_TEXTS.en), hi: buildLocale(PERMISSION_TEXTS.hi) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: BRAND },
    // Android schedules the location task as a persisted job, which needs this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 120, backgroundColor: INK },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_TEXT,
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
