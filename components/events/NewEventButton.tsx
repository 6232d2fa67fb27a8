import { router } from 'expo-router';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { useText } from '@/lib/i18n';

export function NewEventButton() {
  const { t } = useText();
  return (
    <FloatingButton
      icon="add"
      label={t('events.admin.create')}
      onPress={() => router.push('/admin/events/new')}
    />
  );
}
