import * as z from 'zod';

import { membershipStatusSchema, roleSchema } from './clubs';
import { endpoint, nothing } from './endpoint';
import { idSchema, instantSchema, pageInput, pageOf, queryFlag, searchText } from './fields';
import { levelSchema, personSchema } from './people';

export const memberSchema = z.object({
  user: personSchema,
  role: roleSchema,
  status: membershipStatusSchema,
  level: levelSchema,
  rating: z.number(),
  ratedMatches: z.number(),
  joinedAt: instantSchema.nullable(),
  /** Whose invite link led to a pending request. */
  invitedBy: personSchema.nullable(),
  /** Whether the caller is connected with this member. */
  connected: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/members',
    summary: 'Members by name. Only admins may ask for a status other than active',
    access: 'member',
    input: pageInput.extend({
      q: searchText.default(''),
      status: membershipStatusSchema.default('active'),
      level: levelSchema.optional(),
      connected: queryFlag.optional().describe("Only the caller's connections"),
      invitable: queryFlag.optional().describe('Only those whom the caller may invite'),
      order: z
        .enum(['name', 'familiar'])
        .default('name')
        .describe('`familiar` puts connections and recent fellow players first'),
    }),
    reply: pageOf(memberSchema),
    topics: ['members', 'connections'],
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/members/:userId',
    summary: 'Approve, reject or remove a member, or change their role',
    access: 'admin',
    input: z.object({
      userId: idSchema,
      status: membershipStatusSchema.exclude(['pending']).optional(),
      role: roleSchema.optional(),
    }),
    reply: memberSchema.pick({ role: true, status: true }),
    topics: ['members', 'me', 'audit'],
  }),
  waiting: endpoint({
    method: 'GET',
    path: '/admin/waiting',
    summary: 'How many join requests, disputes and reports wait for an admin',
    access: 'admin',
    input: nothing,
    reply: z.object({ requests: z.number(), disputes: z.number(), reports: z.number() }),
    topics: ['members', 'matches', 'reports'],
  }),
};
