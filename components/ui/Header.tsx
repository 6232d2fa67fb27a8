import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Text } from './Text';
import { usePageTitle } from './usePageTitle';

interface Props {
  title: string;
  typedTitle?: boolean;
  left: ReactNode;
  right: ReactNode;
  /** The room kept on each side of the title, so that it is centred. */
  sideWidth: number;
}

export function Header({ title, typedTitle, left, right, sideWidth }: Props) {
  usePageTitle(title);
  return (
    <View style={styles.header}>
      <View style={[styles.side, { minWidth: sideWidth }]}>{left}</View>
      <Text
        variant="cardTitle"
        typed={typedTitle}
        role="heading"
        aria-level={1}
        center
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.right, { minWidth: sideWidth }]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 50, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  side: { flexDirection: 'row', alignItems: 'center' },
  right: { justifyContent: 'flex-end' },
  title: { flex: 1, paddingHorizontal: space.xs },
});
