import { useMutation } from '@tanstack/react-query';
import { type ComponentProps, useState } from 'react';

import { useOnline } from '@/lib/hooks/useOnline';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

type Question = Pick<
  ComponentProps<typeof ConfirmDialog>,
  'title' | 'message' | 'cancelLabel' | 'danger' | 'reason' | 'children'
>;

interface Props extends Question, Omit<ComponentProps<typeof Button>, 'onPress' | 'loading'> {
  /** The button's own label, unless given. */
  confirmLabel?: string;
  /** The dialog closes once this resolves, and shows the refusal if it rejects. */
  onConfirm: (reason: string) => Promise<unknown>;
}

/** A button for a write that cannot be taken back, which asks first. It is disabled offline. */
export function ConfirmButton(props: Props) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel,
    danger = true,
    reason,
    children,
    onConfirm,
    ...button
  } = props;
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const write = useMutation({ mutationFn: onConfirm, onSuccess: () => setAsking(false) });

  function ask() {
    write.reset();
    setAsking(true);
  }

  return (
    <>
      <Button variant="dangerLine" {...button} disabled={button.disabled || !online} onPress={ask} />
      <ConfirmDialog
        danger={danger}
        visible={asking}
        title={title}
        message={message}
        confirmLabel={confirmLabel ?? button.label}
        cancelLabel={cancelLabel}
        reason={reason}
        loading={write.isPending}
        problem={write.error?.problem}
        onConfirm={(typed) => write.mutate(typed)}
        onClose={() => setAsking(false)}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}
