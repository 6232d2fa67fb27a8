import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type TapOptions, useTap } from './taps/useTap';

interface Props extends Omit<PressableProps, 'style'>, Pick<TapOptions, 'repeats'> {
  style?: StyleProp<ViewStyle>;
}

/** On the web, Pressable answers the space bar only as a button, though it is also the key for a choice. */
function spaceBarFor({ role, disabled, onPress }: PressableProps) {
  if (disabled || (role !== 'radio' && role !== 'checkbox')) return null;
  return {
    onKeyDown(event: GestureResponderEvent & { key?: string }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

export function Touchable({ style, repeats, ...props }: Props) {
  const tap = useTap({ meaning: props['aria-label'] ?? props.accessibilityLabel, repeats });
  return (
    <Pressable
      role="button"
      {...spaceBarFor(props)}
      {...props}
      {...tap.props}
      onPress={(event) => tap.isMeant() && props.onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
