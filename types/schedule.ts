import * as z from 'zod';

import { bookingSchema, timeRangeSchema } from './bookings';
import { endpoint, nothing } from './endpoint';
import { eventSummarySchema } from './events';
import { daySchema, pageInput, pageOf, queryFlag } from './fields';
import { personSchema } from './people';

/** `id` is that of the booking, the event, or the caller's invitation to the match if there is one. */
const entry = timeRangeSchema.extend({ id: z.string() });

const scheduleEntrySchema = z.discriminatedUnion('kind', [
  entry.extend({ kind: z.literal('booking'), booking: bookingSchema, agreedMatchId: z.string().nullable() }),
  /** An agreed match that has no court yet, so it ends as it starts. `players` are the others. */
  entry.extend({
    kind: z.literal('invitation'),
    agreedMatchId: z.string(),
    organising: z.boolean(),
    format: z.enum(['singles', 'doubles']),
    players: z.array(personSchema),
  }),
  entry.extend({ kind: z.literal('registration'), event: eventSummarySchema }),
]);
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;

export const scheduleEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/schedule',
    summary: 'Your bookings, owned and joined, your agreed matches and your event registrations',
    access: 'member',
    input: pageInput.extend({
      when: z
        .enum(['upcoming', 'past'])
        .optional()
        .describe('Not ended, soonest first, or ended, latest first. Upcoming, unless days are given'),
      from: daySchema.optional().describe('The first club-local day'),
      to: daySchema.optional().describe('The last club-local day'),
      bookingsOnly: queryFlag.default(false),
    }),
    reply: pageOf(scheduleEntrySchema),
  }),
  usualPeople: endpoint({
    method: 'GET',
    path: '/usual-people',
    summary: 'Groups to invite at once: your teams, then those you lately shared a booking with',
    access: 'member',
    input: nothing,
    reply: pageOf(z.object({ teamName: z.string().nullable(), people: z.array(personSchema) })),
  }),
};
