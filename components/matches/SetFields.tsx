import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox } from '@/components/ui/InputBox';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import {
  BLANK_SET,
  enteredSets,
  readScore,
  scoreOf,
  type TypedSet,
  typedSetProblem,
} from '@/lib/rules/matchDraft';
import { isUsualSet, MAX_SETS } from '@/lib/rules/matchResult';
import { boxOf, typeScore } from '@/lib/rules/scoreTyping';
import { fonts, useTones } from '@/lib/theme';
import type { Side } from '@/types/matches';

const SIDE_OF = { a: 'A', b: 'B' } as const;

interface Props {
  sets: TypedSet[];
  sideNames: Record<Side, string>;
  onChange: (sets: TypedSet[]) => void;
  /** After a try at saving, a missing score is an error too. */
  isStrict: boolean;
}

export function SetFields({ sets, sideNames, onChange, isStrict }: Props) {
  const { t } = useText();
  const tones = useTones();
  const inputs = useRef(new Map<number, TextInput | null>());
  const [focused, setFocused] = useState<number>();
  const [wanted, setWanted] = useState<number>();
  const { problem } = readScore(sets);

  /** A box of a set that is only now being added takes the focus as it appears. */
  function goTo(box: number) {
    setWanted(box);
    inputs.current.get(box)?.focus();
  }

  function addSet() {
    onChange([...sets, BLANK_SET]);
    goTo(boxOf(sets.length, 'a'));
  }

  function type(box: number, typed: string) {
    const { sets: updated, nextBox } = typeScore(sets, box, typed);
    onChange(updated);
    if (nextBox !== null) goTo(nextBox);
  }

  function remarksOn(set: TypedSet, index: number) {
    const score = scoreOf(set);
    // "21–2" may be on its way to "21–23".
    const isTyping = (['a', 'b'] as const).some(
      (side) => focused === boxOf(index, side) && set[side].length < 2,
    );
    const isJudged = isStrict ? index < enteredSets(sets).length : score !== null && !isTyping;
    return {
      problem: isJudged ? typedSetProblem(set, index) : null,
      hint: score && !isTyping && !isUsualSet(score) ? t('matches.record.unusual') : undefined,
    };
  }

  function scoreBox(set: TypedSet, index: number, side: keyof TypedSet, invalid: boolean) {
    const box = boxOf(index, side);
    const isAhead = scoreOf(set) && Number(set[side]) > Number(set[side === 'a' ? 'b' : 'a']);
    return (
      <Fill>
        <InputBox
          ref={(input) => void inputs.current.set(box, input)}
          aria-label={t('matches.record.points', {
            set: index + 1,
            side: sideNames[SIDE_OF[side]],
          })}
          value={set[side]}
          onChangeText={(typed) => type(box, typed)}
          onSubmitEditing={() => type(box, `${set[side]} `)}
          onFocus={() => setFocused(box)}
          onBlur={() => setFocused(undefined)}
          autoFocus={box === wanted}
          invalid={invalid}
          inputMode="numeric"
          // The web selects a moment after the focus, which would swallow a quickly typed first digit.
          selectTextOnFocus={set[side] !== '' && focused !== box}
          placeholder="–"
          style={[styles.score, isAhead && { color: side === 'a' ? tones.accent : tones.partner }]}
        />
      </Fill>
    );
  }

  return (
    <Field problem={problem?.code === 'sets_level' && (isStrict || !focused) ? problem : null}>
      <Column gap="sm">
        {sets.map((set, index) => {
          const remarks = remarksOn(set, index);
          return (
            <Field key={index} {...remarks}>
              <Row>
                <View style={styles.edge}>
                  <Text variant="overline" tone="secondary">
                    {t('matches.record.set', { set: index + 1 })}
                  </Text>
                </View>
                {scoreBox(set, index, 'a', remarks.problem !== null)}
                {scoreBox(set, index, 'b', remarks.problem !== null)}
                <View style={styles.edge}>
                  {sets.length > 1 && (
                    <IconButton
                      icon="close"
                      tone="muted"
                      label={t('matches.record.removeSet', { set: index + 1 })}
                      onPress={() => onChange(sets.filter((_, other) => other !== index))}
                    />
                  )}
                </View>
              </Row>
            </Field>
          );
        })}
        {sets.length < MAX_SETS && (
          <Button label={t('matches.record.addSet')} icon="add" variant="plain" compact onPress={addSet} />
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  edge: { minWidth: 44 },
  score: {
    fontFamily: fonts.sport,
    fontSize: 28,
    textAlign: 'center',
    paddingHorizontal: 0,
    paddingVertical: 8,
  },
});
