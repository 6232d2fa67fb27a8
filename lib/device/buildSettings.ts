import Constants from 'expo-constants';
import * as z from 'zod';

const extraSchema = z.object({
  serverUrl: z.string().optional().catch(undefined),
  hasFirebase: z.boolean().default(false),
});

/** What app.config.ts put into this build. */
export const buildSettings = {
  ...extraSchema.parse(Constants.expoConfig?.extra ?? {}),
  version: Constants.expoConfig?.version ?? '',
};
