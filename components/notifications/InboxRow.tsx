import { StyleSheet, View } from 'react-native';

import { ConnectionAnswer } from '@/components/connections/ConnectionAnswer';
import { DropOutButton } from '@/components/invitations/DropOutButton';
import { InvitationAnswer } from '@/components/invitations/InvitationAnswer';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { alertOf } from '@/lib/i18n/notificationText';
import { radius, useAccent } from '@/lib/theme';
import { useCurrentClub } from '@/store/useCurrentClub';
import type { Notification } from '@/types/notifications';

import { lookOf, NoticeMark } from './NoticeMark';
import { openInboxRow } from './openNotification';

/** Keyed, because the list reuses a row for another notification. */
function answerTo({ id, type, awaitsAnswer, params }: Notification) {
  const { invitationId, agreedMatchId, actorId, start } = params;
  const isNewTime = type === 'agreedMatch.moved' || type === 'agreedMatch.timeFixed';
  if (isNewTime && agreedMatchId) return <DropOutButton key={id} agreedMatchId={agreedMatchId} />;
  if (!awaitsAnswer) return null;
  if (invitationId) return <InvitationAnswer key={id} invitationId={invitationId} shownStart={start} />;
  if (type === 'connection.requested' && actorId) return <ConnectionAnswer key={id} userId={actorId} />;
  return null;
}

export function InboxRow({ notification, isNew }: { notification: Notification; isNew: boolean }) {
  const { t, language } = useText();
  const { accentText } = useAccent();
  const { dayTime } = useClubTime(notification.timeZone);
  const hasSeveralClubs = useMe().memberships.filter(({ status }) => status === 'active').length > 1;
  const isInCurrentClub = useCurrentClub(({ club }) => club?.id === notification.clubId);
  const { names, awaitsAnswer, createdAt } = notification;
  const { message, data } = alertOf(notification, language);
  const look = lookOf(notification);
  const facts = [t(`notifications.groups.${look.group}`), dayTime(createdAt), hasSeveralClubs && names.club];

  return (
    <Card
      actions={isInCurrentClub && answerTo(notification)}
      highlight={awaitsAnswer ? 'accent' : undefined}
      onPress={() => void openInboxRow(data)}
    >
      <Row gap="md">
        <NoticeMark {...look} />
        <Fill>
          <Text variant={isNew ? 'smallStrong' : 'small'} tone={isNew || awaitsAnswer ? 'text' : 'secondary'}>
            {message}
          </Text>
          <Text variant="caption" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Fill>
        {isNew && (
          <View
            role="img"
            aria-label={t('notifications.unread')}
            style={[styles.dot, { backgroundColor: accentText }]}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: radius.pill } });
