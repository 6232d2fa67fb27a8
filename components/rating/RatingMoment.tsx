import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Enter } from '@/components/ui/Enter';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useRatingMoment } from '@/lib/hooks/useRatingMoment';
import { useText } from '@/lib/i18n';
import { matchesStillNeeded } from '@/lib/rules/rating';

import { RatingChange } from './RatingChange';

/** The new rating and rank after a confirmation. At any other time it takes no room. */
export function RatingMoment() {
  const { t } = useText();
  const moment = useRatingMoment();
  if (!moment) return null;
  const { before, after, dismiss } = moment;

  function describeRank() {
    const { rank, ratedMatches } = after;
    if (rank === null) return t('matches.ladder.needs', { count: matchesStillNeeded(ratedMatches) });
    if (before.rank === null) return t('matches.moment.firstRank', { rank });
    if (rank === before.rank) return t('matches.moment.sameRank', { rank });
    return t(rank < before.rank ? 'matches.moment.rankUp' : 'matches.moment.rankDown', {
      rank,
      before: before.rank,
    });
  }

  return (
    <Enter motion="grow" role="status" aria-live="polite">
      <Card highlight="accent">
        <Row style={styles.top}>
          <Fill gap="xs">
            <Text variant="overline" tone="accent">
              {t('matches.moment.title')}
            </Text>
            <Row gap="md" wrap>
              <Text variant="figure" style={styles.rating}>
                {after.rating}
              </Text>
              <RatingChange change={after.rating - before.rating} variant="title" />
            </Row>
            <Text variant="strong" tone="secondary">
              {describeRank()}
            </Text>
          </Fill>
          <IconButton icon="close" tone="muted" label={t('common.close')} onPress={dismiss} />
        </Row>
      </Card>
    </Enter>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  rating: { fontSize: 48, lineHeight: 54 },
});
