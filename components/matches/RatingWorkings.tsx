import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { openPlayer } from '@/components/people/openMember';
import { signed } from '@/components/rating/figures';
import { RatingChange } from '@/components/rating/RatingChange';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import { sideOf } from '@/lib/rules/matchResult';
import { averageOf, sidesOf } from '@/lib/rules/rating';
import type { Match } from '@/types/matches';

/** Each player's change, and on request the numbers to check it by hand. */
export function RatingWorkings({ match }: { match: Match }) {
  const { t, language } = useText();
  const [isExplained, setExplained] = useState(false);
  const decimal = (value: number) =>
    value.toLocaleString(language, { maximumFractionDigits: 3, useGrouping: false });
  const { A, B } = sidesOf(match.workings.map((working) => working.ratingBefore));

  return (
    <Card
      title={t(match.status === 'confirmed' ? 'matches.detail.changes' : 'matches.detail.changesIfConfirmed')}
    >
      {match.players.map((person, seat) => {
        const working = match.workings[seat];
        if (!working) return null;
        const { ratingBefore, expected, k, change } = working;
        const score = Number(sideOf(match, person.id) === match.winner);
        return (
          <PersonRow
            key={person.id}
            person={person}
            plain
            detail={
              isExplained
                ? t('matches.detail.working', {
                    k,
                    score,
                    expected: decimal(expected),
                    change: signed(change),
                  })
                : undefined
            }
            onPress={openPlayer(person)}
            trailing={
              <Column accessible style={styles.figures}>
                <RatingChange change={change} variant="heading" />
                <Text
                  variant="caption"
                  tone="muted"
                  tabular
                >{`${ratingBefore} → ${ratingBefore + change}`}</Text>
              </Column>
            }
          />
        );
      })}
      {isExplained ? (
        <Text variant="caption" tone="muted">
          {t('matches.detail.formula')}{' '}
          {t('matches.detail.expectation', { a: decimal(averageOf(A)), b: decimal(averageOf(B)) })}
        </Text>
      ) : (
        <Button
          label={t('matches.detail.explain')}
          variant="plain"
          compact
          onPress={() => setExplained(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { gap: 0, alignItems: 'flex-end' } });
