import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/lib/theme';

import { cellLayout, type CellProps, IDLE_GROUND, TONES, useCellFills } from './cellLooks';
import { CELL_INSET, MAX_TEXT_SCALE } from './gridMeasures';
import { Hatching } from './Hatching';

export const GridCell = memo(function GridCell(props: CellProps) {
  const { look, icon, title, detail, spoken, offset, width } = props;
  const { box, labelCount, detailLines } = cellLayout(props);
  const style = [styles.cell, useCellFills()[look], !icon && styles.centred, box];
  const tone = TONES[look];
  const words = { tone, numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };

  const content = icon ? (
    Array.from({ length: labelCount }, (_, index) => (
      <View key={index} style={styles.label}>
        <View style={styles.line}>
          <Icon name={icon} size={12} tone={tone} />
          <Text {...words} variant="smallStrong" style={styles.title}>
            {title}
          </Text>
        </View>
        {detail ? (
          <Text {...words} variant="caption" numberOfLines={detailLines} style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
    ))
  ) : (
    <Text {...words} variant="caption" style={look === 'idle' && styles.idleWord}>
      {title}
    </Text>
  );

  if (look === 'idle') {
    return (
      <View accessible role="img" aria-label={spoken} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={spoken}
      onPress={() => props.onPress(offset)}
      onPressIn={() => props.onPressIn(offset)}
      style={style}
    >
      {look === 'blocked' && <Hatching width={width} height={box.height} />}
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    margin: CELL_INSET,
    paddingHorizontal: 5,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: 'transparent',
    overflow: 'hidden',
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  idleWord: { paddingHorizontal: space.xs, backgroundColor: IDLE_GROUND },
  label: { flex: 1, paddingTop: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { fontSize: 13, lineHeight: 18 },
  detail: { fontSize: 12, lineHeight: 15 },
});
