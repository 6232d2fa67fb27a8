import { z } from 'zod';

import { membershipReplySchema } from '../clubs';
import { endpoint } from '../endpoint';
import { idSchema, nothing, pageInput, pageOf, queryFlag } from '../fields';
import { inviteLinkSchema, linkPreviewSchema, tokenInput } from '../inviteLinks';

export const inviteLinkEndpoints = {
  create: endpoint({
    method: 'POST',
    path: '/invite-links',
    summary: 'Make a link that invites people to the club. Only an admin may set `approves`',
    access: 'member',
    input: () => z.object({ approves: z.boolean().default(false), days: z.int().min(1).max(90).default(14) }),
    reply: () => inviteLinkSchema,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/invite-links',
    summary: "The caller's working links, newest first. An admin may ask for `everyone`'s",
    access: 'member',
    input: () => pageInput.extend({ everyone: queryFlag.default(false) }),
    reply: () => pageOf(inviteLinkSchema),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/invite-links/:linkId',
    summary: 'Revoke a link, as its maker or an admin',
    access: 'member',
    input: () => z.object({ linkId: idSchema }),
    reply: () => nothing,
  }),
  preview: endpoint({
    method: 'GET',
    path: '/join/:token',
    summary: 'Which club a link invites to, and whether it still works',
    access: 'public',
    input: () => tokenInput,
    reply: () => linkPreviewSchema,
  }),
  follow: endpoint({
    method: 'POST',
    path: '/join/:token',
    summary: 'Ask to join the club that a link invites to',
    access: 'user',
    input: () => tokenInput,
    reply: () => membershipReplySchema.extend({ clubId: z.string() }),
  }),
};
