import { StyleSheet } from 'react-native';

import { shareAddress } from '@/components/inviteLinks/shareAddress';
import { pairName } from '@/components/matches/GameLine';
import { signed } from '@/components/rating/figures';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Enter } from '@/components/ui/Enter';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { quickAction } from '@/components/ui/quickAction';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { webAddressOf } from '@/lib/hooks/useInviteLinks';
import { useClub } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useRotationWrite } from '@/lib/hooks/useRotations';
import { useText } from '@/lib/i18n';

import type { Board } from './useBoard';

/** The end of the evening: who won it, with the way to tell others and to play on. */
export function Winners({ board }: { board: Board }) {
  const { t, nameOf } = useText();
  const { date } = useClubTime();
  const clubId = useClub().id;
  const isOnline = useOnline();
  const playOn = useRotationWrite('playOn');
  const { id: rotationId, standings, startedAt } = board.rotation;
  const first = standings.filter(({ place, wins }) => place === 1 && wins > 0);
  const winners = board.playersAmong(first.map(({ playerId }) => playerId));
  // The standings are the server's, and do not know these scores yet.
  if (board.unsent.length > 0) return null;

  function share() {
    const lines = standings.map(
      ({ playerId, place, wins, losses, pointsFor, pointsAgainst }) =>
        `${place}. ${board.shortName(playerId)} ${wins}–${losses} (${signed(pointsFor - pointsAgainst)})`,
    );
    const summary = [t('matches.rotation.summary', { day: date(startedAt) }), ...lines, ''].join('\n');
    void shareAddress(webAddressOf(`/rotation/${rotationId}?clubId=${clubId}`), summary);
  }

  const playOnButton = board.mayChange && (
    <Button
      label={t('matches.rotation.playOn')}
      icon="repeat"
      variant="outline"
      disabled={!isOnline}
      loading={playOn.isPending}
      style={first[0] && styles.action}
      onPress={() => quickAction(playOn.mutateAsync({ rotationId }))}
    />
  );

  if (!first[0]) {
    return (
      <>
        <EmptyState icon="flag-outline" title={t('matches.rotation.noGames')} />
        {playOnButton}
      </>
    );
  }
  return (
    <Enter motion="grow">
      <Card
        highlight="accent"
        actions={
          <Row wrap>
            {playOnButton}
            <Button
              label={t('matches.rotation.share')}
              icon="share-outline"
              variant="partner"
              onPress={share}
              style={styles.action}
            />
          </Row>
        }
      >
        <Column gap="sm" style={styles.podium}>
          <Row>
            <Icon name="trophy" tone="accent" />
            <Text variant="cardTitle" tone="accent" role="heading">
              {t('matches.rotation.winner', { count: winners.length })}
            </Text>
          </Row>
          <Row wrap style={styles.faces}>
            {winners.map((player) => (
              <Avatar key={player.id} person={player} size={winners.length > 2 ? 48 : 96} />
            ))}
          </Row>
          <Text variant="display" typed center>
            {pairName(winners.map(nameOf))}
          </Text>
          <Text tone="secondary" center>
            {`${t('matches.progress.tally', { wins: first[0].wins, losses: first[0].losses })} · ${date(startedAt)}`}
          </Text>
        </Column>
      </Card>
    </Enter>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  podium: { alignItems: 'center' },
  faces: { justifyContent: 'center' },
});
