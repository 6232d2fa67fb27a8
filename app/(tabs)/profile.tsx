import { router } from 'expo-router';

import { AdminEntry } from '@/components/admin/AdminEntry';
import { TabScreen } from '@/components/frames/TabScreen';
import { ProfilePhoto } from '@/components/photos/ProfilePhoto';
import { PlayerProgress } from '@/components/ranking/PlayerProgress';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Layout';
import { MenuRow, MenuGroup } from '@/components/ui/MenuRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { Shortcuts } from '@/components/ui/Shortcuts';
import { Text, useRoomForText } from '@/components/ui/Text';
import { refreshEverything } from '@/lib/client/queryClient';
import { useConnections } from '@/lib/hooks/useConnections';
import { useInvitations } from '@/lib/hooks/useInvitations';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

/** With less, a long name would break beside the photo. */
const ROOM_FOR_TITLE = 340;

export default function ProfileScreen() {
  const { t } = useText();
  const { user } = useMe();
  const club = useClub();
  const requests = useConnections('received').items.length;
  const unanswered = useInvitations({ view: 'waiting' }).items.filter(
    ({ status }) => status === 'pending',
  ).length;
  return (
    <TabScreen
      title={t('common.tabs.profile')}
      onRefresh={refreshEverything}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('profile.settings')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <Row gap="lg">
        <ProfilePhoto />
        <Fill gap="xs">
          <Text variant={useRoomForText() < ROOM_FOR_TITLE ? 'heading' : 'title'} typed>
            {user.displayName}
          </Text>
          <Text variant="small" tone="secondary">
            {club.name}
          </Text>
          <Row wrap gap="xs">
            <Badge label={t(`common.levels.${user.level}`)} />
            {club.role === 'admin' && <Badge label={t('common.admin')} tone="muted" />}
          </Row>
        </Fill>
      </Row>
      <Shortcuts
        links={[
          { icon: 'calendar', label: t('profile.schedule'), href: '/schedule' },
          {
            icon: 'people',
            label: t('profile.connections'),
            href: requests > 0 ? '/connections?status=received' : '/connections',
            count: requests,
          },
          { icon: 'mail', label: t('profile.invitations'), href: '/invitations', count: unanswered },
        ]}
      />
      {club.role === 'admin' && <AdminEntry />}
      <PlayerProgress userId={user.id} />
      <SectionHead title={t('profile.more')} />
      <MenuGroup>
        <MenuRow icon="shirt-outline" label={t('profile.teams')} onPress={() => router.push('/teams')} />
        <MenuRow icon="link-outline" label={t('home.invite')} onPress={() => router.push('/invite-link')} />
        <MenuRow
          icon="swap-horizontal"
          label={t('profile.switchClub')}
          onPress={() => router.push('/clubs')}
        />
      </MenuGroup>
    </TabScreen>
  );
}
