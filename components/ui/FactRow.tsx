import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text, useTextScale } from './Text';

const LINE_HEIGHT = 20;

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
  numberOfLines?: number;
}

export function FactRow({ icon, text, tone, numberOfLines }: Props) {
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: LINE_HEIGHT * useTextScale() }]}>
        <Icon name={icon} size={16} tone={tone ?? 'muted'} />
      </View>
      <Text variant="small" tone={tone ?? 'secondary'} numberOfLines={numberOfLines}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', gap: space.sm },
  // As tall as the first line, so that the icon stays beside it with large text.
  icon: { justifyContent: 'center' },
});
