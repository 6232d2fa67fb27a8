import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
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

const deviceInput = z
  .object({
    token: line(1, 2000).describe("A phone's push token, or the endpoint of a browser's subscription"),
    platform: devicePlatformSchema,
    keys: subscriptionKeysInput.optional().describe("A browser subscription's keys"),
    sandbox: z.boolean().default(false).describe("The token is from Apple's sandbox"),
  })
  .refine(({ platform, keys }) => platform !== 'web' || keys, failsWith('required', {}, 'keys'));
export type Device = z.input<typeof deviceInput>;

const reminderSchema = notificationSchema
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

const reachSchema = z.object({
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

const unsubscribeInput = z.object({ token: z.string().max(100) });

export const deviceEndpoints = {
  register: endpoint({
    method: 'POST',
    path: '/devices',
    summary: 'Register a phone or a browser for pushes, for as long as this sign-in lasts',
    access: 'user',
    input: deviceInput,
    reply: z.object({
      endpointId: z.string(),
      hasGateway: z.boolean().describe("Whether this server's pushes reach the device, as far as it knows"),
    }),
  }),
  unregister: endpoint({
    method: 'DELETE',
    path: '/devices',
    summary: "Stop pushes to this sign-in's device",
    access: 'user',
    input: nothing,
    reply: nothing,
  }),
  pushKey: endpoint({
    method: 'GET',
    path: '/push/key',
    summary: "The server's VAPID key, with which a browser subscribes",
    access: 'public',
    input: nothing,
    reply: z.object({ publicKey: z.string() }),
  }),
  reminders: endpoint({
    method: 'GET',
    path: '/me/reminders',
    summary: 'The next reminders in all your clubs, soonest first, for a phone to schedule itself',
    access: 'user',
    input: nothing,
    reply: z.object({ items: z.array(reminderSchema) }),
  }),
  myReach: endpoint({
    method: 'GET',
    path: '/me/reach',
    summary: 'How you are reached while the app is closed',
    access: 'user',
    input: nothing,
    reply: reachSchema,
  }),
  test: endpoint({
    method: 'POST',
    path: '/notifications/test',
    summary: 'Send yourself a notice, the way that an urgent one goes',
    access: 'member',
    input: nothing,
    reply: nothing,
    status: 202,
  }),
  clubReach: endpoint({
    method: 'GET',
    path: '/admin/reach',
    summary: 'How many members can be reached while their app is closed, each counted by their quickest way',
    access: 'admin',
    input: nothing,
    reply: z.object({
      push: z.number(),
      mail: z.number(),
      unreached: z.number(),
      canMail: z.boolean().describe('Whether this server sends mail at all'),
    }),
  }),
  unsubscribePage: endpoint({
    method: 'GET',
    path: '/unsubscribe/:token',
    summary: 'A web page that offers to stop the mailing of notices. It changes nothing',
    access: 'public',
    input: unsubscribeInput,
    reply: nothing,
  }),
  unsubscribe: endpoint({
    method: 'POST',
    path: '/unsubscribe/:token',
    summary: 'Stop the mailing of notices (RFC 8058). It takes any body, and answers with a web page',
    access: 'public',
    input: unsubscribeInput,
    reply: nothing,
  }),
};
