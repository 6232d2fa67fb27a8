import { withChangedRows } from '@/lib/rules/ladder';
import { settledReads } from '@/server/lib/features/matches';
import { readLadder, readProgress } from '@/server/lib/features/ranking';
import { RawReply, type Routes, serialise } from '@/server/lib/platform/http/routes';
import { clubMemory } from '@/server/lib/platform/live/memory';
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
