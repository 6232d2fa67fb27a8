import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNewsFeed } from '@/lib/hooks/useNews';
import { useText } from '@/lib/i18n';

import { NewsCard } from './NewsCard';

/** With `editing`, a card opens the post's form instead of its page. */
export function NewsFeed({ header, editing }: { header?: ReactNode; editing?: boolean }) {
  const { t } = useText();
  const feed = useNewsFeed();
  return (
    <PagedList
      query={feed}
      header={header}
      keyOf={(post) => post.id}
      renderItem={(post) => <NewsCard post={post} editing={editing} />}
      skeleton={<Skeleton count={3} />}
      empty={
        <EmptyState
          icon="newspaper-outline"
          title={t('club.news.emptyTitle')}
          message={t('club.news.emptyMessage')}
        />
      }
    />
  );
}
