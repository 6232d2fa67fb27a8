import * as z from 'zod';

import { instantSchema } from './fields';
import { levelSchema, personSchema } from './people';

/** What leaving one club, or deleting the account, would do there. */
export const clubDepartureSchema = z.object({
  clubId: z.string(),
  clubName: z.string(),
  timeZone: z.string(),
  /** `needsSuccessor` for its last admin, and `closes` for its only member. */
  outcome: z.enum(['carriesOn', 'needsSuccessor', 'closes']),
  /** With `needsSuccessor`, the other active members, longest-standing first. */
  successors: z.array(
    personSchema.extend({ joinedAt: instantSchema.nullable(), level: levelSchema, rating: z.number() }),
  ),
  /** Future bookings of their own, which are cancelled. */
  bookings: z.array(
    z.object({ id: z.string(), court: z.string(), start: instantSchema, end: instantSchema }),
  ),
  /** Places in others' future sessions, which are freed. */
  joinedSessions: z.number(),
  registrations: z.number(),
  teams: z.number(),
  connections: z.number(),
  /** Matches stay in the club's history. */
  matches: z.number(),
  /** News posts stay, unless `removePosts` is sent. */
  posts: z.number(),
});
export type ClubDeparture = z.infer<typeof clubDepartureSchema>;
