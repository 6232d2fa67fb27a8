import { StyleSheet, View } from 'react-native';

import { RatingChange } from '@/components/rating/RatingChange';
import { Avatar } from '@/components/ui/Avatar';
import { cardSurface } from '@/components/ui/Card';
import { Fill } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/lib/theme';

import type { LadderLineProps } from './ladderLineProps';
import { LadderRank } from './LadderRank';

export function LadderLine({ entry, facts, spoken, hasMoved, borderColor, ...presses }: LadderLineProps) {
  const { user, rank, rating, lastChange } = entry;
  return (
    <Touchable aria-label={spoken} {...presses} style={[styles.row, { borderColor }]}>
      <LadderRank rank={rank} />
      <Avatar person={user} />
      <Fill>
        <Text variant="strong" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" tone="muted">
          {facts}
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
}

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
