import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type Colors, radius, useColors } from '@/lib/theme';

/** A place, on a medal for the first three. A player without one has a dash. */
export function rankLook(rank: number | null, colors: Colors) {
  const medal = [colors.gold, colors.silver, colors.bronze][(rank ?? 0) - 1];
  return { text: rank ?? '–', medal, tone: medal ? 'onAccent' : 'secondary' } as const;
}

export function Place({ rank }: { rank: number | null }) {
  const { text, medal, tone } = rankLook(rank, useColors());
  return (
    <View style={[styles.rank, { backgroundColor: medal }]}>
      <Text variant="overline" tone={tone} tabular>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rank: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
