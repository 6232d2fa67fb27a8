import { settledReads } from '@/server/lib/features/matches';
import { keptLadders, readProgress } from '@/server/lib/features/ranking';
import type { Routes } from '@/server/lib/platform/http/routes';
import { rankingEndpoints } from '@/types/endpoints/ranking';

export function rankingRoutes(routes: Routes) {
  const settledRead = settledReads(routes);
  const { readLadder, readLeaders } = keptLadders(routes.feed);
  settledRead(rankingEndpoints.ladder, readLadder);
  settledRead(rankingEndpoints.leaders, readLeaders);
  settledRead(rankingEndpoints.progress, readProgress);
}
