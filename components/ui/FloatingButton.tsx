import { View } from 'react-native';

import { radius, space, themedStyles } from '@/lib/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import type { Action } from './types';

interface Props extends Action {
  icon?: IconName;
  disabled?: boolean;
}

export function FloatingButton({ icon = 'add', ...props }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.floating}>
      <Button {...props} icon={icon} pill style={styles.button} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  floating: {
    position: 'absolute',
    right: space.xl,
    bottom: space.xl,
    borderRadius: radius.pill,
    // A pressed or disabled button is see-through, and the list would show behind its label.
    backgroundColor: colors.page,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  button: { minHeight: 52, paddingHorizontal: 20 },
}));
