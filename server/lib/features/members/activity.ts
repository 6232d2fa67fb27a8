import { sql } from 'kysely';

import type { TimeRange } from '@/types/bookings';

/**
 * Whether the member in a row of `memberships` was on a booking or in a match that started in a period.
 * The first test that holds ends the search, so the cheapest come first.
 */
export function playedDuring(clubId: string, { start, end }: TimeRange) {
  // Given only the row's club, the planner reads the period's bookings of every club.
  const booking = sql`reservations.club_id = ${clubId} and reservations.status = 'confirmed'
    and starts_at >= ${start} and starts_at < ${end}`;
  return sql<boolean>`(
    exists (select from reservations where owner_id = memberships.user_id and ${booking} offset 0)
    or exists (select from match_players join matches on matches.id = match_id
      where user_id = memberships.user_id and match_players.club_id = memberships.club_id
        and match_players.played_at >= ${start} and match_players.played_at < ${end} and matches.status <> 'void' offset 0)
    or exists (select from booking_players join reservations on reservations.id = booking_id
      where user_id = memberships.user_id and ${booking}))`;
}
