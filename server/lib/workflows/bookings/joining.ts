import { hasJoined } from '@/lib/rules/openSessions';

import {
  findBooking,
  joinSession,
  leaveSession,
  requireUnstarted,
  takePlayerOff,
  upcomingBookingsOf,
} from '../../features/booking';
import { followLineUp } from '../../features/invitations';
import type { MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';

type Target = { bookingId: string };

export async function joinBooking(change: MemberChange, { bookingId }: Target) {
  const booking = await joinSession(change, bookingId);
  await followLineUp(change, bookingId);
  return booking;
}

export async function leaveBooking(change: MemberChange, { bookingId }: Target) {
  const booking = await leaveSession(change, { bookingId });
  await followLineUp(change, bookingId);
  return booking;
}

export async function removePlayer(change: MemberChange, { bookingId, userId }: Target & { userId: string }) {
  const before = await findBooking(change, bookingId);
  if (before.owner.id !== change.userId) throw refusal('forbidden');
  if (!hasJoined(requireUnstarted(before, change.now), userId)) return before;
  const booking = await takePlayerOff(change, before, userId);
  await followLineUp(change, bookingId);
  return booking;
}

/** Takes a member whom the caller blocks off the caller's upcoming bookings. */
export async function dropFromOwnBookings(change: MemberChange, userId: string) {
  const shared = upcomingBookingsOf(change, userId).joined.where('ownerId', '=', change.userId);
  for (const booking of await shared.execute()) {
    await takePlayerOff(change, booking, userId);
    await followLineUp(change, booking.id);
  }
}
