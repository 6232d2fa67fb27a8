import { sql } from 'kysely';

import type { TimeRange } from '@/types/bookings';

/** A subquery of the users who were on a booking or in a match of the club that started in a period. */
export const playersDuring = (clubId: string, { start, end }: TimeRange) => sql<string>`(
  with played as (
    select id, owner_id from reservations
    where club_id = ${clubId} and status = 'confirmed' and starts_at >= ${start} and starts_at < ${end}
  )
  select owner_id from played where owner_id is not null
  union select user_id from booking_players join played on played.id = booking_id
  union select user_id from matches join match_players on match_id = matches.id
    where matches.club_id = ${clubId} and status <> 'void'
      and matches.played_at >= ${start} and matches.played_at < ${end}
)`;
