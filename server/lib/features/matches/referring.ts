import { sql } from 'kysely';

import { refereesOf, whoMayDispute } from '@/lib/rules/matchMoves';
import { seatsOf } from '@/lib/rules/matchResult';

import { confirmOverdue } from './confirming';
import { adminIdsOf, type PendingMatch, pendingMatches, withLineups } from './matchRows';
import { takeSteps } from './steps';
import type { ClubChange } from '../../platform/context';
import { notifyEach } from '../notifications';

async function activeAmong({ db, club }: ClubChange, userIds: readonly string[]) {
  const active = await db
    .selectFrom('memberships')
    .select('userId')
    .where('clubId', '=', club.id)
    .where('status', '=', 'active')
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`)
    .execute();
  return new Set(active.map(({ userId }) => userId));
}

/** Sends the admins each pending result that a member whom they removed recorded, or was the last who could dispute. */
export async function referResultsOf(change: ClubChange, userId: string) {
  await confirmOverdue(change);
  const pending = withLineups(
    await pendingMatches(change)
      .where(
        sql<boolean>`(recorded_by = ${userId}
          or exists (select from match_players where match_id = matches.id and user_id = ${userId}))`,
      )
      .execute(),
  );
  const active = await activeAmong(change, pending.flatMap(whoMayDispute));
  const isUnchecked = (match: PendingMatch) =>
    whoMayDispute(match).includes(userId) && !whoMayDispute(match).some((id) => active.has(id));
  const referred = pending.filter((match) => match.recordedBy === userId || isUnchecked(match));
  if (referred.length === 0) return;

  await takeSteps(
    change,
    referred.map(({ matchId }) => ({ matchId, move: 'dispute', createdAt: change.nowIso })),
  );
  const adminIds = await adminIdsOf(change);
  const toEach = (recipientsOf: (match: PendingMatch) => readonly string[]) =>
    referred.map((match) => ({ recipients: recipientsOf(match), references: { matchId: match.matchId } }));
  await notifyEach(change, 'match.referred', toEach(seatsOf));
  await notifyEach(
    change,
    'match.toRule',
    toEach((match) => refereesOf(match, adminIds)),
  );
}
