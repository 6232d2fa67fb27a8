import { sql } from 'kysely';

import type { Suggestion } from '@/types/connections';
import type { Page } from '@/types/fields';

import type { MemberReading } from '../../platform/context';
import { personIn } from '../../platform/people';
import { blockedWith, connectionsOf, fellowPlayersOf } from '../relations';
import { standingsOf } from './standing';

const SUGGESTIONS = 10;
const CLOSE_RATING_POINTS = 100;

/**
 * Each member gets their strongest reason, and the reasons take turns so that no single one fills the list.
 * Newcomers all have the same rating, so among close ratings the caller's own level comes first.
 */
export async function suggestMembers(reading: MemberReading): Promise<Page<Suggestion>> {
  const { db, club, userId } = reading;
  const { rows } = await sql<Suggestion>`
    with me as (
      select level, rating from memberships join users on users.id = user_id
      where club_id = ${club.id} and user_id = ${userId}
    ), mine as materialized ${connectionsOf(club.id, userId)}, mutual as (
      select other_id, count(*) as shared from (
        select to_id as other_id from connections
        where club_id = ${club.id} and status = 'connected' and from_id = any(array(table mine))
        union all
        select from_id from connections
        where club_id = ${club.id} and status = 'connected' and to_id = any(array(table mine))
      ) theirs group by other_id
    ), candidates as (
      select user_id, users.level, memberships.rating, search_name,
        case when games > 0 then 1 when shared > 0 then 2 else 3 end as kind,
        coalesce(games, shared, abs(memberships.rating - me.rating)) as count,
        users.level <> me.level as other_level
      from memberships
      join users on users.id = user_id
      cross join me
      left join ${fellowPlayersOf(reading)} fellows on fellows.other_id = user_id
      left join mutual on mutual.other_id = user_id
      where club_id = ${club.id} and status = 'active' and user_id <> ${userId}
        and (games > 0 or shared > 0 or abs(memberships.rating - me.rating) <= ${CLOSE_RATING_POINTS})
        and user_id not in ${blockedWith(club.id, userId)}
        and user_id not in (select other_id from ${standingsOf(reading)} ties)
    ), best as (
      select *, row_number() over (
        partition by kind
        order by kind = 3 and other_level, case kind when 3 then count else -count end, search_name, user_id
      ) as turn
      from candidates order by turn, kind limit ${SUGGESTIONS}
    )
    select ${personIn('users')} as user, best.level, rating, count,
      (array['playedTogether', 'mutualConnections', 'closeRating'])[kind] as reason
    from best join users on users.id = user_id
    order by turn, kind`.execute(db);
  return { items: rows, nextCursor: null };
}
