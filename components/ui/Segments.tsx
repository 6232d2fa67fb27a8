import { View } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET, useAccent } from '@/lib/theme';

import { cardSurface } from './surfaces';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ChoiceProps } from './types';

export function Segments<const Value>({
  options,
  value,
  onChange,
  label,
}: ChoiceProps<Value> & { label: string }) {
  const styles = useStyles();
  const { accent } = useAccent();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: accent }]}
          >
            <Text variant="overline" typed={option.typed} tone={chosen ? 'onAccent' : 'secondary'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    ...cardSurface(colors),
    borderRadius: radius.input,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.row,
  },
}));
