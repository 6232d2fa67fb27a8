import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { firebaseFiles, platformsWithoutFirebase } from './firebase.config';
import { version } from './package.json';

// Expo loads these from `.env`, also when Xcode or Android Studio starts the build.
const SERVER_URL = process.env.SERVER_URL;
const APP_ID = process.env.APP_ID || 'club.beachvolleyball.app';
const PAGE_COLOR = '#1a1a1a';

/** Google Play tells releases apart by a whole number: 1.2.3 gives 1002003. */
const versionCode = version.split('.', 3).reduce((code, part) => code * 1000 + parseInt(part), 0);

/** What iOS shows when it asks for a permission. Android words its own questions. */
const PERMISSION_TEXTS = {
  en: {
    NSPhotoLibraryUsageDescription: 'Choose a photo for your profile or for your club.',
    NSCameraUsageDescription: 'Take a photo for your profile or for your club.',
    NSCalendarsUsageDescription: 'Add a booking to your calendar.',
  },
  es: {
    NSPhotoLibraryUsageDescription: 'Elige una foto para tu perfil o para tu club.',
    NSCameraUsageDescription: 'Haz una foto para tu perfil o para tu club.',
    NSCalendarsUsageDescription: 'Añade una reserva a tu calendario.',
  },
  it: {
    NSPhotoLibraryUsageDescription: 'Scegli una foto per il tuo profilo o per il tuo club.',
    NSCameraUsageDescription: 'Scatta una foto per il tuo profilo o per il tuo club.',
    NSCalendarsUsageDescription: 'Aggiungi una prenotazione al tuo calendario.',
  },
};

/** Links to the server open the app. The platforms verify that only over HTTPS. */
const linkHost = SERVER_URL?.startsWith('https://') ? new URL(SERVER_URL).hostname : undefined;

/** How the screens' addresses begin. Android cannot be told to leave out /api, so it is told all the rest. */
const screenPaths = (folder: string): string[] =>
  readdirSync(folder).flatMap((entry) => {
    if (entry.startsWith('(')) return screenPaths(path.join(folder, entry));
    const { name } = path.parse(entry);
    return /^[_+]|^index$/.test(name) ? [] : `/${name}`;
  });

const appLinks = (host: string) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [
    { scheme: 'https', host, path: '/' },
    ...screenPaths(path.join(__dirname, 'app')).map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  ],
});

const config: ExpoConfig = {
  name: 'Beach Volleyball Club',
  // Both make URL schemes, which two clubs' apps on one phone must not share.
  slug: APP_ID.replaceAll('.', '-'),
  scheme: APP_ID.toLowerCase(),
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE_COLOR,
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode,
    intentFilters: linkHost ? [appLinks(linkHost)] : undefined,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: PAGE_COLOR },
    // The offline cache names other members, so it stays out of cloud backups.
    allowBackup: false,
    // Expo's template asks to draw over other apps, and the system's own calendar form needs no access.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_CALENDAR', 'WRITE_CALENDAR'].map(
      (name) => `android.permission.${name}`,
    ),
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
    ['expo-notifications', { icon: './assets/images/notification-icon.png', defaultChannel: 'default' }],
    [
      'expo-calendar',
      { calendarPermission: PERMISSION_TEXTS.en.NSCalendarsUsageDescription, remindersPermission: false },
    ],
    [
      'expo-build-properties',
      // Built with Xcode 27, an app without scene support crashes at launch.
      { ios: { enableSceneSupport: true, useFrameworks: firebaseFiles.ios ? 'dynamic' : undefined } },
    ],
    // Later plugins edit first, and Firebase looks for a line of the app delegate that scene support removes.
    './scripts/native/withFirebase',
    './scripts/native/withUploadKey',
  ],
  experiments: { typedRoutes: true },
  extra: { serverUrl: SERVER_URL, platformsWithoutFirebase },
};

export default config;
