import { StyleSheet } from 'react-native';

import { Text, type TextVariant } from '@/components/ui/Text';
import type { Translate } from '@/lib/i18n';

import { signed } from './figures';

export function describeChange(t: Translate, change: number) {
  if (change === 0) return t('matches.unchanged');
  return t(change > 0 ? 'matches.up' : 'matches.down', { points: Math.abs(change) });
}

export function RatingChange({ change, variant = 'smallStrong' }: { change: number; variant?: TextVariant }) {
  const tone = change > 0 ? 'success' : change < 0 ? 'danger' : 'muted';
  return (
    <Text variant={variant} tone={tone} tabular style={styles.whole}>
      {change === 0 ? '±0' : signed(change)}
    </Text>
  );
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });
