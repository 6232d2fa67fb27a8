import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { BookCourtPrompt } from '@/components/booking/BookCourtPrompt';
import { SessionCard } from '@/components/booking/SessionCard';
import { type SessionFilter, SessionFilters } from '@/components/booking/SessionFilters';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOpenSessions } from '@/lib/hooks/useBookings';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export default function OpenSessionsScreen() {
  const { t } = useText();
  const { of } = useLocalSearchParams<{ of?: string }>();
  const { level } = useMe().user;
  const [filter, setFilter] = useState<SessionFilter>({
    connections: of === 'connections',
    myLevel: false,
    days: [],
  });
  const { connections, myLevel, days } = filter;
  const query = useOpenSessions({
    connections,
    level: myLevel ? level : undefined,
    days: days.join() || undefined,
  });
  const isNarrowed = connections || myLevel || days.length > 0;
  return (
    <Screen title={t('booking.session.list')} backTo="/courts" scroll={false}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={(session) => <SessionCard key={session.id} session={session} />}
        header={<SessionFilters value={filter} onChange={setFilter} />}
        skeleton={<Skeleton count={3} />}
        empty={
          <BookCourtPrompt
            icon="people-outline"
            title={t(isNarrowed ? 'booking.session.noneLikeThat' : 'booking.session.none')}
            message={t('booking.session.noneMessage')}
          />
        }
      />
    </Screen>
  );
}
