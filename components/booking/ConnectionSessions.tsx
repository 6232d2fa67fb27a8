import { router } from 'expo-router';

import { useOpenSessions } from '@/lib/hooks/useBookings';
import { useText } from '@/lib/i18n';

import { SessionsSection } from './SessionsSection';

export function ConnectionSessions() {
  const { t } = useText();
  const { items } = useOpenSessions({ connections: true, limit: 2 });
  const seeAll = () => router.push({ pathname: '/sessions', params: { of: 'connections' } });
  return (
    <SessionsSection
      title={t('booking.session.ofConnections')}
      sessions={items}
      action={{ label: t('common.seeAll'), onPress: seeAll }}
    />
  );
}
