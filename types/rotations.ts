import * as z from 'zod';

import { GUEST_NAME_MAX } from './bookings';
import { idSchema, instantSchema, line } from './fields';
import { matchFormatSchema, matchSchema, setScoreSchema } from './matches';
import { occasionIdsSchema } from './occasions';
import { personSchema } from './people';

export const ROTATION_PLAYERS = { min: 4, max: 32 };
export const MAX_ROTATION_COURTS = ROTATION_PLAYERS.max / 4;

const presenceSchema = z.enum(['in', 'left', 'steppedOut']);
export type Presence = z.infer<typeof presenceSchema>;

const rotationPlayerSchema = personSchema.extend({
  id: z.string().describe("A member's is their user id"),
  displayName: z.string().describe("A guest's is empty to onlookers, and once it has been erased"),
  isGuest: z.boolean(),
  presence: presenceSchema.describe('Whoever `steppedOut` can only put themselves back'),
});
export type RotationPlayer = z.infer<typeof rotationPlayerSchema>;

export const setsSchema = z.array(setScoreSchema);

const gameSchema = z.object({
  id: z.string(),
  round: z.number().describe('The games of one round are played at once'),
  court: z.number(),
  teamA: z.array(z.string()),
  teamB: z.array(z.string()),
  sets: setsSchema.nullable().describe('Null until played'),
  enteredBy: personSchema.nullable(),
  otherScore: z
    .object({ sets: setsSchema, enteredBy: personSchema })
    .nullable()
    .describe('A different score, which `sets` replaced without having been shown it'),
  matchId: z.string().nullable().describe('Null until played, with a guest, and in an unrated rotation'),
  matchStatus: matchSchema.shape.status.nullable(),
  waitsForMe: z.boolean().describe('The caller can confirm its match'),
});
export type RotationGame = z.infer<typeof gameSchema>;

const standingSchema = z.object({
  playerId: z.string(),
  place: z.number(),
  wins: z.number(),
  losses: z.number(),
  pointsFor: z.number(),
  pointsAgainst: z.number(),
});
export type Standing = z.infer<typeof standingSchema>;

export const rotationSummarySchema = z.object({
  id: z.string(),
  startedAt: instantSchema,
  players: z.array(rotationPlayerSchema),
  gamesPlayed: z.number(),
  gamesLeft: z.number(),
});
export type RotationSummary = z.infer<typeof rotationSummarySchema>;

export const rotationSchema = rotationSummarySchema.extend({
  ...occasionIdsSchema.shape,
  courts: z.number(),
  rated: z.boolean(),
  expiresAt: instantSchema.describe('From then on only a pending score can be corrected'),
  mayChange: z.boolean().describe('The caller is in it, or is an admin'),
  games: z.array(gameSchema),
  standings: z.array(standingSchema),
  ratingChanges: z
    .record(z.string(), z.number())
    .describe('By user id, with each pending game as it would be rated now'),
});
export type Rotation = z.infer<typeof rotationSchema>;

export const guestInput = z.object({ name: line(1, GUEST_NAME_MAX) });

// The size of a rotation is a rule in lib/rules/rotation, whose refusal names it.
export const ids = z.array(idSchema).max(200);
export const names = z.array(guestInput.shape.name).max(200);
export const courtsInput = z.number().int().min(1).max(MAX_ROTATION_COURTS);
export const rotationIdInput = z.object({ rotationId: idSchema });

export const occasionSchema = occasionIdsSchema.extend({
  start: instantSchema,
  end: instantSchema.describe('The start, for an agreed match with no court'),
  format: matchFormatSchema.nullable(),
  mayRecord: z.boolean().describe('It stands, and the caller takes part or is an admin'),
  players: z.array(personSchema).describe('Empty unless the caller may record'),
  guests: z.array(z.string()),
  rotations: z.array(rotationSummarySchema).describe('Those played in it, newest first'),
});
export type Occasion = z.infer<typeof occasionSchema>;
