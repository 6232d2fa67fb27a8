import type { Booking } from '@/types/bookings';
import type { Problem } from '@/types/errors';

import { hasPassed } from './ranges';

export const placesLeft = (booking: Booking) => booking.playersNeeded - booking.players.length;

export const hasJoined = (booking: Booking, userId: string) =>
  booking.players.some(({ id }) => id === userId);

/** The owner first, then the players in the order that they joined. */
export const everyoneOn = (booking: Booking) => [booking.owner.id, ...booking.players.map(({ id }) => id)];

/** Why a booking's players and places can no longer change. */
export function lineUpProblem(booking: Booking, now: Date): Problem | null {
  if (booking.status === 'cancelled') return { code: 'booking_cancelled' };
  return hasPassed(booking.start, now) ? { code: 'booking_started' } : null;
}

/** Why a member may not join. An invitation lets them into a booking that is not an open session. */
export function joinProblem(booking: Booking, userId: string, now: Date, invited = false): Problem | null {
  const settled = lineUpProblem(booking, now);
  if (settled) return settled;
  if (booking.owner.id === userId) return { code: 'own_session' };
  if (hasJoined(booking, userId)) return null;
  if (!booking.isOpenSession && !invited) return { code: 'session_closed' };
  return placesLeft(booking) > 0 ? null : { code: 'session_full' };
}
