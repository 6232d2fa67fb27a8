import Constants from 'expo-constants';
import { Platform } from 'react-native';
import * as z from 'zod';

const extraSchema = z.object({
  serverUrl: z.string().optional().catch(undefined),
  platformsWithoutFirebase: z.array(z.string()).default([Platform.OS]),
});

const { serverUrl, platformsWithoutFirebase } = extraSchema.parse(Constants.expoConfig?.extra ?? {});

/** What app.config.ts put into this build. */
export const buildSettings = {
  serverUrl,
  hasFirebase: !platformsWithoutFirebase.includes(Platform.OS),
  version: Constants.expoConfig?.version ?? '',
};
