import { withChangedRows } from '@/lib/rules/ladder';
import { rankingEndpoints } from '@/types/endpoints/ranking';

import { onLiveEvent } from './liveEvents';
import { patchRead } from './reads';

onLiveEvent('ranking.changed', ({ rows }) => {
  if (rows) patchRead(rankingEndpoints.ladder, {}, (ladder) => withChangedRows(ladder, rows));
});
