import { sql } from 'kysely';

import type { Person } from '@/types/people';

import type { MemberReading } from '../../platform/context';
import { personIn } from '../../platform/people';
import { invitableBy } from '../relations';

const BOOKINGS_LOOKED_AT = 20;
const GROUPS_MAX = 6;

/** The caller's teams, then the line-ups of their latest bookings, without whoever can't be invited. */
export async function listUsualPeople({ db, club, userId, nowIso }: MemberReading) {
  const isPlayed = sql`club_id = ${club.id} and status = 'confirmed' and starts_at <= ${nowIso}`;
  // `offset 0` keeps the search for players on its index; as a plain join it scans the table.
  const { rows } = await sql<{ teamName: string | null; people: Person[] }>`
    with played as (
      select id, owner_id, starts_at from reservations
      where ${isPlayed} and id = any(array(
        select booking_id from booking_players where user_id = ${userId}
        union all
        (select id from reservations
          where owner_id = ${userId} and ${isPlayed}
            and exists (select from booking_players where booking_id = reservations.id offset 0)
          order by starts_at desc, id limit ${BOOKINGS_LOOKED_AT})))
      order by starts_at desc, id limit ${BOOKINGS_LOOKED_AT}
    ), belonging as (
      select teams.id, name as team_name, created_at as since, mate.user_id
      from teams join team_members as mine on mine.team_id = teams.id join team_members as mate using (team_id)
      where club_id = ${club.id} and mine.user_id = ${userId} and mine.status = 'accepted' and mate.status = 'accepted'
      union all
      select id, null, starts_at, owner_id from played
      union all
      select id, null, starts_at, user_id from played join booking_players on booking_id = id
    )
    select team_name, json_agg(${personIn('users')} order by users.search_name, users.id) as people
    from belonging join users on users.id = belonging.user_id
      join memberships on memberships.user_id = users.id and club_id = ${club.id} and status = 'active'
    where ${invitableBy(club.id, userId)}
    group by belonging.id, team_name, since
    having team_name is not null or count(*) > 1
    order by team_name nulls last, since desc, belonging.id`.execute(db);

  const idsOf = ({ people }: (typeof rows)[number]) => String(people.map(({ id }) => id));
  const distinct = rows.filter(
    (group, place) => rows.findIndex((one) => idsOf(one) === idsOf(group)) === place,
  );
  return { items: distinct.slice(0, GROUPS_MAX), nextCursor: null };
}
