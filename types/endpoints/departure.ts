import { z } from 'zod';

import { clubDepartureSchema } from '../departure';
import { endpoint } from '../endpoint';
import { idSchema, nothing } from '../fields';

export const departureEndpoints = {
  preview: endpoint({
    method: 'GET',
    path: '/me/departure',
    summary: 'What leaving would cancel, erase and keep, in each club where the user is an active member',
    access: 'user',
    input: () => nothing,
    reply: () => z.object({ clubs: z.array(clubDepartureSchema) }),
  }),
  exportData: endpoint({
    method: 'GET',
    path: '/me/export',
    summary: "All of the user's data",
    access: 'user',
    input: () => nothing,
    reply: () => z.record(z.string(), z.unknown()),
  }),
  deleteAccount: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account, at once and for good. A last admin names successors, by club id',
    access: 'user',
    input: () =>
      z.object({
        successors: z.record(idSchema, idSchema).default({}),
        removePosts: z.boolean().default(false),
      }),
    reply: () => nothing,
  }),
  operator: endpoint({
    method: 'GET',
    path: '/operator',
    summary: 'How to reach whoever runs this server, and whether it sends mail',
    access: 'public',
    input: () => nothing,
    reply: () => z.object({ contact: z.string().nullable(), sendsMail: z.boolean() }),
  }),
};
