import { sql } from 'kysely';

import {
  bestPartners,
  changeSince,
  headToHead,
  type RatedResult,
  ratingHistory,
  recentForm,
  streakOf,
  thinned,
} from '@/lib/rules/progress';
import { minutesAfter } from '@/lib/rules/ranges';
import { MATCHES_TO_RANK } from '@/lib/rules/rating';
import type { Progress } from '@/types/ranking';

import { ENTRY_COLUMNS, entryOf, type EntryRow, playersOf, withPeople } from './ladder';
import type { MemberReading } from '../../platform/context';
import { isoText, manyRows } from '../../platform/database/manyRows';
import { notFound } from '../../platform/refusal';

const THIRTY_DAYS_IN_MINUTES = 30 * 24 * 60;

const isRanked = (table: string) =>
  sql`${sql.ref(`${table}.status`)} = 'active' and ${sql.ref(`${table}.ratedMatches`)} >= ${MATCHES_TO_RANK}`;

const rankOfMember = sql<number | null>`case when ${isRanked('memberships')} then (
  select count(*)::int + 1 from memberships as above
  where above.club_id = memberships.club_id and ${isRanked('above')} and above.rating > memberships.rating) end`;

const ledgerOfMember = sql`(
  select coalesce(json_agg(result), '[]') from (
    select
      ${isoText('appliedAt')} as "appliedAt",
      won, rating_before as "ratingBefore", change, seat, player_ids as "playerIds"
    from rating_changes
    where club_id = memberships.club_id and user_id = memberships.user_id
    order by seq) as result)`;

type ProgressRow = EntryRow & Pick<Progress, 'rank' | 'startingRating'> & { results: RatedResult[] };

/** A member's statistics. Someone who left keeps theirs; a deleted account has none. */
export async function readProgress(
  reading: MemberReading,
  { userId }: { userId: string },
): Promise<Progress> {
  const { db, nowIso } = reading;
  const [row] = await manyRows<ProgressRow>(
    db,
    sql`select ${ENTRY_COLUMNS}, ${rankOfMember} as rank, starting_rating as "startingRating", ${ledgerOfMember} as results
      from ${playersOf(reading)}
      where user_id = ${userId} and joined_at is not null and deletion_requested_at is null`,
  );
  if (!row) throw notFound();
  const { results, rank, startingRating } = row;
  const chart = thinned(ratingHistory(results));
  return {
    ...entryOf(row),
    rank,
    startingRating,
    form: recentForm(results),
    chart,
    change30Days: changeSince(results, minutesAfter(nowIso, -THIRTY_DAYS_IN_MINUTES)),
    streak: streakOf(results),
    peak: Math.max(row.rating, ...chart.map((point) => point.rating)),
    partners: await withPeople(db, bestPartners(results)),
    headToHead: userId === reading.userId ? null : headToHead(results, reading.userId),
  };
}
