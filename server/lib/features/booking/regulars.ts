import { sql } from 'kysely';

import { REGULARS_ASKED_DAYS } from '@/lib/rules/bookingSeries';
import { minutesAfter } from '@/lib/rules/ranges';
import type { Booking } from '@/types/bookings';

import { bookingsIn, findBooking, isAmong } from './bookingRows';
import type { ClubChange, ClubReading, MemberChange, Moment } from '../../platform/context';
import { personIn } from '../../platform/people';
import { blockedWithAny } from '../relations';

export async function regularsOf({ db }: ClubReading, seriesId: string) {
  const rows = await db
    .selectFrom('seriesRegulars')
    .innerJoin('users', 'users.id', 'seriesRegulars.userId')
    .select(personIn('users').as('person'))
    .where('seriesId', '=', seriesId)
    .orderBy('users.searchName')
    .orderBy('users.id')
    .execute();
  return rows.map(({ person }) => person);
}

/** The regulars of these bookings' series, without those whom a block keeps from an owner. */
export const regularsOfEach = ({ db, club }: ClubReading, bookings: Booking[]) =>
  db
    .selectFrom('seriesRegulars')
    .select(['seriesId', 'userId'])
    .where(sql<boolean>`series_id = any(${bookings.map(({ seriesId }) => seriesId)}::uuid[])`)
    .where(
      'userId',
      'not in',
      blockedWithAny(
        club.id,
        bookings.map(({ owner }) => owner.id),
      ),
    )
    .execute();

/** Replaces a series' regulars. Dates whose regulars were asked already are due again, for the newcomers. */
export async function setRegulars({ db, club, nowIso }: ClubChange, seriesId: string, userIds: string[]) {
  await db.deleteFrom('seriesRegulars').where('seriesId', '=', seriesId).execute();
  await sql`
    insert into series_regulars (series_id, user_id)
    select ${seriesId}, user_id from memberships
    where club_id = ${club.id} and status = 'active' and user_id = any(${userIds}::uuid[])`.execute(db);
  await sql`
    update reservations set awaits_regulars = true
    where series_id = ${seriesId} and series_week is not null and starts_at > ${nowIso} and not awaits_regulars`.execute(
    db,
  );
}

export async function stopBeingRegular(change: MemberChange, { bookingId }: { bookingId: string }) {
  const { seriesId } = await findBooking(change, bookingId);
  await change.db
    .deleteFrom('seriesRegulars')
    .where('seriesId', '=', seriesId)
    .where('userId', '=', change.userId)
    .execute();
  return {};
}

/** For a member who leaves the club: they are nobody's regular, and their own series have none. */
export async function dropRegularsOf({ db, club }: ClubChange, userId: string) {
  await sql`
    delete from series_regulars using series
    where series.id = series_id and club_id = ${club.id}
      and (user_id = ${userId} or series_id in (select series_id from reservations where owner_id = ${userId}))`.execute(
    db,
  );
}

/** Condition on a booking: the time has come to ask its regulars. */
export const isDueForRegulars = ({ nowIso }: Moment) =>
  sql<boolean>`awaits_regulars and starts_at <= ${minutesAfter(nowIso, REGULARS_ASKED_DAYS * 24 * 60)}`;

/** Marks the club's due dates as asked, and gives those that can still be played, with whom to ask. */
export async function takeDatesDueForRegulars(change: ClubChange) {
  const due = await change.db
    .updateTable('reservations')
    .set({ awaitsRegulars: false })
    .where('clubId', '=', change.club.id)
    .where(isDueForRegulars(change))
    .returning('id')
    .execute();
  const dates = await bookingsIn(change)
    .select(
      sql<
        string[]
      >`array(select user_id::text from series_regulars where series_id = reservations.series_id)`.as(
        'regulars',
      ),
    )
    .where(isAmong(due.map(({ id }) => id)))
    .where('status', '=', 'confirmed')
    .where('startsAt', '>', change.nowIso)
    .orderBy('startsAt')
    .orderBy('courts.seq')
    .execute();
  return dates.flatMap(({ regulars, ...booking }) => (regulars.length > 0 ? { booking, regulars } : []));
}
