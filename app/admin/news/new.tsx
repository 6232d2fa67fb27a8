import { NewsForm } from '@/components/news/NewsForm';
import { goBack, leaveSaved } from '@/components/ui/navigation';
import { toast } from '@/components/ui/Toast';
import { usePostNews } from '@/lib/hooks/useNews';
import { useText } from '@/lib/i18n';
import type { NewsFields } from '@/types/news';

export default function PostNews() {
  const { t } = useText();
  const post = usePostNews();

  async function save(fields: NewsFields) {
    await post.mutateAsync(fields);
    toast(t('club.news.published'));
    leaveSaved(() => goBack('/admin/news'));
  }

  return <NewsForm onSave={(_changes, whole) => save(whole)} />;
}
