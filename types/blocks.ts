import * as z from 'zod';

import {
  bookingsHitSchema,
  endsAfterStart,
  REASON_MAX,
  reservationSchema,
  timeRangeSchema,
} from './bookings';
import { endpoint } from './endpoint';
import { daySchema, failsWith, idSchema, instantInput, line, pageInput, pageOf } from './fields';

/** A removed block appears once more, in `slot.changed`, as `cancelled`. */
export const blockSchema = reservationSchema.extend({
  /** Empty once its author's account is deleted. */
  reason: z.string(),
  /** Shared by the blocks that were made in one step. */
  seriesId: z.string(),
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
});
export type BlockSeries = z.infer<typeof blockSeriesSchema>;

const blockPlanInput = z
  .object({
    courtId: idSchema.optional(),
    allCourts: z.boolean().default(false),
    start: instantInput,
    end: instantInput,
    /** Repeats at the same wall-clock time each week, starting no later than this day. */
    weeklyUntil: daySchema.optional(),
  })
  .check(endsAfterStart)
  .refine(
    ({ courtId, allCourts }) => allCourts !== Boolean(courtId),
    failsWith('court_needed', {}, 'courtId'),
  );
export type BlockPlan = z.output<typeof blockPlanInput>;

export const blockReasonInput = line(1, REASON_MAX);

export const blockEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/blocks/preview',
    summary: 'The bookings that a block would cancel',
    access: 'admin',
    input: blockPlanInput,
    reply: bookingsHitSchema,
    topics: [],
  }),
  create: endpoint({
    method: 'POST',
    path: '/blocks',
    summary: 'Block one court or all, once or weekly; replies with the first block',
    access: 'admin',
    input: blockPlanInput.safeExtend({
      reason: blockReasonInput,
      cancelBookings: z.boolean().default(false),
    }),
    reply: blockSchema.extend({ count: z.number(), cancelledBookings: z.number() }),
    status: 201,
    topics: ['grid', 'bookings', 'audit'],
  }),
  list: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'The blocks that have not ended, soonest first',
    access: 'admin',
    input: pageInput.extend({ seriesId: idSchema.optional() }),
    reply: pageOf(blockSchema),
    topics: ['grid', 'audit'],
  }),
  series: endpoint({
    method: 'GET',
    path: '/blocks/series',
    summary: 'The same blocks, grouped by the step that made them',
    access: 'admin',
    input: pageInput,
    reply: pageOf(blockSeriesSchema),
    topics: ['grid', 'audit'],
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/blocks/:blockId',
    summary: 'Remove a block, or all that is left of its series',
    access: 'admin',
    input: z.object({ blockId: idSchema, wholeSeries: z.boolean().default(false) }),
    reply: z.object({ count: z.number() }),
    topics: ['grid', 'audit'],
  }),
};
