import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { Text, useRoomForText } from '@/components/ui/Text';
import { type Translator, useText } from '@/lib/i18n';
import { scoreText, setsSeenFrom } from '@/lib/rules/matchResult';
import { otherSide, sidesOf } from '@/lib/rules/rating';
import { themedStyles, space } from '@/lib/theme';
import type { Match, Side } from '@/types/matches';

/** More sets than this leave no room for names beside them. */
const SETS_BESIDE_NAMES = 3;
/** Below this width, in points of unscaled text, the large figures leave room for one set fewer. */
const NARROW = 360;

function describeResult({ t, nameOf }: Translator, match: Match) {
  const namesOn = (side: Side) => {
    const [first, second] = sidesOf(match.players)[side].map(nameOf);
    return second ? t('matches.and', { first, second }) : first;
  };
  return t('matches.result', {
    winners: namesOn(match.winner),
    losers: namesOn(otherSide(match.winner)),
    score: scoreText(setsSeenFrom(match.winner, match.sets)),
  });
}

export function Scoreboard({ match, large }: { match: Match; large?: boolean }) {
  const styles = useStyles();
  const text = useText();
  return (
    <Column accessible role="img" aria-label={describeResult(text, match)} gap={large ? 'md' : 'sm'}>
      <SideLine match={match} side="A" large={large} />
      <View style={styles.net} />
      <SideLine match={match} side="B" large={large} />
    </Column>
  );
}

function SideLine({ match, side, large }: { match: Match; side: Side; large?: boolean }) {
  const styles = useStyles();
  const { nameOf } = useText();
  const hasWon = match.winner === side && match.status !== 'void';
  const players = sidesOf(match.players)[side];
  const room = useRoomForText();
  const isTight = large && room < NARROW;
  const isStacked = match.sets.length > SETS_BESIDE_NAMES - (isTight ? 1 : 0);
  const names = players.map((person) => (
    <Row key={person.id}>
      <Avatar person={person} size={large ? 32 : 26} />
      <Text
        variant={hasWon ? 'strong' : 'body'}
        tone={hasWon ? 'text' : 'secondary'}
        numberOfLines={large ? 2 : 1}
      >
        {nameOf(person)}
      </Text>
    </Row>
  ));
  const points = (
    <Row gap={isStacked ? 'xs' : 'sm'} wrap={isStacked}>
      {setsSeenFrom(side, match.sets).map(({ a: own, b: other }, set) => (
        <Text
          key={set}
          variant={large && !isStacked ? 'figure' : 'heading'}
          tone={own < other ? 'muted' : hasWon ? 'accent' : 'text'}
          tabular
          center
          style={large && !isStacked ? styles.largePoints : styles.points}
        >
          {own}
        </Text>
      ))}
    </Row>
  );
  return isStacked ? (
    <Column gap="xs" style={side === 'B' && styles.pointsFirst}>
      <Column gap="xs">{names}</Column>
      {points}
    </Column>
  ) : (
    <Row>
      <Fill gap="xs">{names}</Fill>
      {points}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  net: { height: 1, backgroundColor: colors.border },
  points: { minWidth: space.xl },
  largePoints: { minWidth: 36 },
  pointsFirst: { flexDirection: 'column-reverse' },
}));
