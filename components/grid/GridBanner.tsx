import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { type TintTone, useTinted } from '@/components/ui/useTinted';
import { radius, space } from '@/lib/theme';

interface Props {
  tone: TintTone;
  message: string;
  children: ReactNode;
}

/** A message with its button beside it, to take little of the grid's height. */
export function GridBanner({ tone, message, children }: Props) {
  return (
    <Row style={[styles.banner, useTinted(tone)]}>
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
  message: { paddingVertical: space.sm },
});
