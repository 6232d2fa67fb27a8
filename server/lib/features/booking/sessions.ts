import { sql } from 'kysely';

import { everyoneOn, hasOpenPlace, placesAfter, placesLeft } from '@/lib/rules/openSessions';
import { minutesAfter } from '@/lib/rules/ranges';
import type { Booking, SessionChanges } from '@/types/bookings';

import type { ClubChange, Moment } from '../../platform/context';
import { notify } from '../notifications';
import { blockedWithAny, connectionsOf } from '../relations';
import { bookingsById, idsOf, isAmong, referencesTo } from './bookingRows';
import { publishBookings } from './publishing';
import { tellWatchersOfFreePlace } from './watchers';

/** Ends every change to bookings' players or places: stores it, raises their versions and spreads the news. */
export async function saveSessions(change: ClubChange, before: Booking[], changes: SessionChanges = {}) {
  const { isOpenSession, guests, level, note, opensDayBefore } = changes;
  const places = before.map((booking) => placesAfter(booking, changes).playersNeeded);
  await change.db
    .updateTable('reservations')
    .set({
      isOpenSession,
      level,
      opensDayBefore,
      ...(note !== undefined && { note: note || null }),
      ...(guests && { guestCount: guests.length, guestNames: guests.length > 0 ? guests : null }),
      playersNeeded: sql`(${places}::int[])[array_position(${idsOf(before)}::uuid[], id)]`,
      version: sql`version + 1`,
    })
    .where(isAmong(idsOf(before)))
    .execute();
  const bookings = await bookingsById(change, idsOf(before)).execute();
  publishBookings(change, bookings, before);

  const hadOpenPlace = new Set(idsOf(before.filter(hasOpenPlace)));
  await tellWatchersOfFreePlace(
    change,
    bookings.filter((booking) => hasOpenPlace(booking) && !hadOpenPlace.has(booking.id)),
  );
  return bookings;
}

/** Tells the owner's connections of a session that has opened, once however often it is closed and reopened. */
export async function tellConnections(change: ClubChange, session: Booking) {
  if (!hasOpenPlace(session)) return;
  const { db, club } = change;
  const ownerId = session.owner.id;
  const { rows } = await sql<{ otherId: string }>`
    select other_id from ${connectionsOf(club.id, ownerId)} as others
    where other_id <> all(${everyoneOn(session)}::uuid[])
      and other_id not in ${blockedWithAny(club.id, everyoneOn(session))}
      and not exists (
        select from notifications
        where user_id = other_id and type = 'session.openedByConnection'
          and params ->> 'actorId' = ${ownerId} and params ->> 'bookingId' = ${session.id}
      )`.execute(db);
  const untold = rows.map(({ otherId }) => otherId);
  await notify(change, untold, 'session.openedByConnection', referencesTo(session, ownerId));
}

/** Condition on a booking: the time has come to open its free places to the club. */
export const isDueToOpen = ({ nowIso }: Moment) =>
  sql<boolean>`opens_day_before and starts_at <= ${minutesAfter(nowIso, 24 * 60)}`;

/** Opens the due bookings that have a free place. Each is looked at once, so its owner can close it again. */
export async function openDueSessions(change: ClubChange) {
  const due = await change.db
    .updateTable('reservations')
    .set({ opensDayBefore: false })
    .where('clubId', '=', change.club.id)
    .where(isDueToOpen(change))
    .returning('id')
    .execute();
  const closed = await bookingsById(change, idsOf(due))
    .where((where) => where.and({ status: 'confirmed', isOpenSession: false }))
    .where('startsAt', '>', change.nowIso)
    .execute();
  const short = closed.filter((booking) => placesLeft(booking) > 0);
  for (const session of await saveSessions(change, short, { isOpenSession: true }))
    await tellConnections(change, session);
}
