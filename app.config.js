const { version } = require('./package.json');

const APP_ID = 'com.cleaningcrew.field';
const NAVY = '#003F75';
const mapKey = process.env.GOOGLE_MAPS_API_KEY || undefined;
const permissionTexts = require('./locales/native/en.json').ios;

module.exports = {
  name: 'Cleaning Crew Field',
  slug: 'cleaning-crew-field',
  version,
  scheme: APP_ID,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: './locales/native/en.json', 'pt-BR': './locales/native/pt.json' },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // The outbox and the photo queue must not be restored onto another phone and sent from both.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { favicon: './assets/icon.png', output: 'single', themeColor: NAVY },
  plugins: [
    // Plugins finish in reverse order, so this one has the last word.
    './plugins/withoutPushEntitlement',
    './plugins/withBackgroundLaunch',
    './plugins/withoutDocumentsBackup',
    './plugins/withConnectionPing',
    // iOS 27 ends an app at launch unless it has the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never asked for, but the App Store wants a text because expo-location links Core Motion.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: NAVY }],
    'expo-background-task',
    'expo-font',
    'expo-web-browser',
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey, iosGoogleMapsApiKey: mapKey }],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    hasMapKey: Boolean(mapKey),
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
};
