import { cancelBookings } from './cancelling';
import {
  dropRegularsOf,
  dropWatchesOf,
  givePlaceUp,
  idsOf,
  tellWatchersOfFreeTime,
  upcomingBookingsOf,
} from '../../features/booking';
import { followLineUp } from '../../features/invitations';
import type { ClubChange } from '../../platform/context';

/** Cancels a departing member's future bookings despite the cutoff, and frees the places that they took. */
export async function releaseBookings(change: ClubChange, userId: string) {
  await dropWatchesOf(change, userId);
  const upcoming = upcomingBookingsOf(change, userId);

  const cancelled = await cancelBookings(change, idsOf(await upcoming.owned.execute()), { endsSeries: true });
  await dropRegularsOf(change, userId);
  await tellWatchersOfFreeTime(change, cancelled);

  for (const session of await upcoming.joined.execute()) {
    await givePlaceUp(change, session, userId);
    await followLineUp(change, session.id);
  }
}
