import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tagstead';
const BRAND_COLOUR = '#067A90';
const CAMERA_PURPOSE = 'Tagstead uses the camera to scan labels and photograph assets.';

const config: ExpoConfig = {
  name: 'Tagstead',
  slug: 'tagstead',
  scheme: 'tagstead',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOUR },
    // A restored backup would hold a queue of changes that another device has already sent.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'fr', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOUR },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: 'Tagstead adds the photos that you choose to assets and tasks.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Tagstead records where an asset was registered, moved or verified.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  // Prefills the server address on Sign-in.
  extra: { defaultServerUrl: process.env.TAGSTEAD_SERVER_URL },
};

export default config;
