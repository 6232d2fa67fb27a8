import { useEffect, useMemo } from 'react';

import { onLiveEvent } from '@/lib/client/liveEvents';
import { patchRead, prefetch } from '@/lib/client/reads';
import { daysTouched, shiftDay } from '@/lib/rules/clubTime';
import { standingOn, withSlotChange } from '@/lib/rules/slotChanges';
import type { Booking } from '@/types/bookings';
import { courtEndpoints } from '@/types/endpoints/courts';
import type { SlotChanged } from '@/types/slotEvents';

import { useClubTime } from './useClubTime';
import { useRead } from './useEndpoint';

function patchDay({ date, ...change }: Omit<SlotChanged, 'type'>) {
  patchRead(courtEndpoints.availability, { date }, (day) => withSlotChange(day, change));
}

onLiveEvent('slot.changed', patchDay);

/** Puts the reply to the member's own write in the grid, so that it shows even while the socket is down. */
export function showInGrid(booking: Booking, timeZone: string) {
  for (const date of daysTouched(booking, timeZone)) patchDay({ date, booking });
}

export const prefetchDay = (date: string) => prefetch(courtEndpoints.availability, { date });

/** One day of the grid, kept current by the live channel. */
export function useAvailability(date: string) {
  const { data: cached, error, refetch } = useRead(courtEndpoints.availability, { date });
  const data = useMemo(() => cached && standingOn(cached), [cached]);
  return { data, error, refetch };
}

/** Loads the following day once this one is in and drawn, so that the two never compete on a weak signal. */
export function useNextDayPrefetch(date: string, isLoaded: boolean) {
  useEffect(() => {
    if (!isLoaded) return;
    const timer = setTimeout(() => prefetchDay(shiftDay(date, 1)));
    return () => clearTimeout(timer);
  }, [date, isLoaded]);
}

/** Leaves the first screen's own reads and drawing to finish. */
const GRID_PREFETCH_DELAY_MS = 2000;

/** Loads today and tomorrow ahead of the Courts tab, so that it opens at once, also if the signal is lost by then. */
export function useGridPrefetch(isReady: boolean) {
  const { today } = useClubTime();
  useEffect(() => {
    if (!isReady) return;
    const timer = setTimeout(() => [today, shiftDay(today, 1)].forEach(prefetchDay), GRID_PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [today, isReady]);
}

export const useNextFreeCourts = (minutes: number, from?: string) =>
  useRead(courtEndpoints.nextFree, { minutes, from });
