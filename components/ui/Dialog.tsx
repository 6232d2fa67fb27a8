import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space } from '@/lib/theme';

import { cardSurface } from './Card';
import { FormScroll } from './FormScroll';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  buttons: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** The frame of a question in the middle of the screen. */
export function Dialog({ title, message, buttons, onClose, children }: Props) {
  return (
    <Overlay label={title} onClose={onClose} style={styles.centre}>
      <FormScroll style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {message ? <Text tone="secondary">{message}</Text> : null}
        {children}
        <Column gap="sm" style={styles.buttons}>
          {buttons}
        </Column>
      </FormScroll>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.xl + space.xs,
    paddingBottom: space.xl,
  },
  dialog: {
    ...cardSurface,
    borderColor: colors.inputEdge,
    boxShadow: '0 8px 32px #000000cc',
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
  },
  content: { padding: 20, gap: space.md },
  buttons: { marginTop: space.xs },
});
