import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useConnection } from '@/store/useConnection';

const TICK_MS = 15_000;

function subscribe(onTick: () => void) {
  const timer = setInterval(onTick, 1000);
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The server's time, whatever the phone's clock says. It renders again on each quarter minute. */
export function useNow() {
  const clockOffset = useConnection((connection) => connection.clockOffset);
  const tick = useSyncExternalStore(subscribe, () => Math.floor((Date.now() + clockOffset) / TICK_MS));
  return useMemo(() => new Date(tick * TICK_MS), [tick]);
}
