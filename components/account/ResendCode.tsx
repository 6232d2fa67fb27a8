import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useText } from '@/lib/i18n';

export function ResendCode({ send }: { send: () => Promise<unknown> }) {
  const { t } = useText();
  const sending = useMutation({ mutationFn: send });
  return (
    <Button
      variant="plain"
      label={t('account.code.resend')}
      loading={sending.isPending}
      onPress={() => quickAction(sending.mutateAsync(), () => toast(t('account.code.resent')))}
    />
  );
}
