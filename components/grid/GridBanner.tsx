import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { type TintTone, useTinted } from '@/components/ui/useTinted';
import { radius, space } from '@/lib/theme';

interface Props {
  tone: TintTone;
  message: string;
  icon?: IconName;
  children?: ReactNode;
}

/** A message with its button beside it, to take little of the grid's height. */
export function GridBanner({ tone, message, icon, children }: Props) {
  return (
    <Row style={[styles.banner, useTinted(tone)]}>
      {icon && <Icon name={icon} tone={tone} />}
      <Fill style={styles.message}>
        <Text variant="small">{message}</Text>
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.md,
    marginTop: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  message: { paddingVertical: space.sm, paddingRight: space.xs },
});
