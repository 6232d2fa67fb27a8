import { router } from 'expo-router';

import { MenuRow } from '@/components/ui/MenuRow';
import { useWaitingCounts } from '@/lib/hooks/useAdmin';
import { useText } from '@/lib/i18n';

/** The way into the admin area, with how much waits there. Render it for admins only. */
export function AdminEntry() {
  const { t } = useText();
  const count = Object.values(useWaitingCounts().data ?? {}).reduce((sum, waiting) => sum + waiting, 0);
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      label={t('admin.title')}
      detail={count > 0 ? t('admin.waiting', { count }) : undefined}
      count={count}
      onPress={() => router.push('/admin')}
    />
  );
}
