import { EmailField, PasswordField } from '@/components/account/AccountFields';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Text } from '@/components/ui/Text';
import { useChangeEmail } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { accountEndpoints } from '@/types/endpoints/account';
import { emailInput } from '@/types/people';

export interface AddressWish {
  email: string;
  password?: string;
}

/** Sends a code to the member's address, or to the one that should replace it. */
export function AddressForm({ onSent }: { onSent: (wish: AddressWish) => void }) {
  const { t } = useText();
  const { email, emailProven, hasPassword } = useMe().user;
  const change = useChangeEmail();
  const form = useForm(accountEndpoints.changeEmail.input, { email, password: '' });
  const isNew = emailInput.safeParse(form.values.email).data !== email;
  const send = () =>
    form.submit(async (wish) => {
      await change.mutateAsync(wish);
      onSent(wish);
    });

  return (
    <>
      <Text tone="secondary">
        {emailProven ? t('profile.email.proven', { email }) : t('profile.email.intro')}
      </Text>
      <EmailField {...form.field('email')} hint={isNew ? t('profile.email.changeHint') : undefined} />
      {isNew && hasPassword && <PasswordField {...form.field('password')} onSubmitEditing={send} />}
      {(isNew || !emailProven) && <SaveFooter label={t('account.code.send')} form={form} onPress={send} />}
    </>
  );
}
