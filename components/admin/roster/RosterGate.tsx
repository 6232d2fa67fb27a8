import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useOperator } from '@/lib/hooks/useDeparture';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

/** Shows its children to an admin who can invite by mail, and tells any other what to do. */
export function RosterGate({ children }: { children: ReactNode }) {
  const { t } = useText();
  const { emailProven } = useMe().user;
  if (useOperator().data?.sendsMail === false) {
    const action = { label: t('admin.pages.links'), onPress: () => router.push('/invite-link') };
    return <Notice message={t('admin.roster.noMail')} action={action} />;
  }
  if (emailProven) return children;
  const action = { label: t('profile.email.title'), onPress: () => router.push('/settings/email') };
  return <Notice message={t('admin.roster.proveFirst')} action={action} />;
}
