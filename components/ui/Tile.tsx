import { View } from 'react-native';

import { space, themedStyles, type Tone } from '@/lib/theme';

import { cardSurface } from './surfaces';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  value: string | number;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

export function Tile({ value, label, tone, onPress }: Props) {
  const styles = useStyles();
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

const useStyles = themedStyles((colors) => ({
  tile: {
    ...cardSurface(colors),
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
}));
