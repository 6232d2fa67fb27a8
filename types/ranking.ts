import * as z from 'zod';

import { instantSchema } from './fields';
import { divisionSchema, personSchema } from './people';

const tallySchema = z.object({ wins: z.number(), losses: z.number() });
export type Tally = z.infer<typeof tallySchema>;

export const ladderFiguresSchema = tallySchema.extend({
  rating: z.number(),
  ratedMatches: z.number(),
  lastChange: z.number().describe('The change from the last rated match'),
  lastRatedAt: instantSchema.nullable(),
});

const ladderEntrySchema = ladderFiguresSchema.extend({
  user: personSchema,
  division: divisionSchema.nullable(),
  weekAgoRating: z
    .number()
    .nullable()
    .describe('At the start of the day a week ago; null if provisional then'),
  rank: z.number().nullable().describe('Null while provisional'),
});
export type LadderEntry = z.infer<typeof ladderEntrySchema>;

export const ladderSchema = z.object({
  ranked: z.array(ladderEntrySchema),
  provisional: z.array(ladderEntrySchema),
});
export type Ladder = z.infer<typeof ladderSchema>;

const ratingPointSchema = z.object({ at: instantSchema, rating: z.number() });
export type RatingPoint = z.infer<typeof ratingPointSchema>;

export const progressSchema = ladderEntrySchema.extend({
  startingRating: z.number(),
  form: z.array(z.boolean()).describe('Whether each of the last rated matches was won, oldest first'),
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

export const periodSchema = z.enum(['month', 'year']);
export type Period = z.infer<typeof periodSchema>;

export const leaderSchema = tallySchema.extend({ user: personSchema, place: z.number(), change: z.number() });
export type Leader = z.infer<typeof leaderSchema>;

export const divisionInput = z.object({ division: divisionSchema.optional() });
