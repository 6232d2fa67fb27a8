import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useText } from '@/lib/i18n';

/** An empty state that leads to the grid. */
export function BookCourtPrompt(props: { icon: IconName; title: string; message?: string }) {
  const { t } = useText();
  const action = { label: t('booking.schedule.bookCourt'), onPress: () => router.navigate('/courts') };
  return <EmptyState {...props} action={action} />;
}
