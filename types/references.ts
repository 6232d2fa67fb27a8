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
    agreedMatchId: z.string(),
    rotationId: z.string(),
    start: instantSchema,
    end: instantSchema,
    /** Where and when it was before a move. */
    formerCourtId: z.string(),
    formerStart: instantSchema,
    count: z.number(),
    /** How many further things of the same kind the action did to the reader. */
    more: z.number(),
    /** News that an admin marked as urgent. */
    urgent: z.boolean(),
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
  formerCourt: z.string().nullable(),
  /** Why an admin cancelled the booking, in the notification that says so. */
  reason: z.string().nullable(),
  match: z
    .object({
      teamA: z.array(personSchema),
      teamB: z.array(personSchema),
      sets: z.array(z.object({ a: z.number(), b: z.number() })),
      playedAt: z.string(),
      /** The side that the reader played on. */
      mySide: z.enum(['A', 'B']).nullable(),
    })
    .nullable(),
});
export type Names = z.infer<typeof namesSchema>;
