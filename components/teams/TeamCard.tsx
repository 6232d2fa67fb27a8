import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { teamPlayers } from '@/lib/rules/teams';
import type { Team } from '@/types/teams';

const FACES_SHOWN = 3;

interface Props {
  team: Team;
  onPress?: () => void;
  highlight?: 'accent' | 'partner';
  actions?: ReactNode;
  children?: ReactNode;
}

export function TeamCard({ team, children, ...card }: Props) {
  const { t, nameOf } = useText();
  const isCaptain = useMe().user.id === team.captainId;
  const players = teamPlayers(team);
  const unanswered = team.members.filter(({ status }) => status === 'pending').length;
  return (
    <Card title={team.name} {...card}>
      <Row>
        <Row gap="xs">
          {players.slice(0, FACES_SHOWN).map((person) => (
            <Avatar key={person.id} person={person} size={32} />
          ))}
        </Row>
        <Fill>
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {players.map(nameOf).join(', ')}
          </Text>
        </Fill>
      </Row>
      {isCaptain && unanswered > 0 && (
        <FactRow icon="hourglass-outline" text={t('teams.awaiting', { count: unanswered })} />
      )}
      {children}
    </Card>
  );
}
