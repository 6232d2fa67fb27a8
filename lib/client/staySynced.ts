import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { useConnection } from '@/store/useConnection';
import { closeCodes, type LiveEvent } from '@/types/live';

import { send } from './call';
import { forgetEverything } from './forgetEverything';
import { openLiveChannel } from './liveChannel';
import { dispatchLiveEvent } from './liveEvents';
import { saveOfflineCache } from './offlineCache';
import { confirmCurrentUntil, refreshEverything, refreshTopics } from './queryClient';
import { serverOrigin } from './serverOrigin';

const POLL_MS = 30_000;
const PROBE_MS = 4000;

// NetInfo would otherwise test the connection against a third party's host. Our own server is the test.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Any request records whether the server is reachable; this is the cheapest. */
const probe = () => void send({ url: '/health' }).catch(() => {});

function whileInForeground(step: () => void, every: number) {
  const timer = setInterval(() => AppState.currentState !== 'background' && step(), every);
  return () => clearInterval(timer);
}

function applyToCache(event: LiveEvent) {
  if (event.type === 'ready' || event.type === 'resync') void refreshEverything();
  if (event.type === 'data.changed') void refreshTopics(event.topics);
  if (event.type === 'notification.created') void refreshTopics(['notifications']);
}

/**
 * Keeps the cache current for a signed-in user: through the club's socket while it is up, by polling while
 * it is down, and with a refetch after every gap. Returns how to stop.
 */
export function staySynced(token: string, clubId: string | null) {
  let isLive = false;

  const channel =
    clubId === null
      ? null
      : openLiveChannel({
          url: `${serverOrigin().replace(/^http/i, 'ws')}/api/clubs/${clubId}/live`,
          token,
          onEvent(event) {
            isLive = true;
            applyToCache(event);
            dispatchLiveEvent(event);
          },
          onDown({ closeCode, heardAt }) {
            isLive = false;
            if (heardAt) confirmCurrentUntil(heardAt);
            if (closeCode === closeCodes.signedOut) void forgetEverything({ wasRevoked: true });
            else if (closeCode === closeCodes.notAMember) void refreshTopics(['me']);
            else probe();
          },
        });

  function catchUp() {
    channel?.wake();
    void refreshEverything();
  }

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
    if (state === 'background') saveOfflineCache();
  });
  const stops = [
    () => channel?.close(),
    () => appState.remove(),
    NetInfo.addEventListener(
      ({ isConnected }) => isConnected !== useConnection.getState().reachable && probe(),
    ),
    useConnection.subscribe((now, before) => now.reachable && !before.reachable && catchUp()),
    whileInForeground(() => !useConnection.getState().reachable && probe(), PROBE_MS),
    whileInForeground(() => !isLive && void refreshEverything(), POLL_MS),
  ];
  return () => stops.forEach((stop) => stop());
}
