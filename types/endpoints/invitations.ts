import { z } from 'zod';

import { endpoint } from '../endpoint';
import { failsWith, idSchema, pageInput, pageOf } from '../fields';
import {
  invitationIdInput,
  invitationSchema,
  INVITEES_MAX,
  occasionInput,
  statusSchema,
  timesInput,
} from '../invitations';

export const invitationEndpoints = {
  send: endpoint({
    method: 'POST',
    path: '/invitations',
    summary: 'Invite a member to a session or a match',
    access: 'member',
    input: () => occasionInput.extend({ userId: idSchema }),
    reply: () => invitationSchema,
    status: 201,
  }),
  sendSeveral: endpoint({
    method: 'POST',
    path: '/invitations/batch',
    summary: 'Invite several members at once: all of them, or none',
    access: 'member',
    input: () =>
      occasionInput.extend({
        userIds: z
          .array(idSchema)
          .max(INVITEES_MAX)
          .refine((userIds) => userIds.length > 0, failsWith('nobody_invited')),
      }),
    reply: () => pageOf(invitationSchema),
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/invitations',
    summary: "The caller's invitations, sent and received: newest first, or in order of play with a `view`",
    access: 'member',
    input: () =>
      pageInput.extend({
        box: z.enum(['received', 'sent']).optional(),
        status: statusSchema.optional(),
        view: z
          .enum(['current', 'earlier', 'waiting'])
          .optional()
          .describe(
            '`current` ones started under a day ago or are to come. `waiting` ones need an answer, a court or a result',
          ),
        bookingId: idSchema.optional(),
      }),
    reply: () => pageOf(invitationSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/invitations/:invitationId',
    summary: 'An invitation that the caller sent or received',
    access: 'member',
    input: () => invitationIdInput,
    reply: () => invitationSchema,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invitations/:invitationId/accept',
    summary:
      'Accept an invitation, taking a place. With none left: `session_full`, and the caller is on standby',
    access: 'member',
    input: () =>
      invitationIdInput.extend({
        starts: timesInput.optional().describe('The time that was shown, or the offered times that suit'),
      }),
    reply: () => invitationSchema,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/invitations/:invitationId/decline',
    summary: 'Decline an invitation',
    access: 'member',
    input: () => invitationIdInput,
    reply: () => invitationSchema,
  }),
  nudge: endpoint({
    method: 'POST',
    path: '/invitations/nudge',
    summary: 'Remind those who have not answered, once each, as a player of the match or booking',
    access: 'member',
    input: () =>
      z
        .object({ agreedMatchId: idSchema.optional(), bookingId: idSchema.optional() })
        .refine((game) => game.agreedMatchId ?? game.bookingId, failsWith('required', {}, 'bookingId')),
    reply: () => z.object({ nudged: z.number() }),
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/invitations/:invitationId',
    summary: 'Withdraw a pending invitation. Either side may call off an accepted one that has no court',
    access: 'member',
    input: () => invitationIdInput,
    reply: () => invitationSchema,
  }),
};
