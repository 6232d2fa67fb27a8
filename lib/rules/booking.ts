import type { Booking, TimeRange } from '@/types/bookings';
import type { Club, Role } from '@/types/clubs';
import type { Problem } from '@/types/errors';

import { dayOf, shiftDay } from './clubTime';
import { hasPassed, minutesAfter, minutesOf } from './ranges';
import { openRange, type SlotSettings } from './slots';

/** How many bookings that have not started a member may own on one day of play. */
export const DAILY_LIMIT = 2;

export type BookingSettings = SlotSettings & Pick<Club, 'minSlots' | 'maxSlots' | 'bookAheadDays'>;

/** The lengths that a booking may have, in minutes, shortest first. */
export const allowedDurations = ({ minSlots, maxSlots, slotMinutes }: BookingSettings) =>
  Array.from({ length: maxSlots - minSlots + 1 }, (_, index) => (minSlots + index) * slotMinutes);

export const lastBookableDay = (club: BookingSettings, now: Date) =>
  shiftDay(dayOf(now, club.timeZone), club.bookAheadDays);

export function durationProblem(club: BookingSettings, minutes: number): Problem | null {
  const min = club.minSlots * club.slotMinutes;
  const max = club.maxSlots * club.slotMinutes;
  if (minutes < min || minutes > max) return { code: 'bad_duration', params: { min, max } };
  return minutes % club.slotMinutes === 0 ? null : { code: 'off_slot' };
}

/** Why the club's hours and settings do not allow a booking at that time, whatever is on the courts. */
export function timeProblem(club: BookingSettings, range: TimeRange, now: Date): Problem | null {
  if (hasPassed(range.start, now)) return { code: 'slot_past' };
  const day = dayOf(range.start, club.timeZone);
  if (day > lastBookableDay(club, now))
    return { code: 'too_far_ahead', params: { days: club.bookAheadDays } };
  const open = openRange(club, day);
  if (!open || range.start < open.start || range.end > open.end) return { code: 'outside_hours' };
  if (minutesOf({ start: open.start, end: range.start }) % club.slotMinutes !== 0)
    return { code: 'off_slot' };
  return durationProblem(club, minutesOf(range));
}

/** Of the bookings that touch a day, those that count towards a member's daily limit. */
export const bookingsHeld = (bookingsOfDay: Booking[], userId: string, now: Date) =>
  bookingsOfDay.filter(
    ({ owner, status, start }) => owner.id === userId && status === 'confirmed' && !hasPassed(start, now),
  );

/** How many more bookings a member may make on that day. */
export const bookingsLeft = (bookingsOfDay: Booking[], userId: string, now: Date) =>
  Math.max(0, DAILY_LIMIT - bookingsHeld(bookingsOfDay, userId, now).length);

type Cutoff = Pick<Club, 'cancelCutoffHours'>;

/** The last instant at which an owner may cancel. */
export const cancelDeadline = (club: Cutoff, start: string) =>
  minutesAfter(start, -club.cancelCutoffHours * 60);

export const isPastCutoff = (club: Cutoff, start: string, now: Date) =>
  hasPassed(start, now) || now.getTime() > Date.parse(cancelDeadline(club, start));

/** Why someone may not cancel a booking. An admin's own booking obeys the cutoff like anyone's. */
export function cancelProblem(
  club: Cutoff,
  booking: Booking,
  { userId, role }: { userId: string; role: Role },
  now: Date,
): Problem | null {
  const isOwner = booking.owner.id === userId;
  if (!isOwner && role !== 'admin') return { code: 'forbidden' };
  if (booking.status === 'cancelled') return { code: 'booking_cancelled' };
  if (!isOwner) return hasPassed(booking.end, now) ? { code: 'booking_ended' } : null;
  return isPastCutoff(club, booking.start, now)
    ? { code: 'past_cutoff', params: { hours: club.cancelCutoffHours } }
    : null;
}
