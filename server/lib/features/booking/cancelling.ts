import { sql } from 'kysely';

import type { Booking } from '@/types/bookings';

import { bookingsById, isAmong } from './bookingRows';
import { publishBookings } from './publishing';
import type { ClubChange } from '../../platform/context';

/** Frees the bookings' times, whatever the cutoff, and gives them soonest first. */
export async function markCancelled(
  change: ClubChange,
  ids: string[],
  { actorId, reason }: { actorId?: string; reason?: string },
): Promise<Booking[]> {
  await change.db
    .updateTable('reservations')
    .set({ status: 'cancelled', version: sql`version + 1`, ...(reason && { reason, reasonBy: actorId }) })
    .where(isAmong(ids))
    .execute();
  const bookings = await bookingsById(change, ids).execute();
  publishBookings(change, bookings);
  return bookings;
}
