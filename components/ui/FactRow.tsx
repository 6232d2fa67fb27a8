import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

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
  row: { flexDirection: 'row', gap: space.sm },
  icon: { paddingTop: 2 },
});
