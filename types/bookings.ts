import * as z from 'zod';

import { PLAYERS_NEEDED } from './constants';
import { problemSchema } from './errors/schemas';
import { daySchema, failsWith, idSchema, instantInput, instantSchema, line } from './fields';
import { levelSchema, personSchema } from './people';

export const REASON_MAX = 200;
export const NOTE_MAX = 200;
export const GUEST_NAME_MAX = 40;
export const SERIES_DATES_MAX = 53;
export const REGULARS_MAX = 20;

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
  /** Each guest takes one of the places. */
  guestCount: z.number(),
  /** The level that the session is meant for. It advises, and refuses nobody. */
  level: levelSchema.nullable(),
  note: z.string().nullable(),
  /** Shared by the dates of a weekly series. */
  seriesId: z.string().nullable(),
  /** An admin made it for its owner, so it stands outside the fair-use caps. */
  byAdmin: z.boolean(),
});
export type Booking = z.infer<typeof bookingSchema>;

const sessionPlayerSchema = personSchema.extend({ level: levelSchema, rating: z.number() });
export type SessionPlayer = z.infer<typeof sessionPlayerSchema>;

export const bookingDetailSchema = bookingSchema.extend({
  owner: sessionPlayerSchema,
  players: z.array(sessionPlayerSchema),
  /** Why an admin cancelled it. Only its players and the admins see this. */
  cancelReason: z.string().nullable(),
  /** The guests' names, for the same readers, until they are erased. */
  guests: z.array(z.string()),
  /** Places that are still free a day before the start open to the club. */
  opensDayBefore: z.boolean(),
  /** The caller is asked to each date of its series. */
  isRegular: z.boolean(),
  /** False if the caller was taken off it, or a block keeps them from someone on it. It does not say which. */
  mayJoin: z.boolean(),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

/** A booking as the limits on its owner see it. */
export const heldBookingSchema = courtTimeSchema.extend({
  id: z.string(),
  courtName: z.string(),
  byAdmin: z.boolean(),
});
export type HeldBooking = z.infer<typeof heldBookingSchema>;

const skippedDateSchema = problemSchema.extend({ start: instantSchema });
export type SkippedDate = z.infer<typeof skippedDateSchema>;

/** The first booking that a write made or changed, and the dates of its series that the write could not have. */
export const bookingWrittenSchema = bookingSchema.extend({ skipped: z.array(skippedDateSchema).optional() });
export type BookingWritten = z.infer<typeof bookingWrittenSchema>;

/** The bookings in the way of an admin's change: how many, and the soonest of them. */
export const bookingsHitSchema = z.object({
  total: z.number(),
  bookings: z.array(bookingSchema),
  digest: z.string().optional().describe('Stands for all of them, when they are too many to list'),
});
export type BookingsHit = z.infer<typeof bookingsHitSchema>;

export const reasonInput = line(0, REASON_MAX);

export const endsAfterStart = z.refine<TimeRange>(
  ({ start, end }) => start < end,
  failsWith('end_before_start', {}, 'end'),
);

export const courtTimeInput = z.object({ courtId: idSchema, start: instantInput, end: instantInput });
export const bookingIdInput = z.object({ bookingId: idSchema });
const memberIdsInput = z.array(idSchema).max(REGULARS_MAX);

/** Which dates of a series: this one, or this and the later ones. */
export const scopeInput = z.enum(['one', 'later']).default('one');
export type Scope = z.output<typeof scopeInput>;

export const sessionInput = z
  .object({
    isOpenSession: z.boolean(),
    playersNeeded: z.int().min(PLAYERS_NEEDED.min).max(PLAYERS_NEEDED.max),
    guests: z.array(line(1, GUEST_NAME_MAX)),
    level: levelSchema.nullable(),
    note: line(0, NOTE_MAX).nullable(),
    opensDayBefore: z.boolean(),
  })
  .partial();
export type SessionChanges = z.output<typeof sessionInput>;

export const datesInput = courtTimeInput.extend({
  /** The member whom an admin books for. */
  ownerId: idSchema.optional(),
  /** Repeats the booking each week, up to and including this day. */
  weeklyUntil: daySchema.optional(),
  /** The dates of the series that go on another court. */
  otherCourts: z
    .array(courtTimeInput.omit({ end: true }))
    .max(SERIES_DATES_MAX)
    .optional(),
});
export type DatesWanted = z.output<typeof datesInput>;

export const newBookingInput = datesInput
  .extend({
    ...sessionInput.shape,
    /** Members to invite to each date of the series. */
    regulars: memberIdsInput.optional(),
    /** Members to invite to the first date. Whoever cannot be invited is left out. */
    invite: memberIdsInput.optional(),
    /** Adds the booking to the owner's series, in a week that has none. */
    inSeries: z
      .object({
        id: idSchema,
        week: z
          .int()
          .min(0)
          .max(SERIES_DATES_MAX - 1),
      })
      .optional(),
    /** The agreed match that this booking gives a court to, or one of its invitations. */
    agreedMatchId: idSchema.optional(),
    invitationId: idSchema.optional(),
  })
  .check(endsAfterStart);
export type NewBooking = z.output<typeof newBookingInput>;

/** A start without an end keeps the length. */
export const moveInput = bookingIdInput.extend({ ...courtTimeInput.partial().shape, scope: scopeInput });
export type Move = z.output<typeof moveInput>;

export const bookingChangesInput = moveInput.extend({
  ...sessionInput.shape,
  regulars: memberIdsInput.optional(),
});
export type BookingChanges = z.output<typeof bookingChangesInput>;
