import { StyleSheet } from 'react-native';

import { Text, type TextVariant } from '@/components/ui/Text';
import type { Translate } from '@/lib/i18n';

import { signed } from './figures';

export function describeChange(t: Translate, change: number) {
  if (change === 0) return t('matches.unchanged');
  return t(change > 0 ? 'matches.up' : 'matches.down', { points: Math.abs(change) });
}

export const changeLook = (change: number) =>
  ({
    text: change === 0 ? '±0' : signed(change),
    tone: change > 0 ? 'success' : change < 0 ? 'danger' : 'muted',
  }) as const;

export function RatingChange({ change, variant = 'smallStrong' }: { change: number; variant?: TextVariant }) {
  const { text, tone } = changeLook(change);
  return (
    <Text variant={variant} tone={tone} tabular style={styles.whole}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });
