import * as z from 'zod';

import { GUEST_NAME_MAX } from './bookings';
import { endpoint, nothing } from './endpoint';
import { idSchema, instantSchema, line } from './fields';
import { matchFormatSchema, matchSchema, setScoreSchema } from './matches';
import { occasionIdsSchema, occasionInput } from './occasions';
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

const setsSchema = z.array(setScoreSchema);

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

const rotationSummarySchema = z.object({
  id: z.string(),
  startedAt: instantSchema,
  players: z.array(rotationPlayerSchema),
  gamesPlayed: z.number(),
  gamesLeft: z.number(),
});
export type RotationSummary = z.infer<typeof rotationSummarySchema>;

const rotationSchema = rotationSummarySchema.extend({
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
const ids = z.array(idSchema).max(200);
const names = z.array(guestInput.shape.name).max(200);
const courtsInput = z.number().int().min(1).max(MAX_ROTATION_COURTS);
const rotationIdInput = z.object({ rotationId: idSchema });

export const rotationEndpoints = {
  start: endpoint({
    method: 'POST',
    path: '/rotations',
    summary: 'Start a rotation that the caller plays in or, as an admin, any rotation',
    access: 'member',
    input: occasionInput.extend({
      players: ids,
      guests: names.default([]),
      courts: courtsInput.default(1),
      rated: z.boolean().default(true),
    }),
    reply: rotationSchema,
    status: 201,
  }),
  underWay: endpoint({
    method: 'GET',
    path: '/rotations/under-way',
    summary: 'The rotations with games left that the caller is in or started, newest first',
    access: 'member',
    input: nothing,
    reply: z.object({ items: z.array(rotationSummarySchema.extend({ expiresAt: instantSchema })) }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/rotations/:rotationId',
    summary: 'A rotation with its games and standings',
    access: 'member',
    input: rotationIdInput,
    reply: rotationSchema,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/rotations/:rotationId',
    summary: 'Change who plays and on how many courts. Only the games still to play are drawn again',
    access: 'member',
    input: rotationIdInput.extend({
      players: ids.optional().describe('All the members who play from now on'),
      guests: names.optional().describe('All the guests who play from now on'),
      courts: courtsInput.optional(),
      arriving: ids.default([]).describe('Members to add, and players who are back'),
      arrivingGuests: names.default([]),
      leaving: ids.default([]).describe('Player ids'),
      skipping: ids.default([]).describe('Players who sit out the round on court'),
    }),
    reply: rotationSchema,
  }),
  enterScore: endpoint({
    method: 'PUT',
    path: '/rotations/:rotationId/games/:gameId',
    summary: "Enter a game's score, or correct it while it is pending",
    access: 'member',
    input: rotationIdInput.extend({
      gameId: idSchema,
      sets: setsSchema,
      replaces: setsSchema
        .optional()
        .describe('The score that the caller was shown, which makes this a correction'),
      allowDuplicate: z.boolean().default(false),
      isRecorded: z
        .boolean()
        .default(false)
        .describe('The possible duplicate is this game, and becomes its match'),
    }),
    reply: rotationSchema,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/rotations/:rotationId/confirm',
    summary: 'Confirm those of these matches that belong to the rotation and wait for the caller',
    access: 'member',
    input: rotationIdInput.extend({ matchIds: z.array(idSchema).max(500) }),
    reply: rotationSchema,
  }),
  finish: endpoint({
    method: 'POST',
    path: '/rotations/:rotationId/finish',
    summary: 'Drop the games still to play',
    access: 'member',
    input: rotationIdInput,
    reply: rotationSchema,
  }),
  playOn: endpoint({
    method: 'POST',
    path: '/rotations/:rotationId/play-on',
    summary: 'Draw more games for a finished rotation: the rest of its pass, or another pass',
    access: 'member',
    input: rotationIdInput,
    reply: rotationSchema,
  }),
};

const occasionSchema = occasionIdsSchema.extend({
  start: instantSchema,
  end: instantSchema.describe('The start, for an agreed match with no court'),
  format: matchFormatSchema.nullable(),
  mayRecord: z.boolean().describe('It stands, and the caller takes part or is an admin'),
  players: z.array(personSchema).describe('Empty unless the caller may record'),
  guests: z.array(z.string()),
  rotations: z.array(rotationSummarySchema).describe('Those played in it, newest first'),
});
export type Occasion = z.infer<typeof occasionSchema>;

export const occasionEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/occasion',
    summary: 'A booking, an agreed match or an event as a place to play: who is in it, and its rotations',
    access: 'member',
    input: occasionInput,
    reply: occasionSchema,
  }),
};
