import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import type { GridRow } from '@/lib/rules/gridLayout';
import { space } from '@/lib/theme';
import type { Court } from '@/types/courts';

import { CELL_INSET, MAX_TEXT_SCALE } from './gridMeasures';

// Screen readers skip both edges, since every cell says its own court and time.

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };

export const CourtNames = memo(function CourtNames({ courts, width }: { courts: Court[]; width: number }) {
  const { t } = useText();
  return courts.map(({ id, name, surface, active }) => {
    const note = active ? surface : t('grid.outOfUse');
    return (
      <View key={id} aria-hidden style={[styles.court, { width }]}>
        <Text {...oneLine} numberOfLines={note ? 1 : 2} variant="overline" center style={styles.name}>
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

interface RowTimesProps {
  rows: GridRow[];
  minuteHeight: number;
  /** The row whose time gives way to the tag that shows now. */
  covered?: GridRow;
}

export const RowTimes = memo(function RowTimes(props: RowTimesProps) {
  const { t } = useText();
  return props.rows.map(({ offset, minutes, label, repeated, isOpen }) => (
    <View key={offset} aria-hidden style={[styles.time, { height: minutes * props.minuteHeight }]}>
      <Text {...oneLine} variant="caption" tabular tone={isOpen && label.endsWith(':00') ? 'text' : 'muted'}>
        {offset !== props.covered?.offset && label}
      </Text>
      {repeated && (
        <Text {...oneLine} variant="tiny" tone="accent">
          {t('grid.repeated')}
        </Text>
      )}
    </View>
  ));
});

const styles = StyleSheet.create({
  court: { justifyContent: 'center', paddingHorizontal: CELL_INSET },
  name: { fontSize: 12, letterSpacing: 0 },
  time: { alignItems: 'center', paddingTop: space.xs, overflow: 'hidden' },
});
