import { z } from 'zod';

import {
  connectionSchema,
  connectionStatusSchema,
  memberProfileSchema,
  suggestionSchema,
  userIdInput,
} from '../connections';
import { endpoint } from '../endpoint';
import { nothing, pageInput, pageOf } from '../fields';

export const connectionEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/connections',
    summary: "The caller's connections and open requests, by name",
    access: 'member',
    input: () => pageInput.extend({ status: connectionStatusSchema.optional() }),
    reply: () => pageOf(connectionSchema),
  }),
  ids: endpoint({
    method: 'GET',
    path: '/connections/ids',
    summary: "The user ids of all the caller's connections",
    access: 'member',
    input: () => nothing,
    reply: () => z.object({ userIds: z.array(z.string()) }),
  }),
  suggestions: endpoint({
    method: 'GET',
    path: '/connections/suggestions',
    summary: 'Members whom the caller may want to connect with, each with the reason',
    access: 'member',
    input: () => nothing,
    reply: () => pageOf(suggestionSchema),
  }),
  request: endpoint({
    method: 'POST',
    path: '/connections',
    summary: 'Ask a member to connect, or accept their request',
    access: 'member',
    input: () => userIdInput,
    reply: () => connectionSchema,
  }),
  end: endpoint({
    method: 'DELETE',
    path: '/connections/:userId',
    summary: 'Decline or withdraw a request, or remove a connection',
    access: 'member',
    input: () => userIdInput,
    reply: () => nothing,
  }),
  profile: endpoint({
    method: 'GET',
    path: '/members/:userId',
    summary: 'An active member, and how the caller stands with them',
    access: 'member',
    input: () => userIdInput,
    reply: () => memberProfileSchema,
  }),
};
