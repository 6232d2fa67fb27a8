import { useState } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column, Row } from '@/components/ui/Layout';
import { inputSurface } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { haptics } from '@/lib/device/haptics';
import { useText } from '@/lib/i18n';
import { isSameScore, scoreText, SET_LENGTHS, type SetLength, usualSet } from '@/lib/rules/matchResult';
import { space, themedStyles, useAccent } from '@/lib/theme';
import type { SetScore, Side } from '@/types/matches';

const KEYS_PER_ROW = 5;
/** The last row holds the sets that went past their length. */
const ROWS: Record<SetLength, number> = { 21: 5, 15: 4 };

interface Props {
  winner: Side;
  /** The length that is offered first. */
  likelyLength: SetLength;
  picked?: SetScore;
  onPick: (set: SetScore) => void;
}

/** A pad of the losers' points, from which an ordinary set follows. */
export function QuickScore({ winner, likelyLength, picked, onPick }: Props) {
  const { t } = useText();
  const styles = useStyles();
  const { accent } = useAccent();
  const [length, setLength] = useState(likelyLength);

  function keyFor(losing: number) {
    const set = usualSet(winner, length, losing);
    const isPicked = isSameScore([set], picked && [picked]);
    const fromWinners = usualSet('A', length, losing);
    return (
      <Touchable
        key={losing}
        role="radio"
        aria-checked={isPicked}
        aria-label={scoreText([fromWinners])}
        onPress={() => {
          haptics.select();
          onPick(set);
        }}
        style={[styles.key, isPicked && { backgroundColor: accent, borderColor: accent }]}
      >
        <Text variant="title" tone={isPicked ? 'onAccent' : 'text'} tabular maxFontSizeMultiplier={1.4}>
          {losing}
        </Text>
        {fromWinners.a > length && (
          <Text variant="tiny" tone={isPicked ? 'onAccent' : 'muted'} maxFontSizeMultiplier={1.4}>
            {scoreText([fromWinners])}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Column gap="xs">
      <Row spread wrap gap="xs">
        <Text variant="smallStrong" tone="secondary">
          {t('matches.score.losersPoints')}
        </Text>
        <ChipGroup
          label={t('matches.score.length')}
          hideLabel
          options={SET_LENGTHS.map((value) => ({ value, label: t('matches.score.to', { points: value }) }))}
          value={length}
          onChange={setLength}
        />
      </Row>
      <View role="radiogroup" aria-label={t('matches.score.losersPoints')} style={styles.pad}>
        {Array.from({ length: ROWS[length] }, (_, row) => (
          <Row key={row} equal>
            {Array.from({ length: KEYS_PER_ROW }, (_, column) => keyFor(row * KEYS_PER_ROW + column))}
          </Row>
        ))}
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: { gap: space.sm },
  key: { ...inputSurface(colors), flexGrow: 1, flexDirection: 'column', justifyContent: 'center' },
}));
