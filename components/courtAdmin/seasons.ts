import { useClubTime } from '@/lib/hooks/useClubTime';
import { weekdaySchema, weekWith } from '@/types/clubs';
import type { Period } from '@/types/courts';

/** A season that is open round the clock is cut to the club's hours, and follows when those change. */
export const CLUB_HOURS = weekWith(() => ['00:00', '24:00']);

export const keepsClubHours = ({ openingHours }: Period) =>
  weekdaySchema.options.every((day) => openingHours[day]?.join() === CLUB_HOURS[day]?.join());

/** A day of the year, MM-DD, in a leap year. */
export const inLeapYear = (monthDay: string) => `2000-${monthDay}`;

export function useSeasonName() {
  const { dayMonth } = useClubTime();
  return ({ from, to }: Period) => `${dayMonth(inLeapYear(from))} – ${dayMonth(inLeapYear(to))}`;
}
