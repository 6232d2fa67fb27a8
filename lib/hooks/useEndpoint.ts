import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  usePrefetchInfiniteQuery,
  usePrefetchQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type * as z from 'zod';

import type { ApiError } from '@/lib/client/ApiError';
import { currentScope, needsClub, pagedOptions, readOptions } from '@/lib/client/reads';
import { write } from '@/lib/client/write';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useSession } from '@/store/useSession';
import type { Endpoint, InputOf, PagedEndpoint, ReplyOf } from '@/types/endpoint';

import { useClearWhenOnline } from './useOnline';

export { refreshEverything } from '@/lib/client/queryClient';
export { patchRead, prefetch } from '@/lib/client/reads';

interface ReadOptions {
  enabled?: boolean;
  /** Keeps showing the last reply while a new input loads, as a search does. */
  keepPrevious?: boolean;
}

function useReadSettings(endpoint: Endpoint, { enabled = true, keepPrevious = false }: ReadOptions) {
  const userId = useSession((session) => session.userId);
  const clubId = useCurrentClub(({ club }) => club?.id ?? null);
  const isAllowed =
    endpoint.access === 'public' || (userId !== null && (clubId !== null || !needsClub(endpoint)));
  return {
    scope: { userId, clubId },
    enabled: enabled && isAllowed,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** A failed refetch keeps `data`, so show `error` only when there is none. */
export function useRead<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: ReadOptions = {}) {
  const { scope, ...settings } = useReadSettings(endpoint, options);
  return useQuery({ ...readOptions(endpoint, input, scope), ...settings });
}

/** A list that loads page by page. `data` is the items so far, and undefined until the first page is in. */
export function usePagedRead<Input extends z.ZodType, Item>(
  endpoint: PagedEndpoint<Input, Item>,
  input: z.input<Input>,
  options: ReadOptions = {},
) {
  const { scope, ...settings } = useReadSettings(endpoint, options);
  const query = useInfiniteQuery({ ...pagedOptions(endpoint, input, scope), ...settings });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  return {
    data: items,
    items: items ?? [],
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Loads what a screen one tap away reads, unless it is at hand, so that the screen opens whole. */
export const useReadAhead = <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
  usePrefetchQuery(readOptions(endpoint, input));

export const usePagedReadAhead = <Input extends z.ZodType, Item>(
  endpoint: PagedEndpoint<Input, Item>,
  input: z.input<Input>,
) => usePrefetchInfiniteQuery(pagedOptions(endpoint, input, currentScope()));

interface WriteOptions<E extends Endpoint> {
  onSuccess?: (reply: ReplyOf<E>, input: InputOf<E>) => unknown;
  onError?: (error: ApiError, input: InputOf<E>) => unknown;
}

export function useWrite<E extends Endpoint>(endpoint: E, options: WriteOptions<E> = {}) {
  const mutation = useMutation({ mutationFn: (input: InputOf<E>) => write(endpoint, input), ...options });
  useClearWhenOnline(mutation.error?.problem, mutation.reset);
  return mutation;
}
