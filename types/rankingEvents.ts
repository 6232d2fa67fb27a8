import * as z from 'zod';

export const rankingChangedSchema = z.object({ type: z.literal('ranking.changed') });
export type RankingChanged = z.infer<typeof rankingChangedSchema>;
