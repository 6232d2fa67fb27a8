import * as z from 'zod';

import { idSchema, instantSchema, paragraphs } from './fields';
import { occasionIdsSchema } from './occasions';
import { personSchema } from './people';

export const matchFormatSchema = z.enum(['singles', 'doubles']);
export type MatchFormat = z.infer<typeof matchFormatSchema>;

const sideSchema = z.enum(['A', 'B']);
export type Side = z.infer<typeof sideSchema>;

export const matchStatusSchema = z.enum(['pending', 'confirmed', 'disputed', 'void']);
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

export const matchIdInput = z.object({ matchId: idSchema });
export const moveInput = matchIdInput.extend({ reason: paragraphs(0, MATCH_REASON_MAX).optional() });
