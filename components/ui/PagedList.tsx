import type { ReactNode } from 'react';

import { List, type ListProps } from './List';
import { LoadFailure, QueryView, type ViewableQuery } from './QueryView';
import { Skeleton } from './Skeleton';

interface Props<Item> extends Pick<
  ListProps<Item>,
  'renderItem' | 'keyOf' | 'typeOf' | 'header' | 'empty' | 'onSeen'
> {
  query: ViewableQuery<Item[]> & { hasMore: boolean; isLoadingMore: boolean; loadMore: () => void };
  skeleton?: ReactNode;
}

/** The header stays in place through every state, so a search field in it keeps its text and focus. */
export function PagedList<Item>({ query, empty, skeleton = <Skeleton shape="row" />, ...list }: Props<Item>) {
  const { data = [], error, hasMore, isLoadingMore, loadMore, refetch } = query;
  const footer = isLoadingMore ? (
    <Skeleton shape="row" count={1} />
  ) : (
    hasMore && error && <LoadFailure problem={error.problem} onRetry={loadMore} />
  );
  return (
    <List
      {...list}
      items={data}
      footer={footer}
      onRefresh={refetch}
      onEndReached={loadMore}
      empty={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
    />
  );
}
