import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MenuRow } from '@/components/ui/MenuRow';
import { goBack } from '@/components/ui/navigation';
import { useMe } from '@/lib/hooks/useMe';
import { useDisbandTeam, useRemoveFromTeam } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';
import { teamPlayers } from '@/lib/rules/teams';
import type { Team } from '@/types/teams';

const backToTeams = () => goBack('/teams');

/** Leaving the team and, for its captain, deleting it. */
export function TeamExits({ team }: { team: Team }) {
  const { t, nameOf } = useText();
  const { user } = useMe();
  const leave = useRemoveFromTeam(backToTeams);
  const disband = useDisbandTeam(backToTeams);
  const [asking, setAsking] = useState<'leave' | 'delete' | null>(null);
  const isCaptain = user.id === team.captainId;
  const successor = teamPlayers(team).find(({ id }) => id !== user.id);
  const handover = isCaptain && successor && t('teams.successor', { name: nameOf(successor) });

  return (
    <>
      {successor && (
        <MenuRow danger icon="exit-outline" label={t('teams.leave')} onPress={() => setAsking('leave')} />
      )}
      {isCaptain && (
        <MenuRow danger icon="trash-outline" label={t('teams.delete')} onPress={() => setAsking('delete')} />
      )}
      <ConfirmDialog
        visible={asking === 'leave'}
        danger
        title={t('teams.leaveTitle', { team: team.name })}
        message={[handover, t('teams.shortHanded')].filter(Boolean).join(' ')}
        confirmLabel={t('teams.leave')}
        loading={leave.isPending}
        problem={leave.error?.problem}
        onConfirm={() => leave.mutate({ teamId: team.id, userId: user.id })}
        onClose={() => setAsking(null)}
      />
      <ConfirmDialog
        visible={asking === 'delete'}
        danger
        title={t('teams.deleteTitle', { team: team.name })}
        message={t('teams.deleteMessage')}
        confirmLabel={t('teams.delete')}
        loading={disband.isPending}
        problem={disband.error?.problem}
        onConfirm={() => disband.mutate({ teamId: team.id })}
        onClose={() => setAsking(null)}
      />
    </>
  );
}
