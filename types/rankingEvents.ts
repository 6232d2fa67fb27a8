import * as z from 'zod';

import { ladderFiguresSchema } from './ranking';

export const rankingChangedSchema = z.object({
  type: z.literal('ranking.changed'),
  /** The players whose figures changed. Absent when they are too many to send, or after a void: fetch the ladder. */
  rows: z.array(ladderFiguresSchema.extend({ userId: z.string() })).optional(),
  /** The matches that were just confirmed; absent whenever `rows` is. */
  matchIds: z.array(z.string()).optional(),
});
export type RankingChanged = z.infer<typeof rankingChangedSchema>;
