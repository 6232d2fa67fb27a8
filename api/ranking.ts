import { RawReply, type Routes, serialise } from '@/server/lib/http/routes';
import { clubMemory } from '@/server/lib/live/memory';
import { settledReads } from '@/server/lib/matches/overdue';
import { readLadder } from '@/server/lib/ranking/ladder';
import { readProgress } from '@/server/lib/ranking/progress';
import { rankingEndpoints } from '@/types/ranking';

const REMEMBERED_LADDERS = 200;

export function rankingRoutes(routes: Routes) {
  const settledRead = settledReads(routes);
  const recallLadder = clubMemory<Buffer>(routes.feed, 'ranking', REMEMBERED_LADDERS);

  settledRead(rankingEndpoints.ladder, async (reading) => {
    const build = async () => Buffer.from(serialise(rankingEndpoints.ladder, await readLadder(reading)));
    return new RawReply(await recallLadder(reading.club.id, '', build));
  });
  settledRead(rankingEndpoints.progress, readProgress);
}
