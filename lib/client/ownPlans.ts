import { InfiniteQueryObserver, noop } from '@tanstack/react-query';

import { useCurrentClub } from '@/store/useCurrentClub';
import type { Endpoint, InputOf } from '@/types/endpoint';
import { agreedMatchEndpoints } from '@/types/endpoints/agreedMatches';
import { bookingEndpoints } from '@/types/endpoints/bookings';
import { eventEndpoints } from '@/types/endpoints/events';
import { scheduleEndpoints } from '@/types/endpoints/schedule';
import type { ScheduleEntry } from '@/types/schedule';

import { queryClient } from './queryClient';
import { currentScope, pagedOptions, readOptions } from './reads';

/** Leaves the first screen's own reads and drawing to finish. */
const START_AFTER_MS = 1500;
/** Later plans are loaded once, and again only when they are opened. */
const KEPT_FRESH = 10;

async function loadDetails(entries: ScheduleEntry[]) {
  for (const [place, entry] of entries.entries()) {
    async function load<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
      const options = readOptions(endpoint, input);
      if (place < KEPT_FRESH || !queryClient.getQueryData(options.queryKey)) await queryClient.query(options);
    }
    if (entry.kind === 'booking') await load(bookingEndpoints.get, { bookingId: entry.id });
    if ('agreedMatchId' in entry && entry.agreedMatchId)
      await load(agreedMatchEndpoints.get, { agreedMatchId: entry.agreedMatchId });
    if (entry.kind === 'registration') await load(eventEndpoints.get, { eventId: entry.id });
  }
}

/** Keeps the member's upcoming plans loaded, so that they open without a signal. Returns how to stop. */
export function keepOwnPlans() {
  let unsubscribe: () => void = noop;
  const timer = setTimeout(() => {
    if (!useCurrentClub.getState().club) return;
    const upcoming = pagedOptions(scheduleEndpoints.list, { when: 'upcoming' }, currentScope());
    const observer = new InfiniteQueryObserver(queryClient, upcoming);
    function follow() {
      const { data, isFetching } = observer.getCurrentResult();
      if (data && !isFetching) loadDetails(data.pages.flatMap(({ items }) => items)).catch(noop);
    }
    unsubscribe = observer.subscribe(follow);
    follow();
  }, START_AFTER_MS);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
