// First, since it installs the mocks that the router needs.
import { getMockContext } from 'expo-router/testing-library';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { createElement } from 'react';
import { AppState } from 'react-native';

import { forgetEverything } from '@/lib/client/forgetEverything';
import { saveOfflineCache } from '@/lib/client/offlineCache';
import { queryClient } from '@/lib/client/queryClient';
import { startSession } from '@/lib/client/session';
import { useConnection } from '@/store/useConnection';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useOfflineCache } from '@/store/useOfflineCache';
import { usePreferences } from '@/store/usePreferences';
import { useSession } from '@/store/useSession';

import { localPush } from './localPush';
import { network } from './network';
import type { Actor } from '../../support/client';

const appStateListeners = new Set<(state: string) => void>();
AppState.currentState = 'active';
AppState.addEventListener = ((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
}) as any;

/** Sends the app to the background, or brings it back. */
export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

/** Not `renderRouter`, which switches to fake timers: whatever React schedules on them is never run. */
function launch(location: string) {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const app = render(createElement(ExpoRoot, { context: getMockContext('./app'), location }));
  // Replies and socket events arrive by themselves, in real time and outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return Object.assign(app, {
    getPathname: () => routerStore.getRouteInfo().pathname,
    getPathnameWithParams: () => routerStore.getRouteInfo().pathnameWithParams,
    getSearchParams: () => routerStore.getRouteInfo().params,
  });
}

/** A file's first start also compiles the app. */
const FIRST_START = { timeout: 90_000 };

/** Starts the real app at `url`, signed in as `actor` or as nobody. With a club, it waits for the live channel. */
export async function openApp(actor: Actor | null, url = '/') {
  if (actor) await startSession({ token: actor.token, user: { id: actor.id } } as any);
  const app = launch(url);
  await waitFor(() => {
    const { me, clubId } = useCurrentClub.getState();
    const isReady = actor ? me && (!clubId || network.isLive()) : useSession.getState().restored;
    if (!isReady) throw new Error(`The app has not started. Its requests: ${network.requests.join(', ')}`);
  }, FIRST_START);
  return app;
}

async function emptyMemory() {
  await cleanupAsync();
  queryClient.clear();
  for (const store of [useSession, useCurrentClub, useOfflineCache, useConnection]) {
    store.setState(store.getInitialState() as any, true);
  }
}

/** Ends the app and starts it cold, with only what it had saved on the phone. */
export async function restartApp(url = '/') {
  saveOfflineCache();
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await emptyMemory();
  await AsyncStorage.multiSet(saved as any);
  return launch(url);
}

export async function resetPhone() {
  jest.useRealTimers();
  await cleanupAsync();
  await forgetEverything();
  await emptyMemory();
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  network.reset();
  localPush.reset();
}
