import { sql } from 'kysely';
import { expect } from 'vitest';

import { rateMatch } from '@/lib/rules/rating';

/** The fair-use rules that `BROKEN` checks, for a club in UTC. */
export const CAPS = {
  maxUpcomingBookings: 6,
  peak: {
    days: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
    from: '12:00',
    to: '14:00',
    maxPerWeek: 2,
  },
};

const BOOKED = `(select * from reservations where status = 'confirmed')`;

/** Queries for what must never be, written apart from the code that prevents it. */
const BROKEN = {
  'bookings that overlap': `select one.id from ${BOOKED} one join ${BOOKED} other using (court_id)
    where one.id < other.id and one.starts_at < other.ends_at and other.starts_at < one.ends_at`,
  'bookings under a block': `select booked.id from ${BOOKED} booked join blocks using (court_id)
    where booked.starts_at < blocks.ends_at and blocks.starts_at < booked.ends_at`,
  'over two bookings a day': `select owner_id from ${BOOKED} booked group by owner_id, starts_at::date having count(*) > 2`,
  'over the cap on upcoming bookings': `select owner_id from ${BOOKED} booked where not by_admin
    group by owner_id having count(*) > ${CAPS.maxUpcomingBookings}`,
  'over the cap on peak hours': `select owner_id from ${BOOKED} booked
    where not by_admin and starts_at::time < '${CAPS.peak.to}' and ends_at::time > '${CAPS.peak.from}'
    group by owner_id, date_trunc('week', starts_at) having count(*) > ${CAPS.peak.maxPerWeek}`,
  'overfull sessions': `select id from ${BOOKED} booked
    where players_needed < guest_count + (select count(*) from booking_players where booking_id = booked.id)`,
  'overfull events': `select id from events
    where capacity < (select count(*) from registrations where event_id = events.id and status = 'registered')`,
  'bookings of people who have gone': `select booked.id from ${BOOKED} booked
    join memberships on user_id = owner_id and memberships.club_id = booked.club_id where memberships.status <> 'active'`,
  'matches whose status and ledger disagree': `select id from matches
    where (status = 'confirmed') <> exists (select from match_ratings where match_id = matches.id)`,
  'clubs without an admin': `select id from clubs
    where not exists (select from memberships where club_id = clubs.id and role = 'admin')`,
};

export async function expectInvariants(db) {
  const rowsOf = async (query: string) => (await sql.raw<any>(query).execute(db)).rows;
  for (const [what, query] of Object.entries(BROKEN)) expect.soft(await rowsOf(query), what).toEqual([]);

  const stored = await rowsOf('select user_id, starting_rating, rating, rated_matches from memberships');
  const replayed = stored.map((member) => ({ ...member, rating: member.startingRating, ratedMatches: 0 }));
  for (const { playerIds, winner } of await rowsOf(
    'select player_ids, winner from match_ratings order by seq',
  )) {
    const players = playerIds.map((id) => replayed.find(({ userId }) => userId === id));
    for (const [seat, { change }] of rateMatch(players, winner).entries()) {
      players[seat].rating += change;
      players[seat].ratedMatches++;
    }
  }
  expect.soft(stored, 'ratings equal a replay').toEqual(replayed);
}
