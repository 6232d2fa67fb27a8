import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { useMyTeams, useTeamInvites } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';

import { TeamCard } from './TeamCard';
import { TeamInvites } from './TeamInvites';

export function TeamList() {
  const { t } = useText();
  const teams = useMyTeams();
  const isInvited = useTeamInvites().items.length > 0;
  return (
    <PagedList
      query={teams}
      keyOf={(team) => team.id}
      header={
        isInvited && (
          <Column gap="md">
            <TeamInvites />
          </Column>
        )
      }
      empty={
        <EmptyState icon="shirt-outline" title={t('teams.emptyTitle')} message={t('teams.emptyMessage')} />
      }
      renderItem={(team) => <TeamCard team={team} onPress={() => router.push(`/team/${team.id}`)} />}
    />
  );
}
