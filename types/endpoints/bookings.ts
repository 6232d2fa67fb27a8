import { z } from 'zod';

import {
  bookingChangesInput,
  bookingDetailSchema,
  bookingIdInput,
  bookingSchema,
  bookingWrittenSchema,
  courtTimeInput,
  courtTimeSchema,
  endsAfterStart,
  heldBookingSchema,
  newBookingInput,
  reasonInput,
  scopeInput,
} from '../bookings';
import { weekdaySchema } from '../clubs';
import { endpoint } from '../endpoint';
import { failsWith, idSchema, nothing, pageInput, pageOf, queryFlag } from '../fields';
import { levelSchema } from '../people';

export const bookingEndpoints = {
  create: endpoint({
    method: 'POST',
    path: '/bookings',
    summary: 'Book a court, once or weekly',
    access: 'member',
    input: () => newBookingInput,
    reply: () => bookingWrittenSchema,
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId',
    summary: 'A booking with its players, also when cancelled',
    access: 'member',
    input: () => bookingIdInput,
    reply: () => bookingDetailSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/bookings/:bookingId',
    summary: 'Move or lengthen your booking, or change its places, guests, level, note or regulars',
    access: 'member',
    input: () => bookingChangesInput,
    reply: () => bookingWrittenSchema,
  }),
  cancel: endpoint({
    method: 'DELETE',
    path: '/bookings/:bookingId',
    summary: 'Cancel your booking, or as an admin another member’s, with a reason',
    access: 'member',
    input: () => bookingIdInput.extend({ reason: reasonInput.optional(), scope: scopeInput }),
    reply: () => bookingSchema,
  }),
  join: endpoint({
    method: 'POST',
    path: '/bookings/:bookingId/join',
    summary: 'Join an open session',
    access: 'member',
    input: () => bookingIdInput,
    reply: () => bookingSchema,
  }),
  leave: endpoint({
    method: 'POST',
    path: '/bookings/:bookingId/leave',
    summary: 'Give up your place in a session',
    access: 'member',
    input: () => bookingIdInput,
    reply: () => bookingSchema,
  }),
  removePlayer: endpoint({
    method: 'DELETE',
    path: '/bookings/:bookingId/players/:userId',
    summary: 'Remove a player from your session',
    access: 'member',
    input: () => bookingIdInput.extend({ userId: idSchema }),
    reply: () => bookingSchema,
  }),
  held: endpoint({
    method: 'GET',
    path: '/bookings/held',
    summary: 'Your own bookings from this week on, which the daily limit and fair use count',
    access: 'member',
    input: () => nothing,
    reply: () => pageOf(heldBookingSchema),
  }),
  calendarFile: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId/calendar',
    summary: 'The booking as an iCalendar file',
    access: 'member',
    input: () => bookingIdInput,
    reply: () => z.object({ fileName: z.string(), content: z.string() }),
  }),
  openSessions: endpoint({
    method: 'GET',
    path: '/open-sessions',
    summary: 'Upcoming open sessions with a free place, soonest first',
    access: 'member',
    input: () =>
      pageInput.extend({
        /** Only the sessions that this member owns or has joined. */
        userId: idSchema.optional(),
        /** Only those that one of the caller's connections owns or has joined, and the caller is not on. */
        connections: queryFlag.default(false),
        /** Only those that are meant for this level, or for any. */
        level: levelSchema.optional(),
        /** Only those on these weekdays, such as `sat,sun`. */
        days: z
          .string()
          .refine(
            (days) => days.split(',').every((day) => weekdaySchema.safeParse(day).success),
            failsWith('bad_value'),
          )
          .optional(),
      }),
    reply: () => pageOf(bookingDetailSchema),
  }),
};

export const watchEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/watches',
    summary: 'The upcoming times that you are watching',
    access: 'member',
    input: () => nothing,
    reply: () => pageOf(courtTimeSchema),
  }),
  add: endpoint({
    method: 'PUT',
    path: '/watches',
    summary: 'Be told once when a taken time, or a place in its full session, frees up',
    access: 'member',
    input: () => courtTimeInput.check(endsAfterStart),
    reply: () => courtTimeSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/watches',
    summary: 'Stop watching a time',
    access: 'member',
    input: () => courtTimeInput.omit({ end: true }),
    reply: () => nothing,
  }),
};
