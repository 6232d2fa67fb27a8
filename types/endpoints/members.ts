import { z } from 'zod';

import { clubIdInput, membershipStatusSchema, roleSchema } from '../clubs';
import { PAGE_MAX } from '../constants';
import { endpoint } from '../endpoint';
import { idSchema, nothing, pageInput, pageOf, queryFlag, searchText } from '../fields';
import { memberSchema } from '../members';
import { levelSchema } from '../people';

export const memberEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/members',
    summary: 'Members by name. Only admins may ask for a status other than active',
    access: 'member',
    input: () =>
      pageInput.extend({
        q: searchText.default(''),
        status: membershipStatusSchema.default('active'),
        level: levelSchema.optional(),
        role: roleSchema.optional(),
        lastPlay: z
          .enum(['recent', 'lapsed'])
          .optional()
          .describe('For admins: played in the last 30 days, or not in the last 90'),
        connected: queryFlag.optional().describe("Only the caller's connections"),
        invitable: queryFlag.optional().describe('Only those whom the caller may invite'),
        order: z
          .enum(['name', 'familiar'])
          .default('name')
          .describe('`familiar` puts connections and recent fellow players first'),
      }),
    reply: () => pageOf(memberSchema),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/members/:userId',
    summary: 'Approve, reject or remove a member, or change their role',
    access: 'admin',
    input: () =>
      z.object({
        userId: idSchema,
        status: membershipStatusSchema.exclude(['pending']).optional(),
        role: roleSchema.optional(),
      }),
    reply: () => memberSchema.pick({ role: true, status: true }),
  }),
  approve: endpoint({
    method: 'POST',
    path: '/members/approve',
    summary: 'Approve several requests at once. Those that no longer wait are passed over',
    access: 'admin',
    input: () => z.object({ userIds: z.array(idSchema).min(1).max(PAGE_MAX) }),
    reply: () => z.object({ approved: z.number() }),
  }),
  shareEmail: endpoint({
    method: 'PATCH',
    path: '/clubs/:clubId/membership',
    summary: "Let the club's admins see the user's address, or stop",
    access: 'user',
    input: () => clubIdInput.extend({ shareEmail: z.boolean() }),
    reply: () => z.object({ shareEmail: z.boolean() }),
  }),
  waiting: endpoint({
    method: 'GET',
    path: '/admin/waiting',
    summary: 'How many join requests, disputes and reports wait for an admin',
    access: 'admin',
    input: () => nothing,
    reply: () => z.object({ requests: z.number(), disputes: z.number(), reports: z.number() }),
  }),
};
