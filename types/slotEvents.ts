import * as z from 'zod';

import { blockSchema } from './blocks';
import { bookingSchema } from './bookings';

/** One booking or one block as it now stands, and a club-local day that it touches. */
export const slotChangedSchema = z.object({
  type: z.literal('slot.changed'),
  date: z.string(),
  booking: bookingSchema.optional(),
  block: blockSchema.optional(),
});
export type SlotChanged = z.infer<typeof slotChangedSchema>;
