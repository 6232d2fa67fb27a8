import { z } from 'zod';

import { endpoint } from '../endpoint';
import { daySchema, nothing, pageInput, pageOf, queryFlag } from '../fields';
import { personSchema } from '../people';
import { scheduleEntrySchema } from '../schedule';

export const scheduleEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/schedule',
    summary: 'Your bookings, owned and joined, your agreed matches and your event registrations',
    access: 'member',
    input: () =>
      pageInput.extend({
        when: z
          .enum(['upcoming', 'past'])
          .optional()
          .describe('Not ended, soonest first, or ended, latest first. Upcoming, unless days are given'),
        from: daySchema.optional().describe('The first club-local day'),
        to: daySchema.optional().describe('The last club-local day'),
        bookingsOnly: queryFlag.default(false),
      }),
    reply: () => pageOf(scheduleEntrySchema),
  }),
  usualPeople: endpoint({
    method: 'GET',
    path: '/usual-people',
    summary: 'Groups to invite at once: your teams, then those you lately shared a booking with',
    access: 'member',
    input: () => nothing,
    reply: () => pageOf(z.object({ teamName: z.string().nullable(), people: z.array(personSchema) })),
  }),
};
