import { type RawBuilder, sql } from 'kysely';

import { minutesAfter } from '@/lib/rules/ranges';
import type { Booking, SessionPlayer } from '@/types/bookings';
import type { Person } from '@/types/people';

import { hasOnIt } from './whoPlays';
import type { ClubReading, MemberReading } from '../../platform/context';
import { isoText } from '../../platform/database/manyRows';
import { personIn, personOf } from '../../platform/people';
import { notFound } from '../../platform/refusal';
import { blockedWith } from '../relations';

/** The table's own limit, which gives a search by start time its lower bound. */
const LONGEST_BOOKING_MINUTES = 26 * 60;

/** No booking that is still running at `instant` started before this. */
export const earliestStartFor = (instant: string) => minutesAfter(instant, -LONGEST_BOOKING_MINUTES);

/** For a query whose rows are read as JSON. */
export const TIME = sql`${isoText('startsAt')} as start, ${isoText('endsAt')} as "end"`;

type InClub = Pick<ClubReading, 'db' | 'club'>;

const bookingsWith = <Player>({ db, club }: InClub, describe: (userIdColumn: string) => RawBuilder<Player>) =>
  db
    .selectFrom('reservations')
    .innerJoin('courts', 'courts.id', 'reservations.courtId')
    .select([
      'reservations.id',
      'courtId',
      'courts.name as courtName',
      'startsAt as start',
      'endsAt as end',
      'status',
      'version',
      'isOpenSession',
      'playersNeeded',
      'guestCount',
      'level',
      'note',
      'seriesId',
      'byAdmin',
      describe('reservations.ownerId').as('owner'),
      sql<Player[]>`(select coalesce(json_agg(${describe('joined.userId')} order by joined.seq), '[]')
        from booking_players as joined where joined.booking_id = reservations.id)`.as('players'),
    ])
    .where('reservations.clubId', '=', club.id);

export const bookingsIn = (reading: InClub) => bookingsWith<Person>(reading, personOf);

const sessionPlayerOf = (userIdColumn: string) => sql<SessionPlayer>`(
  select ${personIn('users')}::jsonb || jsonb_build_object('level', users.level, 'rating', memberships.rating)
  from users join memberships on memberships.user_id = users.id and memberships.club_id = reservations.club_id
  where users.id = ${sql.ref(userIdColumn)})`;

export const bookingDetailsIn = (reading: MemberReading) =>
  bookingsWith(reading, sessionPlayerOf).select([
    'reason as cancelReason',
    'opensDayBefore',
    sql<string[]>`coalesce(guest_names, '{}')`.as('guests'),
    sql<boolean>`exists (select from series_regulars
      where series_id = reservations.series_id and user_id = ${reading.userId})`.as('isRegular'),
    sql<boolean>`not (${hasOnIt(blockedWith(reading.club.id, reading.userId))} or exists (
      select from booking_removals where booking_id = reservations.id and user_id = ${reading.userId}))`.as(
      'mayJoin',
    ),
  ]);

export const idsOf = (bookings: Pick<Booking, 'id'>[]) => bookings.map(({ id }) => id);

export const isAmong = (ids: string[]) => sql<boolean>`reservations.id = any(${ids}::uuid[])`;

export const findBooking = (reading: InClub, bookingId: string): Promise<Booking> =>
  bookingsIn(reading).where('reservations.id', '=', bookingId).executeTakeFirstOrThrow(notFound);

export const bookingsById = (reading: ClubReading, ids: string[]) =>
  bookingsIn(reading)
    .where(isAmong(ids))
    .orderBy('startsAt')
    .orderBy('courts.seq')
    .orderBy('reservations.id');

/** What a notification says about a booking. */
export const referencesTo = ({ id, courtId, start }: Booking, actorId?: string) => ({
  bookingId: id,
  courtId,
  start,
  actorId,
});
