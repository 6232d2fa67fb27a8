import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { serverTime, useConnection } from '@/store/useConnection';

const TICK_MS = 15_000;

function subscribe(onTick: () => void) {
  const timer = setInterval(onTick, 1000);
  const appState = AppState.addEventListener('change', onTick);
  const unsubscribe = useConnection.subscribe(
    (now, before) => now.clockOffset !== before.clockOffset && onTick(),
  );
  return () => {
    unsubscribe();
    clearInterval(timer);
    appState.remove();
  };
}

/** The server's time to the quarter minute. */
export function serverNow() {
  const time = serverTime();
  return new Date(time - (time % TICK_MS));
}

/** Something that follows from that time. It renders again only when that changes. */
export const useFromClock = <Value extends string | number>(derive: (now: Date) => Value) =>
  useSyncExternalStore(subscribe, () => derive(serverNow()));

export function useNow() {
  const time = useFromClock((now) => now.getTime());
  return useMemo(() => new Date(time), [time]);
}
