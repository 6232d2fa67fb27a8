import { router, useLocalSearchParams } from 'expo-router';

import { NewsStory } from '@/components/news/NewsStory';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useClub } from '@/lib/hooks/useMe';
import { useNewsPost } from '@/lib/hooks/useNews';
import { useText } from '@/lib/i18n';

export default function NewsPage() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNewsPost(id);
  const editable = useClub().role === 'admin' && query.data;
  return (
    <Screen
      title={t('club.sections.news')}
      backTo="/club"
      onRefresh={query.refetch}
      actions={
        editable && (
          <IconButton
            icon="create-outline"
            label={t('club.news.edit')}
            onPress={() => router.push(`/admin/news/${id}`)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(post) => (
          // Focusable, so that a keyboard can scroll a post that has no button.
          <Column role="article" tabIndex={0}>
            <NewsStory post={post} />
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
