import { dehydrate, hydrate, type Query } from '@tanstack/react-query';

import { buildSettings } from '@/lib/device/buildSettings';
import { useConnection } from '@/store/useConnection';
import { useOfflineCache } from '@/store/useOfflineCache';
import { useSession } from '@/store/useSession';

import { queryClient } from './queryClient';

const SAVE_DELAY_MS = 300;
/** Android reads a stored value through a 2 MB window, and a character takes up to three bytes. */
const MAX_CHARACTERS = 600_000;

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

/** The account, the club and the grid come first, then the newest of the rest, while there is room. */
function worthSaving() {
  const isEssential = ({ meta }: Query) => Number(meta?.topics.some((topic) => topic === 'club'));
  const isGrid = ({ meta }: Query) => Number(meta?.topics.includes('grid'));
  const answered = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.data !== undefined });
  answered.sort(
    (a, b) =>
      isEssential(b) - isEssential(a) ||
      isGrid(b) - isGrid(a) ||
      b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const kept = new Set<Query>();
  let room = MAX_CHARACTERS;
  for (const query of answered) {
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
