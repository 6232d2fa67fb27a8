import type { Booking } from '@/types/bookings';

import type { ClubChange, MemberChange } from '../../platform/context';
import * as booking from '../booking';

export function joinSession(change: MemberChange, id: string, by: { invitedBy: string }) {
  const join: (...given: Parameters<typeof joinSession>) => Promise<Booking> = booking.joinSession;
  return join(change, id, by);
}

export async function seatPlayers(
  change: ClubChange,
  { id, players }: Booking,
  userIds: string[],
  { places }: { places: number },
) {
  for (const userId of userIds)
    await change.db
      .insertInto('bookingPlayers')
      .values({ bookingId: id, userId, joinedAt: change.nowIso })
      .execute();
  const playersNeeded = Math.max(places, players.length + userIds.length);
  await change.db.updateTable('reservations').set({ playersNeeded }).where('id', '=', id).execute();
}
