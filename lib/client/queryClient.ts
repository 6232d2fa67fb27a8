import { type FetchStatus, type Query, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { ErrorCode } from '@/types/errors';

import { type ApiError, problemOf } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** After one of these, what was cached must no longer be shown. */
const ACCESS_LOST: ErrorCode[] = ['not_found', 'forbidden', 'not_a_member', 'admins_only'];

/** Changes that a request in flight may have missed, to apply again once its reply is in. */
const missedChanges = new WeakMap<object, (() => void)[]>();

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (ACCESS_LOST.includes(problemOf(error).code)) query.setState({ data: undefined });
    },
    onSettled(_data, error, query) {
      const changes = missedChanges.get(query) ?? [];
      missedChanges.delete(query);
      if (!error) for (const change of changes) change();
    },
  }),
  // Nothing waits in a queue for the network: a failure shows at once, and the connection watcher refetches.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      staleTime: 30_000,
      gcTime: 24 * 3_600_000,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

function repeatAfterReply(query: { state: { fetchStatus: FetchStatus } }, change: () => void) {
  if (query.state.fetchStatus === 'fetching')
    missedChanges.set(query, [...(missedChanges.get(query) ?? []), change]);
}

type Predicate = (query: Query) => boolean;

async function refresh(stale: Set<Query>, delay: number) {
  for (const query of stale) query.invalidate();
  if (delay > 0) await new Promise((resolve) => setTimeout(resolve, delay));
  await queryClient.refetchQueries(
    { type: 'active', stale: true, predicate: (query) => stale.has(query) },
    { cancelRefetch: false },
  );
}

/**
 * Marks reads as stale, and refetches those on screen, after `delay` if one is given.
 * A request in flight is left to finish and then judged by its reply, so a stream of changes cannot starve a slow phone.
 */
export function refreshWhere(predicate: Predicate, delay = 0) {
  const cache = queryClient.getQueryCache();
  const stale = new Set(cache.findAll({ predicate }));
  for (const query of cache.findAll({ fetchStatus: 'fetching' })) {
    repeatAfterReply(query, () => {
      if (stale.has(query) || predicate(query)) void refresh(new Set([query]), delay);
    });
  }
  return refresh(stale, delay);
}

export const refreshEverything = () => refreshWhere(() => true);

const askedAt = new WeakMap<Query, number>();
queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'updated' && event.action.type === 'fetch') askedAt.set(event.query, Date.now());
});

/** Refreshes what was last asked for before `time`, or was only read back from storage. */
export function refreshOlderThan(time: number) {
  const older = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => (askedAt.get(query) ?? 0) < time });
  return refreshWhere((query) => older.includes(query));
}

/** Changes cached data without making it count as fresher. `update` must be safe to apply twice. */
export function patchQuery<Data>(queryKey: QueryKey, update: (data: Data) => Data) {
  const query = queryClient.getQueryCache().find<Data>({ queryKey });
  if (!query) return;
  const patch = () => {
    if (query.state.data !== undefined) query.setState({ data: update(query.state.data) });
  };
  patch();
  repeatAfterReply(query, patch);
}

/** Records that the live channel had kept everything that is not stale up to date until `time`. */
export function confirmCurrentUntil(time: number) {
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data, isInvalidated, dataUpdatedAt } = query.state;
    if (data !== undefined && !isInvalidated && dataUpdatedAt < time) query.setState({ dataUpdatedAt: time });
  }
}
