import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import { idSchema, instantSchema } from './fields';
import { personSchema } from './people';

const tallySchema = z.object({ wins: z.number(), losses: z.number() });
export type Tally = z.infer<typeof tallySchema>;

export const ladderFiguresSchema = tallySchema.extend({
  rating: z.number(),
  ratedMatches: z.number(),
  lastChange: z.number().describe('The change from the last rated match'),
  lastRatedAt: instantSchema.nullable(),
});
export type LadderFigures = z.infer<typeof ladderFiguresSchema>;

const ladderEntrySchema = ladderFiguresSchema.extend({
  user: personSchema,
  rank: z.number().nullable().describe('Null while provisional'),
});
export type LadderEntry = z.infer<typeof ladderEntrySchema>;

const ladderSchema = z.object({
  ranked: z.array(ladderEntrySchema),
  provisional: z.array(ladderEntrySchema),
});
export type Ladder = z.infer<typeof ladderSchema>;

const ratingPointSchema = z.object({ at: instantSchema, rating: z.number() });
export type RatingPoint = z.infer<typeof ratingPointSchema>;

const progressSchema = ladderEntrySchema.extend({
  change30Days: z.number(),
  streak: z.number().describe('Wins in a row, or minus the losses in a row'),
  peak: z.number(),
  chart: z.array(ratingPointSchema).describe('The rating before the first match, then after each; thinned'),
  partners: z.array(tallySchema.extend({ user: personSchema })).describe('Best first'),
  headToHead: z
    .object({ against: tallySchema, together: tallySchema })
    .nullable()
    .describe("The caller's results against and with this player; null for the caller's own progress"),
});
export type Progress = z.infer<typeof progressSchema>;

export const rankingEndpoints = {
  ladder: endpoint({
    method: 'GET',
    path: '/ranking',
    summary: 'The whole ladder',
    access: 'member',
    input: nothing,
    reply: ladderSchema,
  }),
  progress: endpoint({
    method: 'GET',
    path: '/ranking/:userId',
    summary: "A player's statistics and rating history",
    access: 'member',
    input: z.object({ userId: idSchema }),
    reply: progressSchema,
  }),
};
