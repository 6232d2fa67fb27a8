import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { space, themedStyles } from '@/lib/theme';

import { AboveKeyboard } from './keyboard';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { cardSurface } from './surfaces';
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
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose}>
      <AboveKeyboard style={styles.room}>
        <View style={styles.centre}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.dialog}
            contentContainerStyle={styles.content}
          >
            <Text variant="heading" typed role="heading">
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
            {children}
            <Column gap="sm" style={styles.buttons}>
              {buttons}
            </Column>
          </ScrollView>
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { flex: 1, pointerEvents: 'box-none' },
  centre: {
    flex: 1,
    pointerEvents: 'box-none',
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.xl + space.xs,
    paddingBottom: space.xl,
  },
  dialog: {
    ...cardSurface(colors),
    borderColor: colors.inputEdge,
    boxShadow: `0 8px 32px ${colors.shadow}`,
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
  },
  content: { padding: 20, gap: space.md },
  buttons: { marginTop: space.xs },
}));
