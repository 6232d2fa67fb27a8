import { startOfMinute } from 'date-fns/startOfMinute';

import type { BlockPlan, Closure } from '@/types/blocks';
import type { TimeRange } from '@/types/bookings';
import type { Problem } from '@/types/errors';

import { dayOf, dayRange, daysBetween, sameTimeAfterDays } from './clubTime';
import { hasPassed, minutesAfter, minutesOf } from './ranges';
import { openRange, type SlotSettings, slotsOfDay } from './slots';

const BLOCK_DAYS_MAX = 731;
const REPEAT_WEEKS_MAX = 104;

export type BlockTimes = Pick<BlockPlan, 'start' | 'end' | 'weeklyUntil'>;

const weeksRepeated = ({ start, weeklyUntil }: BlockTimes, timeZone: string) =>
  weeklyUntil ? Math.floor(daysBetween(dayOf(start, timeZone), weeklyUntil) / 7) : 0;

export function blockProblem(times: BlockTimes, timeZone: string, now: Date): Problem | null {
  if (times.end <= times.start) return { code: 'end_before_start', params: { field: 'end' } };
  if (hasPassed(times.end, now)) return { code: 'slot_past', params: { field: 'end' } };
  const days = times.weeklyUntil ? 6 : BLOCK_DAYS_MAX;
  if (minutesOf(times) > days * 24 * 60) return { code: 'block_too_long', params: { field: 'end', days } };
  return repeatProblem(times, timeZone, REPEAT_WEEKS_MAX);
}

export function repeatProblem(times: BlockTimes, timeZone: string, weeksMax: number): Problem | null {
  const weeks = weeksRepeated(times, timeZone);
  if (weeks < 0) return { code: 'repeat_before_start', params: { field: 'weeklyUntil' } };
  return weeks > weeksMax
    ? { code: 'repeat_too_long', params: { field: 'weeklyUntil', weeks: weeksMax } }
    : null;
}

/** Each time that a block or an event takes. A weekly one keeps its wall-clock times across a clock change. */
export function weeklyRanges(times: BlockTimes, timeZone: string): TimeRange[] {
  const repeats = Array.from({ length: weeksRepeated(times, timeZone) }, (_, index) => ({
    start: sameTimeAfterDays(times.start, 7 * (index + 1), timeZone),
    end: sameTimeAfterDays(times.end, 7 * (index + 1), timeZone),
  }));
  // A repeat inside the hour that the clocks skip is empty.
  return [{ start: times.start, end: times.end }, ...repeats.filter(({ start, end }) => start < end)];
}

/** From the slot under way to the end of the slot some hours from now, or without hours to closing time. */
export function closureFromNow(club: SlotSettings, now: Date, hours?: number): TimeRange {
  const today = dayOf(now, club.timeZone);
  const slots = slotsOfDay(club, today);
  const slotAt = (instant: string) => slots.find(({ start, end }) => start < instant && instant <= end);
  const thisMinute = startOfMinute(now).toISOString();
  const start = slotAt(minutesAfter(thisMinute, 1))?.start ?? thisMinute;
  if (hours) {
    const later = minutesAfter(thisMinute, hours * 60);
    return { start, end: slotAt(later)?.end ?? later };
  }
  const closing = openRange(club, today)?.end;
  return { start, end: closing && closing > thisMinute ? closing : dayRange(today, club.timeZone).end };
}

/** The first of the closures that has not ended, with those that prolong it. `all` is soonest first. */
export function nextClosure(all: readonly Closure[], now: Date) {
  const [first, ...later] = all.filter(({ end }) => !hasPassed(end, now));
  if (!first) return null;
  const closure = { start: first.start, end: first.end, reason: first.reason, closureIds: [first.id] };
  for (const { id, start, end } of later) {
    if (start > closure.end) break;
    if (end > closure.end) closure.end = end;
    closure.closureIds.push(id);
  }
  return closure;
}
