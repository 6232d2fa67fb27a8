// What `expo prebuild` makes of app.config.ts. No platform SDK is needed, and nothing is compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, describe, expect, test } from 'vitest';

const SOURCES = [
  'app',
  'app.config.ts',
  'assets',
  'firebase.config.js',
  'package.json',
  'react-native.config.js',
  'scripts/native',
];
const PLIST = '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>';

const folders: string[] = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

/** A copy of the project with these files added. Its commands get no setting from the shell, as in an IDE. */
function prebuilt(files: Record<string, string>) {
  const root = mkdtempSync(path.join(tmpdir(), 'club-prebuild-'));
  folders.push(root);
  for (const source of SOURCES) cpSync(source, path.join(root, source), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'));
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(root, name), text);

  const env: any = { PATH: process.env.PATH, HOME: root, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const node = (...args) => execFileSync(process.execPath, args, { cwd: root, env, encoding: 'utf8' });
  node('node_modules/expo/bin/cli', 'prebuild', '--no-install');
  node('node_modules/expo-constants/scripts/getAppConfig.js', root, root);
  const read = (file) => readFileSync(path.join(root, file), 'utf8');
  return {
    read,
    ios: (file) => read(`ios/BeachVolleyballClub/${file}`),
    embedded: JSON.parse(read('app.config')).extra,
    unlinked: JSON.parse(node('-p', 'JSON.stringify(require("./react-native.config.js").dependencies)')),
  };
}

describe('a club’s own app, with Firebase for iOS only', () => {
  const { read, ios, embedded, unlinked } = prebuilt({
    '.env': 'SERVER_URL=https://club.example.org\nAPP_ID=org.example.Dunes\nAPPLE_TEAM_ID=ABCDE12345\n',
    'GoogleService-Info.plist': PLIST,
  });
  const manifest = read('android/app/src/main/AndroidManifest.xml');

  test('has scene support, and still starts Firebase', () => {
    expect(ios('Info.plist')).toContain('EXExpoAppSceneDelegate');
    expect(ios('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(ios('AppDelegate.swift')).toContain('FirebaseApp.configure()');
  });

  test('takes its server from .env in the step that Xcode and Gradle run', () => {
    expect(embedded.serverUrl).toBe('https://club.example.org');
  });

  test('is signed with settings that are kept outside the generated folders', () => {
    expect(read('ios/BeachVolleyballClub.xcodeproj/project.pbxproj')).toMatch(
      /DEVELOPMENT_TEAM = "?ABCDE12345/,
    );
    expect(read('android/app/build.gradle')).toContain("project.property('CLUB_STORE_FILE')");
  });

  test('opens links to screens, and leaves those to the API to the browser', () => {
    expect(ios('BeachVolleyballClub.entitlements')).toContain('applinks:club.example.org');
    expect(manifest).toContain('android:autoVerify="true"');
    const prefixes = [...manifest.matchAll(/pathPrefix="(.*?)"/g)].map(([, prefix]) => prefix);
    const opens = (address) => prefixes.some((prefix) => address.startsWith(prefix));
    expect(['/join/abc', '/booking/1', '/courts', '/api/calendar/x'].map(opens)).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  test('shares no URL scheme with another club’s', () => {
    const schemes = [...manifest.matchAll(/android:scheme="(?!https)(.*?)"/g)].map(([, scheme]) => scheme);
    expect(schemes.sort()).toEqual(['exp+org-example-dunes', 'org.example.dunes']);
    expect(ios('Info.plist')).toContain('<string>org.example.dunes</string>');
  });

  test('has no Firebase on Android', () => {
    expect(read('android/app/build.gradle')).not.toMatch(/google-services|crashlytics/);
    expect(unlinked['@react-native-firebase/app'].platforms).toEqual({ android: null });
    expect(embedded.platformsWithoutFirebase).toEqual(['android']);
  });
});

test('an app with Firebase for Android only, and no other setting, builds for both', () => {
  const { read, ios } = prebuilt({ 'google-services.json': '{}' });
  expect(read('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
  expect(ios('AppDelegate.swift')).not.toContain('Firebase');
  expect(ios('Info.plist')).toContain('EXExpoAppSceneDelegate');
  expect(ios('BeachVolleyballClub.entitlements')).not.toContain('applinks');
});
