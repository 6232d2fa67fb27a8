import { dehydrate, type Query } from '@tanstack/react-query';

import { useConnection } from '@/store/useConnection';
import { useOfflineCache } from '@/store/useOfflineCache';
import { useSession } from '@/store/useSession';

import { queryClient } from './queryClient';
import { pathOf } from './reads';
import { adoptSavedReplies, markedForSaving } from './savedReplies';

const SAVE_DELAY_MS = 300;
/** Android reads a stored value through a 2 MB window, and a character takes up to three bytes. */
const MAX_CHARACTERS = 600_000;
/** How many replies of each read are saved ahead of the rest: the account, the member's plans, grids and ladders. */
const SAVED_FIRST = {
  '/me': 1,
  '/clubs/:clubId': 20,
  '/schedule': 6,
  '/bookings/:bookingId': 80,
  '/agreed-matches/:agreedMatchId': 20,
  '/rotations/:rotationId': 2,
  '/courts/availability': 8,
  '/events/:eventId': 20,
  '/ranking': 4,
};

const sizes = new WeakMap<object, number>();

function sizeOf({ state: { data }, queryHash }: Query) {
  if (typeof data !== 'object' || data === null) return 0;
  const size = sizes.get(data) ?? JSON.stringify(data).length;
  sizes.set(data, size);
  // The key is stored twice, beside a state of fixed size.
  return size + 2 * queryHash.length + 500;
}

function worthSaving() {
  const answered = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const first = Object.entries(SAVED_FIRST).flatMap(([path, count]) =>
    answered.filter((query) => pathOf(query) === path).slice(0, count),
  );
  const byWorth = new Set([...first, ...answered]);

  const kept = new Set<Query>();
  let room = MAX_CHARACTERS;
  for (const query of byWorth) {
    if (sizeOf(query) > room) continue;
    room -= sizeOf(query);
    kept.add(query);
  }
  return kept;
}

export function saveOfflineCache() {
  if (!useSession.getState().userId) return;
  const kept = worthSaving();
  const replies = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => kept.has(query),
    shouldDehydrateMutation: () => false,
  });
  // A reply outlives a failed refetch, and is stale by the time that it is read back.
  for (const query of replies.queries) {
    query.state = {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    };
  }
  useOfflineCache.setState({
    saved: markedForSaving(replies),
    clockOffset: useConnection.getState().clockOffset,
  });
}

export async function restoreOfflineCache() {
  await useOfflineCache.persist.rehydrate();
  const { saved, clockOffset } = useOfflineCache.getState();
  useConnection.setState({ clockOffset });
  if (saved) adoptSavedReplies(saved, useSession.getState().userId);
}

/** Saves the cache soon after each burst of changes. Returns how to stop. */
export function keepOfflineCache() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      saveOfflineCache();
    }, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
