import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnection } from '@/store/useConnection';

/**
 * Calls `beforeChange` when the screen is about to change by itself, ahead of the render: a reply or a live
 * event has come, or the connection has changed. After a write it also calls `afterWrite`.
 */
export function useOutsideChanges(beforeChange: () => void, afterWrite: () => void) {
  const client = useQueryClient();
  useEffect(() => {
    const stops = [
      useConnection.subscribe((now, before) => now.reachable !== before.reachable && beforeChange()),
      client.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') beforeChange();
      }),
      client.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || !['success', 'error'].includes(event.action.type)) return;
        beforeChange();
        afterWrite();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, beforeChange, afterWrite]);
}
