import { RatingTable } from '@/lib/rules/replay';

import { pendingMatches } from './matchRows';
import type { ClubReading } from '../../platform/context';
import { ratingStatesOf } from '../ranking';

/** What a rotation did to each member's rating, with its pending games rated as they would be now. */
export async function ratingChangesIn(reading: ClubReading, rotationId: string) {
  const applied = await reading.db
    .selectFrom('ratingChanges')
    .innerJoin('matches', 'matches.id', 'ratingChanges.matchId')
    .select(['userId', 'change'])
    .where('rotationId', '=', rotationId)
    .execute();
  const pending = await pendingMatches(reading).where('rotationId', '=', rotationId).execute();
  const table = new RatingTable(
    await ratingStatesOf(reading, [...new Set(pending.flatMap((match) => match.playerIds))]),
  );

  const totals: Record<string, number> = {};
  for (const { userId, change } of [...applied, ...pending.flatMap((match) => table.apply(match))]) {
    totals[userId] = (totals[userId] ?? 0) + change;
  }
  return totals;
}
