import { dehydrate, hydrate, type Query } from '@tanstack/react-query';

import { buildSettings } from '@/lib/device/buildSettings';
import { useConnection } from '@/store/useConnection';
import { useOfflineCache } from '@/store/useOfflineCache';
import { useSession } from '@/store/useSession';
import type { Topic } from '@/types/topics';

import { queryClient } from './queryClient';

const SAVE_DELAY_MS = 300;
/** Android reads a stored value through a 2 MB window, and a character takes up to three bytes. */
const MAX_CHARACTERS = 600_000;
const GRIDS_KEPT_FIRST = 8;
const LADDERS_KEPT_FIRST = 4;

/** Another version's replies may have another shape, and another user's are not ours to show. */
const owner = () => `${buildSettings.version} ${useSession.getState().userId}`;

const sizes = new WeakMap<object, number>();

function sizeOf({ state: { data }, queryHash }: Query) {
  if (typeof data !== 'object' || data === null) return 0;
  const size = sizes.get(data) ?? JSON.stringify(data).length;
  sizes.set(data, size);
  // The key is stored twice, beside a state of fixed size.
  return size + 2 * queryHash.length + 500;
}

/** The account and the clubs come first, then the latest grids and ladders, then the newest of the rest. */
function worthSaving() {
  const answered = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const about = (topic: Topic) => answered.filter(({ meta }) => meta?.topics.includes(topic));
  const byWorth = new Set([
    ...answered.filter(({ meta }) => meta?.isVital),
    ...about('grid').slice(0, GRIDS_KEPT_FIRST),
    ...about('ranking').slice(0, LADDERS_KEPT_FIRST),
    ...answered,
  ]);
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
    saved: { owner: owner(), replies },
    clockOffset: useConnection.getState().clockOffset,
  });
}

export async function restoreOfflineCache() {
  await useOfflineCache.persist.rehydrate();
  const { saved, clockOffset } = useOfflineCache.getState();
  useConnection.setState({ clockOffset });
  if (saved?.owner === owner()) hydrate(queryClient, saved.replies);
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
