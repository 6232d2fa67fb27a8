import { type Role, View, type ViewProps } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET, useAccent } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

interface Props extends Action {
  /** Makes the chip a checkbox. */
  selected?: boolean;
  /** The label is a name that someone typed. */
  typed?: boolean;
  icon?: IconName;
  disabled?: boolean;
  role?: Role;
  accessibilityLabel?: string;
}

export function Chip({ label, selected, typed, icon, disabled, role, accessibilityLabel, onPress }: Props) {
  const styles = useStyles();
  const { accent } = useAccent();
  const tone = selected ? 'onAccent' : 'secondary';
  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && { backgroundColor: accent, borderColor: accent }]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="overline" typed={typed} tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips on as many lines as they need. Their touch targets already keep the lines apart. */
export function ChipRows(props: ViewProps) {
  return <View {...props} style={useStyles().rows} />;
}

const useStyles = themedStyles((colors) => ({
  rows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
