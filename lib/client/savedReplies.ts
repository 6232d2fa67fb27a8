import {
  type DehydratedState,
  hashKey,
  hydrate,
  type QueryKey,
  type QueryState,
} from '@tanstack/react-query';
import { z } from 'zod';

import { buildMark } from '@/lib/device/buildMark';
import type { SavedReplies } from '@/store/useOfflineCache';
import type { Endpoint } from '@/types/endpoint';

import { queryClient } from './queryClient';

const unchecked = new Set<string>();
let adoptedAt = 0;

export const isFromEarlierVisit = ({ dataUpdatedAt }: QueryState) => dataUpdatedAt < adoptedAt;

/** Notes which replies this build has received or checked, and so need not check when it next starts. */
export const markedForSaving = (replies: DehydratedState): SavedReplies => ({
  replies,
  build: buildMark,
  unchecked: replies.queries.map(({ queryHash }) => queryHash).filter((hash) => unchecked.has(hash)),
});

/** Puts saved replies in the cache. Each is checked when it is first wanted, which keeps the start short. */
export function adoptSavedReplies(saved: SavedReplies, userId: string | null) {
  const queries = saved.replies.queries.filter(({ queryKey }) => queryKey[0] === userId);
  adoptedAt = Date.now();
  hydrate(queryClient, { mutations: [], queries });
  const doubted = buildMark && saved.build === buildMark ? saved.unchecked : undefined;
  for (const hash of doubted ?? queries.map(({ queryHash }) => queryHash)) unchecked.add(hash);
}

/** An earlier version of the app may have saved another shape. Such a reply is dropped, and so loaded afresh. */
export function checkSavedReply(queryKey: QueryKey, endpoint: Endpoint, isPaged: boolean) {
  if (unchecked.size === 0 || !unchecked.delete(hashKey(queryKey))) return;
  const cache = queryClient.getQueryCache();
  const query = cache.get(hashKey(queryKey));
  const { reply } = endpoint;
  const schema = isPaged ? z.object({ pages: z.array(reply), pageParams: z.array(z.string()) }) : reply;
  const checked = schema.safeParse(query?.state.data);
  if (checked.success) query?.setState({ data: checked.data });
  else if (query) cache.remove(query);
}
