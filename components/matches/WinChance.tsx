import { StyleSheet, View } from 'react-native';

import { percent } from '@/components/rating/figures';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import { radius, useAccent } from '@/lib/theme';

/** How the two sides compare, as a bar in their colours. */
export function WinChance({ chance }: { chance: number }) {
  const { t } = useText();
  const { accent, partner } = useAccent();
  return (
    <Column gap="xs">
      <Row gap="xs">
        <View style={[styles.share, { flex: chance, backgroundColor: accent }]} />
        <View style={[styles.share, { flex: 1 - chance, backgroundColor: partner }]} />
      </Row>
      <Row spread wrap gap="xs">
        <Text variant="caption" tone="secondary">
          {t('matches.record.chance', { percent: percent(chance) })}
        </Text>
        <Text variant="caption" tone="muted">
          {t('matches.record.stakesKey')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ share: { height: 6, borderRadius: radius.pill } });
