import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlayer } from '@/components/members/openMember';
import { Avatar } from '@/components/ui/Avatar';
import { cardSurface } from '@/components/ui/Card';
import { Fill } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { prefetchProgress } from '@/lib/hooks/useRanking';
import { type Translate, useText } from '@/lib/i18n';
import { matchesStillNeeded } from '@/lib/rules/rating';
import { radius, space, useAccent } from '@/lib/theme';
import type { LadderEntry } from '@/types/ranking';

import { LadderRank } from './LadderRank';
import { describeChange, RatingChange } from './RatingChange';

export const spokenRank = (t: Translate, rank: number | null) =>
  rank === null ? t('matches.ladder.provisional') : t('matches.ladder.rank', { rank });

interface Props {
  entry: LadderEntry;
  viewerId: string;
  /** A last match before this day is no longer recent movement. */
  recentSince: string;
}

export const LadderRow = memo(function LadderRow({ entry, viewerId, recentSince }: Props) {
  const { t } = useText();
  const { accent } = useAccent();
  const { user, rank, rating, ratedMatches, lastChange, lastRatedAt } = entry;
  const hasMoved = lastRatedAt !== null && lastRatedAt >= recentSince;
  const facts = [
    t('matches.ladder.played', { count: ratedMatches }),
    ...(rank === null ? [t('matches.ladder.needs', { count: matchesStillNeeded(ratedMatches) })] : []),
  ];
  const spoken = [
    spokenRank(t, rank),
    user.displayName,
    t('matches.ladder.rating', { rating }),
    hasMoved && describeChange(t, lastChange),
    ...facts,
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={openPlayer(user)}
      onPressIn={() => prefetchProgress(user.id)}
      style={[styles.row, user.id === viewerId && { borderColor: accent }]}
    >
      <LadderRank rank={rank} />
      <Avatar person={user} />
      <Fill>
        <Text variant="strong" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.join(' · ')}
        </Text>
      </Fill>
      <View style={styles.figures}>
        <Text variant="heading" tone={rank === null ? 'secondary' : 'text'} tabular>
          {rating}
        </Text>
        {hasMoved && <RatingChange change={lastChange} variant="caption" />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...cardSurface,
    borderRadius: radius.row,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: space.md,
    paddingVertical: 6,
  },
  figures: { alignItems: 'flex-end' },
});
