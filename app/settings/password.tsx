import { useLocalSearchParams } from 'expo-router';

import { PasswordField } from '@/components/account/AccountFields';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { goBack, isAppPath } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useSetPassword } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { accountEndpoints } from '@/types/account';

export default function PasswordScreen() {
  const { t } = useText();
  const { hasPassword } = useMe().user;
  const { dropped, next } = useLocalSearchParams();
  const setPassword = useSetPassword();
  const form = useForm(accountEndpoints.setPassword.input, { currentPassword: '', password: '' });
  const onward = isAppPath(next) ? next : '/settings';
  const save = () =>
    form.submit(async ({ currentPassword, password }) => {
      await setPassword.mutateAsync({ currentPassword: currentPassword || undefined, password });
      toast(t('profile.password.saved'));
      goBack(onward);
    });

  return (
    <Screen title={t(hasPassword ? 'profile.password.change' : 'profile.password.set')} backTo={onward}>
      {dropped && !hasPassword ? (
        <Notice icon="shield-checkmark" message={t('profile.password.dropped')} />
      ) : null}
      {hasPassword && (
        <PasswordField
          {...form.field('currentPassword')}
          label={t('profile.password.current')}
          hint={t('profile.password.currentHint')}
        />
      )}
      <PasswordField
        {...form.field('password')}
        isNew
        label={t('profile.password.new')}
        onSubmitEditing={save}
      />
      <FormError problem={form.problem} />
      <Button label={t('common.save')} loading={form.isSubmitting} onPress={save} />
      {dropped ? (
        <Button variant="outline" label={t('profile.password.skip')} onPress={() => goBack(onward)} />
      ) : (
        <Text variant="small" tone="muted" center>
          {t('profile.password.effect')}
        </Text>
      )}
    </Screen>
  );
}
