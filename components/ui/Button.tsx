import { use } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { edge, radius, space, TOUCH_TARGET, useAccent, useColors, useTones } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { InEqualRow } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'accent' | 'partner' | 'outline' | 'danger' | 'dangerLine' | 'plain' | 'exit';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  pill?: boolean;
  /** For a label that only makes sense beside what is on screen, such as "Approve". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
  const colors = useColors();
  const { label, onPress, variant = 'accent', icon, loading, disabled, compact, pill } = props;
  const { accent, partner } = useAccent();
  const tones = useTones();
  const hasNeighbours = use(InEqualRow);
  const looks = {
    accent: { tone: 'onAccent', frame: { backgroundColor: accent } },
    partner: { tone: 'onAccent', frame: { backgroundColor: partner } },
    outline: { tone: 'text', frame: { borderColor: colors.inputEdge } },
    danger: { tone: 'onDanger', frame: { backgroundColor: colors.danger } },
    dangerLine: { tone: 'danger', frame: { borderColor: edge(colors.dangerText) } },
    plain: { tone: 'accent', frame: null },
    exit: { tone: 'danger', frame: styles.exit },
  } as const;
  const { tone, frame } = looks[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={props.accessibilityLabel ?? label}
      style={[
        styles.button,
        frame,
        compact && styles.compact,
        pill && styles.pill,
        hasNeighbours && styles.level,
        props.style,
      ]}
    >
      {loading ? (
        <ActivityIndicator color={tones[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={compact ? 18 : 20} />
      )}
      <Text variant={compact ? 'smallStrong' : 'strong'} tone={tone} center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, gap: 6, borderRadius: radius.input },
  level: { flexGrow: 1 },
  // Sits in the corner of a card, and uses the card's padding as part of its touch target.
  exit: { alignSelf: 'flex-end', margin: -space.md },
  pill: { borderRadius: radius.pill },
});
