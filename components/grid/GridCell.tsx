import { memo } from 'react';
import { StyleSheet, View, PixelRatio } from 'react-native';

import { Enter } from '@/components/ui/Enter';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextVariant } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/lib/theme';

import { cellLayout, type CellProps, TONES, useCellFills } from './cellLooks';
import { CELL_INSET, CELL_RADIUS, MAX_TEXT_SCALE } from './gridMeasures';
import { Hatching } from './Hatching';
import { linesOfWholeWords } from './wholeWords';

const FONT_SIZE = 12;

export const GridCell = memo(function GridCell(props: CellProps) {
  const { look, icon, title, detail, spoken, offset, width, isNew } = props;
  const { box, hasLabel, labelCount, titleLines, detailLines } = cellLayout(props);
  const style = [styles.cell, useCellFills()[look], !hasLabel && styles.centred, box];
  const fontSize = FONT_SIZE * Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE);
  const tone = TONES[look];
  const words = { tone, maxFontSizeMultiplier: MAX_TEXT_SCALE };

  if (look === 'idle') {
    return (
      <View accessible role="img" aria-label={spoken} style={style}>
        <Text {...words} variant="tiny" center>
          {title}
        </Text>
      </View>
    );
  }

  const lines = (text: string, maxLines: number, variant: TextVariant) =>
    linesOfWholeWords(text, maxLines, width - 2 * (CELL_INSET + space.xs), fontSize).map((line, index) => (
      <Text key={index} {...words} variant={variant} numberOfLines={1} style={styles.words}>
        {line}
      </Text>
    ));
  const label = (_: unknown, index: number) => (
    <View key={index} style={styles.label}>
      <View style={icon && styles.line}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        {lines(title, titleLines, 'smallStrong')}
      </View>
      {detail ? lines(detail, detailLines, 'caption') : null}
    </View>
  );
  const cell = (
    <Touchable
      aria-label={spoken}
      onPress={() => props.onPress(offset)}
      onPressIn={() => props.onPressIn(offset)}
      style={style}
    >
      {look === 'blocked' && <Hatching width={width} height={box.height} />}
      {hasLabel ? Array.from({ length: labelCount }, label) : <Text {...words}>{title}</Text>}
    </Touchable>
  );
  return isNew ? <Enter motion="grow">{cell}</Enter> : cell;
});

const styles = StyleSheet.create({
  cell: {
    margin: CELL_INSET,
    paddingHorizontal: space.xs,
    borderRadius: CELL_RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
    overflow: 'hidden',
  },
  centred: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
  label: { flex: 1, paddingTop: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  words: { fontSize: FONT_SIZE, lineHeight: 15 },
});
