import { withChangedRows } from '@/lib/rules/ladder';
import { RawReply, type Routes, serialise } from '@/server/lib/http/routes';
import { clubMemory } from '@/server/lib/live/memory';
import { settledReads } from '@/server/lib/matches/overdue';
import { readLadder } from '@/server/lib/ranking/ladder';
import { readProgress } from '@/server/lib/ranking/progress';
import { type Ladder, rankingEndpoints } from '@/types/ranking';

const REMEMBERED_LADDERS = 100;

export function rankingRoutes(routes: Routes) {
  const settledRead = settledReads(routes);
  const recall = clubMemory<{ ladder: Ladder; reply?: RawReply }>(
    routes.feed,
    'ranking',
    REMEMBERED_LADDERS,
    ({ ladder }, rows) => ({ ladder: withChangedRows(ladder, rows) }),
  );

  settledRead(rankingEndpoints.ladder, async (reading) => {
    const held = await recall(reading.club.id, '', async () => ({ ladder: await readLadder(reading) }));
    return (held.reply ??= new RawReply(Buffer.from(serialise(rankingEndpoints.ladder, held.ladder))));
  });
  settledRead(rankingEndpoints.progress, readProgress);
}
