import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { space, TOUCH_TARGET, useAccent, useColors } from '@/lib/theme';

import { useTap } from './taps/useTap';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function ToggleRow({ label, hint, value, onChange, disabled }: Props) {
  const colors = useColors();
  const { accent } = useAccent();
  // The web's switch takes the colour of its "on" thumb from a prop of its own.
  const thumb = { thumbColor: colors.paper, activeThumbColor: colors.paper };
  const tap = useTap({ meaning: label });
  function change(next: boolean) {
    if (tap.isMeant()) onChange(next);
  }
  return (
    <View {...tap.props} style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => change(!value)}
        style={styles.words}
      >
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        {...thumb}
        // A phone's switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={change}
        disabled={disabled}
        trackColor={{ false: colors.inputEdge, true: accent }}
        ios_backgroundColor={colors.inputEdge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
