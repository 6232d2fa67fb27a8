import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlayer } from '@/components/people/openMember';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { EventEntry } from '@/types/events';

interface Props {
  entry: EventEntry;
  position: number;
  /** An admin's button for the entry. */
  control?: ReactNode;
}

/** A player, or a team with its players, at its place among an event's entries or on the waitlist. */
export function EntryRow({ entry: { team, players }, position, control }: Props) {
  const { t } = useText();
  const viewerId = useMe().user.id;
  const place = (
    <Text variant="smallStrong" tone="muted" tabular style={styles.place}>
      {position}
    </Text>
  );
  const isTeam = team !== null || players.length > 1;
  const rows = players.map((player) => (
    <PersonRow
      key={player.id}
      person={player}
      plain={isTeam}
      leading={!isTeam && place}
      trailing={
        <Row>
          {player.id === viewerId && <Badge label={t('common.you')} />}
          {!isTeam && control}
        </Row>
      }
      onPress={openPlayer(player)}
    />
  ));
  if (!isTeam) return rows;
  return (
    <Card>
      <Row gap="md">
        {place}
        <Fill>
          <Text variant="cardTitle" typed>
            {team?.name ?? t('teams.team')}
          </Text>
        </Fill>
        {control}
      </Row>
      <View>{rows}</View>
    </Card>
  );
}

const styles = StyleSheet.create({ place: { flexShrink: 0, minWidth: 18, textAlign: 'center' } });
