import type { Routes } from '@/server/lib/http/routes';
import { getMatch, listMatches, listMatchesToConfirm } from '@/server/lib/matches/matchRows';
import { answerMatch } from '@/server/lib/matches/moves';
import { settledReads } from '@/server/lib/matches/overdue';
import { recordMatch } from '@/server/lib/matches/recording';
import { finishReplay, previewVoid } from '@/server/lib/ranking/voiding';
import { matchEndpoints } from '@/types/matches';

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
