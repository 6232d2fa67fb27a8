import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { space, themedStyles } from '@/lib/theme';

import { CountBubble } from './CountBubble';
import { Icon, type IconName } from './Icon';
import { Fill } from './Layout';
import { cardSurface } from './surfaces';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

interface Props extends Action {
  icon: IconName;
  detail?: string;
  count?: number;
  danger?: boolean;
  disabled?: boolean;
}

const IsGrouped = createContext(false);

/** Joins the rows inside it into one card, with a line between them. */
export function MenuGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.rows}>
        <IsGrouped value>{children}</IsGrouped>
      </View>
    </View>
  );
}

export function MenuRow({ icon, label, detail, count, danger, disabled, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.row, use(IsGrouped) ? styles.grouped : styles.alone]}
    >
      <Icon name={icon} size={22} tone={danger ? 'danger' : 'accent'} />
      <Fill>
        <Text variant="strong" tone={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Fill>
      <CountBubble count={count} />
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { ...cardSurface(colors), overflow: 'hidden' },
  // Hides the line above whichever row comes first.
  rows: { marginTop: -1 },
  grouped: { borderTopWidth: 1, borderTopColor: colors.border },
  alone: cardSurface(colors),
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
}));
