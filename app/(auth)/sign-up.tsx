import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { EmailField, LevelField, NameField, PasswordField } from '@/components/account/AccountFields';
import { LegalLinks } from '@/components/account/LegalLinks';
import { useOtherWayIn } from '@/components/account/useOtherWayIn';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { leaveSaved } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSignUp } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { useText } from '@/lib/i18n';
import { useJoinWish } from '@/store/useJoinWish';
import { useTypedEmail } from '@/store/useTypedEmail';
import { accountEndpoints } from '@/types/endpoints/account';
import { levelSchema } from '@/types/people';

export default function SignUpScreen() {
  const { t, language } = useText();
  const { wish } = useJoinWish();
  const signUp = useSignUp();
  const form = useForm(accountEndpoints.signUp.input, {
    displayName: '',
    email: useTypedEmail((typed) => typed.email),
    password: '',
    level: levelSchema.parse('beginner'),
  });
  const open = useOtherWayIn(form.values.email);
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const submit = () => form.submit((account) => signUp.mutateAsync({ ...account, language }));

  return (
    <Screen title={t('account.signUp')} backTo="/sign-in" unsaved={form.isDirty}>
      <Text tone="secondary">
        {wish ? t('account.signUpToJoin', { club: wish.clubName }) : t('account.signUpIntro')}
      </Text>
      <NameField
        {...form.field('displayName')}
        enterKeyHint="next"
        onSubmitEditing={() => email.current?.focus()}
      />
      <EmailField
        {...form.field('email')}
        ref={email}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField
        {...form.field('password')}
        ref={password}
        isNew
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <LevelField {...form.field('level')} />
      <FormError problem={form.problem} />
      <Button pill label={t('account.createAccount')} loading={form.isSubmitting} onPress={submit} />
      <LegalLinks />
      <Button
        pill
        variant="outline"
        label={t('account.haveAccount')}
        onPress={() => leaveSaved(() => open('/sign-in'))}
      />
    </Screen>
  );
}
