import { useLocalSearchParams } from 'expo-router';

import { DeleteNewsButton } from '@/components/news/DeleteNewsButton';
import { NewsForm } from '@/components/news/NewsForm';
import { goBack, leaveSaved } from '@/components/ui/navigation';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/Toast';
import { useEditNews, useNewsPost } from '@/lib/hooks/useNews';
import { useText } from '@/lib/i18n';
import type { NewsFields } from '@/types/news';

export default function EditNews() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNewsPost(id);
  const edit = useEditNews();

  async function save(changes: Partial<NewsFields>) {
    await edit.mutateAsync({ newsId: id, ...changes });
    toast(t('common.saved'));
    leaveSaved(() => goBack('/admin/news'));
  }

  return query.data ? (
    <NewsForm post={query.data} onSave={save}>
      <DeleteNewsButton newsId={id} />
    </NewsForm>
  ) : (
    <Screen title={t('club.news.edit')} backTo="/admin/news">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
