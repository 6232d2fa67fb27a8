import { CodeField } from '@/components/account/CodeField';
import { ResendCode } from '@/components/account/ResendCode';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { goBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useOneTimeCode, useProveEmail } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { accountEndpoints } from '@/types/account';

export default function EmailProofScreen() {
  const { t, language } = useText();
  const { email, emailProven } = useMe().user;
  const ask = useOneTimeCode();
  const prove = useProveEmail();
  const form = useForm(accountEndpoints.proveEmail.input, { code: '' });
  const submit = () =>
    form.submit(async (code) => {
      await prove.mutateAsync(code);
      toast(t('profile.email.confirmed'));
      goBack('/settings');
    });

  return (
    <Screen title={t('profile.email.title')} backTo="/settings">
      {emailProven ? (
        <Notice tone="success" message={t('profile.email.confirmed')} />
      ) : ask.isSuccess ? (
        <>
          <Text tone="secondary">{t('account.code.sentTo', { email })}</Text>
          <CodeField {...form.field('code')} onComplete={submit} />
          <FormError problem={form.problem} />
          <Button label={t('profile.email.confirm')} loading={form.isSubmitting} onPress={submit} />
          <ResendCode email={email} onSent={() => form.set('code', '')} />
        </>
      ) : (
        <>
          <Text tone="secondary">{t('profile.email.intro', { email })}</Text>
          <FormError problem={ask.error?.problem} />
          <Button
            label={t('account.code.send')}
            loading={ask.isPending}
            onPress={() => ask.mutate({ email, language })}
          />
        </>
      )}
    </Screen>
  );
}
