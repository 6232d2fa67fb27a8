import { StyleSheet } from 'react-native';

import { RatingChange } from '@/components/rating/RatingChange';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import { matchesStillNeeded } from '@/lib/rules/rating';
import type { Progress } from '@/types/ranking';

/** The rating, its 30-day change, and the rank or what is missing for one. */
export function RatingHeadline({ progress }: { progress: Progress }) {
  const { t } = useText();
  const { rating, change30Days, rank, ratedMatches } = progress;
  const needed = matchesStillNeeded(ratedMatches);
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Row gap="md">
          <Text variant="figure" tone="accent" style={styles.rating}>
            {rating}
          </Text>
          <Column style={styles.change}>
            <RatingChange change={change30Days} variant="strong" />
            <Text variant="caption" tone="muted">
              {t('matches.progress.last30Days')}
            </Text>
          </Column>
        </Row>
        {rank !== null && <Badge icon="podium" label={t('matches.ladder.rank', { rank })} />}
      </Row>
      {needed > 0 && (
        <Text variant="small" tone="secondary">
          {`${t('matches.ladder.provisional')} · ${t('matches.ladder.needs', { count: needed })}`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  rating: { fontSize: 40, lineHeight: 46 },
  change: { gap: 0, flexShrink: 1 },
});
