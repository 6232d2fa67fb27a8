import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import { idSchema, instantSchema, PAGE_MAX, pageInput, pageOf, queryFlag } from './fields';
import { type NotificationType, notificationTypes } from './notices';
import { namesSchema, referencesSchema } from './references';

export const notificationPrefsSchema = z.object({
  bookings: z.boolean(),
  matches: z.boolean(),
  events: z.boolean(),
  club: z.boolean(),
  social: z.boolean(),
  email: z.boolean().describe('Whether urgent notices that nothing else delivered are mailed'),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export type { NotificationType };

export const notificationSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  timeZone: z.string(),
  type: z.enum(notificationTypes),
  params: referencesSchema,
  names: namesSchema,
  readAt: instantSchema.nullable(),
  awaitsAnswer: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'The inbox, newest first',
    access: 'user',
    input: pageInput.extend({
      awaitingAnswer: queryFlag.optional().describe('Only the questions that are still open'),
    }),
    reply: pageOf(notificationSchema),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many notifications are unread',
    access: 'user',
    input: nothing,
    reply: z.object({ count: z.number() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the given notifications as read, or all of them',
    access: 'user',
    input: z.object({ ids: z.array(idSchema).min(1).max(PAGE_MAX).optional() }),
    reply: nothing,
  }),
};
