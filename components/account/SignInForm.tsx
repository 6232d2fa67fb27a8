import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Notice } from '@/components/ui/Notice';
import { useSignIn } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { useText } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useSession } from '@/store/useSession';
import { accountEndpoints } from '@/types/endpoints/account';

import { EmailField, PasswordField } from './AccountFields';
import { AuthFrame, OrDivider } from './AuthFrame';
import { LanguageChips } from './LanguageChips';
import { useOtherWayIn } from './useOtherWayIn';

export function SignInForm() {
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
      <Button
        compact
        variant="plain"
        label={t('account.forgotPassword')}
        onPress={() => open('/code', { reset: '1' })}
        style={styles.forgot}
      />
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

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -space.sm, paddingHorizontal: 0 },
  languages: { alignSelf: 'center', maxWidth: '100%' },
});
