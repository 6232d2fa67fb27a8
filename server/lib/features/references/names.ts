import { type Expression, sql } from 'kysely';

import type { Names, References } from '@/types/references';

import { personOf } from '../../platform/people';

const playersOn = (side: 'A' | 'B') => sql`(
  select json_agg(${personOf('seated.userId')} order by seat) from match_players as seated
  where seated.match_id = named.id and side = ${sql.lit(side)})`;

const matchAsSeenBy = (matchId: Expression<unknown>, readerId: Expression<unknown>) => sql`(
  select json_build_object(
    'teamA', ${playersOn('A')}, 'teamB', ${playersOn('B')}, 'sets', named.sets, 'playedAt', named.played_at,
    'mySide', (select side from match_players as seated
      where seated.match_id = named.id and seated.user_id = ${readerId}))
  from matches as named where named.id = ${matchId})`;

/** Today's names for the ids in the `params` of a row that also has a `club_id`. */
export function namesOf(table: 'notifications' | 'auditEntries') {
  const id = (key: keyof References) => sql`(${sql.ref(`${table}.params`)} ->> ${sql.lit(key)})::uuid`;
  const isNotice = table === 'notifications';
  // Only those who were on the booking when it was cancelled may know why.
  const reason = isNotice
    ? sql`(select reason from reservations where id = ${id('bookingId')} and notifications.type = 'booking.cancelled')`
    : sql`null::text`;
  return sql<Names>`json_build_object(
    'actor', ${personOf(id('actorId'))},
    'user', ${personOf(id('userId'))},
    'club', (select name from clubs where id = ${sql.ref(`${table}.clubId`)}),
    'court', (select name from courts where id = ${id('courtId')}),
    'formerCourt', (select name from courts where id = ${id('formerCourtId')}),
    'event', (select title from events where id = ${id('eventId')}),
    'team', (select name from teams where id = ${id('teamId')}),
    'news', (select title from news where id = ${id('newsId')}),
    'match', ${matchAsSeenBy(id('matchId'), isNotice ? sql.ref('notifications.userId') : sql`null`)},
    'reason', ${reason})`;
}
