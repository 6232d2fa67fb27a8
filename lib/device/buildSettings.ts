import Constants from 'expo-constants';
import { Platform } from 'react-native';

const extra: Record<string, unknown> = Constants.expoConfig?.extra ?? {};
const { serverUrl, platformsWithoutFirebase } = extra;

/** What app.config.ts put into this build. */
export const buildSettings = {
  serverUrl: typeof serverUrl === 'string' ? serverUrl : undefined,
  hasFirebase: Array.isArray(platformsWithoutFirebase) && !platformsWithoutFirebase.includes(Platform.OS),
  version: Constants.expoConfig?.version ?? '',
};
