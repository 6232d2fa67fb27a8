import { Button } from '@/components/ui/Button';
import { toast, toastProblem } from '@/components/ui/Toast';
import { useOneTimeCode } from '@/lib/hooks/useAccount';
import { useText } from '@/lib/i18n';

export function ResendCode({ email, onSent }: { email: string; onSent: () => void }) {
  const { t, language } = useText();
  const code = useOneTimeCode();
  const resend = () =>
    code.mutate(
      { email, language },
      {
        onSuccess() {
          onSent();
          toast(t('account.code.resent'));
        },
        onError: ({ problem }) => toastProblem(problem),
      },
    );
  return (
    <Button variant="plain" label={t('account.code.resend')} loading={code.isPending} onPress={resend} />
  );
}
