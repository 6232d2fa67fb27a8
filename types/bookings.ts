import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import {
  failsWith,
  idSchema,
  instantInput,
  instantSchema,
  line,
  pageInput,
  pageOf,
  queryFlag,
} from './fields';
import { levelSchema, personSchema } from './people';

export const PLAYERS_NEEDED = { min: 1, max: 7, usual: 3 } as const;
export const REASON_MAX = 200;

/** From `start` up to, but not including, `end`. */
export const timeRangeSchema = z.object({ start: instantSchema, end: instantSchema });
export type TimeRange = z.infer<typeof timeRangeSchema>;

export const courtTimeSchema = timeRangeSchema.extend({ courtId: z.string() });
export type CourtTime = z.infer<typeof courtTimeSchema>;

/** What a booking and a block have in common. */
export const reservationSchema = courtTimeSchema.extend({
  id: z.string(),
  courtName: z.string(),
  status: z.enum(['confirmed', 'cancelled']),
  /** Rises with every change, so of two copies the higher one is the newer. */
  version: z.number(),
});

export const bookingSchema = reservationSchema.extend({
  isOpenSession: z.boolean(),
  /** Places besides the owner's. */
  playersNeeded: z.number(),
  owner: personSchema,
  players: z.array(personSchema),
});
export type Booking = z.infer<typeof bookingSchema>;

const sessionPlayerSchema = personSchema.extend({ level: levelSchema, rating: z.number() });
export type SessionPlayer = z.infer<typeof sessionPlayerSchema>;

const bookingDetailSchema = bookingSchema.extend({
  owner: sessionPlayerSchema,
  players: z.array(sessionPlayerSchema),
  /** Why an admin cancelled it. Only its players and the admins see this. */
  cancelReason: z.string().nullable(),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

/** The bookings in the way of an admin's change: how many, and the soonest of them. */
export const bookingsHitSchema = z.object({ total: z.number(), bookings: z.array(bookingSchema) });
export type BookingsHit = z.infer<typeof bookingsHitSchema>;

export const reasonInput = line(0, REASON_MAX);

export const endsAfterStart = z.refine<TimeRange>(
  ({ start, end }) => start < end,
  failsWith('end_before_start', {}, 'end'),
);

const courtTimeInput = z.object({ courtId: idSchema, start: instantInput, end: instantInput });
const playersNeededInput = z.int().min(PLAYERS_NEEDED.min).max(PLAYERS_NEEDED.max);
const bookingIdInput = z.object({ bookingId: idSchema });

export const bookingEndpoints = {
  create: endpoint({
    method: 'POST',
    path: '/bookings',
    summary: 'Book a court',
    access: 'member',
    input: courtTimeInput
      .extend({
        isOpenSession: z.boolean().default(false),
        playersNeeded: playersNeededInput.default(PLAYERS_NEEDED.usual),
        /** A match invitation that this booking gives a court to. */
        invitationId: idSchema.optional(),
      })
      .check(endsAfterStart),
    reply: bookingSchema,
    status: 201,
    topics: ['bookings', 'invitations'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId',
    summary: 'A booking with its players, also when cancelled',
    access: 'member',
    input: bookingIdInput,
    reply: bookingDetailSchema,
    topics: ['bookings'],
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/bookings/:bookingId',
    summary: 'Open or close the session, or change its places, as its owner',
    access: 'member',
    input: bookingIdInput.extend({
      isOpenSession: z.boolean().optional(),
      playersNeeded: playersNeededInput.optional(),
    }),
    reply: bookingSchema,
    topics: ['bookings'],
  }),
  cancel: endpoint({
    method: 'DELETE',
    path: '/bookings/:bookingId',
    summary: 'Cancel your booking, or as an admin another member’s, with a reason',
    access: 'member',
    input: bookingIdInput.extend({ reason: reasonInput.optional() }),
    reply: bookingSchema,
    topics: ['bookings', 'invitations', 'audit'],
  }),
  join: endpoint({
    method: 'POST',
    path: '/bookings/:bookingId/join',
    summary: 'Join an open session',
    access: 'member',
    input: bookingIdInput,
    reply: bookingSchema,
    topics: ['bookings', 'invitations'],
  }),
  leave: endpoint({
    method: 'POST',
    path: '/bookings/:bookingId/leave',
    summary: 'Give up your place in a session',
    access: 'member',
    input: bookingIdInput,
    reply: bookingSchema,
    topics: ['bookings', 'invitations'],
  }),
  removePlayer: endpoint({
    method: 'DELETE',
    path: '/bookings/:bookingId/players/:userId',
    summary: 'Remove a player from your session',
    access: 'member',
    input: bookingIdInput.extend({ userId: idSchema }),
    reply: bookingSchema,
    topics: ['bookings', 'invitations'],
  }),
  calendarFile: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId/calendar',
    summary: 'The booking as an iCalendar file',
    access: 'member',
    input: bookingIdInput,
    reply: z.object({ fileName: z.string(), content: z.string() }),
    topics: ['bookings'],
  }),
  openSessions: endpoint({
    method: 'GET',
    path: '/open-sessions',
    summary: 'Upcoming open sessions with a free place, soonest first',
    access: 'member',
    input: pageInput.extend({
      /** Only the sessions that this member owns or has joined. */
      userId: idSchema.optional(),
      /** Only those that one of the caller's connections owns or has joined, and the caller is not on. */
      connections: queryFlag.default(false),
    }),
    reply: pageOf(bookingDetailSchema),
    topics: ['bookings', 'connections'],
  }),
};

export const watchEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/watches',
    summary: 'The upcoming times that you are watching',
    access: 'member',
    input: nothing,
    reply: pageOf(courtTimeSchema),
    topics: ['bookings'],
  }),
  add: endpoint({
    method: 'PUT',
    path: '/watches',
    summary: 'Be told once when a taken time, or a place in its full session, frees up',
    access: 'member',
    input: courtTimeInput.check(endsAfterStart),
    reply: courtTimeSchema,
    topics: ['bookings'],
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/watches',
    summary: 'Stop watching a time',
    access: 'member',
    input: courtTimeInput.omit({ end: true }),
    reply: nothing,
    topics: ['bookings'],
  }),
};
