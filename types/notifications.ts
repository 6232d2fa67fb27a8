import * as z from 'zod';

import { instantSchema } from './fields';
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
