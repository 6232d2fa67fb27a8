import { useOpenSessions } from '@/lib/hooks/useBookings';
import { useText } from '@/lib/i18n';

import { SessionsSection } from './SessionsSection';

export function MemberSessions({ userId }: { userId: string }) {
  const { t } = useText();
  const { items } = useOpenSessions({ userId, limit: 5 });
  return <SessionsSection title={t('booking.session.list')} sessions={items} />;
}
