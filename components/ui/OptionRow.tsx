import type { ReactNode } from 'react';

import { radius, space, themedStyles, useAccent } from '@/lib/theme';

import { Icon } from './Icon';
import { Fill } from './Layout';
import { cardSurface } from './surfaces';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

interface Props extends Action {
  chosen: boolean;
  leading?: ReactNode;
  disabled?: boolean;
}

export function OptionRow({ label, chosen, leading, disabled, onPress }: Props) {
  const styles = useStyles();
  const { accentText } = useAccent();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, chosen && { borderColor: accentText }]}
    >
      {leading}
      <Fill>
        <Text variant={chosen ? 'strong' : 'body'}>{label}</Text>
      </Fill>
      {chosen && <Icon name="checkmark" tone="accent" />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    ...cardSurface(colors),
    borderRadius: radius.input,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
