import { StyleSheet } from 'react-native';

import { space } from '@/lib/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import type { Action } from './types';

interface Props extends Action {
  icon?: IconName;
  disabled?: boolean;
}

export function FloatingButton({ icon = 'add', ...props }: Props) {
  return <Button {...props} icon={icon} pill style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.xl,
    bottom: space.xl,
    minHeight: 52,
    paddingHorizontal: 20,
    boxShadow: '0 4px 14px #00000099',
  },
});
