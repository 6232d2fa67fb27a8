import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, useAccent } from '@/lib/theme';

import { cardSurface } from './Card';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

interface Props extends Action {
  chosen: boolean;
  leading?: ReactNode;
  disabled?: boolean;
}

export function OptionRow({ label, chosen, leading, disabled, onPress }: Props) {
  const { accent } = useAccent();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, chosen && { borderColor: accent }]}
    >
      {leading}
      <Fill>
        <Text variant={chosen ? 'strong' : 'body'}>{label}</Text>
      </Fill>
      {chosen && <Icon name="checkmark" tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...cardSurface,
    borderRadius: radius.input,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
