import { CodeField } from '@/components/account/CodeField';
import { ResendCode } from '@/components/account/ResendCode';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useChangeEmail } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { accountEndpoints } from '@/types/endpoints/account';

import type { AddressWish } from './AddressForm';

export function AddressProof({ wish, onOtherAddress }: { wish: AddressWish; onOtherAddress: () => void }) {
  const { t } = useText();
  const { email } = wish;
  const isNew = useMe().user.email !== email;
  const change = useChangeEmail();
  const form = useForm(accountEndpoints.proveEmail.input, { code: '' });
  const submit = () =>
    form.submit(async ({ code }) => {
      await change.mutateAsync({ email, code });
      toast(isNew ? t('profile.email.changed', { email }) : t('profile.email.confirmed'));
      goBack('/settings');
    });

  return (
    <>
      <Text tone="secondary">{t('account.code.sentTo', { email })}</Text>
      <CodeField {...form.field('code')} onComplete={submit} />
      <SaveFooter label={t('profile.email.confirm')} form={form} onPress={submit} />
      <ResendCode send={() => change.mutateAsync(wish)} />
      <Button variant="plain" label={t('account.code.otherAddress')} onPress={onOtherAddress} />
    </>
  );
}
