import { type RawBuilder, sql } from 'kysely';

import { minutesAfter } from '@/lib/rules/ranges';
import type { OccasionIds, OccasionKey } from '@/types/occasions';
import type { Person } from '@/types/people';
import type { Occasion } from '@/types/rotations';

import type { MemberReading } from '../../platform/context';
import { personIn } from '../../platform/people';
import { earliestStartFor } from '../booking';

/** A result that is entered this soon after a booking's end is taken to be that booking's. */
const MINUTES_AFTER_BOOKING = 120;

/** The active members among `(user_id, seq)` rows, in that order. */
const peopleAmong = (seats: RawBuilder<unknown>, clubId: string) => sql<Person[]>`(
  select coalesce(json_agg(${personIn('users')} order by seat.seq, users.search_name, users.id), '[]')
  from (${seats}) as seat (user_id, seq)
  join users on users.id = seat.user_id
  join memberships on memberships.user_id = users.id and memberships.club_id = ${clubId}
  where memberships.status = 'active')`;

const playersOfBooking = sql`select reservations.owner_id, 0::bigint
  union all select user_id, seq from booking_players where booking_id = reservations.id`;

function findBooking({ db, club }: MemberReading, bookingId: string) {
  return db
    .selectFrom('reservations')
    .leftJoin('agreedMatches', 'agreedMatches.bookingId', 'reservations.id')
    .select(['reservations.id as bookingId', 'agreedMatches.id as agreedMatchId', 'format', 'guestNames'])
    .select([
      'reservations.startsAt as start',
      'endsAt as end',
      sql<boolean>`status = 'confirmed'`.as('stands'),
    ])
    .select(peopleAmong(playersOfBooking, club.id).as('players'))
    .where('reservations.clubId', '=', club.id)
    .where('reservations.id', '=', bookingId)
    .where('kind', '=', 'booking')
    .executeTakeFirst();
}

async function findAgreedMatch(reading: MemberReading, agreedMatchId: string) {
  const { db, club } = reading;
  const players = sql`select user_id, seq from agreed_match_players where agreed_match_id = agreed_matches.id`;
  const match = await db
    .selectFrom('agreedMatches')
    .select([
      'id as agreedMatchId',
      'bookingId',
      'format',
      'startsAt as start',
      sql<boolean>`true`.as('stands'),
    ])
    .select(peopleAmong(players, club.id).as('players'))
    .where('clubId', '=', club.id)
    .where('id', '=', agreedMatchId)
    .executeTakeFirst();
  return match?.bookingId ? findBooking(reading, match.bookingId) : match;
}

function findEvent({ db, club }: MemberReading, eventId: string) {
  const players = sql`select user_id, seq from registrations join registration_players on registration_id = id
    where event_id = events.id and registrations.status = 'registered'`;
  return db
    .selectFrom('events')
    .select([
      'id as eventId',
      'startsAt as start',
      'endsAt as end',
      sql<boolean>`status <> 'cancelled'`.as('stands'),
    ])
    .select(peopleAmong(players, club.id).as('players'))
    .where('clubId', '=', club.id)
    .where('id', '=', eventId)
    .executeTakeFirst();
}

interface Found extends Partial<OccasionIds & Pick<Occasion, 'format' | 'end'>> {
  start: string;
  stands: boolean;
  players: Person[];
  guestNames?: string[] | null;
}

async function findByKey(reading: MemberReading, key: OccasionKey): Promise<Found | undefined> {
  const invitation = key.invitationId
    ? await reading.db
        .selectFrom('invitations')
        .select(['bookingId', 'agreedMatchId'])
        .where('id', '=', key.invitationId)
        .executeTakeFirst()
    : undefined;
  const { bookingId, agreedMatchId } = invitation ?? key;
  if (agreedMatchId) return findAgreedMatch(reading, agreedMatchId);
  if (bookingId) return findBooking(reading, bookingId);
  return key.eventId ? findEvent(reading, key.eventId) : undefined;
}

/** A booking, an agreed match or an event, seen as somewhere that games are played. */
export async function findOccasion(reading: MemberReading, key: OccasionKey) {
  const found = await findByKey(reading, key);
  if (!found) return undefined;
  const {
    bookingId = null,
    agreedMatchId = null,
    eventId = null,
    format = null,
    start,
    end = start,
    players,
  } = found;
  const mayRecord =
    found.stands && (reading.role === 'admin' || players.some(({ id }) => id === reading.userId));
  return {
    bookingId,
    agreedMatchId,
    eventId,
    format,
    start,
    end,
    mayRecord,
    players: mayRecord ? players : [],
    guests: (mayRecord && found.guestNames) || [],
  };
}

interface Play {
  playerIds: readonly string[];
  playedAt: string;
}

/** The booking that one of the players had then, and that the caller is on. */
function bookingDuring({ db, club, userId }: MemberReading, { playerIds, playedAt }: Play) {
  const endedSince = minutesAfter(playedAt, -MINUTES_AFTER_BOOKING);
  return db
    .selectFrom('reservations')
    .select('id as bookingId')
    .where('clubId', '=', club.id)
    .where('status', '=', 'confirmed')
    .where(sql<boolean>`owner_id = any(${playerIds}::uuid[]) and ends_at >= ${endedSince}`)
    .where(sql<boolean>`starts_at between ${earliestStartFor(endedSince)} and ${playedAt}`)
    .where(sql<boolean>`${userId} in (select user_id from (${playersOfBooking}) as seat (user_id, seq))`)
    .orderBy('startsAt', 'desc')
    .orderBy('id')
    .executeTakeFirst();
}

/** What to tie a result or a rotation to: the occasion named, if the caller may record there, or else their booking. */
export async function ownOccasion(
  reading: MemberReading,
  key: OccasionKey,
  play: Play,
): Promise<OccasionIds> {
  const named = await findOccasion(reading, key);
  const occasion = named?.mayRecord
    ? named
    : await findOccasion(reading, (await bookingDuring(reading, play)) ?? {});
  const { bookingId = null, agreedMatchId = null, eventId = null } = occasion ?? {};
  return { bookingId, agreedMatchId, eventId };
}
