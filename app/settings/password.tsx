import { useLocalSearchParams } from 'expo-router';

import { PasswordForm } from '@/components/settings/PasswordForm';
import { Button } from '@/components/ui/Button';
import { goBack, isAppPath } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export default function PasswordScreen() {
  const { t } = useText();
  const { hasPassword } = useMe().user;
  // A code sign-in leads here `because` the password was forgotten, or was dropped by that sign-in.
  const { because, next } = useLocalSearchParams();
  const onward = isAppPath(next) ? next : '/settings';

  return (
    <Screen
      title={t(hasPassword && !because ? 'profile.password.change' : 'profile.password.set')}
      backTo={onward}
    >
      {because === 'dropped' && !hasPassword && (
        <Notice icon="shield-checkmark" message={t('profile.password.dropped')} />
      )}
      <PasswordForm isProven={Boolean(because)} onSaved={() => goBack(onward)} />
      {because ? (
        <Button
          variant="outline"
          label={t(hasPassword ? 'profile.password.keep' : 'profile.password.codesOnly')}
          onPress={() => goBack(onward)}
        />
      ) : null}
    </Screen>
  );
}
