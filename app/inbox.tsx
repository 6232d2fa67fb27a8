import { InboxRow } from '@/components/notifications/InboxRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { openTab } from '@/components/ui/navigation';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { toastProblem } from '@/components/ui/Toast';
import { useInbox, useMarkAllRead, useReadOnClose, useUnreadCount } from '@/lib/hooks/useInbox';
import { useText } from '@/lib/i18n';

export default function InboxScreen() {
  const { t } = useText();
  const inbox = useInbox();
  const unreadCount = useUnreadCount();
  const noteSeen = useReadOnClose();
  const markAllRead = useMarkAllRead();

  return (
    <Screen
      title={t('notifications.title')}
      scroll={false}
      actions={
        <IconButton
          icon="checkmark-done"
          label={t('notifications.markAllRead')}
          disabled={unreadCount === 0}
          onPress={() => markAllRead.mutate({}, { onError: ({ problem }) => toastProblem(problem) })}
        />
      }
    >
      <PagedList
        query={inbox}
        keyOf={({ id }) => id}
        renderItem={(notification) => <InboxRow notification={notification} onUnreadShown={noteSeen} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{ label: t('notifications.emptyAction'), onPress: () => openTab('/courts') }}
          />
        }
      />
    </Screen>
  );
}
