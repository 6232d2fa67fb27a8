import type { Insertable } from 'kysely';

import type { MatchStatus } from '@/types/matches';

import type { ClubChange } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';

/** Gives matches a new status, and notes for each how it came about. */
export async function takeSteps(
  { db }: ClubChange,
  status: MatchStatus,
  steps: Insertable<Tables['matchSteps']>[],
) {
  await db
    .with('noted', (query) => query.insertInto('matchSteps').values(steps).returning('matchId'))
    .updateTable('matches')
    .set({ status })
    .from('noted')
    .whereRef('matches.id', '=', 'noted.matchId')
    .execute();
}
