import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/lib/theme';

const MEDALS: Partial<Record<number, string>> = { 1: colors.gold, 2: colors.silver, 3: colors.bronze };

/** A place on the ladder, on a medal for the first three. A provisional player has a dash. */
export function rankLook(rank: number | null) {
  const medal = MEDALS[rank ?? 0];
  return { text: rank ?? '–', medal, tone: medal ? 'onAccent' : 'secondary' } as const;
}

export function LadderRank({ rank }: { rank: number | null }) {
  const { text, medal, tone } = rankLook(rank);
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
