import { useEffect } from 'react';

import { queryClient } from '@/lib/client/queryClient';
import type { Endpoint, InputOf } from '@/types/endpoint';
import type { SlotChanged } from '@/types/slotEvents';

import { refreshRead } from './useEndpoint';
import { useLiveEvent } from './useLiveEvent';

/** Every phone in the club hears every change, so a list on screen refetches only for those that concern it. */
export function useRefreshOnSlotChange<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  concerns: (change: SlotChanged) => boolean,
) {
  useLiveEvent('slot.changed', (change) => {
    if (concerns(change)) void refreshRead(endpoint, input);
  });

  // Off screen it hears nothing, so it must load afresh when it is next shown.
  const inputKey = JSON.stringify(input);
  useEffect(
    () => () =>
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey.includes(endpoint.path),
        refetchType: 'none',
      }),
    [endpoint, inputKey],
  );
}
