import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import { teamPlayers } from '@/lib/rules/teams';
import type { Team } from '@/types/teams';

const FACES_SHOWN = 3;

interface Props {
  team: Team;
  onPress?: () => void;
  highlight?: 'partner';
  actions?: ReactNode;
  children?: ReactNode;
}

export function TeamCard({ team, children, ...card }: Props) {
  const { nameOf } = useText();
  const players = teamPlayers(team);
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
      {children}
    </Card>
  );
}
