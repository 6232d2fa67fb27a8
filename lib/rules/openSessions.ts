import type { Booking, SessionChanges } from '@/types/bookings';
import type { Club } from '@/types/clubs';
import { PLAYERS_NEEDED } from '@/types/constants';
import type { Problem } from '@/types/errors';

import { hasPassed } from './ranges';

/** What decides a booking's places. */
export type Places = Pick<Booking, 'isOpenSession' | 'playersNeeded' | 'players' | 'guestCount'>;

export const NEW_PLACES: Places = {
  isOpenSession: false,
  playersNeeded: PLAYERS_NEEDED.usual,
  players: [],
  guestCount: 0,
};

export const placesTaken = ({ players, guestCount }: Places) => players.length + guestCount;

export const placesLeft = (places: Places) => places.playersNeeded - placesTaken(places);

export const hasOpenPlace = (places: Places) => places.isOpenSession && placesLeft(places) > 0;

/** The places after the owner's changes. A private booking grows to hold its guests. */
export function placesAfter(before: Places, changes: SessionChanges): Places {
  const { isOpenSession = before.isOpenSession, guests } = changes;
  const after = { ...before, isOpenSession, guestCount: guests?.length ?? before.guestCount };
  const grown = Math.min(PLAYERS_NEEDED.max, Math.max(before.playersNeeded, placesTaken(after)));
  return { ...after, playersNeeded: changes.playersNeeded ?? (isOpenSession ? before.playersNeeded : grown) };
}

/** Why those changes cannot be made. Guests who are already there stay when the club lowers its limit. */
export function placesProblem(
  { maxGuests: max }: Pick<Club, 'maxGuests'>,
  before: Places,
  changes: SessionChanges,
): Problem | null {
  const after = placesAfter(before, changes);
  if (after.guestCount > Math.max(max, before.guestCount))
    return { code: 'guest_limit', params: { field: 'guests', max } };
  if (placesLeft(after) >= 0) return null;
  return after.playersNeeded < before.playersNeeded
    ? { code: 'below_joined', params: { field: 'playersNeeded', count: placesTaken(after) } }
    : { code: 'session_full' };
}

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
