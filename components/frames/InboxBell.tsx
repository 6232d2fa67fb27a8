import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadCount } from '@/lib/hooks/useInbox';
import { useText } from '@/lib/i18n';

export function InboxBell() {
  const { t } = useText();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={count > 0 ? 'notifications' : 'notifications-outline'}
      label={count > 0 ? t('notifications.bellUnread', { count }) : t('notifications.title')}
      count={count}
      onPress={() => router.push('/inbox')}
    />
  );
}
