import { router } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import { useOperator } from '@/lib/hooks/useDeparture';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

/** Asks a newcomer to prove their address, where the server can send them a code. */
export function AskToProve() {
  const { t } = useText();
  const { email, emailProven } = useMe().user;
  const sendsMail = useOperator().data?.sendsMail;
  if (emailProven || !sendsMail) return null;
  return (
    <Notice
      icon="mail-unread-outline"
      message={t('profile.email.ask', { email })}
      action={{ label: t('profile.email.askAction'), onPress: () => router.push('/settings/email') }}
    />
  );
}
