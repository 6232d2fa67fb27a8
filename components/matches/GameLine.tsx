import { View } from 'react-native';

import { linesFor } from '@/components/people/shortNames';
import { Fill } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { scoreText, winnerOf } from '@/lib/rules/matchResult';
import { radius, space, themedStyles } from '@/lib/theme';
import type { SetScore, Side } from '@/types/matches';

interface Props {
  names: Record<Side, string[]>;
  sets: SetScore[] | null;
  /** A word under the score, such as its court or its status. */
  note?: string;
  isVoid?: boolean;
  onPress?: () => void;
}

export const pairName = (names: readonly string[]) => names.join(' & ');

/** A game in one row, with its score between the sides. */
export function GameLine({ names, sets, note, isVoid, onPress }: Props) {
  const { t } = useText();
  const styles = useStyles();
  const winner = sets && !isVoid ? winnerOf(sets) : null;
  const sides = t('matches.versus', { one: pairName(names.A), other: pairName(names.B) });
  const spoken = [sides, sets && scoreText(sets), note].filter(Boolean).join(', ');
  const sideText = (side: Side) => (
    <Fill>
      {names[side].map((name, seat) => (
        <Text
          key={seat}
          numberOfLines={linesFor(name)}
          variant={winner === side ? 'strong' : 'body'}
          tone={sets && winner !== side ? 'muted' : 'text'}
          style={side === 'B' && styles.end}
        >
          {name}
        </Text>
      ))}
    </Fill>
  );
  const content = (
    <>
      {sideText('A')}
      <View style={styles.middle}>
        {(sets ?? [null]).map((set, index) => (
          <Text
            key={index}
            variant={set ? 'heading' : 'overline'}
            tone={winner ? 'text' : 'muted'}
            tabular
            style={isVoid && styles.struck}
          >
            {set ? scoreText([set]) : t('matches.vs')}
          </Text>
        ))}
        {note ? (
          <Text variant="tiny" tone="muted" center>
            {note}
          </Text>
        ) : null}
      </View>
      {sideText('B')}
    </>
  );
  return onPress ? (
    <Touchable aria-label={spoken} onPress={onPress} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={styles.line}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  middle: { minWidth: 56, maxWidth: '34%', alignItems: 'center' },
  end: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
}));
