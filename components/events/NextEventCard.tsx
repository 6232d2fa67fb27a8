import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHead } from '@/components/ui/SectionHead';
import { useEvents } from '@/lib/hooks/useEvents';
import { useText } from '@/lib/i18n';

import { EventCard } from './EventCard';

/** The member's own next event, or else the club's. */
export function NextEventCard() {
  const { t } = useText();
  const query = useEvents('upcoming');
  return (
    <>
      <SectionHead
        title={t('events.next')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/events') }}
      />
      <QueryView query={query}>
        {(events) => {
          const coming = events.filter(({ status }) => status !== 'cancelled');
          const next = coming.find(({ myRegistration }) => myRegistration) ?? coming[0];
          return next ? (
            <EventCard event={next} />
          ) : (
            <Card>
              <FactRow icon="trophy-outline" text={t('events.empty.upcoming')} />
            </Card>
          );
        }}
      </QueryView>
    </>
  );
}
