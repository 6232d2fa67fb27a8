import type { Booking } from '@/types/bookings';

import { hasJoined, joinProblem, lineUpProblem } from './openSessions';
import { hasPassed } from './ranges';

export type BookingStep = 'cancel' | 'leave' | 'join' | 'watch' | 'record';

/** The one thing that a member would do next about a booking, if anything. */
export function bookingStep(booking: Booking, userId: string, now: Date): BookingStep | null {
  const isOwner = booking.owner.id === userId;
  const isPlayer = hasJoined(booking, userId);
  if (lineUpProblem(booking, now)) {
    const wasPlayed = booking.status === 'confirmed' && hasPassed(booking.end, now);
    return wasPlayed && (isOwner || isPlayer) ? 'record' : null;
  }
  if (isOwner) return 'cancel';
  if (isPlayer) return 'leave';
  return joinProblem(booking, userId, now) ? 'watch' : 'join';
}
