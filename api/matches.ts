import {
  answerMatch,
  getMatch,
  listMatches,
  listMatchesToConfirm,
  recordMatch,
  settledReads,
} from '@/server/lib/features/matches';
import { finishReplay, previewVoid } from '@/server/lib/features/ranking';
import type { Routes } from '@/server/lib/platform/http/routes';
import { matchEndpoints } from '@/types/endpoints/matches';

export function matchRoutes(routes: Routes) {
  const settledRead = settledReads(routes);
  settledRead(matchEndpoints.list, listMatches);
  settledRead(matchEndpoints.toConfirm, listMatchesToConfirm);
  settledRead(matchEndpoints.get, getMatch);
  settledRead(matchEndpoints.voidPreview, previewVoid);
  routes.clubWrite(matchEndpoints.record, recordMatch);
  routes.clubWrite(matchEndpoints.confirm, answerMatch('confirm'));
  routes.clubWrite(matchEndpoints.dispute, answerMatch('dispute'));
  routes.clubWrite(matchEndpoints.void, answerMatch('void'), { afterCommit: finishReplay });
}
