import * as z from 'zod';

import { endpoint } from './endpoint';
import { failsWith, idSchema, instantInput, instantSchema, line, pageInput, pageOf } from './fields';
import { matchFormatSchema } from './matches';
import { personSchema } from './people';

export const INVITEES_MAX = 20;
export const NOTE_MAX = 200;

const kindSchema = z.enum(['session', 'match']);
const statusSchema = z.enum(['pending', 'accepted', 'declined', 'withdrawn', 'expired']);

const invitationSchema = z.object({
  id: z.string(),
  kind: kindSchema,
  status: statusSchema,
  from: personSchema,
  to: personSchema,
  /** Null for a session. */
  format: matchFormatSchema.nullable(),
  start: instantSchema,
  /** This, `bookingId` and `courtName` are null while a match has no court. */
  end: instantSchema.nullable(),
  bookingId: z.string().nullable(),
  courtName: z.string().nullable(),
  note: z.string(),
  /** Who plays so far: the booking's owner and players, or the inviter and all who accepted. */
  players: z.array(personSchema),
  /** Whether every place is taken. */
  full: z.boolean(),
  /** The result that was recorded for it. */
  matchId: z.string().nullable(),
  createdAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

const occasionInput = z.object({
  kind: kindSchema,
  bookingId: idSchema.optional(),
  proposedAt: instantInput.optional().describe('For a match without a booking'),
  format: matchFormatSchema.default('doubles').describe('For a match'),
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
    topics: ['invitations'],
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
    topics: ['invitations'],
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
    topics: ['invitations', 'bookings', 'matches'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/invitations/:invitationId',
    summary: 'An invitation that the caller sent or received',
    access: 'member',
    input: invitationIdInput,
    reply: invitationSchema,
    topics: ['invitations', 'bookings', 'matches'],
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invitations/:invitationId/accept',
    summary: 'Accept an invitation, taking a place if one is left',
    access: 'member',
    input: invitationIdInput,
    reply: invitationSchema,
    topics: ['invitations', 'bookings', 'grid'],
  }),
  decline: endpoint({
    method: 'POST',
    path: '/invitations/:invitationId/decline',
    summary: 'Decline an invitation',
    access: 'member',
    input: invitationIdInput,
    reply: invitationSchema,
    topics: ['invitations'],
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/invitations/:invitationId',
    summary: 'Withdraw a pending invitation. Either side may call off an accepted one that has no court',
    access: 'member',
    input: invitationIdInput,
    reply: invitationSchema,
    topics: ['invitations', 'bookings'],
  }),
};
