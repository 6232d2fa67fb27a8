import { z } from 'zod';

import { endpoint } from '../endpoint';
import { idSchema, instantInput, pageInput, pageOf, queryFlag } from '../fields';
import {
  matchFormatSchema,
  matchIdInput,
  matchSchema,
  matchStatusSchema,
  moveInput,
  setScoreSchema,
} from '../matches';
import { occasionInput } from '../occasions';
import { personSchema } from '../people';

export const matchEndpoints = {
  record: endpoint({
    method: 'POST',
    path: '/matches',
    summary:
      'Record a match that the caller played or, as an admin, any match. It is pending until confirmed',
    access: 'member',
    input: () =>
      occasionInput.extend({
        format: matchFormatSchema,
        teamA: z.array(idSchema),
        teamB: z.array(idSchema),
        sets: z.array(setScoreSchema),
        playedAt: instantInput.optional(),
        allowDuplicate: z.boolean().default(false),
      }),
    reply: () => matchSchema,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/matches',
    summary: "The club's matches, or those of a player, a booking, an agreed match or an event, newest first",
    access: 'member',
    input: () =>
      pageInput.extend({
        ...occasionInput.omit({ invitationId: true }).shape,
        userId: idSchema.optional(),
        status: matchStatusSchema.optional(),
        rotationId: idSchema.optional(),
        inRotation: queryFlag.optional(),
      }),
    reply: () => pageOf(matchSchema),
  }),
  toConfirm: endpoint({
    method: 'GET',
    path: '/matches/to-confirm',
    summary: "Pending matches that wait for the caller's answer, newest first",
    access: 'member',
    input: () => pageInput,
    reply: () => pageOf(matchSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/matches/:matchId',
    summary: 'A match with the working of each rating change',
    access: 'member',
    input: () => matchIdInput,
    reply: () => matchSchema,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/matches/:matchId/confirm',
    summary: 'Confirm a pending match as an opponent, or a disputed one as an admin',
    access: 'member',
    input: () => moveInput,
    reply: () => matchSchema,
  }),
  dispute: endpoint({
    method: 'POST',
    path: '/matches/:matchId/dispute',
    summary: 'Send a pending match to the admins, as an opponent',
    access: 'member',
    input: () => moveInput,
    reply: () => matchSchema,
  }),
  void: endpoint({
    method: 'POST',
    path: '/matches/:matchId/void',
    summary:
      'Withdraw a pending match as its recorder, or void a disputed or confirmed one as an admin. A confirmed one needs `reason`',
    access: 'member',
    input: () => moveInput,
    reply: () => matchSchema,
  }),
  voidPreview: endpoint({
    method: 'GET',
    path: '/matches/:matchId/void-preview',
    summary: 'Whose ratings would change if the match were voided, largest change first',
    access: 'admin',
    input: () => matchIdInput,
    reply: () =>
      z.object({
        laterMatches: z.number().describe('How many later matches would be rated differently'),
        players: z.array(z.object({ user: personSchema, from: z.number(), to: z.number() })),
      }),
  }),
};
