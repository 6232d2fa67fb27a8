import type { ExpoConfig } from 'expo/config';

import { files as firebaseFiles, hasFirebase } from './firebase.config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'club.beachvolleyball.app';
const PAGE_COLOR = '#1a1a1a';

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
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: hasFirebase ? firebaseFiles.ios : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: hasFirebase ? firebaseFiles.android : undefined,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: PAGE_COLOR },
    // The offline cache names other members, so it stays out of cloud backups.
    allowBackup: false,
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
        photosPermission: 'Choose a photo for your profile or for club news.',
        cameraPermission: 'Take a photo for your profile or for club news.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'it'] }],
    'expo-notifications',
    ...(hasFirebase ? firebasePlugins : []),
  ],
  experiments: { typedRoutes: true },
  extra: { serverUrl: process.env.SERVER_URL, hasFirebase },
};

export default config;
