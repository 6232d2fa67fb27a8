import { StyleSheet, View } from 'react-native';

import { radius, useAccent } from '@/lib/theme';

import { Text } from './Text';

export function CountBubble({ count }: { count: number | undefined }) {
  const { accent } = useAccent();
  if (!count) return null;
  return (
    <View style={[styles.bubble, { backgroundColor: accent }]}>
      <Text variant="tiny" tone="onAccent" tabular maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.pill,
    alignItems: 'center',
  },
});
