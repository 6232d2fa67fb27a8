import * as z from 'zod';

import {
  bookingsHitSchema,
  endsAfterStart,
  REASON_MAX,
  reservationSchema,
  timeRangeSchema,
} from './bookings';
import { daySchema, failsWith, idSchema, instantInput, line } from './fields';

/** A removed block appears once more, in `slot.changed`, as `cancelled`. */
export const blockSchema = reservationSchema.extend({
  reason: z.string(),
  /** Shared by the blocks that were made in one step. */
  seriesId: z.string(),
  /** It is part of a weather closure. */
  weather: z.boolean(),
  /** The event that it holds the court for. `reason` is then the event's title. */
  eventId: z.string().nullable(),
});
export type Block = z.infer<typeof blockSchema>;

/** What is left of the blocks made in one step. A weekly series has the times of its next week. */
export const blockSeriesSchema = timeRangeSchema.extend({
  id: z.string(),
  nextBlockId: z.string(),
  reason: z.string(),
  courtNames: z.array(z.string()),
  count: z.number(),
  weeklyUntil: z.string().nullable(),
  weather: z.boolean(),
});
export type BlockSeries = z.infer<typeof blockSeriesSchema>;

/** A time at which the outdoor courts are closed for the weather. */
export const closureSchema = timeRangeSchema.extend({ id: z.string(), reason: z.string() });
export type Closure = z.infer<typeof closureSchema>;

export const blockHitSchema = bookingsHitSchema.extend({
  /** The events that hold these courts at that time, or for a closure hold none. They stay as they are. */
  events: z.array(timeRangeSchema.extend({ id: z.string(), title: z.string() })),
});
export type BlockHit = z.infer<typeof blockHitSchema>;

/** As many ids as fit in a request with room to spare. */
export const BOOKINGS_LISTED_MAX = 1000;

export const cancelBookingsInput = z
  .union([z.boolean(), z.array(idSchema).max(BOOKINGS_LISTED_MAX), z.string().length(64)])
  .default(false)
  .describe(
    'True for every booking in the way; or the ids or the digest that the admin saw, so that one more refuses the change',
  );
export type CancelChoice = z.output<typeof cancelBookingsInput>;

export const blockPlanInput = z
  .object({
    courtId: idSchema.optional(),
    allCourts: z.boolean().default(false),
    /** Closes every outdoor court. */
    weather: z.boolean().default(false),
    start: instantInput,
    end: instantInput,
    /** Repeats at the same wall-clock time each week, starting no later than this day. */
    weeklyUntil: daySchema.optional(),
  })
  .check(endsAfterStart)
  .refine(
    ({ courtId, allCourts, weather }) => (allCourts || weather) !== Boolean(courtId),
    failsWith('court_needed', {}, 'courtId'),
  );
export type BlockPlan = z.output<typeof blockPlanInput>;

export const blockReasonInput = line(1, REASON_MAX);
