import { NewsFeed } from '@/components/news/NewsFeed';
import { PostNewsButton } from '@/components/news/PostNewsButton';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/i18n';

export default function ManageNews() {
  const { t } = useText();
  return (
    <Screen title={t('club.sections.news')} backTo="/admin" scroll={false} floating={<PostNewsButton />}>
      <NewsFeed editing />
    </Screen>
  );
}
