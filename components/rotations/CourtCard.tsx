import { View } from 'react-native';

import { pairName } from '@/components/matches/GameLine';
import { linesFor } from '@/components/people/shortNames';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Layout';
import { cardSurface } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { seatsOf, setsSeenFrom, teamOf, winnerOf } from '@/lib/rules/matchResult';
import { space, themedStyles, tint, useAccent } from '@/lib/theme';
import type { Side } from '@/types/matches';

import { courtLetter } from './courtLetter';
import type { Board, BoardGame } from './useBoard';

/** A name longer than this would not fit half a phone in the largest type. */
const LONG_NAME = 9;

interface Props {
  board: Board;
  game: BoardGame;
  onWinner?: (side: Side) => void;
}

/** A game as a court seen from above, large enough to read at arm's length. Each half says that its side won. */
export function CourtCard({ board, game, onWinner }: Props) {
  const { t } = useText();
  const styles = useStyles();
  const { accent, partner } = useAccent();
  const isOwn = seatsOf(game).includes(useMe().user.id);
  const isBright = isOwn && !game.sets;
  const names = board.namesIn(game);
  const size = [...names.A, ...names.B].some((name) => name.length > LONG_NAME) ? 'heading' : 'display';

  function half(side: Side) {
    const hasLost = game.sets !== null && winnerOf(game.sets) !== side;
    const fill = side === 'A' ? accent : partner;
    const style = [styles.half, !hasLost && { backgroundColor: isBright ? fill : tint(fill) }];
    const tone = isBright ? 'onAccent' : hasLost ? 'secondary' : 'text';
    const content = (
      <>
        {game.sets ? (
          <Text variant="figure" tone={tone} style={styles.points}>
            {setsSeenFrom(side, game.sets)
              .map(({ a }) => a)
              .join(' ')}
          </Text>
        ) : (
          <Row gap="xs" style={styles.faces}>
            {board.playersAmong(teamOf(game, side)).map((player) => (
              <Avatar key={player.id} person={player} />
            ))}
          </Row>
        )}
        {names[side].map((name, seat) => (
          <Text
            key={seat}
            variant={size}
            typed
            center
            tone={tone}
            maxFontSizeMultiplier={1.1}
            numberOfLines={linesFor(name)}
          >
            {name}
          </Text>
        ))}
      </>
    );
    return onWinner ? (
      <Touchable
        aria-label={t('matches.rotation.won', { side: pairName(names[side]) })}
        onPress={() => onWinner(side)}
        style={style}
      >
        {content}
      </Touchable>
    ) : (
      <View accessible style={style}>
        {content}
      </View>
    );
  }

  return (
    <View style={styles.card}>
      <Row spread style={styles.head}>
        <Text variant="cardTitle">
          {board.rotation.courts > 1
            ? t('matches.rotation.court', { court: courtLetter(game.court) })
            : t('matches.rotation.playing')}
        </Text>
        {(game.isUnsent || isBright) && (
          <Text variant="overline" tone="accent">
            {t(game.isUnsent ? 'matches.rotation.notSent' : 'matches.rotation.youPlay')}
          </Text>
        )}
      </Row>
      <View style={styles.sand}>
        {half('A')}
        <View style={styles.net} />
        {half('B')}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), overflow: 'hidden' },
  head: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  sand: { flexDirection: 'row' },
  half: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  faces: { marginBottom: space.sm },
  points: { fontSize: 36, lineHeight: 40 },
  net: { width: 3, backgroundColor: colors.card },
}));
