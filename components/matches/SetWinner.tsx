import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/lib/i18n';
import { BLANK_SET, nextSetIndex, readScore, type TypedSet, typedOf } from '@/lib/rules/matchDraft';
import { likelyLengthAfter, MAX_SETS } from '@/lib/rules/matchResult';
import type { SetScore, Side } from '@/types/matches';

import { QuickScore } from './QuickScore';

interface Props {
  sets: TypedSet[];
  forOthers?: boolean;
  onChange: (sets: TypedSet[]) => void;
}

/** Enters the next set in two taps: its winners, then the losers' points. */
export function SetWinner({ sets, forOthers, onChange }: Props) {
  const { t } = useText();
  const [winner, setWinner] = useState<Side>();
  const index = nextSetIndex(sets);
  if (index === MAX_SETS) return null;
  const wonBy = (side: Side) => t(`matches.score.${forOthers ? 'sideWon' : 'weWon'}.${side}`);

  function pick(set: SetScore) {
    const all = index < sets.length ? sets : [...sets, BLANK_SET];
    onChange(all.map((typed, place) => (place === index ? typedOf(set) : typed)));
    setWinner(undefined);
  }

  return (
    <Field label={t('matches.score.whoWon', { set: index + 1 })}>
      <Row equal>
        <Button
          label={wonBy('A')}
          variant={index === 0 ? 'accent' : 'outline'}
          onPress={() => setWinner('A')}
        />
        <Button
          label={wonBy('B')}
          variant={index === 0 ? 'partner' : 'outline'}
          onPress={() => setWinner('B')}
        />
      </Row>
      {winner && (
        <Sheet
          visible
          title={`${t('matches.record.set', { set: index + 1 })} · ${wonBy(winner)}`}
          onClose={() => setWinner(undefined)}
        >
          <QuickScore winner={winner} likelyLength={likelyLengthAfter(readScore(sets).sets)} onPick={pick} />
        </Sheet>
      )}
    </Field>
  );
}
