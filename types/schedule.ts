import * as z from 'zod';

import { bookingSchema, timeRangeSchema } from './bookings';
import { eventSummarySchema } from './events';
import { personSchema } from './people';

/** `id` is that of the booking, the event, or the caller's invitation to the match if there is one. */
const entry = timeRangeSchema.extend({ id: z.string() });

export const scheduleEntrySchema = z.discriminatedUnion('kind', [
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
