import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { useOnline } from '@/lib/hooks/useOnline';
import type { Problem } from '@/types/errors';

interface Props {
  label: string;
  form: { problem: Problem | undefined; isSubmitting: boolean };
  disabled?: boolean;
  onPress: () => void;
}

export function SaveFooter({ label, form, disabled, onPress }: Props) {
  const online = useOnline();
  return (
    <>
      <FormError problem={form.problem} />
      <Button label={label} loading={form.isSubmitting} disabled={disabled || !online} onPress={onPress} />
    </>
  );
}
