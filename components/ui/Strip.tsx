import { ScrollView, StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';

import { COLUMN_WIDTH, space } from '@/lib/theme';

import { Row } from './Layout';

/** A row that scrolls sideways. On a phone it runs to the screen's edges; a wide window's mouse gets a scroll bar. */
export function Strip(props: ViewProps) {
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={isWide}
      style={[styles.strip, !isWide && styles.toEdges]}
      contentContainerStyle={!isWide && styles.inset}
    >
      <Row {...props} style={styles.row} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  toEdges: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
  row: { alignItems: 'stretch' },
});
