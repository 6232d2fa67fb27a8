import { Pressable, StyleSheet, Switch } from 'react-native';

import { TOUCH_TARGET, useAccent, useColors } from '@/lib/theme';

import { Row } from './Layout';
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
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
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
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.inputEdge, true: accent }}
        ios_backgroundColor={colors.inputEdge}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
