import type { HeldBooking, TimeRange } from '@/types/bookings';
import { type Club, weekdaySchema } from '@/types/clubs';
import type { Problem } from '@/types/errors';

import { DAILY_LIMIT } from './booking';
import { dayOf, dayRange, instantAt, shiftDay, weekdayOf } from './clubTime';
import { touchesPeak } from './courtHours';

type LimitSettings = Pick<Club, 'timeZone' | 'maxUpcomingBookings' | 'peak'>;
export type Counted = Pick<HeldBooking, 'id' | 'start' | 'end' | 'byAdmin'>;

interface Limit {
  code: 'daily_limit' | 'upcoming_limit' | 'peak_limit';
  /** Null when the club has not set it. */
  max: number | null;
  counts: (booking: Counted) => boolean;
}

/** Where a member stands under one limit. */
interface Allowance<Held> {
  code: Limit['code'];
  max: number;
  used: Held[];
}

/** Monday to Sunday on the club's clock. */
export function weekAround(instant: string | Date, timeZone: string): TimeRange {
  const day = dayOf(instant, timeZone);
  const monday = shiftDay(day, -weekdaySchema.options.indexOf(weekdayOf(day)));
  return {
    start: instantAt(monday, '00:00', timeZone),
    end: instantAt(shiftDay(monday, 7), '00:00', timeZone),
  };
}

const startsIn = ({ start }: TimeRange, range: TimeRange) => range.start <= start && start < range.end;

function limitsAround(club: LimitSettings, { start }: TimeRange, now: Date): Limit[] {
  const day = dayRange(dayOf(start, club.timeZone), club.timeZone);
  const week = club.peak && weekAround(start, club.timeZone);
  const nowIso = now.toISOString();
  return [
    {
      code: 'daily_limit',
      max: DAILY_LIMIT,
      counts: (booking) => booking.start > nowIso && startsIn(booking, day),
    },
    {
      code: 'upcoming_limit',
      max: club.maxUpcomingBookings,
      counts: (booking) => booking.start > nowIso && !booking.byAdmin,
    },
    {
      code: 'peak_limit',
      max: club.peak?.maxPerWeek ?? null,
      counts: (booking) =>
        week !== null && !booking.byAdmin && startsIn(booking, week) && touchesPeak(club, booking),
    },
  ];
}

/**
 * The limits that a wanted booking adds to, given what its owner holds.
 * One that is moved adds nothing to a limit that already counts it.
 */
export function allowancesFor<Held extends Counted>(
  club: LimitSettings,
  held: Held[],
  wanted: Counted,
  now: Date,
): Allowance<Held>[] {
  return limitsAround(club, wanted, now).flatMap(({ code, max, counts }) => {
    if (max === null || !counts(wanted)) return [];
    const used = held.filter(counts);
    return used.some(({ id }) => id === wanted.id) ? [] : { code, max, used };
  });
}

export const isUsedUp = ({ used, max }: Allowance<unknown>) => used.length >= max;

export function limitProblem(
  club: LimitSettings,
  held: Counted[],
  wanted: Counted,
  now: Date,
): Problem | null {
  const reached = allowancesFor(club, held, wanted, now).find(isUsedUp);
  return reached ? { code: reached.code, params: { max: reached.max } } : null;
}
