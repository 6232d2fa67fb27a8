import * as z from 'zod';

import { endpoint } from './endpoint';
import { failsWith, idSchema, instantInput, instantSchema, line, pageInput, pageOf } from './fields';
import { matchFormatSchema } from './matches';
import { personSchema } from './people';

export const INVITEES_MAX = 20;
export const NOTE_MAX = 200;
export const OFFERED_TIMES_MAX = 4;

const kindSchema = z.enum(['session', 'match']);
const statusSchema = z.enum(['pending', 'accepted', 'declined', 'withdrawn', 'expired']);

export const invitationSchema = z.object({
  id: z.string(),
  kind: kindSchema,
  status: statusSchema,
  from: personSchema,
  to: personSchema,
  /** Null for a session. */
  format: matchFormatSchema.nullable(),
  /** Null for a session that is not a match's booking. */
  agreedMatchId: z.string().nullable(),
  /** While times are on offer, the first that is still to come. */
  start: instantSchema,
  /** Empty once the time is fixed. `suits` is the invitee's tick. */
  offeredTimes: z.array(z.object({ start: instantSchema, suits: z.boolean() })),
  /** This, `bookingId` and `courtName` are null while a match has no court. */
  end: instantSchema.nullable(),
  bookingId: z.string().nullable(),
  courtName: z.string().nullable(),
  note: z.string(),
  /** Who plays so far: the booking's owner and players, or those who are in the match. */
  players: z.array(personSchema),
  /** Whether every place is taken. */
  full: z.boolean(),
  /** The place in line, from 1, of a pending invitation that was accepted too late. */
  standby: z.number().nullable(),
  nudged: z.boolean(),
  /** The result that was recorded for it. */
  matchId: z.string().nullable(),
  createdAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

const timesInput = z.array(instantInput).min(1).max(OFFERED_TIMES_MAX);

const occasionInput = z.object({
  kind: kindSchema,
  bookingId: idSchema.optional(),
  agreedMatchId: idSchema.optional().describe('To ask more players to a match that the caller is in'),
  proposedAt: instantInput.optional().describe('For a match without a booking'),
  proposedTimes: timesInput.optional().describe('In place of `proposedAt`: times for the invitees to tick'),
  format: matchFormatSchema.optional().describe('For a match. A new one is doubles by default'),
  note: line(0, NOTE_MAX).default(''),
});
export type OccasionInput = z.output<typeof occasionInput>;

const invitationIdInput = z.object({ invitationId: idSchema });

export const invitationEndpoints = {
  send: endpoint({
    method: 'POST',
    path: '/invitations',
    summary: 'Invite a member to a session or a match',
    access: 'member',
    input: occasionInput.extend({ userId: idSchema }),
    reply: invitationSchema,
    status: 201,
  }),
  sendSeveral: endpoint({
    method: 'POST',
    path: '/invitations/batch',
    summary: 'Invite several members at once: all of them, or none',
    access: 'member',
    input: occasionInput.extend({
      userIds: z
        .array(idSchema)
        .max(INVITEES_MAX)
        .refine((userIds) => userIds.length > 0, failsWith('nobody_invited')),
    }),
    reply: pageOf(invitationSchema),
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/invitations',
    summary: "The caller's invitations, sent and received: newest first, or in order of play with a `view`",
    access: 'member',
    input: pageInput.extend({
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
    reply: pageOf(invitationSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/invitations/:invitationId',
    summary: 'An invitation that the caller sent or received',
    access: 'member',
    input: invitationIdInput,
    reply: invitationSchema,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invitations/:invitationId/accept',
    summary:
      'Accept an invitation, taking a place. With none left: `session_full`, and the caller is on standby',
    access: 'member',
    input: invitationIdInput.extend({
      starts: timesInput.optional().describe('The time that was shown, or the offered times that suit'),
    }),
    reply: invitationSchema,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/invitations/:invitationId/decline',
    summary: 'Decline an invitation',
    access: 'member',
    input: invitationIdInput,
    reply: invitationSchema,
  }),
  nudge: endpoint({
    method: 'POST',
    path: '/invitations/nudge',
    summary: 'Remind those who have not answered, once each, as a player of the match or booking',
    access: 'member',
    input: z
      .object({ agreedMatchId: idSchema.optional(), bookingId: idSchema.optional() })
      .refine((game) => game.agreedMatchId ?? game.bookingId, failsWith('required', {}, 'bookingId')),
    reply: z.object({ nudged: z.number() }),
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/invitations/:invitationId',
    summary: 'Withdraw a pending invitation. Either side may call off an accepted one that has no court',
    access: 'member',
    input: invitationIdInput,
    reply: invitationSchema,
  }),
};
