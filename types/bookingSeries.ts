import * as z from 'zod';

import { bookingSchema, courtTimeSchema } from './bookings';
import { problemSchema } from './errors/schemas';
import { personSchema } from './people';

const namedTimeSchema = courtTimeSchema.extend({ courtName: z.string() });

export const datePreviewSchema = namedTimeSchema.extend({
  /** Why this date cannot be had. */
  problem: problemSchema.nullable(),
  /** A court on which it could. */
  otherCourt: z.object({ id: z.string(), name: z.string() }).nullable(),
});
export type DatePreview = z.infer<typeof datePreviewSchema>;

const seriesDateSchema = namedTimeSchema.extend({
  /** Counted from 0. */
  week: z.number(),
  /** Null for a week that was skipped or cancelled. The time is then the series' usual one. */
  booking: bookingSchema.nullable(),
});
export type SeriesDate = z.infer<typeof seriesDateSchema>;

export const seriesSchema = z.object({
  id: z.string(),
  owner: personSchema,
  regulars: z.array(personSchema),
  opensDayBefore: z.boolean(),
  /** The weeks still to come. */
  dates: z.array(seriesDateSchema),
});
export type BookingSeries = z.infer<typeof seriesSchema>;
