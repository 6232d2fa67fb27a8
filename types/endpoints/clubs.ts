import { z } from 'zod';

import {
  clubIdInput,
  clubListingSchema,
  clubSchema,
  clubSettingsInput,
  membershipReplySchema,
} from '../clubs';
import { endpoint } from '../endpoint';
import { idSchema, line, nothing, pageInput, pageOf, searchText } from '../fields';

export const clubEndpoints = {
  search: endpoint({
    method: 'GET',
    path: '/clubs',
    summary: 'Search clubs by any part of the name',
    access: 'user',
    input: () => pageInput.extend({ q: searchText.default('') }),
    reply: () => pageOf(clubListingSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/clubs',
    summary: 'Create a club and become its admin',
    access: 'user',
    input: () => clubSettingsInput.partial().required({ name: true, timeZone: true }),
    reply: () => clubSchema,
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/clubs/:clubId',
    summary: 'The club with its hours and booking settings',
    access: 'member',
    input: () => clubIdInput,
    reply: () => clubSchema,
  }),
  join: endpoint({
    method: 'POST',
    path: '/clubs/:clubId/join',
    summary: 'Ask to join',
    access: 'user',
    input: () => clubIdInput.extend({ note: line(0, 200).optional(), shareEmail: z.boolean().optional() }),
    reply: () => membershipReplySchema,
  }),
  leave: endpoint({
    method: 'POST',
    path: '/clubs/:clubId/leave',
    summary: 'Leave the club, or withdraw a request to join it',
    access: 'user',
    input: () => clubIdInput.extend({ successorId: idSchema.optional() }),
    reply: () => membershipReplySchema,
  }),
  close: endpoint({
    method: 'DELETE',
    path: '/clubs/:clubId',
    summary: 'Close the club, as its sole member',
    access: 'admin',
    input: () => clubIdInput,
    reply: () => nothing,
  }),
};
