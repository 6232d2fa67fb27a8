import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import { idSchema, pageInput, pageOf } from './fields';
import { memberSchema } from './members';
import { levelSchema, personSchema } from './people';

export const connectionStatusSchema = z.enum(['sent', 'received', 'connected']);
export type ConnectionStatus = z.infer<typeof connectionStatusSchema>;

const connectionSchema = z.object({
  user: personSchema,
  status: connectionStatusSchema,
  level: levelSchema,
  rating: z.number(),
});
export type Connection = z.infer<typeof connectionSchema>;

const suggestionSchema = connectionSchema.omit({ status: true }).extend({
  reason: z.enum(['playedTogether', 'mutualConnections', 'closeRating']),
  /** Games together, connections in common, or rating points apart. */
  count: z.number(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const memberProfileSchema = memberSchema.extend({
  connection: connectionStatusSchema.nullable(),
  /** Whether the caller blocked this member. A block in the other direction is never shown. */
  blocked: z.boolean(),
  invitable: z.boolean(),
  mutualConnections: z.array(personSchema),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const userIdInput = z.object({ userId: idSchema });

export const connectionEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/connections',
    summary: "The caller's connections and open requests, by name",
    access: 'member',
    input: pageInput.extend({ status: connectionStatusSchema.optional() }),
    reply: pageOf(connectionSchema),
  }),
  ids: endpoint({
    method: 'GET',
    path: '/connections/ids',
    summary: "The user ids of all the caller's connections",
    access: 'member',
    input: nothing,
    reply: z.object({ userIds: z.array(z.string()) }),
  }),
  suggestions: endpoint({
    method: 'GET',
    path: '/connections/suggestions',
    summary: 'Members whom the caller may want to connect with, each with the reason',
    access: 'member',
    input: nothing,
    reply: pageOf(suggestionSchema),
  }),
  request: endpoint({
    method: 'POST',
    path: '/connections',
    summary: 'Ask a member to connect, or accept their request',
    access: 'member',
    input: userIdInput,
    reply: connectionSchema,
  }),
  end: endpoint({
    method: 'DELETE',
    path: '/connections/:userId',
    summary: 'Decline or withdraw a request, or remove a connection',
    access: 'member',
    input: userIdInput,
    reply: nothing,
  }),
  profile: endpoint({
    method: 'GET',
    path: '/members/:userId',
    summary: 'An active member, and how the caller stands with them',
    access: 'member',
    input: userIdInput,
    reply: memberProfileSchema,
  }),
};
