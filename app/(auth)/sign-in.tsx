import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { EmailField, PasswordField } from '@/components/account/AccountFields';
import { AuthFrame, OrDivider } from '@/components/account/AuthFrame';
import { LanguageChips } from '@/components/account/LanguageChips';
import { useOtherWayIn } from '@/components/account/useOtherWayIn';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Notice } from '@/components/ui/Notice';
import { useSignIn } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { useText } from '@/lib/i18n';
import { useSession } from '@/store/useSession';
import { accountEndpoints } from '@/types/account';

export default function SignInScreen() {
  const { t } = useText();
  const { next } = useLocalSearchParams();
  const wasRevoked = useSession((session) => session.wasRevoked);
  const signIn = useSignIn();
  const form = useForm(accountEndpoints.signIn.input, { email: '', password: '' });
  const open = useOtherWayIn(form.values.email);
  const password = useRef<TextInput>(null);
  const submit = () => form.submit(signIn.mutateAsync);

  return (
    <AuthFrame title={t('account.signIn')}>
      {wasRevoked && <Notice message={t('account.signInEnded')} />}
      {next === '/delete-account' && <Notice message={t('account.signInToDelete')} />}
      <EmailField
        {...form.field('email')}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField {...form.field('password')} ref={password} enterKeyHint="go" onSubmitEditing={submit} />
      <FormError problem={form.problem} />
      <Button pill label={t('account.signIn')} loading={form.isSubmitting} onPress={submit} />
      <OrDivider />
      <Button
        pill
        variant="outline"
        icon="mail-outline"
        label={t('account.useCode')}
        onPress={() => open('/code')}
      />
      <Button
        pill
        variant="outline"
        icon="person-add-outline"
        label={t('account.signUp')}
        onPress={() => open('/sign-up')}
      />
      <View style={styles.languages}>
        <LanguageChips hideLabel />
      </View>
    </AuthFrame>
  );
}

const styles = StyleSheet.create({ languages: { alignSelf: 'center', maxWidth: '100%' } });
