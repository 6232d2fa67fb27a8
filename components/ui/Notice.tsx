import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import type { Action } from './types';
import { useReadOut } from './useReadOut';
import { type TintTone, useTinted } from './useTinted';

interface Props {
  message: string;
  tone?: TintTone;
  icon?: IconName;
  action?: Action;
}

export const toneIcon = (tone: TintTone): IconName =>
  tone === 'danger' ? 'alert-circle' : tone === 'success' ? 'checkmark-circle' : 'information-circle';

export function Notice({ message, tone = 'accent', icon = toneIcon(tone), action }: Props) {
  const tinted = useTinted(tone);
  const isAlert = tone === 'danger';
  useReadOut(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? undefined : 'polite'}
      style={[styles.notice, tinted]}
    >
      <Row>
        <Icon name={icon} tone={tone} />
        <Text variant="small">{message}</Text>
      </Row>
      {action && <Button {...action} variant="outline" compact />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, gap: space.sm, borderRadius: radius.input, borderWidth: 1 },
});
