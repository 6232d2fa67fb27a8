import * as z from 'zod';

import { endpoint } from './endpoint';
import { idSchema, instantInput, instantSchema, pageInput, pageOf, paragraphs, queryFlag } from './fields';
import { occasionIdsSchema, occasionInput } from './occasions';
import { personSchema } from './people';

export const matchFormatSchema = z.enum(['singles', 'doubles']);
export type MatchFormat = z.infer<typeof matchFormatSchema>;

const sideSchema = z.enum(['A', 'B']);
export type Side = z.infer<typeof sideSchema>;

const matchStatusSchema = z.enum(['pending', 'confirmed', 'disputed', 'void']);
export type MatchStatus = z.infer<typeof matchStatusSchema>;

/** Opponents confirm or dispute, the recorder withdraws, and an admin upholds or voids. */
const matchMoveSchema = z.enum(['confirm', 'dispute', 'withdraw', 'uphold', 'void']);
export type MatchMove = z.infer<typeof matchMoveSchema>;

// The range of a score is a rule in lib/rules/matchResult.ts, whose refusal names the set.
export const setScoreSchema = z.object({ a: z.number(), b: z.number() });
export type SetScore = z.infer<typeof setScoreSchema>;

const ratingWorkingSchema = z.object({
  userId: z.string(),
  ratingBefore: z.number(),
  expected: z.number(),
  k: z.number(),
  change: z.number(),
});
export type RatingWorking = z.infer<typeof ratingWorkingSchema>;

const matchStepSchema = z.object({
  move: matchMoveSchema,
  actor: personSchema
    .nullable()
    .describe('Null for the confirmation after 48 h, and for a dispute that a removal raised'),
  reason: z.string().nullable().describe('Shown only to the players and to admins'),
  createdAt: instantSchema,
});
export type MatchStep = z.infer<typeof matchStepSchema>;

export const matchSchema = occasionIdsSchema.extend({
  id: z.string(),
  clubId: z.string(),
  format: matchFormatSchema,
  teamA: z.array(z.string()),
  teamB: z.array(z.string()),
  players: z.array(personSchema),
  sets: z.array(setScoreSchema),
  winner: sideSchema,
  status: matchStatusSchema,
  playedAt: instantSchema,
  recordedBy: z.string(),
  recorder: personSchema,
  rotationId: z.string().nullable(),
  recordedAt: instantSchema,
  confirmsAt: instantSchema.describe('When a pending match confirms itself'),
  ratingDeltas: z.record(z.string(), z.number()).describe('Empty unless confirmed'),
  workings: z
    .array(ratingWorkingSchema)
    .describe('As applied; for a pending or disputed match, as they would apply now; empty when void'),
  steps: z.array(matchStepSchema),
  moves: z.array(matchMoveSchema).describe('What the caller may do now'),
});
export type Match = z.infer<typeof matchSchema>;

const MATCH_REASON_MAX = 500;

const matchIdInput = z.object({ matchId: idSchema });
const moveInput = matchIdInput.extend({ reason: paragraphs(0, MATCH_REASON_MAX).optional() });

export const matchEndpoints = {
  record: endpoint({
    method: 'POST',
    path: '/matches',
    summary:
      'Record a match that the caller played or, as an admin, any match. It is pending until confirmed',
    access: 'member',
    input: occasionInput.extend({
      format: matchFormatSchema,
      teamA: z.array(idSchema),
      teamB: z.array(idSchema),
      sets: z.array(setScoreSchema),
      playedAt: instantInput.optional(),
      allowDuplicate: z.boolean().default(false),
    }),
    reply: matchSchema,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/matches',
    summary: "The club's matches, or those of a player, a booking, an agreed match or an event, newest first",
    access: 'member',
    input: pageInput.extend({
      ...occasionInput.omit({ invitationId: true }).shape,
      userId: idSchema.optional(),
      status: matchStatusSchema.optional(),
      rotationId: idSchema.optional(),
      inRotation: queryFlag.optional(),
    }),
    reply: pageOf(matchSchema),
  }),
  toConfirm: endpoint({
    method: 'GET',
    path: '/matches/to-confirm',
    summary: "Pending matches that wait for the caller's answer, newest first",
    access: 'member',
    input: pageInput,
    reply: pageOf(matchSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/matches/:matchId',
    summary: 'A match with the working of each rating change',
    access: 'member',
    input: matchIdInput,
    reply: matchSchema,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/matches/:matchId/confirm',
    summary: 'Confirm a pending match as an opponent, or a disputed one as an admin',
    access: 'member',
    input: moveInput,
    reply: matchSchema,
  }),
  dispute: endpoint({
    method: 'POST',
    path: '/matches/:matchId/dispute',
    summary: 'Send a pending match to the admins, as an opponent',
    access: 'member',
    input: moveInput,
    reply: matchSchema,
  }),
  void: endpoint({
    method: 'POST',
    path: '/matches/:matchId/void',
    summary:
      'Withdraw a pending match as its recorder, or void a disputed or confirmed one as an admin. A confirmed one needs `reason`',
    access: 'member',
    input: moveInput,
    reply: matchSchema,
  }),
  voidPreview: endpoint({
    method: 'GET',
    path: '/matches/:matchId/void-preview',
    summary: 'Whose ratings would change if the match were voided, largest change first',
    access: 'admin',
    input: matchIdInput,
    reply: z.object({
      laterMatches: z.number().describe('How many later matches would be rated differently'),
      players: z.array(z.object({ user: personSchema, from: z.number(), to: z.number() })),
    }),
  }),
};
