import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Enter } from '@/components/ui/Enter';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { seatsOf } from '@/lib/rules/matchResult';
import { restingIn } from '@/lib/rules/rotation/rounds';
import { radius, space, themedStyles, useAccent } from '@/lib/theme';
import type { Side } from '@/types/matches';

import { CourtCard } from './CourtCard';
import type { Board, BoardGame } from './useBoard';

interface Props {
  board: Board;
  round: number;
  onWinner: (game: BoardGame, winner: Side) => void;
}

/** The round that is being played, with the member's own court first, and who rests. */
export function OnCourt({ board, round, onWinner }: Props) {
  const { t } = useText();
  const styles = useStyles();
  const { accentText } = useAccent();
  const userId = useMe().user.id;
  const isOwn = (game: BoardGame) => Number(seatsOf(game).includes(userId));
  const games = board.gamesOf(round).sort((one, other) => isOwn(other) - isOwn(one));
  const resting = restingIn(games, board.players);
  const played = board.games.filter((game) => game.sets).length;
  const allRounds = [...new Set(board.games.map((game) => game.round))];

  return (
    <Column>
      <Column gap="sm">
        <Row spread wrap gap="xs">
          <Text variant="title" role="heading" accessibilityLiveRegion="polite">
            {t('matches.rotation.roundOf', { round: allRounds.indexOf(round) + 1, rounds: allRounds.length })}
          </Text>
          {board.mayChange && (
            <Text variant="small" tone="secondary">
              {t('matches.rotation.tapWinners')}
            </Text>
          )}
        </Row>
        <View style={styles.track}>
          <View
            style={[
              styles.done,
              { width: `${(100 * played) / board.games.length}%`, backgroundColor: accentText },
            ]}
          />
        </View>
      </Column>
      {games.map((game) => (
        <Enter key={game.id} motion="fade">
          <CourtCard
            board={board}
            game={game}
            onWinner={board.mayScore(game) ? (side) => onWinner(game, side) : undefined}
          />
        </Enter>
      ))}
      {resting.length > 0 && (
        <Row wrap gap="md">
          <Row gap="xs">
            <Icon name="cafe-outline" size={18} tone="muted" />
            <Text variant="overline" tone="muted">
              {t('matches.rotation.resting')}
            </Text>
          </Row>
          {resting.map((player) => (
            <Row key={player.id} gap="xs" style={styles.rester}>
              <Avatar person={player} size={26} />
              <Text variant="heading" typed>
                {board.shortName(player.id)}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.raised },
  done: { height: space.xs, borderRadius: radius.pill },
  rester: { maxWidth: '100%' },
}));
