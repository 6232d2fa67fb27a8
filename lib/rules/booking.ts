import type { Booking, CourtTime, TimeRange } from '@/types/bookings';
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

/** Why the club's hours, slots and lengths do not allow a booking at that time. */
export function hoursProblem(club: BookingSettings, range: TimeRange): Problem | null {
  const open = openRange(club, dayOf(range.start, club.timeZone));
  if (!open || range.start < open.start || range.end > open.end) return { code: 'outside_hours' };
  if (minutesOf({ start: open.start, end: range.start }) % club.slotMinutes !== 0)
    return { code: 'off_slot' };
  return durationProblem(club, minutesOf(range));
}

/** Why a start is out of reach. What an admin books for a member may lie any distance ahead. */
export function startProblem(
  club: BookingSettings,
  { start, byAdmin }: { start: string; byAdmin?: boolean },
  now: Date,
): Problem | null {
  if (hasPassed(start, now)) return { code: 'slot_past' };
  return byAdmin || dayOf(start, club.timeZone) <= lastBookableDay(club, now)
    ? null
    : { code: 'too_far_ahead', params: { days: club.bookAheadDays } };
}

/** Why the club does not allow a booking at that time, whatever is on the courts. */
export const timeProblem = (club: BookingSettings, range: TimeRange, now: Date) =>
  startProblem(club, range, now) ?? hoursProblem(club, range);

type Actor = { userId: string; role: Role };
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
  { userId, role }: Actor,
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

/** A booking is its owner's to change, and one that an admin made is the admins' too. */
export const mayChange = (booking: Booking, { userId, role }: Actor) =>
  booking.owner.id === userId || (booking.byAdmin && role === 'admin');

/** Why a booking may not go to that time. It moves until the cutoff, and can be made longer until it ends. */
export function moveProblem(club: Cutoff, booking: Booking, to: CourtTime | null, now: Date): Problem | null {
  if (booking.status === 'cancelled') return { code: 'booking_cancelled' };
  if (hasPassed(booking.end, now)) return { code: 'booking_ended' };
  const keepsItsTime = to?.courtId === booking.courtId && to.start === booking.start && to.end >= booking.end;
  return keepsItsTime || !isPastCutoff(club, booking.start, now)
    ? null
    : { code: 'too_late_to_move', params: { hours: club.cancelCutoffHours } };
}
