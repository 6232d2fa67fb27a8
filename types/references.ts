import * as z from 'zod';

import { instantSchema } from './fields';
import { personSchema } from './people';

/** What a notification or an audit entry is about. It holds no names, so none outlives an account. */
export const referencesSchema = z
  .object({
    /** Who acted. */
    actorId: z.string(),
    /** The member who was acted on. */
    userId: z.string(),
    courtId: z.string(),
    bookingId: z.string(),
    matchId: z.string(),
    invitationId: z.string(),
    eventId: z.string(),
    teamId: z.string(),
    newsId: z.string(),
    seriesId: z.string(),
    blockId: z.string(),
    agreedMatchId: z.string(),
    rotationId: z.string(),
    start: instantSchema,
    end: instantSchema,
    /** Where and when it was before a move. */
    formerCourtId: z.string(),
    formerStart: instantSchema,
    count: z.number(),
  })
  .partial();
export type References = z.infer<typeof referencesSchema>;

/** Today's names for those references; null where there is no such reference, or its subject is gone. */
export const namesSchema = z.object({
  actor: personSchema.nullable(),
  user: personSchema.nullable(),
  club: z.string(),
  court: z.string().nullable(),
  event: z.string().nullable(),
  team: z.string().nullable(),
  news: z.string().nullable(),
  /** Why an admin cancelled the booking, in the notification that says so. */
  reason: z.string().nullable(),
});
export type Names = z.infer<typeof namesSchema>;
