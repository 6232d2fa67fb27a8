import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHead } from '@/components/ui/SectionHead';
import { useNewsFeed } from '@/lib/hooks/useNews';
import { useText } from '@/lib/i18n';

import { NewsCard } from './NewsCard';

export function LatestNewsCard() {
  const { t } = useText();
  const feed = useNewsFeed();
  const openFeed = () => router.navigate({ pathname: '/club', params: { section: 'news' } });
  return (
    <>
      <SectionHead title={t('club.news.latest')} action={{ label: t('common.seeAll'), onPress: openFeed }} />
      <QueryView query={feed}>
        {(posts) => {
          // What is urgent already stands at the top of Home.
          const latest = posts.find(({ urgent }) => !urgent) ?? posts[0];
          return latest ? (
            <NewsCard post={latest} />
          ) : (
            <Card>
              <FactRow icon="newspaper-outline" text={t('club.news.emptyTitle')} />
            </Card>
          );
        }}
      </QueryView>
    </>
  );
}
