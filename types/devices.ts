import * as z from 'zod';

import { failsWith, instantSchema, line } from './fields';
import { notificationSchema } from './notifications';

/** Android's channel for every alert, which the app makes and a push names. */
export const ALERT_CHANNEL = 'default';

export const devicePlatformSchema = z.enum(['ios', 'android', 'web']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

/** Bytes in either kind of Base64, padded or not. */
const bytes = (count: number) =>
  z.string().regex(new RegExp(`^[\\w+/-]{${Math.ceil((count * 4) / 3)}}={0,2}$`));

const subscriptionKeysInput = z.object({ p256dh: bytes(65), auth: bytes(16) });
export type SubscriptionKeys = z.infer<typeof subscriptionKeysInput>;

export const deviceInput = z
  .object({
    token: line(1, 2000).describe("A phone's push token, or the endpoint of a browser's subscription"),
    platform: devicePlatformSchema,
    keys: subscriptionKeysInput.optional().describe("A browser subscription's keys"),
    sandbox: z.boolean().default(false).describe("The token is from Apple's sandbox"),
  })
  .refine(({ platform, keys }) => platform !== 'web' || keys, failsWith('required', {}, 'keys'));
export type Device = z.input<typeof deviceInput>;

export const reminderSchema = notificationSchema
  .pick({ clubId: true, timeZone: true, type: true, params: true, names: true })
  .extend({ dueAt: instantSchema });
export type Reminder = z.infer<typeof reminderSchema>;

/** What an alert carries so that a tap can open its subject. */
export const alertDataSchema = z.object({
  id: z.string().optional(),
  clubId: z.string(),
  screen: z.string().default('/inbox'),
});
export type AlertData = z.infer<typeof alertDataSchema>;

/** The JSON inside a browser push. */
export interface BrowserAlert {
  title: string;
  body: string;
  url: string;
  /** A second push with the same tag replaces the first. */
  tag: string;
  lang: string;
  unread: number;
}

/** What the service worker tells an open page: an alert has arrived, or was tapped. */
export interface WorkerMessage {
  url: string;
  isOpened: boolean;
}

export const reachSchema = z.object({
  devices: z.array(
    z.object({
      id: z.string(),
      platform: devicePlatformSchema,
      isThisOne: z.boolean(),
      isFailing: z.boolean().describe('The last push to it was not taken'),
    }),
  ),
  mail: z.enum(['on', 'off', 'unproven', 'unavailable']),
});
export type Reach = z.infer<typeof reachSchema>;

export const unsubscribeInput = z.object({ token: z.string().max(100) });
