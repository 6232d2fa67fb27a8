import { type ReactNode, useState } from 'react';

import { useText } from '@/lib/i18n';
import type { Problem } from '@/types/errors';
import { fieldProblemsOf } from '@/types/errors/fieldProblems';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { FormError } from './FormError';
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
  const [discarding, setDiscarding] = useState(false);
  const missing = reason === 'required' && typed.trim() === '';
  const refusedReason = problem && reason && fieldProblemsOf(problem).reason;

  function confirm() {
    setTried(true);
    if (!missing) props.onConfirm(typed.trim());
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => (typed.trim() === '' ? onClose() : setDiscarding(true))}
      buttons={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'accent'}
            loading={loading}
            onPress={confirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onClose} />
        </>
      }
    >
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
      <DiscardDialog visible={discarding} onDiscard={onClose} onKeep={() => setDiscarding(false)} />
    </Dialog>
  );
}
