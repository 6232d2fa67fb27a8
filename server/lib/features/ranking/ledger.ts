import { sql } from 'kysely';

import { type LedgerEntry, ledgerColumns, type RatingState, RatingTable } from '@/lib/rules/replay';

import { LADDER_FIGURES } from './ladder';
import type { ClubChange, ClubReading } from '../../platform/context';

/** With this many rows and their matches, `ranking.changed` stays well under NOTIFY's 8,000 bytes. */
const LIVE_ROWS_MAX = 24;

const membersAmong = ({ db, club }: ClubReading, userIds: readonly string[]) =>
  db
    .selectFrom('memberships')
    .where('clubId', '=', club.id)
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`);

export const ratingStatesOf = (reading: ClubReading, userIds: readonly string[]) =>
  membersAmong(reading, userIds).select(['userId', 'rating', 'ratedMatches', 'wins', 'lastChange']).execute();

export async function saveFigures(
  { db, club }: ClubChange,
  states: (RatingState & { lastRatedAt?: string })[],
) {
  await sql`
    update memberships set
      rating = state.rating, rated_matches = state."ratedMatches",
      wins = state.wins, losses = state."ratedMatches" - state.wins,
      last_change = state."lastChange", last_rated_at = coalesce(state."lastRatedAt", last_rated_at)
    from json_to_recordset(${JSON.stringify(states)}::text::json) as state (
      "userId" uuid, rating int, "ratedMatches" int, wins int, "lastChange" int, "lastRatedAt" timestamptz)
    where club_id = ${club.id} and user_id = state."userId"`.execute(db);
}

async function publishFigures(change: ClubChange, userIds: readonly string[], matchIds: string[]) {
  if (Math.max(userIds.length, matchIds.length) > LIVE_ROWS_MAX)
    return change.publish({ type: 'ranking.changed' });
  const rows = await membersAmong(change, userIds)
    .select(['userId', ...LADDER_FIGURES])
    .execute();
  change.publish({ type: 'ranking.changed', rows, matchIds });
}

type Confirmation = Pick<LedgerEntry, 'matchId' | 'playerIds' | 'winner'> & { appliedAt: string };

/** Rates newly confirmed matches in the given order. The club's lock keeps any other from slipping in. */
export async function addToLedger(change: ClubChange, matches: readonly Confirmation[]) {
  const lastRatedAt = new Map(
    matches.flatMap(({ playerIds, appliedAt }) => playerIds.map((userId) => [userId, appliedAt])),
  );
  const userIds = [...lastRatedAt.keys()];
  const table = new RatingTable(await ratingStatesOf(change, userIds));
  const entries = matches.map((match, order) => ({ ...match, order, ...ledgerColumns(table.apply(match)) }));
  await sql`
    insert into match_ratings (club_id, match_id, applied_at, player_ids, winner, expected_a, ratings_before, k_factors, changes)
    select ${change.club.id}, "matchId", "appliedAt", "playerIds", winner, "expectedA", "ratingsBefore", "kFactors", changes
    from json_to_recordset(${JSON.stringify(entries)}) as entry (
      "order" int, "matchId" uuid, "appliedAt" timestamptz, "playerIds" uuid[], winner text,
      "expectedA" float8, "ratingsBefore" int[], "kFactors" int[], changes int[])
    order by "order"`.execute(change.db);
  await saveFigures(
    change,
    userIds.map((userId) => ({ ...table.of(userId), lastRatedAt: lastRatedAt.get(userId) })),
  );
  await publishFigures(
    change,
    userIds,
    matches.map((match) => match.matchId),
  );
}
