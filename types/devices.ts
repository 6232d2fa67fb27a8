import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import { instantSchema, line } from './fields';
import { notificationSchema } from './notifications';
import { referencesSchema } from './references';

export const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

const reminderSchema = notificationSchema
  .pick({ clubId: true, timeZone: true, type: true, params: true, names: true })
  .extend({ dueAt: instantSchema });
export type Reminder = z.infer<typeof reminderSchema>;

/** What an alert carries so that a tap can open its subject. Push services take only flat strings. */
export const alertDataSchema = referencesSchema
  .omit({ count: true, more: true, urgent: true })
  .extend({ id: z.string().optional(), clubId: z.string(), type: notificationSchema.shape.type });
export type AlertData = z.infer<typeof alertDataSchema>;

export const deviceEndpoints = {
  register: endpoint({
    method: 'POST',
    path: '/devices',
    summary: "Register a phone's push token for as long as this sign-in lasts",
    access: 'user',
    input: z.object({ token: line(1, 512), platform: devicePlatformSchema }),
    reply: z.object({
      endpointId: z.string(),
      hasGateway: z.boolean().describe('Whether this server pushes to registered phones'),
    }),
    topics: [],
  }),
  reminders: endpoint({
    method: 'GET',
    path: '/me/reminders',
    summary: 'The next reminders in all your clubs, soonest first, for a phone to schedule itself',
    access: 'user',
    input: nothing,
    reply: z.object({ items: z.array(reminderSchema) }),
    // Of a change in the member's other clubs, a phone hears only the notification.
    topics: ['bookings', 'events', 'me', 'notifications'],
  }),
};
