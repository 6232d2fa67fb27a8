import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import type { GridRow } from '@/lib/rules/gridLayout';
import { space, useColors } from '@/lib/theme';
import type { Court } from '@/types/courts';

import { CELL_INSET, MAX_TEXT_SCALE } from './gridMeasures';

// Screen readers skip both edges, since every cell says its own court and time.

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };

export const CourtNames = memo(function CourtNames({ courts, width }: { courts: Court[]; width: number }) {
  const { t } = useText();
  return courts.map(({ id, name, active, indoor }) => {
    const note = !active ? t('grid.outOfUse') : indoor && t('courtAdmin.courts.indoor');
    return (
      <View key={id} aria-hidden style={[styles.court, { width }]}>
        <Text
          {...oneLine}
          numberOfLines={note || !name.includes(' ') ? 1 : 2}
          variant="smallStrong"
          center
          style={styles.name}
        >
          {name}
        </Text>
        {note ? (
          <Text {...oneLine} variant="tiny" tone="muted" center>
            {note}
          </Text>
        ) : null}
      </View>
    );
  });
});

interface MoreCourtsProps {
  side: 'left' | 'right';
  count: number;
  height: number;
}

/** How many courts lie beyond one end of the names. */
export function MoreCourts({ side, count, height }: MoreCourtsProps) {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.more, { [side]: 0, height, backgroundColor: colors.page }]}>
      {side === 'left' && <Icon name="chevron-back" size={14} tone="accent" />}
      <Text {...oneLine} variant="smallStrong" tone="accent" tabular>
        +{count}
      </Text>
      {side === 'right' && <Icon name="chevron-forward" size={14} tone="accent" />}
    </View>
  );
}

interface RowTimesProps {
  rows: GridRow[];
  minuteHeight: number;
  /** The row whose time gives way to the tag that shows now. */
  covered?: GridRow;
}

export const RowTimes = memo(function RowTimes(props: RowTimesProps) {
  const { t } = useText();
  return props.rows.map(({ offset, minutes, label, repeated, isOpen, isPeak }) => {
    const isCovered = offset === props.covered?.offset;
    return (
      <View key={offset} aria-hidden style={[styles.time, { height: minutes * props.minuteHeight }]}>
        <Text
          {...oneLine}
          variant="caption"
          tabular
          tone={isOpen && label.endsWith(':00') ? 'secondary' : 'muted'}
        >
          {!isCovered && label}
        </Text>
        {(repeated || isPeak) && !isCovered && (
          <Text {...oneLine} variant="tiny" tone="accent">
            {t(repeated ? 'grid.repeated' : 'grid.peak')}
          </Text>
        )}
      </View>
    );
  });
});

const styles = StyleSheet.create({
  court: { justifyContent: 'center', paddingHorizontal: CELL_INSET },
  name: { fontSize: 13, lineHeight: 16 },
  more: {
    position: 'absolute',
    top: 0,
    zIndex: 3,
    minWidth: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  time: { alignItems: 'center', paddingTop: space.xs, overflow: 'hidden' },
});
