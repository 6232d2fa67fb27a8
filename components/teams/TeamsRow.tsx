import { router } from 'expo-router';

import { MenuRow } from '@/components/ui/MenuRow';
import { useTeamInvites } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';

/** The way to the member's teams, with the number of invitations that wait. */
export function TeamsRow() {
  const { t } = useText();
  const { items } = useTeamInvites();
  return (
    <MenuRow
      icon="shirt-outline"
      label={t('teams.title')}
      count={items.length}
      onPress={() => router.push('/teams')}
    />
  );
}
