import { useOnline } from '@/lib/hooks/useOnline';
import type { Problem } from '@/types/errors';
import type { FieldProblems } from '@/types/errors/fieldProblems';

import { Button } from './Button';
import { FormError } from './FormError';

interface Props {
  label: string;
  form: { problem: Problem | undefined; problems: FieldProblems; isSubmitting: boolean };
  /** For a form whose field at fault may be scrolled out of sight: the footer then says that there is one. */
  long?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A form's error and its button, which is disabled offline. */
export function SaveFooter({ label, form, long, disabled, onPress }: Props) {
  const online = useOnline();
  const pointsToField = long && Object.keys(form.problems).length > 0;
  return (
    <>
      <FormError problem={form.problem ?? (pointsToField ? { code: 'invalid_input' } : null)} />
      <Button label={label} loading={form.isSubmitting} disabled={disabled || !online} onPress={onPress} />
    </>
  );
}
