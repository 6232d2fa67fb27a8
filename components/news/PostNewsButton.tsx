import { router } from 'expo-router';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { useText } from '@/lib/i18n';

export function PostNewsButton() {
  const { t } = useText();
  return (
    <FloatingButton icon="add" label={t('club.news.create')} onPress={() => router.push('/admin/news/new')} />
  );
}
