import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { MemberProfile } from '@/types/connections';

export function MemberHeader({ member }: { member: MemberProfile }) {
  const { t, nameOf } = useText();
  const { month } = useClubTime();
  return (
    <Column gap="sm" style={styles.header}>
      <Avatar person={member.user} size={96} />
      <Text variant="title" typed center role="heading" style={styles.name}>
        {nameOf(member.user)}
      </Text>
      <Row wrap style={styles.badges}>
        <Badge label={t(`common.levels.${member.level}`)} />
        <Badge label={t('social.profile.rating', { rating: member.rating })} icon="podium" />
        {member.role === 'admin' && <Badge label={t('common.admin')} tone="muted" />}
        {member.connected && <Badge label={t('social.connections.connected')} tone="partner" icon="people" />}
      </Row>
      {member.joinedAt && (
        <Text variant="caption" tone="muted" center>
          {t('social.profile.memberSince', { month: month(member.joinedAt) })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  name: { alignSelf: 'stretch' },
  badges: { justifyContent: 'center' },
});
