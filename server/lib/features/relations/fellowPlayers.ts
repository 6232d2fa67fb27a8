import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { MemberReading } from '../../platform/context';

const RECENT_DAYS = 180;

/**
 * Subquery of those who lately shared a match or a court with the caller: `other_id` and `games`.
 * Most matches are played on a booking, so `games` is the larger of the two counts and not their sum.
 */
export function fellowPlayersOf({ club, userId, now, nowIso }: MemberReading) {
  const since = subDays(now, RECENT_DAYS).toISOString();
  return sql`(
    with courts_shared as (
      select id, owner_id from reservations
      where club_id = ${club.id} and status = 'confirmed' and starts_at between ${since} and ${nowIso}
        and id = any(array(
          select id from reservations where owner_id = ${userId} and starts_at between ${since} and ${nowIso}
          union all
          select booking_id from booking_players where user_id = ${userId}
        ))
    ), meetings as (
      select others.user_id as other_id, true as is_match
      from match_players mine
      join matches on matches.id = mine.match_id and matches.status <> 'void'
      join match_players others on others.match_id = mine.match_id
      where mine.user_id = ${userId} and mine.club_id = ${club.id}
        and mine.played_at between ${since} and ${nowIso}
      union all
      select owner_id, false from courts_shared
      union all
      select user_id, false from booking_players where booking_id = any(array(select id from courts_shared))
    )
    select other_id, greatest(count(*) filter (where is_match), count(*) filter (where not is_match)) as games
    from meetings where other_id <> ${userId} group by other_id
  )`;
}
