import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Segments } from '@/components/ui/Segments';
import { Skeleton } from '@/components/ui/Skeleton';
import { type EventPeriod, useEvents } from '@/lib/hooks/useEvents';
import { useText } from '@/lib/i18n';

import { EventCard } from './EventCard';

const PERIODS = ['upcoming', 'past'] as const;

interface Props {
  header?: ReactNode;
  /** A card opens the event's form instead of its page. */
  editing?: boolean;
}

export function EventList({ header, editing }: Props) {
  const { t } = useText();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const events = useEvents(period);
  return (
    <PagedList
      query={events}
      keyOf={(event) => event.id}
      renderItem={(event) => (
        <EventCard
          event={event}
          onPress={editing ? () => router.push(`/admin/events/${event.id}`) : undefined}
        />
      )}
      header={
        <Column gap="md">
          {header}
          <Segments
            label={t('events.period')}
            options={PERIODS.map((value) => ({ value, label: t(`events.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        </Column>
      }
      skeleton={<Skeleton count={3} />}
      empty={
        <EmptyState
          icon="trophy-outline"
          title={t(`events.empty.${period}`)}
          message={t(`events.empty.${period}Message`)}
        />
      }
    />
  );
}
