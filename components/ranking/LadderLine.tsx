import { View } from 'react-native';

import { Place } from '@/components/rating/Place';
import { RatingChange } from '@/components/rating/RatingChange';
import { Avatar } from '@/components/ui/Avatar';
import { Enter } from '@/components/ui/Enter';
import { Fill } from '@/components/ui/Layout';
import { cardSurface } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, themedStyles } from '@/lib/theme';

import type { LadderLineProps } from './ladderLineProps';

export function LadderLine(props: LadderLineProps) {
  const { entry, facts, spoken, hasMoved, move, motion, borderColor, ...presses } = props;
  const styles = useStyles();
  const { user, rank, rating, lastChange } = entry;
  const line = (
    <Touchable aria-label={spoken} {...presses} style={[styles.row, { borderColor }]}>
      <View style={styles.place}>
        <Place rank={rank} />
        {move && (
          <Text variant="tiny" tone={move.tone}>
            {move.text}
          </Text>
        )}
      </View>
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
  return motion ? <Enter motion={motion}>{line}</Enter> : line;
}

const useStyles = themedStyles((colors) => ({
  row: {
    ...cardSurface(colors),
    borderRadius: radius.row,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: space.md,
    paddingVertical: 6,
  },
  place: { alignItems: 'center' },
  figures: { alignItems: 'flex-end' },
}));
