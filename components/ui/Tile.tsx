import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/lib/theme';

import { cardSurface } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  value: string | number;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

export function Tile({ value, label, tone, onPress }: Props) {
  const content = (
    <>
      <Text variant="figure" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" tone="muted" center>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.tile}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
