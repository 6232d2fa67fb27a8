import { type ReactNode, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useText } from '@/lib/i18n';
import { COLUMN_WIDTH, radius, space, themedStyles } from '@/lib/theme';

import { DiscardDialog } from './DiscardDialog';
import { Enter } from './Enter';
import { IconButton } from './IconButton';
import { AboveKeyboard, FormScroll } from './keyboard';
import { Column, Fill, Row } from './Layout';
import { countAsUnsaved } from './navigation';
import { Overlay } from './Overlay';
import { ScrollPadding } from './scrollPadding';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  /** The title is a name or a headline that someone typed. */
  typedTitle?: boolean;
  onClose: () => void;
  footer?: ReactNode;
  /** False around a list, which scrolls by itself. */
  scroll?: boolean;
  /** Asks before closing. */
  unsaved?: boolean;
  children: ReactNode;
}

export function Sheet(props: Props) {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, typedTitle, onClose, footer, scroll = true, unsaved, children }: Props) {
  const styles = useStyles();
  const { t } = useText();
  const { bottom } = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const close = () => (unsaved ? setAsking(true) : onClose());
  useEffect(() => (unsaved ? countAsUnsaved() : undefined), [unsaved]);
  const foot = footer ? (
    <Column gap="sm" style={styles.footer}>
      {footer}
    </Column>
  ) : null;

  return (
    <Overlay label={title} onClose={close} style={styles.bottom}>
      <Enter motion="rise" style={[styles.sheet, !scroll && styles.tall, { paddingBottom: bottom }]}>
        <Row spread style={styles.head}>
          <Text variant="heading" typed={typedTitle} role="heading">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={close} />
        </Row>
        <ScrollPadding value={styles.padding}>
          {scroll ? (
            <FormScroll
              footer={foot}
              bottomInset={bottom}
              contentContainerStyle={[styles.padding, styles.spaced]}
            >
              {children}
            </FormScroll>
          ) : (
            <AboveKeyboard style={styles.fill}>
              <Fill>{children}</Fill>
              {foot}
            </AboveKeyboard>
          )}
        </ScrollPadding>
      </Enter>
      <DiscardDialog visible={asking} onDiscard={onClose} onKeep={() => setAsking(false)} />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  bottom: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.page,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fill: { flex: 1 },
  tall: { flexGrow: 1 },
  head: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  padding: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  spaced: { gap: space.md },
  footer: {
    backgroundColor: colors.page,
    padding: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
