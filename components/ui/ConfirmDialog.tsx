import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useText } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { Problem } from '@/types/errors';
import { fieldProblemsOf } from '@/types/errors/fieldProblems';

import { Button } from './Button';
import { cardSurface } from './Card';
import { FormError } from './FormError';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TextField } from './TextField';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  reason?: 'required' | 'optional';
  loading?: boolean;
  problem?: Problem | null;
  /** Gets the typed reason, which is empty when none was asked for or given. */
  onConfirm: (reason: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: Props) {
  return props.visible ? <OpenDialog {...props} /> : null;
}

function OpenDialog(props: Props) {
  const { title, message, confirmLabel, cancelLabel, danger, reason, loading, problem, onClose } = props;
  const { t } = useText();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const missing = reason === 'required' && typed.trim() === '';
  const refusedReason = problem && reason && fieldProblemsOf(problem).reason;

  function confirm() {
    setTried(true);
    if (!missing) props.onConfirm(typed.trim());
  }

  return (
    <Overlay label={title} onClose={() => typed === '' && onClose()} style={styles.centre}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {message ? <Text tone="secondary">{message}</Text> : null}
        {props.children}
        {reason && (
          <TextField
            label={t(reason === 'required' ? 'common.reason' : 'common.optionalReason')}
            value={typed}
            onChange={setTyped}
            problem={tried && missing ? { code: 'required' } : refusedReason}
          />
        )}
        {!refusedReason && <FormError problem={problem} />}
        <Column gap="sm" style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'accent'}
            loading={loading}
            onPress={confirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onClose} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
  },
  dialog: { ...cardSurface, flexGrow: 0, width: '100%', maxWidth: 400 },
  content: { padding: 20, gap: space.md },
  buttons: { marginTop: space.xs },
});
