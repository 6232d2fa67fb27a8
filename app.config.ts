import type { ExpoConfig } from 'expo/config';

import { files as firebaseFiles, hasFirebase } from './firebase.config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'club.beachvolleyball.app';
const PAGE_COLOR = '#1a1a1a';

/** Google Play tells releases apart by a whole number: 1.2.3 gives 1002003. */
const versionCode = version.split('.', 3).reduce((code, part) => code * 1000 + parseInt(part), 0);

/** What iOS shows when it asks for a permission. Android words its own questions. */
const PERMISSION_TEXTS = {
  en: {
    NSPhotoLibraryUsageDescription: 'Choose a photo for your profile or for your club.',
    NSCameraUsageDescription: 'Take a photo for your profile or for your club.',
  },
  es: {
    NSPhotoLibraryUsageDescription: 'Elige una foto para tu perfil o para tu club.',
    NSCameraUsageDescription: 'Haz una foto para tu perfil o para tu club.',
  },
  it: {
    NSPhotoLibraryUsageDescription: 'Scegli una foto per il tuo profilo o per il tuo club.',
    NSCameraUsageDescription: 'Scatta una foto per il tuo profilo o per il tuo club.',
  },
};

const firebasePlugins: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Beach Volleyball Club',
  slug: 'beach-volleyball-club',
  scheme: 'beachvolleyballclub',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE_COLOR,
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: hasFirebase ? firebaseFiles.ios : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode,
    googleServicesFile: hasFirebase ? firebaseFiles.android : undefined,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: PAGE_COLOR },
    // The offline cache names other members, so it stays out of cloud backups.
    allowBackup: false,
    // Expo's template asks to draw over other apps, which this one never does.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: {
    output: 'single',
    favicon: './assets/images/favicon.png',
    themeColor: PAGE_COLOR,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: PAGE_COLOR },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png' }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
  experiments: { typedRoutes: true },
  extra: { serverUrl: process.env.SERVER_URL, hasFirebase },
};

export default config;
