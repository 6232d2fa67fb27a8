import { sql } from 'kysely';

import { dayRange } from '@/lib/rules/clubTime';
import type { ParsedInputOf } from '@/types/endpoint';
import type { scheduleEndpoints } from '@/types/endpoints/schedule';
import type { Person } from '@/types/people';
import type { ScheduleEntry } from '@/types/schedule';

import type { MemberReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { personOf } from '../../platform/people';
import { bookingsById, earliestStartFor } from '../booking';
import { registeredEvents } from '../events';
import { matchesWithoutCourt } from '../invitations';
import { involves } from '../relations';

type Key = Pick<ScheduleEntry, 'kind' | 'id' | 'start' | 'end'>;

const bookingKeys = ({ club, userId }: MemberReading) => sql`
  select 'booking'::text as kind, id, starts_at as start, ends_at as "end" from reservations
  where owner_id = ${userId} and club_id = ${club.id} and status = 'confirmed'
  union all
  select 'booking'::text, id, starts_at, ends_at from booking_players join reservations on id = booking_id
  where user_id = ${userId} and club_id = ${club.id} and status = 'confirmed'`;

const matchKeys = ({ club, userId }: MemberReading) => sql`
  select 'invitation', id, starts_at, starts_at from ${matchesWithoutCourt(userId)} as agreed
  where club_id = ${club.id}`;

const registrationKeys = (reading: MemberReading) =>
  sql`select 'registration', id, start, "end" from ${registeredEvents(reading)} as registered`;

const bookingsWithMatches = (reading: MemberReading, ids: string[]) =>
  bookingsById(reading, ids).select(
    sql<string | null>`(select id from agreed_matches where booking_id = reservations.id)`.as(
      'agreedMatchId',
    ),
  );

const matchesById = ({ db, userId }: MemberReading, ids: string[]) =>
  db
    .selectFrom('agreedMatches')
    .select([
      'id',
      'format',
      sql<Person[]>`(select json_agg(${personOf('player.userId')} order by seq)
        from agreed_match_players as player where agreed_match_id = agreed_matches.id)`.as('players'),
      sql<string | null>`(select id from invitations
        where agreed_match_id = agreed_matches.id and status = 'accepted' and ${involves(userId)}
        order by seq limit 1)`.as('invitationId'),
    ])
    .where('id', 'in', ids);

/** Fills in a page of keys, with one query for each kind on it. */
async function entriesOf(reading: MemberReading, keys: Key[]) {
  async function load<Row extends { id: string }>(
    kind: Key['kind'],
    query: (ids: string[]) => { execute(): Promise<Row[]> },
  ) {
    const ids = keys.filter((key) => key.kind === kind).map(({ id }) => id);
    return new Map((ids.length > 0 ? await query(ids).execute() : []).map((row) => [row.id, row]));
  }
  const [bookings, matches, events] = await Promise.all([
    load('booking', (ids) => bookingsWithMatches(reading, ids)),
    load('invitation', (ids) => matchesById(reading, ids)),
    load('registration', (ids) => registeredEvents(reading).where('events.id', 'in', ids)),
  ]);
  return keys.flatMap((key): ScheduleEntry[] => {
    const [booking, match, event] = [bookings.get(key.id), matches.get(key.id), events.get(key.id)];
    if (booking) return [{ ...key, kind: 'booking', booking, agreedMatchId: booking.agreedMatchId }];
    if (match) {
      const { id: agreedMatchId, invitationId, format, players } = match;
      const others = players.filter(({ id }) => id !== reading.userId);
      const agreed = {
        agreedMatchId,
        format,
        players: others,
        organising: players[0]?.id === reading.userId,
      };
      return [{ ...key, ...agreed, id: invitationId ?? agreedMatchId, kind: 'invitation' }];
    }
    return event ? [{ ...key, kind: 'registration', event }] : [];
  });
}

export async function readSchedule(
  reading: MemberReading,
  {
    from,
    to,
    when = from || to ? undefined : 'upcoming',
    bookingsOnly,
    ...page
  }: ParsedInputOf<typeof scheduleEndpoints.list>,
) {
  const { db, club, nowIso } = reading;
  const sources = bookingsOnly ? [bookingKeys] : [bookingKeys, matchKeys, registrationKeys];
  const union = sql.join(
    sources.map((keysOf) => keysOf(reading)),
    sql` union all `,
  );
  let keys = db.selectFrom(sql<Key>`(${union})`.as('entry')).selectAll();
  // Events may be longer than bookings. Without this bound, ten years of those would be read.
  if (when === 'upcoming')
    keys = keys.where(sql<boolean>`(kind <> 'booking' or start > ${earliestStartFor(nowIso)})`);
  if (when) keys = keys.where('end', when === 'upcoming' ? '>' : '<=', nowIso);
  if (to) keys = keys.where('start', '<', dayRange(to, club.timeZone).end);
  if (from) {
    const { start } = dayRange(from, club.timeZone);
    keys = keys.where(({ eb, or }) => or([eb('end', '>', start), eb('start', '=', start)]));
  }
  const { items, nextCursor } = await paginate(keys, page, {
    by: ['entry.start', 'entry.id'],
    direction: when === 'past' ? 'desc' : 'asc',
  });
  return { items: await entriesOf(reading, items), nextCursor };
}
