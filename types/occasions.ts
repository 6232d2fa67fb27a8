import * as z from 'zod';

import { idSchema } from './fields';

/** What a result or a rotation was played in. A booking may be an agreed match's. */
export const occasionIdsSchema = z.object({
  bookingId: z.string().nullable(),
  agreedMatchId: z.string().nullable(),
  eventId: z.string().nullable(),
});
export type OccasionIds = z.infer<typeof occasionIdsSchema>;

/** Names an occasion by any one of its ids. */
export const occasionInput = z
  .object({ bookingId: idSchema, agreedMatchId: idSchema, invitationId: idSchema, eventId: idSchema })
  .partial();
export type OccasionKey = z.infer<typeof occasionInput>;

/** Just the ids that name an occasion, out of anything that holds them. */
export const occasionKeyOf = (holder: Partial<Record<keyof OccasionKey, string | null>>): OccasionKey => ({
  bookingId: holder.bookingId ?? undefined,
  agreedMatchId: holder.agreedMatchId ?? undefined,
  invitationId: holder.invitationId ?? undefined,
  eventId: holder.eventId ?? undefined,
});
