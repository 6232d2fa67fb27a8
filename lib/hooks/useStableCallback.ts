import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that always runs the latest `handler`, yet never makes a memoised child render again. */
export function useStableCallback<Args extends unknown[]>(handler: (...args: Args) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
