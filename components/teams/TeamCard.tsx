import type { ReactNode } from 'react';

import { Faces } from '@/components/people/Faces';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { teamPlayers } from '@/lib/rules/teams';
import type { Team } from '@/types/teams';

interface Props {
  team: Team;
  onPress?: () => void;
  highlight?: 'accent' | 'partner';
  actions?: ReactNode;
  children?: ReactNode;
}

export function TeamCard({ team, children, ...card }: Props) {
  const { t } = useText();
  const isCaptain = useMe().user.id === team.captainId;
  const unanswered = team.members.filter(({ status }) => status === 'pending').length;
  return (
    <Card typedTitle title={team.name} {...card}>
      <Faces people={teamPlayers(team)} />
      {isCaptain && unanswered > 0 && (
        <FactRow icon="hourglass-outline" text={t('teams.awaiting', { count: unanswered })} />
      )}
      {children}
    </Card>
  );
}
