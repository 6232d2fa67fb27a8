import { infiniteQueryOptions, type Query, queryOptions } from '@tanstack/react-query';
import type * as z from 'zod';

import { useCurrentClub } from '@/store/useCurrentClub';
import { useSession } from '@/store/useSession';
import type { Endpoint, InputOf, PagedEndpoint, ReplyOf } from '@/types/endpoint';
import type { Page } from '@/types/fields';

import { call } from './call';
import { patchQuery, queryClient } from './queryClient';
import { checkSavedReply } from './savedReplies';

/** Whose data a read is. */
export interface Scope {
  userId: string | null;
  clubId: string | null;
}

export const currentScope = (): Scope => ({
  userId: useSession.getState().userId,
  clubId: useCurrentClub.getState().clubId,
});

export const needsClub = ({ access }: Endpoint) => access === 'member' || access === 'admin';

/** The one key factory: no reply can be shown to another user or in another club. */
function keyOf(shape: 'whole' | 'paged', endpoint: Endpoint, input: unknown, scope: Scope) {
  const key = [scope.userId, needsClub(endpoint) ? scope.clubId : null, endpoint.path, shape, input];
  checkSavedReply(key, endpoint, shape === 'paged');
  return key;
}

export const pathOf = ({ queryKey }: Pick<Query, 'queryKey'>) => String(queryKey[2]);

export const readOptions = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  scope = currentScope(),
  ask = call,
) =>
  queryOptions({
    queryKey: keyOf('whole', endpoint, input, scope),
    queryFn: (): Promise<ReplyOf<E>> => ask(endpoint, input, scope),
  });

export const pagedOptions = <Input extends z.ZodType, Item>(
  endpoint: PagedEndpoint<Input, Item>,
  input: z.input<Input>,
  scope: Scope,
  ask = call,
) =>
  infiniteQueryOptions({
    queryKey: keyOf('paged', endpoint, input, scope),
    queryFn: ({ pageParam }): Promise<Page<Item>> =>
      ask(endpoint, Object.assign({}, input, { cursor: pageParam || undefined }), scope),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });

/** Loads a read ahead of its screen. A failure shows there, if it is still one by then. */
export function prefetch<E extends Endpoint>(endpoint: E, input: InputOf<E>, scope?: Scope) {
  queryClient.query(readOptions(endpoint, input, scope)).catch(() => {});
}

/** The same for the first page of a list. */
export function prefetchPaged<Input extends z.ZodType, Item>(
  endpoint: PagedEndpoint<Input, Item>,
  input: z.input<Input>,
) {
  queryClient.infiniteQuery(pagedOptions(endpoint, input, currentScope())).catch(() => {});
}

/**
 * Changes a cached reply in place. A reply still in flight gets the same change on arrival,
 * so an older reply never overwrites a newer event, and `update` must be safe to apply twice.
 */
export function patchRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  update: (reply: ReplyOf<E>) => ReplyOf<E>,
) {
  patchQuery(readOptions(endpoint, input).queryKey, update);
}
