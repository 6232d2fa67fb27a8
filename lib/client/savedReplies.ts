import {
  type DehydratedState,
  hashKey,
  hydrate,
  type QueryKey,
  type QueryState,
} from '@tanstack/react-query';
import * as z from 'zod';

import { queryClient } from './queryClient';

const unchecked = new Set<string>();
let adoptedAt = 0;

export const isFromEarlierVisit = ({ dataUpdatedAt }: QueryState) => dataUpdatedAt < adoptedAt;

/** Puts saved replies in the cache. Each is checked when it is first wanted, which keeps the start short. */
export function adoptSavedReplies(replies: DehydratedState) {
  adoptedAt = Date.now();
  hydrate(queryClient, replies);
  for (const { queryHash } of replies.queries) unchecked.add(queryHash);
}

/** An earlier version of the app may have saved another shape. Such a reply is dropped, and so loaded afresh. */
export function checkSavedReply(queryKey: QueryKey, reply: z.ZodType, isPaged: boolean) {
  if (unchecked.size === 0 || !unchecked.delete(hashKey(queryKey))) return;
  const cache = queryClient.getQueryCache();
  const query = cache.get(hashKey(queryKey));
  const schema = isPaged ? z.object({ pages: z.array(reply), pageParams: z.array(z.string()) }) : reply;
  const checked = schema.safeParse(query?.state.data);
  if (checked.success) query?.setState({ data: checked.data });
  else if (query) cache.remove(query);
}
