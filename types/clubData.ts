import * as z from 'zod';

import { weekdaySchema } from './clubs';
import { endpoint, nothing } from './endpoint';
import { daySchema, failsWith } from './fields';

export const USAGE_MAX_DAYS = 366;

const inOrder = ({ from, to }: { from?: string; to?: string }) => !from || !to || from <= to;
const OUT_OF_ORDER = failsWith('end_before_start', {}, 'to');

const days = z.object({ from: daySchema, to: daySchema });
const optionalDays = days.partial().refine(inOrder, OUT_OF_ORDER);
export type Days = z.infer<typeof days>;

const fullnessSchema = z.object({ usedHours: z.number(), openHours: z.number() });
export type Fullness = z.infer<typeof fullnessSchema>;

const usageSchema = z.object({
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

export const clubDataEndpoints = {
  members: endpoint({
    method: 'GET',
    path: '/exports/members.csv',
    summary: 'The active members, as CSV',
    access: 'admin',
    input: nothing,
    reply: nothing,
  }),
  bookings: endpoint({
    method: 'GET',
    path: '/exports/bookings.csv',
    summary: 'The bookings that start on these days, cancelled ones too, as CSV in club time',
    access: 'admin',
    input: optionalDays,
    reply: nothing,
  }),
  matches: endpoint({
    method: 'GET',
    path: '/exports/matches.csv',
    summary: 'The matches played on these days, as CSV in club time',
    access: 'admin',
    input: optionalDays,
    reply: nothing,
  }),
  usage: endpoint({
    method: 'GET',
    path: '/usage',
    summary: 'How full the courts were from one day to another, and who played',
    access: 'admin',
    input: days.refine(inOrder, OUT_OF_ORDER),
    reply: usageSchema,
  }),
};

export type ExportKind = 'members' | 'bookings' | 'matches';
