import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Text } from '@/components/ui/Text';
import { useOneTimeCode } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { useText } from '@/lib/i18n';
import { useTypedEmail } from '@/store/useTypedEmail';
import { accountEndpoints } from '@/types/endpoints/account';

import { EmailField } from './AccountFields';

export function AskForCode({ onSent }: { onSent: (email: string) => void }) {
  const { t, language } = useText();
  const { reset } = useLocalSearchParams();
  const code = useOneTimeCode();
  const form = useForm(accountEndpoints.code.input, { email: useTypedEmail((typed) => typed.email) });
  const submit = () =>
    form.submit(async ({ email }) => {
      await code.mutateAsync({ email, language });
      useTypedEmail.setState({ email });
      onSent(email);
    });

  return (
    <>
      <Text tone="secondary">{t(reset ? 'account.code.resetIntro' : 'account.code.intro')}</Text>
      <EmailField {...form.field('email')} enterKeyHint="send" onSubmitEditing={submit} />
      <FormError problem={form.problem} />
      <Button pill label={t('account.code.send')} loading={form.isSubmitting} onPress={submit} />
    </>
  );
}
