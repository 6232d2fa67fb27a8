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

export function MenuRow({ icon, label, detail, count, danger, disabled, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={styles.row}>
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
  row: {
    ...cardSurface(colors),
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
}));
