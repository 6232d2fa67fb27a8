import { sql } from 'kysely';

import {
  bestPartners,
  changeSince,
  headToHead,
  type RatedResult,
  ratingHistory,
  streakOf,
  thinned,
} from '@/lib/rules/progress';
import { minutesAfter } from '@/lib/rules/ranges';
import { MATCHES_TO_RANK } from '@/lib/rules/rating';
import type { Progress } from '@/types/ranking';

import { selectPlayers, withPeople } from './ladder';
import type { MemberReading } from '../../platform/context';
import { isoText } from '../../platform/database/manyRows';
import { notFound } from '../../platform/refusal';

const THIRTY_DAYS_IN_MINUTES = 30 * 24 * 60;

const isRanked = (table: string) =>
  sql`${sql.ref(`${table}.status`)} = 'active' and ${sql.ref(`${table}.ratedMatches`)} >= ${MATCHES_TO_RANK}`;

const rankOfMember = sql<number | null>`case when ${isRanked('memberships')} then (
  select count(*)::int + 1 from memberships as above
  where above.club_id = memberships.club_id and ${isRanked('above')} and above.rating > memberships.rating) end`;

// As JSON text, a thousand results cost a fraction of what as many rows do.
const ledgerOfMember = sql<string | null>`(
  select json_agg(result)::text from (
    select
      ${isoText('appliedAt')} as "appliedAt",
      won, rating_before as "ratingBefore", change, seat, player_ids as "playerIds"
    from rating_changes
    where club_id = memberships.club_id and user_id = memberships.user_id
    order by seq) as result)`;

/** A member's statistics. Someone who left keeps theirs; a deleted account has none. */
export async function readProgress(
  reading: MemberReading,
  { userId }: { userId: string },
): Promise<Progress> {
  const { db, nowIso } = reading;
  const { ledger, ...player } = await selectPlayers(reading)
    .select([rankOfMember.as('rank'), ledgerOfMember.as('ledger')])
    .where('userId', '=', userId)
    .where('joinedAt', 'is not', null)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  const results: RatedResult[] = JSON.parse(ledger ?? '[]');
  const chart = thinned(ratingHistory(results));
  return {
    ...player,
    chart,
    change30Days: changeSince(results, minutesAfter(nowIso, -THIRTY_DAYS_IN_MINUTES)),
    streak: streakOf(results),
    peak: Math.max(player.rating, ...chart.map((point) => point.rating)),
    partners: await withPeople(db, bestPartners(results)),
    headToHead: userId === reading.userId ? null : headToHead(results, reading.userId),
  };
}
