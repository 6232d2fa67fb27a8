import { PixelRatio, StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { MAX_TEXT_SCALE, Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
  numberOfLines?: number;
}

export function FactRow({ icon, text, tone, numberOfLines }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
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
  icon: { height: 20 * Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE), justifyContent: 'center' },
});
