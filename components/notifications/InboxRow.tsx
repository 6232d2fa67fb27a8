import { type ComponentProps, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionAnswer } from '@/components/connections/ConnectionAnswer';
import { InvitationAnswer } from '@/components/invitations/InvitationAnswer';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { alertOf } from '@/lib/i18n/notificationText';
import { colors, radius, useAccent } from '@/lib/theme';
import { useCurrentClub } from '@/store/useCurrentClub';
import { noticeKinds } from '@/types/notices';
import type { Notification, NotificationPrefs } from '@/types/notifications';

import { openInboxRow } from './openNotification';

const ICONS: Record<keyof NotificationPrefs, ComponentProps<typeof Icon>['name']> = {
  bookings: 'calendar-outline',
  matches: 'trophy-outline',
  events: 'flag-outline',
  club: 'megaphone-outline',
  social: 'people-outline',
};

/** Keyed, because the list reuses a row for another notification. */
function answerTo({ id, type, params: { invitationId, actorId } }: Notification) {
  if (type === 'invitation.received' && invitationId)
    return <InvitationAnswer key={id} invitationId={invitationId} />;
  if (type === 'connection.requested' && actorId) return <ConnectionAnswer key={id} userId={actorId} />;
  return null;
}

interface Props {
  notification: Notification;
  onUnreadShown: (notificationId: string) => void;
}

export function InboxRow({ notification, onUnreadShown }: Props) {
  const { t, language } = useText();
  const { accent } = useAccent();
  const { dayTime } = useClubTime(notification.timeZone);
  const hasSeveralClubs = useMe().memberships.filter(({ status }) => status === 'active').length > 1;
  const { id, type, names, readAt, createdAt } = notification;
  const { message, data } = alertOf(notification, language);
  const isInCurrentClub = useCurrentClub(({ club }) => club?.id === notification.clubId);
  const isUnread = readAt === null;
  useEffect(() => {
    if (isUnread) onUnreadShown(id);
  }, [id, isUnread, onUnreadShown]);

  return (
    <Card
      actions={isInCurrentClub && answerTo(notification)}
      highlight={isUnread ? 'accent' : undefined}
      onPress={() => void openInboxRow(data)}
    >
      <Row gap="md">
        {names.actor ? (
          <Avatar person={names.actor} size={32} />
        ) : (
          <View style={styles.disc}>
            <Icon name={ICONS[noticeKinds[type].toggle ?? 'club']} size={18} tone="accent" />
          </View>
        )}
        <Fill>
          <Text variant={isUnread ? 'strong' : 'body'}>{message}</Text>
          <Text variant="caption" tone="muted">
            {hasSeveralClubs ? `${dayTime(createdAt)} · ${names.club}` : dayTime(createdAt)}
          </Text>
        </Fill>
        {isUnread && (
          <View
            role="img"
            aria-label={t('notifications.unread')}
            style={[styles.dot, { backgroundColor: accent }]}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
