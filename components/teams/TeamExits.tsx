import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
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
  const isCaptain = user.id === team.captainId;
  const successor = teamPlayers(team).find(({ id }) => id !== user.id);
  const handover = isCaptain && successor && t('teams.successor', { name: nameOf(successor) });

  return (
    <Row equal>
      {successor && (
        <ConfirmButton
          compact
          label={t('teams.leave')}
          title={t('teams.leaveTitle', { team: team.name })}
          message={[handover, t('teams.shortHanded')].filter(Boolean).join(' ')}
          onConfirm={() => leave.mutateAsync({ teamId: team.id, userId: user.id })}
        />
      )}
      {isCaptain && (
        <ConfirmButton
          compact
          label={t('teams.delete')}
          title={t('teams.deleteTitle', { team: team.name })}
          message={t('teams.deleteMessage')}
          onConfirm={() => disband.mutateAsync({ teamId: team.id })}
        />
      )}
    </Row>
  );
}
