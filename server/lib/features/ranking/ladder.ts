import { sql } from 'kysely';

import { rankPlayers, weekAgoAt } from '@/lib/rules/ladder';
import { MATCHES_TO_RANK } from '@/lib/rules/rating';
import type { LadderEntry } from '@/types/ranking';

import type { ClubReading } from '../../platform/context';
import { isoText, manyRows } from '../../platform/database/manyRows';
import type { Db } from '../../platform/database/tables';
import { imageUrlOf, personIn } from '../../platform/people';

export const LADDER_FIGURES = [
  'rating',
  'ratedMatches',
  'wins',
  'losses',
  'lastChange',
  'lastRatedAt',
] as const;

/** Subquery of what each player won, lost and gained in the matches rated since an instant. */
export const talliesSince = (clubId: string, since: string) => sql`(
  select player_ids[seat] as user_id, count(*)::int as played, sum(changes[seat])::int as change,
    count(*) filter (where (seat * 2 <= cardinality(player_ids)) = (winner = 'A'))::int as won
  from match_ratings join (values (1), (2), (3), (4)) as seats (seat) on seat <= cardinality(player_ids)
  where club_id = ${clubId} and applied_at >= ${since}
  group by 1)`;

/** Every membership, with its player and their last week as `week`. Only the active ones are on the ladder. */
export const playersOf = ({ club, now }: ClubReading) => sql`
  memberships join users on users.id = memberships.user_id and memberships.club_id = ${club.id}
  left join ${talliesSince(club.id, weekAgoAt(now, club.timeZone))} as week using (user_id)`;

export const ENTRY_COLUMNS = sql`
  users.id, display_name as "displayName", ${imageUrlOf('users.photoId')} as "photoUrl", division,
  rating, rated_matches as "ratedMatches", wins, losses,
  last_change as "lastChange", ${isoText('lastRatedAt')} as "lastRatedAt",
  case when rated_matches - coalesce(week.played, 0) >= ${sql.lit(MATCHES_TO_RANK)}
    then rating - coalesce(week.change, 0) end as "weekAgoRating"`;

export type EntryRow = Omit<LadderEntry, 'rank' | 'user'> & LadderEntry['user'];

/** Naming each field is several times as fast as spreading the row, or as nesting the person in SQL. */
export const entryOf = (row: EntryRow): LadderEntry => ({
  user: { id: row.id, displayName: row.displayName, photoUrl: row.photoUrl },
  rank: null,
  rating: row.rating,
  ratedMatches: row.ratedMatches,
  wins: row.wins,
  losses: row.losses,
  lastChange: row.lastChange,
  lastRatedAt: row.lastRatedAt,
  division: row.division,
  weekAgoRating: row.weekAgoRating,
});

/** The same for every member all day, so it can be kept until a rating or a member changes. */
export async function readLadder(reading: ClubReading) {
  const players = sql`select ${ENTRY_COLUMNS} from ${playersOf(reading)} where status = 'active'`;
  return rankPlayers((await manyRows<EntryRow>(reading.db, players)).map(entryOf));
}

/** Adds the person to rows that name a user, keeping their order. */
export async function withPeople<Row extends { userId: string }>(db: Db, rows: readonly Row[]) {
  const users = await db
    .selectFrom('users')
    .select(personIn('users').as('user'))
    .where(sql<boolean>`id = any(${rows.map((row) => row.userId)}::uuid[])`)
    .execute();
  const people = new Map(users.map(({ user }) => [user.id, user]));
  return rows.flatMap((row) => {
    const user = people.get(row.userId);
    return user ? [{ ...row, user }] : [];
  });
}
