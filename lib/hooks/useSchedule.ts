import { daysBetween, shiftDay } from '@/lib/rules/clubTime';
import { hasPassed } from '@/lib/rules/ranges';
import { PAGE_MAX } from '@/types/constants';
import { scheduleEndpoints } from '@/types/endpoints/schedule';

import { useClubTime } from './useClubTime';
import { usePagedRead, useRead } from './useEndpoint';
import { useNow } from './useNow';

export const useSchedule = (when: 'upcoming' | 'past') => usePagedRead(scheduleEndpoints.list, { when });

/** Everything in the member's schedule from one club-local day to another. */
export const useScheduleBetween = (from: string, to: string) =>
  useRead(scheduleEndpoints.list, { from, to, limit: PAGE_MAX });

/** The same for the week around a day, counting weeks from today as the date strip does. */
export function useWeekSchedule(date: string) {
  const { today } = useClubTime();
  const from = shiftDay(today, 7 * Math.floor(daysBetween(today, date) / 7));
  return useScheduleBetween(from, shiftDay(from, 6)).data?.items ?? [];
}

/** The next booking or agreed match. The one after takes over when it ends, also offline. */
export function useNextGame() {
  const now = useNow();
  const { data, error, refetch } = useSchedule('upcoming');
  const next = data?.filter((entry) => entry.kind !== 'registration').find(({ end }) => !hasPassed(end, now));
  return { data: data && { next }, error, refetch };
}

export const useUsualPeople = () => useRead(scheduleEndpoints.usualPeople, {});
