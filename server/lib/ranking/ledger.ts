import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import {
  type LedgerEntry,
  ledgerColumns,
  type RatingState,
  RatingTable,
  replayWithout,
} from '@/lib/rules/replay';

import type { ClubChange, ClubReading } from '../context';
import { LADDER_FIGURES, withPeople } from './ladder';

/** With this many rows and their matches, `ranking.changed` stays well under NOTIFY's 8,000 bytes. */
const LIVE_ROWS_MAX = 24;

const membersAmong = ({ db, club }: ClubReading, userIds: readonly string[]) =>
  db
    .selectFrom('memberships')
    .where('clubId', '=', club.id)
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`);

async function saveFigures({ db, club }: ClubChange, states: (RatingState & { lastRatedAt?: string })[]) {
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
  const table = new RatingTable(
    await membersAmong(change, userIds)
      .select(['userId', 'rating', 'ratedMatches', 'wins', 'lastChange'])
      .execute(),
  );
  await change.db
    .insertInto('matchRatings')
    .values(
      matches.map((match) => ({ ...match, clubId: change.club.id, ...ledgerColumns(table.apply(match)) })),
    )
    .execute();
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

/** Replays the club's ledger without a match; null if the match is not in it. Nothing is written. */
async function replayClubWithout({ db, club }: ClubReading, matchId: string) {
  // One statement sees one snapshot. JSON text skips the driver's and Kysely's slow work on each row.
  const { rows } = await sql<{ ledger: string | null; members: string }>`
    select
      (select json_agg(entry)::text from (
        select match_id as "matchId", player_ids as "playerIds", winner,
          ratings_before as "ratingsBefore", k_factors as "kFactors", changes
        from match_ratings
        where club_id = ${club.id} and seq >= (select seq from match_ratings where match_id = ${matchId})
        order by seq) as entry) as ledger,
      (select json_agg(state)::text from (
        select user_id as "userId", rating, rated_matches as "ratedMatches", wins, last_change as "lastChange"
        from memberships where club_id = ${club.id}) as state) as members`.execute(db);
  const [voided, ...later]: LedgerEntry[] = JSON.parse(rows[0]?.ledger ?? '[]');
  const members: RatingState[] = JSON.parse(rows[0]?.members ?? '[]');
  if (!voided) return null;
  return { playerIds: voided.playerIds, ...(await replayWithout(voided, later, members, setImmediate)) };
}

/** Takes a confirmed match out of the ledger, and rates the later ones as if it had never been. */
export async function removeFromLedger(change: ClubChange, matchId: string) {
  const { db, club } = change;
  const replay = await replayClubWithout(change, matchId);
  if (!replay) throw new Error(`Confirmed match ${matchId} is not in the ledger`);
  const states = replay.moved.map(({ after }) => after);

  await db.deleteFrom('matchRatings').where('matchId', '=', matchId).execute();
  await sql`
    update match_ratings set
      expected_a = entry."expectedA", ratings_before = entry."ratingsBefore",
      k_factors = entry."kFactors", changes = entry.changes
    from json_to_recordset(${JSON.stringify(replay.rewritten)}::text::json)
      as entry ("matchId" uuid, "expectedA" float8, "ratingsBefore" int[], "kFactors" int[], changes int[])
    where match_id = entry."matchId"`.execute(db);
  await saveFigures(change, states);
  // For its own players it may have been the last match, and the one before is outside the replay.
  await sql`
    update memberships set (last_change, last_rated_at) = (
      select coalesce((array_agg(change order by seq desc))[1], 0), max(applied_at) from rating_changes
      where club_id = memberships.club_id and user_id = memberships.user_id)
    where club_id = ${club.id} and user_id = any(${replay.playerIds}::uuid[])`.execute(db);
  await publishFigures(
    change,
    states.map((state) => state.userId),
    [matchId],
  );
}

export async function previewVoid(reading: ClubReading, { matchId }: { matchId: string }) {
  const { moved = [], rewritten = [] } = (await replayClubWithout(reading, matchId)) ?? {};
  const shifts = moved
    .map(({ before, after }) => ({ userId: before.userId, from: before.rating, to: after.rating }))
    .filter(({ from, to }) => from !== to)
    .sort((one, other) => Math.abs(other.to - other.from) - Math.abs(one.to - one.from));
  return { laterMatches: rewritten.length, players: await withPeople(reading.db, shifts) };
}
