import { sql } from 'kysely';

import type { Names, References } from '@/types/references';

import { personOf } from '../../platform/people';

/** Today's names for the ids in the `params` of a row that also has a `club_id`. */
export function namesOf(table: 'notifications' | 'auditEntries') {
  const id = (key: keyof References) => sql`(${sql.ref(`${table}.params`)} ->> ${sql.lit(key)})::uuid`;
  // Only those who were on the booking when it was cancelled may know why.
  const reason =
    table === 'notifications'
      ? sql`(select reason from reservations where id = ${id('bookingId')} and notifications.type = 'booking.cancelled')`
      : sql`null::text`;
  return sql<Names>`json_build_object(
    'actor', ${personOf(id('actorId'))},
    'user', ${personOf(id('userId'))},
    'club', (select name from clubs where id = ${sql.ref(`${table}.clubId`)}),
    'court', (select name from courts where id = ${id('courtId')}),
    'event', (select title from events where id = ${id('eventId')}),
    'team', (select name from teams where id = ${id('teamId')}),
    'news', (select title from news where id = ${id('newsId')}),
    'reason', ${reason})`;
}
