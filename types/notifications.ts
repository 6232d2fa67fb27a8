import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import { idSchema, instantSchema, PAGE_MAX, pageInput, pageOf } from './fields';
import { namesSchema, referencesSchema } from './references';

export const notificationPrefsSchema = z.object({
  bookings: z.boolean(),
  matches: z.boolean(),
  events: z.boolean(),
  club: z.boolean(),
  social: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

/** Each type of notification, with the preference that switches it off. */
export const notificationToggles = {
  // These carry bookingId, courtId and start, and actorId when someone acted.
  'booking.reminder': 'bookings',
  'booking.cancelled': 'bookings',
  'session.joined': 'bookings',
  'session.left': 'bookings',
  'session.removed': 'bookings',
  'session.placeFreed': 'bookings',
  'session.openedByConnection': 'social',
  // courtId and start.
  'slot.freed': 'bookings',
  // matchId, and actorId when someone acted.
  'match.toConfirm': 'matches',
  'match.confirmed': 'matches',
  'match.disputed': 'matches',
  'match.toRule': 'matches',
  'match.voided': 'matches',
  // eventId and start; teamId too for a team's entry.
  'event.reminder': 'events',
  'event.changed': 'events',
  'event.cancelled': 'events',
  'event.promoted': 'events',
  'event.teamRegistered': 'events',
  'event.teamWithdrawn': 'events',
  // teamId, and actorId when someone acted.
  'team.invited': 'social',
  'team.joined': 'social',
  'team.removed': 'social',
  'team.captained': 'social',
  // actorId.
  'membership.requested': 'club',
  'membership.approved': 'club',
  'membership.promoted': 'club',
  'connection.requested': 'social',
  'connection.accepted': 'social',
  // userId, the reported member.
  'member.reported': 'club',
  // newsId.
  'news.published': 'club',
  // invitationId, actorId and start; bookingId too once there is a court.
  'invitation.received': 'social',
  'invitation.accepted': 'social',
  'invitation.declined': 'social',
  'invitation.withdrawn': 'social',
  'invitation.courtBooked': 'social',
} as const satisfies Record<string, keyof NotificationPrefs>;
export type NotificationType = keyof typeof notificationToggles;

const isNotificationType = (type: string): type is NotificationType =>
  Object.hasOwn(notificationToggles, type);

export const notificationSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  timeZone: z.string(),
  type: z.enum(Object.keys(notificationToggles).filter(isNotificationType)),
  params: referencesSchema,
  names: namesSchema,
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'The inbox, newest first',
    access: 'user',
    input: pageInput,
    reply: pageOf(notificationSchema),
    topics: ['notifications'],
  }),
  unread: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many notifications are unread',
    access: 'user',
    input: nothing,
    reply: z.object({ count: z.number() }),
    topics: ['notifications'],
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the given notifications as read, or all of them',
    access: 'user',
    input: z.object({ ids: z.array(idSchema).min(1).max(PAGE_MAX).optional() }),
    reply: nothing,
    topics: ['notifications'],
  }),
};
