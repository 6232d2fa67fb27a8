import { useEffect, useEffectEvent } from 'react';

import { useConnection } from '@/store/useConnection';
import type { Problem } from '@/types/errors';

/** False from a request that did not reach the server until one does. */
export const useOnline = () => useConnection(({ reachable }) => reachable);

/** A message about the connection stops being true when the connection is back. */
export function useClearWhenOnline(problem: Problem | undefined, clear: () => void) {
  const isAboutConnection = problem?.code === 'unreachable' || problem?.code === 'outcome_unknown';
  const onReturn = useEffectEvent(clear);
  useEffect(() => {
    if (isAboutConnection) return useConnection.subscribe(({ reachable }) => reachable && onReturn());
  }, [isAboutConnection]);
}
