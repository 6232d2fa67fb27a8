import { z } from 'zod';

import { endpoint } from '../endpoint';
import { idSchema } from '../fields';
import { divisionInput, ladderSchema, leaderSchema, periodSchema, progressSchema } from '../ranking';

export const rankingEndpoints = {
  ladder: endpoint({
    method: 'GET',
    path: '/ranking',
    summary: 'The whole ladder, or that of a division with ranks counted within it',
    access: 'member',
    input: () => divisionInput,
    reply: () => ladderSchema,
  }),
  leaders: endpoint({
    method: 'GET',
    path: '/ranking/leaders',
    summary: 'Who won most and who climbed most in this calendar month or year',
    access: 'member',
    input: () => divisionInput.extend({ period: periodSchema.default('month') }),
    reply: () => z.object({ mostWins: z.array(leaderSchema), mostClimbed: z.array(leaderSchema) }),
  }),
  progress: endpoint({
    method: 'GET',
    path: '/ranking/:userId',
    summary: "A player's statistics and rating history",
    access: 'member',
    input: () => z.object({ userId: idSchema }),
    reply: () => progressSchema,
  }),
};
