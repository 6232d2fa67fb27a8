import { StyleSheet, View } from 'react-native';

import { radius, type Tone, TOUCH_TARGET } from '@/lib/theme';

import { CountBubble } from './CountBubble';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { Action } from './types';

interface Props extends Action {
  icon: IconName;
  tone?: Tone;
  count?: number;
  disabled?: boolean;
  /** Quick taps in a row are meant, as on a stepper or a pager. */
  repeats?: boolean;
}

export function IconButton({ icon, label, onPress, tone, count, disabled, repeats }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      repeats={repeats}
      style={styles.button}
    >
      <Icon name={icon} tone={tone} size={24} />
      <View style={styles.corner}>
        <CountBubble count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  corner: { position: 'absolute', top: 2, right: 0 },
});
