import { z } from 'zod';

import { endpoint } from '../endpoint';
import { idSchema, instantSchema, nothing } from '../fields';
import { occasionInput } from '../occasions';
import {
  courtsInput,
  ids,
  names,
  occasionSchema,
  rotationIdInput,
  rotationSchema,
  rotationSummarySchema,
  setsSchema,
} from '../rotations';

export const rotationEndpoints = {
  start: endpoint({
    method: 'POST',
    path: '/rotations',
    summary: 'Start a rotation that the caller plays in or, as an admin, any rotation',
    access: 'member',
    input: () =>
      occasionInput.extend({
        players: ids,
        guests: names.default([]),
        courts: courtsInput.default(1),
        rated: z.boolean().default(true),
      }),
    reply: () => rotationSchema,
    status: 201,
  }),
  underWay: endpoint({
    method: 'GET',
    path: '/rotations/under-way',
    summary: 'The rotations with games left that the caller is in or started, newest first',
    access: 'member',
    input: () => nothing,
    reply: () => z.object({ items: z.array(rotationSummarySchema.extend({ expiresAt: instantSchema })) }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/rotations/:rotationId',
    summary: 'A rotation with its games and standings',
    access: 'member',
    input: () => rotationIdInput,
    reply: () => rotationSchema,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/rotations/:rotationId',
    summary: 'Change who plays and on how many courts. Only the games still to play are drawn again',
    access: 'member',
    input: () =>
      rotationIdInput.extend({
        players: ids.optional().describe('All the members who play from now on'),
        guests: names.optional().describe('All the guests who play from now on'),
        courts: courtsInput.optional(),
        arriving: ids.default([]).describe('Members to add, and players who are back'),
        arrivingGuests: names.default([]),
        leaving: ids.default([]).describe('Player ids'),
        skipping: ids.default([]).describe('Players who sit out the round on court'),
      }),
    reply: () => rotationSchema,
  }),
  enterScore: endpoint({
    method: 'PUT',
    path: '/rotations/:rotationId/games/:gameId',
    summary: "Enter a game's score, or correct it while it is pending",
    access: 'member',
    input: () =>
      rotationIdInput.extend({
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
    reply: () => rotationSchema,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/rotations/:rotationId/confirm',
    summary: 'Confirm those of these matches that belong to the rotation and wait for the caller',
    access: 'member',
    input: () => rotationIdInput.extend({ matchIds: z.array(idSchema).max(500) }),
    reply: () => rotationSchema,
  }),
  finish: endpoint({
    method: 'POST',
    path: '/rotations/:rotationId/finish',
    summary: 'Drop the games still to play',
    access: 'member',
    input: () => rotationIdInput,
    reply: () => rotationSchema,
  }),
  playOn: endpoint({
    method: 'POST',
    path: '/rotations/:rotationId/play-on',
    summary: 'Draw more games for a finished rotation: the rest of its pass, or another pass',
    access: 'member',
    input: () => rotationIdInput,
    reply: () => rotationSchema,
  }),
};

export const occasionEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/occasion',
    summary: 'A booking, an agreed match or an event as a place to play: who is in it, and its rotations',
    access: 'member',
    input: () => occasionInput,
    reply: () => occasionSchema,
  }),
};
