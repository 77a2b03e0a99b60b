import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tagstead';
const BRAND_COLOR = '#067A90';

/** The text of the iOS permission prompts. */
const PURPOSES = {
  en: {
    NSCameraUsageDescription: 'Tagstead uses the camera to scan labels and photograph assets.',
    NSPhotoLibraryUsageDescription: 'Tagstead adds the photos that you choose to assets and tasks.',
    NSLocationWhenInUseUsageDescription: 'Tagstead records where an asset was registered, moved or verified.',
    NSLocalNetworkUsageDescription: 'Tagstead connects to your organisation’s server on this network.',
  },
  fr: {
    NSCameraUsageDescription:
      'Tagstead utilise l’appareil photo pour scanner les étiquettes et photographier les biens.',
    NSPhotoLibraryUsageDescription: 'Tagstead ajoute les photos que vous choisissez aux biens et aux tâches.',
    NSLocationWhenInUseUsageDescription: 'Tagstead note où un bien a été enregistré, déplacé ou vérifié.',
    NSLocalNetworkUsageDescription: 'Tagstead se connecte au serveur de votre organisation sur ce réseau.',
  },
  es: {
    NSCameraUsageDescription: 'Tagstead usa la cámara para escanear etiquetas y fotografiar activos.',
    NSPhotoLibraryUsageDescription: 'Tagstead añade las fotos que elijas a los activos y las tareas.',
    NSLocationWhenInUseUsageDescription: 'Tagstead guarda dónde se registró, movió o verificó un activo.',
    NSLocalNetworkUsageDescription: 'Tagstead se conecta al servidor de tu organización en esta red.',
  },
};

const config: ExpoConfig = {
  name: 'Tagstead',
  slug: 'tagstead',
  scheme: 'tagstead',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, infoPlist: { ...PURPOSES.en } },
  locales: { en: { ios: PURPOSES.en }, fr: { ios: PURPOSES.fr }, es: { ios: PURPOSES.es } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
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
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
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
