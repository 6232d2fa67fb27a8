import type { ClubChange } from '../context';
import { notify } from '../notifications/notify';
import { bookingsIn, referencesTo } from './bookingRows';
import { cancelBookings } from './cancelling';
import { unseatPlayer } from './players';
import { tellWatchersOfFreeTime } from './watches';

/** Cancels a departing member's future bookings despite the cutoff, and frees the places that they took. */
export async function releaseBookings(change: ClubChange, userId: string) {
  const { db, club, nowIso } = change;
  await db.deleteFrom('slotWatches').where('userId', '=', userId).where('clubId', '=', club.id).execute();
  const upcoming = bookingsIn(change).where('status', '=', 'confirmed').where('startsAt', '>', nowIso);

  const owned = await upcoming.where('ownerId', '=', userId).execute();
  const cancelled = await cancelBookings(
    change,
    owned.map(({ id }) => id),
  );
  await tellWatchersOfFreeTime(change, cancelled);

  const places = db.selectFrom('bookingPlayers').select('bookingId').where('userId', '=', userId);
  for (const session of await upcoming.where('reservations.id', 'in', places).execute()) {
    await notify(change, [session.owner.id], 'session.left', referencesTo(session, userId));
    await unseatPlayer(change, session, userId);
  }
}
