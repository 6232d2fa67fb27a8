import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { EmailField, PasswordField } from '@/components/account/AccountFields';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useSetPassword } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { themedStyles } from '@/lib/theme';
import { accountEndpoints } from '@/types/endpoints/account';

interface Props {
  /** The member has just signed in by code, which for a while stands in for the current password. */
  isProven: boolean;
  onSaved: () => void;
}

export function PasswordForm({ isProven, onSaved }: Props) {
  const { t } = useText();
  const { email, hasPassword } = useMe().user;
  const styles = useStyles();
  const setPassword = useSetPassword();
  const form = useForm(accountEndpoints.setPassword.input, { currentPassword: '', password: '' });
  const newPassword = useRef<TextInput>(null);
  const [isProofStale, setProofStale] = useState(false);
  if (form.problems.currentPassword && !isProofStale) setProofStale(true);
  const asksCurrent = hasPassword && (!isProven || isProofStale);

  const save = () =>
    form.submit(async ({ currentPassword, password }) => {
      await setPassword.mutateAsync({ currentPassword: currentPassword || undefined, password });
      toast(t('profile.password.saved'));
      onSaved();
    });

  return (
    <>
      {/* Tells a password manager whose password this is. */}
      <EmailField value={email} onChange={() => {}} readOnly style={styles.fixed} />
      {asksCurrent && (
        <PasswordField
          {...form.field('currentPassword')}
          label={t('profile.password.current')}
          hint={t('profile.password.currentHint')}
          enterKeyHint="next"
          onSubmitEditing={() => newPassword.current?.focus()}
        />
      )}
      <PasswordField
        {...form.field('password')}
        ref={newPassword}
        isNew
        label={t('profile.password.new')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <SaveFooter label={t('common.save')} form={form} onPress={save} />
      <Text variant="small" tone="muted" center>
        {t('profile.password.effect')}
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fixed: { color: colors.muted, backgroundColor: colors.page },
}));
