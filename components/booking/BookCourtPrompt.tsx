import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { openTab } from '@/components/ui/navigation';
import { useText } from '@/lib/i18n';

/** An empty state that leads to the grid. */
export function BookCourtPrompt(props: { icon: IconName; title: string; message?: string }) {
  const { t } = useText();
  const action = { label: t('schedule.bookCourt'), onPress: () => openTab('/courts') };
  return <EmptyState {...props} action={action} />;
}
