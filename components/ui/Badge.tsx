import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type TintTone, useTinted } from './useTinted';

interface Props {
  label: string;
  tone?: TintTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: Props) {
  const tinted = useTinted(tone);
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, tinted]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="tiny" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label, in a column as in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
