import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { useConnection } from '@/store/useConnection';
import { useCurrentClub } from '@/store/useCurrentClub';
import { accountEndpoints } from '@/types/endpoints/account';
import { closeCodes, type LiveEvent } from '@/types/live';

import { call, send } from './call';
import { openLiveChannel } from './liveChannel';
import { dispatchLiveEvent, onLiveEvent } from './liveEvents';
import { saveOfflineCache } from './offlineCache';
import { keepOwnPlans } from './ownPlans';
import { confirmCurrentUntil, refreshEverything, refreshOlderThan } from './queryClient';
import { serverOrigin } from './serverOrigin';
import { applyChange, applyPassedTime } from './staleness';
import { settleLostWrites } from './write';

const POLL_MS = 30_000;
const PROBE_MS = 3000;
/** A socket that is up has told of a write, or answered a ping, well within this. */
const ECHO_MS = 700;
/** The phone's idea of the server's clock can be ahead by this much. */
const CLOCK_STEP_MS = 5000;

// NetInfo would otherwise test the connection against a third party's host. Our own server is the test.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Any request records whether the server is reachable; this is the cheapest. */
const probe = () => void send({ url: '/health', timeout: PROBE_MS }).catch(() => {});

function whileInForeground(step: () => void, every: number) {
  const timer = setInterval(() => AppState.currentState !== 'background' && step(), every);
  return () => clearInterval(timer);
}

function followClock() {
  let checkedAt = Date.now();
  return whileInForeground(() => {
    const surelyPassed = (time: number) => time + useConnection.getState().clockOffset - CLOCK_STEP_MS;
    const from = surelyPassed(checkedAt);
    checkedAt = Date.now();
    void applyPassedTime(from, surelyPassed(checkedAt));
  }, CLOCK_STEP_MS);
}

function applyToCache(event: LiveEvent) {
  if (event.type === 'ready') void refreshOlderThan(Date.now() - (event.quietMs ?? -1));
  if (event.type === 'resync') void refreshEverything();
  if (event.type === 'data.changed') applyChange(event);
  if (event.type === 'notification.created') applyChange({ topics: ['notifications'], ids: [] });
  if (event.type === 'ranking.changed' && !event.rows) applyChange({ topics: ['ranking'], ids: [] });
  if (event.type === 'slot.changed' && event.booking) {
    const { id, owner, players, isOpenSession } = event.booking;
    applyChange({
      topics: isOpenSession ? ['bookings', 'sessions'] : ['bookings'],
      ids: [id],
      userIds: [owner, ...players].map((person) => person.id),
    });
  }
}

/**
 * Keeps the cache current for a signed-in user: through the club's socket while it is up, by polling while
 * it is down, and with a refetch after every gap. Returns how to stop.
 */
export function staySynced(token: string, clubId: string | null) {
  let isLive = false;
  let echo: ReturnType<typeof setTimeout> | undefined;

  const channel =
    clubId === null
      ? null
      : openLiveChannel({
          url: `${serverOrigin().replace(/^http/i, 'ws')}/api/clubs/${clubId}/live`,
          token,
          onEvent(event) {
            isLive = true;
            clearTimeout(echo);
            applyToCache(event);
            dispatchLiveEvent(event);
          },
          onDown({ closeCode, heardAt }) {
            isLive = false;
            if (heardAt) confirmCurrentUntil(heardAt);
            // The account's own read says what has ended: the sign-in, the account or the membership.
            if (closeCode === closeCodes.signedOut || closeCode === closeCodes.notAMember)
              void call(accountEndpoints.me, {}).then(
                () => applyChange({ topics: ['me'], ids: [] }),
                () => {},
              );
            else probe();
          },
        });

  function catchUp() {
    channel?.wake();
    void refreshEverything();
    void settleLostWrites();
  }

  /** The socket tells what a write changed. Without it, or to an applicant, who hears little, anything may have. */
  function showOwnWrite() {
    if (!isLive || !useCurrentClub.getState().club) return void refreshEverything();
    channel?.wake();
    clearTimeout(echo);
    echo = setTimeout(refreshEverything, ECHO_MS);
  }

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
    if (state === 'background') saveOfflineCache();
  });

  const stops = [
    () => channel?.close(),
    () => appState.remove(),
    () => clearTimeout(echo),
    onLiveEvent('write.answered', showOwnWrite),
    NetInfo.addEventListener(
      ({ isConnected }) => isConnected !== useConnection.getState().reachable && probe(),
    ),
    useConnection.subscribe((now, before) => now.reachable && !before.reachable && catchUp()),
    whileInForeground(() => (useConnection.getState().reachable ? settleLostWrites() : probe()), PROBE_MS),
    whileInForeground(() => !isLive && void refreshEverything(), POLL_MS),
    followClock(),
    keepOwnPlans(),
  ];
  return () => stops.forEach((stop) => stop());
}
