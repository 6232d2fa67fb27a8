import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import { idSchema, instantSchema } from './fields';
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

export const departureEndpoints = {
  preview: endpoint({
    method: 'GET',
    path: '/me/departure',
    summary: 'What leaving would cancel, erase and keep, in each club where the user is an active member',
    access: 'user',
    input: nothing,
    reply: z.object({ clubs: z.array(clubDepartureSchema) }),
  }),
  exportData: endpoint({
    method: 'GET',
    path: '/me/export',
    summary: "All of the user's data",
    access: 'user',
    input: nothing,
    reply: z.record(z.string(), z.unknown()),
  }),
  deleteAccount: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account, at once and for good. A last admin names successors, by club id',
    access: 'user',
    input: z.object({
      successors: z.record(idSchema, idSchema).default({}),
      removePosts: z.boolean().default(false),
    }),
    reply: nothing,
  }),
  operator: endpoint({
    method: 'GET',
    path: '/operator',
    summary: 'How to reach whoever runs this server, and whether it sends mail',
    access: 'public',
    input: nothing,
    reply: z.object({ contact: z.string().nullable(), sendsMail: z.boolean() }),
  }),
};
