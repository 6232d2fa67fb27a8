import { Children, createContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/lib/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  /** Gives every child the same width. */
  equal?: boolean;
}

/** Tells a button to grow as tall as its neighbour, whose label may have wrapped. */
export const InEqualRow = createContext(false);

export function Row({ gap = 'sm', wrap, spread, equal, style, children, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: space[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        equal && styles.equal,
        style,
      ]}
    >
      {equal ? (
        <InEqualRow value>{Children.map(children, (child) => child && <Fill>{child}</Fill>)}</InEqualRow>
      ) : (
        children
      )}
    </View>
  );
}

export function Column({ gap = 'md', style, ...props }: Props) {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

/** Takes the room that is left, and lets long text inside it wrap. */
export function Fill({ gap, style, ...props }: Props) {
  return <View {...props} style={[styles.fill, gap && { gap: space[gap] }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  equal: { alignItems: 'stretch' },
  fill: { flex: 1, minWidth: 0 },
});
