import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space, tint, type Tone, useAccent } from '@/lib/theme';

import type { CellFace, CellLook } from './cellFace';
import { CELL_INSET, MAX_TEXT_SCALE } from './gridMeasures';
import { Hatching } from './Hatching';

interface Props extends CellFace {
  /** Tells the cell apart in its column, and stays the same from day to day. */
  offset: number;
  width: number;
  height: number;
  onPress: (offset: number) => void;
  onPressIn: (offset: number) => void;
}

const TONES: Record<CellLook, Tone> = {
  free: 'secondary',
  idle: 'muted',
  over: 'muted',
  booked: 'secondary',
  mine: 'onAccent',
  session: 'onAccent',
  full: 'partner',
  blocked: 'secondary',
};

/** From this height, a name or a reason has room for two lines. */
const TALL = 88;

// In a browser the grid is one tab stop, and the arrow keys move inside it.
const TAB_INDEX = Platform.OS === 'web' ? -1 : undefined;

/** Takes only plain values, so that it renders again only when it looks or reads differently. */
export const GridCell = memo(function GridCell(props: Props) {
  const { look, icon, title, detail, spoken, starred, offset, width } = props;
  const { accent, partner } = useAccent();
  const tone = TONES[look];
  const height = Math.max(0, props.height - 2 * CELL_INSET);
  const words = { tone, numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };

  if (look === 'idle') {
    return (
      <View accessible role="img" aria-label={spoken} style={[styles.cell, styles.idle, { height }]}>
        <Text {...words} variant="caption">
          {title}
        </Text>
      </View>
    );
  }

  const fill = {
    free: styles.free,
    over: styles.over,
    booked: styles.booked,
    blocked: styles.blocked,
    mine: { backgroundColor: accent },
    session: { backgroundColor: partner },
    full: { backgroundColor: tint(partner) },
  }[look];

  return (
    <Touchable
      aria-label={spoken}
      tabIndex={TAB_INDEX}
      onPress={() => props.onPress(offset)}
      onPressIn={() => props.onPressIn(offset)}
      style={[styles.cell, fill, { height }]}
    >
      {look === 'blocked' && <Hatching width={width} height={height} />}
      {icon ? (
        <View style={styles.line}>
          <Icon name={starred ? 'star' : icon} size={12} tone={tone} />
          <Text {...words} variant="smallStrong" style={styles.title}>
            {title}
          </Text>
        </View>
      ) : (
        <Text {...words} variant="caption">
          {title}
        </Text>
      )}
      {detail ? (
        <Text {...words} variant="caption" numberOfLines={height < TALL ? 1 : 3} style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
});

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  cell: {
    margin: CELL_INSET,
    paddingHorizontal: 6,
    paddingVertical: 5,
    borderRadius: radius.row,
    overflow: 'hidden',
  },
  free: { ...centred, borderWidth: 1, borderColor: `${colors.inputEdge}99` },
  idle: { ...centred, backgroundColor: `${colors.card}55` },
  over: { backgroundColor: colors.card },
  booked: { backgroundColor: colors.raised },
  blocked: { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.border },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { fontSize: 13, lineHeight: 18 },
  detail: { fontSize: 12, lineHeight: 15 },
});
