import { useClub } from '@/lib/hooks/useMe';
import { useFromClock } from '@/lib/hooks/useNow';
import { lastBookableDay } from '@/lib/rules/booking';
import { BOOK_AHEAD_DAYS_MAX } from '@/types/constants';

/** The last day that the grid goes to. An admin books for members and blocks courts beyond the club's limit. */
export function useLastDay() {
  const club = useClub();
  const reach = club.role === 'admin' ? { ...club, bookAheadDays: BOOK_AHEAD_DAYS_MAX } : club;
  return useFromClock((now) => lastBookableDay(reach, now));
}
