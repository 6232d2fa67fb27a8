import {
  bookingsIn,
  cancelBookings,
  referencesTo,
  tellWatchersOfFreeTime,
  unseatPlayer,
} from '../../features/booking';
import { notify } from '../../features/notifications';
import type { ClubChange, ClubReading } from '../../platform/context';

/** A member's own bookings that have not started, and the others' that they have joined. */
export function upcomingBookingsOf(reading: ClubReading, userId: string) {
  const upcoming = bookingsIn(reading)
    .where('status', '=', 'confirmed')
    .where('startsAt', '>', reading.nowIso)
    .orderBy('startsAt');
  const places = reading.db.selectFrom('bookingPlayers').select('bookingId').where('userId', '=', userId);
  return {
    owned: upcoming.where('ownerId', '=', userId),
    joined: upcoming.where('reservations.id', 'in', places),
  };
}

/** Cancels a departing member's future bookings despite the cutoff, and frees the places that they took. */
export async function releaseBookings(change: ClubChange, userId: string) {
  const { db, club } = change;
  await db.deleteFrom('slotWatches').where('userId', '=', userId).where('clubId', '=', club.id).execute();
  const upcoming = upcomingBookingsOf(change, userId);

  const owned = await upcoming.owned.execute();
  const cancelled = await cancelBookings(
    change,
    owned.map(({ id }) => id),
  );
  await tellWatchersOfFreeTime(change, cancelled);

  for (const session of await upcoming.joined.execute()) {
    await notify(change, [session.owner.id], 'session.left', referencesTo(session, userId));
    await unseatPlayer(change, session, userId);
  }
}
