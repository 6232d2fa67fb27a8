import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { queryClient } from '@/lib/client/queryClient';
import { pathOf } from '@/lib/client/reads';
import { isFromEarlierVisit } from '@/lib/client/savedReplies';
import { useConnection } from '@/store/useConnection';
import { courtEndpoints } from '@/types/endpoints/courts';

const subscribe = (onChange: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

/** While a grid is open its age is what matters; otherwise the oldest thing in use speaks for the rest. */
function lastUpdate() {
  const shown = queryClient
    .getQueryCache()
    .findAll({ type: 'active', predicate: ({ state }) => state.data !== undefined });
  const grids = shown.filter((query) => pathOf(query) === courtEndpoints.availability.path);
  return Math.min(...(grids.length > 0 ? grids : shown).map(({ state }) => state.dataUpdatedAt));
}

/** When the data on screen was last known to be current, by the server's clock; null when there is none. */
export function useLastUpdated() {
  const time = useSyncExternalStore(subscribe, lastUpdate);
  const clockOffset = useConnection((connection) => connection.clockOffset);
  return Number.isFinite(time) ? time + clockOffset : null;
}

const isReplacingSaved = () =>
  queryClient.isFetching({
    type: 'active',
    predicate: ({ state }) => state.data !== undefined && isFromEarlierVisit(state),
  }) > 0;

/** Whether the screen shows a reply that an earlier visit saved, while the new one is on its way. */
export const useShowsSavedData = () => useSyncExternalStore(subscribe, isReplacingSaved);
