import { useState } from 'react';

import { openMember } from '@/components/people/openMember';
import { Badge } from '@/components/ui/Badge';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { PersonRow } from '@/components/ui/PersonRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { useMe } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useRemoveFromTeam } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';
import type { Team } from '@/types/teams';

type TeamMember = Team['members'][number];

export function TeamRoster({ team }: { team: Team }) {
  const { t, nameOf } = useText();
  const isCaptain = useMe().user.id === team.captainId;
  const online = useOnline();
  const remove = useRemoveFromTeam();
  const [removing, setRemoving] = useState<TeamMember | null>(null);
  const players = team.members.filter(({ status }) => status === 'accepted');
  const invited = team.members.filter(({ status }) => status !== 'accepted');

  function close() {
    setRemoving(null);
    remove.reset();
  }

  function row(member: TeamMember) {
    const { user, status } = member;
    const removeButton = isCaptain && (
      <IconButton
        icon="close"
        tone="muted"
        label={t('teams.removeLabel', { name: nameOf(user) })}
        disabled={!online}
        onPress={() => setRemoving(member)}
      />
    );
    return (
      <PersonRow
        key={user.id}
        person={user}
        detail={status === 'accepted' ? undefined : t(`teams.statuses.${status}`)}
        trailing={
          user.id === team.captainId ? <Badge tone="accent" label={t('teams.captain')} /> : removeButton
        }
        onPress={() => openMember(user.id)}
      />
    );
  }

  return (
    <>
      <SectionHead title={t('teams.players', { count: players.length })} />
      {players.map(row)}
      {invited.length > 0 && <SectionHead title={t('teams.invited')} />}
      {invited.map(row)}
      {removing && (
        <ConfirmDialog
          visible
          danger
          title={t('teams.removeTitle', { name: nameOf(removing.user) })}
          message={removing.status === 'accepted' ? t('teams.shortHanded') : undefined}
          confirmLabel={t('common.remove')}
          loading={remove.isPending}
          problem={remove.error?.problem}
          onConfirm={() => remove.mutate({ teamId: team.id, userId: removing.user.id }, { onSuccess: close })}
          onClose={close}
        />
      )}
    </>
  );
}
