import * as z from 'zod';

import { clockOf, dayOf, instantAt, minutesIntoDay, shiftDay } from '@/lib/rules/clubTime';
import { hasPassed, MINUTE_MS } from '@/lib/rules/ranges';
import { type SlotSettings, slotsOfDay } from '@/lib/rules/slots';
import { blockReasonInput } from '@/types/blocks';

export const ALL_COURTS = 'all';
/** The outdoor courts, closed for the weather. */
export const WEATHER = 'weather';
const WEEKS_SUGGESTED = 8;

/** `start` and `end` are the times of day, so that the server's refusals land under their fields. */
export const blockFormIn = (timeZone: string) =>
  z
    .object({
      courtId: z.string(),
      firstDay: z.string(),
      start: z.string(),
      lastDay: z.string(),
      end: z.string(),
      isWeekly: z.boolean(),
      weeklyUntil: z.string(),
      reason: blockReasonInput,
    })
    .transform(({ courtId, firstDay, start, lastDay, end, isWeekly, weeklyUntil, reason }) => ({
      ...(courtId === ALL_COURTS
        ? { allCourts: true }
        : courtId === WEATHER
          ? { weather: true }
          : { courtId }),
      start: instantAt(firstDay, start, timeZone),
      end: instantAt(lastDay, end, timeZone),
      weeklyUntil: isWeekly && courtId !== WEATHER ? weeklyUntil : undefined,
      reason,
    }));

export interface BlockSuggestion {
  courtId?: string;
  start?: string;
}

function nextSlotStart(club: SlotSettings, now: Date) {
  const today = dayOf(now, club.timeZone);
  const slots = [today, shiftDay(today, 1)].flatMap((day) => slotsOfDay(club, day));
  return slots.find(({ start }) => !hasPassed(start, now))?.start ?? now.toISOString();
}

/** The time of day one slot later, and no later than 24:00. */
export function slotEndAfter(time: string, slotMinutes: number) {
  const later = clockOf(new Date((minutesIntoDay(time) + slotMinutes) * MINUTE_MS), 'UTC');
  return later > time ? later : '24:00';
}

/** One slot: the suggested one, or else the next. */
export function firstBlockValues(club: SlotSettings, now: Date, suggestion: BlockSuggestion) {
  const { timeZone } = club;
  const start = suggestion.start ?? nextSlotStart(club, now);
  const time = clockOf(start, timeZone);
  const firstDay = dayOf(start, timeZone);
  return {
    courtId: suggestion.courtId ?? ALL_COURTS,
    firstDay,
    start: time,
    lastDay: firstDay,
    end: slotEndAfter(time, club.slotMinutes),
    isWeekly: false,
    weeklyUntil: shiftDay(firstDay, 7 * WEEKS_SUGGESTED),
    reason: '',
  };
}
