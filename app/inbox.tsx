import { InboxRow } from '@/components/notifications/InboxRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { openTab } from '@/components/ui/navigation';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SectionHead } from '@/components/ui/SectionHead';
import { toastProblem } from '@/components/ui/Toast';
import { useInbox, useMarkAllRead, useReadWhenSeen, useUnreadCount } from '@/lib/hooks/useInbox';
import { useText } from '@/lib/i18n';

export default function InboxScreen() {
  const { t } = useText();
  const { questions, others, ...inbox } = useInbox();
  const unreadCount = useUnreadCount();
  const { newIds, noteSeen } = useReadWhenSeen();
  const markAllRead = useMarkAllRead();
  // A string is a section's title.
  const lines =
    questions.length === 0
      ? others
      : [
          t('notifications.needsAnswer'),
          ...questions,
          ...(others.length > 0 ? [t('notifications.earlier')] : []),
          ...others,
        ];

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
        query={{ ...inbox, data: inbox.data && lines }}
        keyOf={(line) => (typeof line === 'string' ? line : line.id)}
        typeOf={(line) => typeof line}
        renderItem={(line) =>
          typeof line === 'string' ? (
            <SectionHead title={line} />
          ) : (
            <InboxRow notification={line} isNew={line.readAt === null || newIds.has(line.id)} />
          )
        }
        onSeen={(seen) => noteSeen(seen.filter((line) => typeof line !== 'string'))}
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
