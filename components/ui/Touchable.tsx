import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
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

export function Touchable({ style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      {...spaceBarFor(props)}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
