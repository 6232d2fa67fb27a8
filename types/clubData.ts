import * as z from 'zod';

import { weekdaySchema } from './clubs';
import { daySchema, failsWith } from './fields';

export const USAGE_MAX_DAYS = 366;

export const inOrder = ({ from, to }: { from?: string; to?: string }) => !from || !to || from <= to;
export const OUT_OF_ORDER = failsWith('end_before_start', {}, 'to');

export const days = z.object({ from: daySchema, to: daySchema });
export const optionalDays = days.partial().refine(inOrder, OUT_OF_ORDER);
export type Days = z.infer<typeof days>;

const fullnessSchema = z.object({ usedHours: z.number(), openHours: z.number() });
export type Fullness = z.infer<typeof fullnessSchema>;

export const usageSchema = z.object({
  /** Each hour of the week in which a court was open or in use. */
  week: z.array(fullnessSchema.extend({ weekday: weekdaySchema, hour: z.number() })),
  courts: z.array(fullnessSchema.extend({ id: z.string(), name: z.string() })),
  bookings: z.number(),
  cancellations: z.number(),
  guests: z.number(),
  /** Today's members who played in the period, and those who had joined by its end and did not. */
  activeMembers: z.number(),
  lapsedMembers: z.number(),
});
export type Usage = z.infer<typeof usageSchema>;

export type ExportKind = 'members' | 'bookings' | 'matches';
