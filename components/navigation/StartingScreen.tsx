import { Button } from '@/components/ui/Button';
import { signOut, useAdmissionFailure } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

import { WaitingScreen } from './WaitingScreen';

/** Shown until the app knows who is signed in and in which club. */
export function StartingScreen() {
  const { t } = useText();
  const { error, retry } = useAdmissionFailure();
  return (
    <WaitingScreen problem={error?.problem} onRetry={retry}>
      <Button variant="plain" label={t('account.signOut')} onPress={signOut} />
    </WaitingScreen>
  );
}
