import { movesRankAt, withChangedRows } from '@/lib/rules/ladder';
import { rankingEndpoints } from '@/types/ranking';
import type { RankingChanged } from '@/types/rankingEvents';

import { onLiveEvent } from './liveEvents';
import { queryClient, refreshTopics, refreshWhere } from './queryClient';
import { currentScope, patchRead, readOptions, refreshRead } from './reads';

/** Spreads a club's phones over this long, when all of them need the whole ladder. */
const REFETCH_SPREAD_MS = 4000;

function refreshOwnRankIfPassed(rows: NonNullable<RankingChanged['rows']>) {
  const input = { userId: currentScope().userId ?? '' };
  const own = queryClient.getQueryData(readOptions(rankingEndpoints.progress, input).queryKey);
  if (own?.rank && rows.some((row) => movesRankAt(own.rating, row))) {
    void refreshRead(rankingEndpoints.progress, input);
  }
}

onLiveEvent('ranking.changed', ({ rows, matchIds = [] }) => {
  if (!rows) {
    setTimeout(() => void refreshTopics(['ranking', 'matches']), Math.random() * REFETCH_SPREAD_MS);
    return;
  }
  patchRead(rankingEndpoints.ladder, {}, (ladder) => withChangedRows(ladder, rows));
  refreshOwnRankIfPassed(rows);
  // A key holds the reader's id and the read's input, so only reads about these players and matches repeat.
  const ids = [...rows.map((row) => row.userId), ...matchIds];
  void refreshWhere(
    ({ meta, queryHash }) =>
      Boolean(meta?.topics.includes('matches')) && ids.some((id) => queryHash.includes(id)),
  );
});
