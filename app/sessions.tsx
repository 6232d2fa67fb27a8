import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { BookCourtPrompt } from '@/components/booking/BookCourtPrompt';
import { SessionCard } from '@/components/booking/SessionCard';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOpenSessions } from '@/lib/hooks/useOpenSessions';
import { useText } from '@/lib/i18n';

export default function OpenSessionsScreen() {
  const { t } = useText();
  const { of } = useLocalSearchParams<{ of?: string }>();
  const [connections, setConnections] = useState(of === 'connections');
  const query = useOpenSessions({ connections });
  const options = [
    { value: false, label: t('booking.session.all') },
    { value: true, label: t('booking.session.withConnections') },
  ];
  return (
    <Screen title={t('booking.session.list')} backTo="/courts" scroll={false}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={(session) => <SessionCard session={session} />}
        header={
          <Segments
            label={t('schedule.view')}
            options={options}
            value={connections}
            onChange={setConnections}
          />
        }
        skeleton={<Skeleton count={3} />}
        empty={
          <BookCourtPrompt
            icon="people-outline"
            title={t('booking.session.none')}
            message={t('booking.session.noneMessage')}
          />
        }
      />
    </Screen>
  );
}
