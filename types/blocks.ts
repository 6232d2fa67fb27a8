import * as z from 'zod';

import {
  bookingsHitSchema,
  endsAfterStart,
  REASON_MAX,
  reservationSchema,
  timeRangeSchema,
} from './bookings';
import { endpoint, nothing } from './endpoint';
import { daySchema, failsWith, idSchema, instantInput, line, PAGE_MAX, pageInput, pageOf } from './fields';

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
const blockSeriesSchema = timeRangeSchema.extend({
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
const closureSchema = timeRangeSchema.extend({ id: z.string(), reason: z.string() });
export type Closure = z.infer<typeof closureSchema>;

const blockHitSchema = bookingsHitSchema.extend({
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

const blockPlanInput = z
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

export const blockEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/blocks/preview',
    summary: 'The bookings that a block would cancel, and the events that it falls on',
    access: 'admin',
    input: blockPlanInput,
    reply: blockHitSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/blocks',
    summary: 'Block one court, all or the outdoor ones, once or weekly; replies with the first block',
    access: 'admin',
    input: blockPlanInput
      .safeExtend({ reason: line(0, REASON_MAX).default(''), cancelBookings: cancelBookingsInput })
      .refine(({ weather, reason }) => weather || reason !== '', failsWith('required', {}, 'reason')),
    reply: blockSchema.extend({ count: z.number(), cancelledBookings: z.number() }),
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'The blocks that have not ended, soonest first',
    access: 'admin',
    input: pageInput.extend({ seriesId: idSchema.optional() }),
    reply: pageOf(blockSchema),
  }),
  series: endpoint({
    method: 'GET',
    path: '/blocks/series',
    summary: 'The same blocks, grouped by the step that made them',
    access: 'admin',
    input: pageInput,
    reply: pageOf(blockSeriesSchema),
  }),
  closures: endpoint({
    method: 'GET',
    path: '/closures',
    summary: 'The weather closures that have not ended, soonest first',
    access: 'member',
    input: nothing,
    reply: pageOf(closureSchema),
  }),
  reopen: endpoint({
    method: 'DELETE',
    path: '/closures',
    summary: 'Lift weather closures in one step, and tell those who lost a game to them',
    access: 'admin',
    input: z.object({ closureIds: z.array(idSchema).min(1).max(PAGE_MAX) }),
    reply: z.object({ count: z.number() }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/blocks/:blockId',
    summary: 'Remove a block, or all that is left of its series',
    access: 'admin',
    input: z.object({ blockId: idSchema, wholeSeries: z.boolean().default(false) }),
    reply: z.object({ count: z.number() }),
  }),
};
