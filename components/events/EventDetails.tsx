import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { registrationProblem } from '@/lib/rules/events';
import type { ClubEvent } from '@/types/events';

import { EntryRow } from './EntryRow';
import { EventCard } from './EventCard';

export function EventDetails({ event, onRefresh }: { event: ClubEvent; onRefresh: () => Promise<unknown> }) {
  const { t } = useText();
  return (
    <List
      items={event.registrations}
      keyOf={(entry) => entry.id}
      onRefresh={onRefresh}
      header={<Overview event={event} />}
      empty={<Text tone="muted">{t('events.noRegistrations')}</Text>}
      renderItem={(entry, index) => (
        <Column gap="md">
          {index === event.registeredCount && <SectionHead title={t('events.waitlist')} />}
          <EntryRow
            entry={entry}
            position={index + 1 - (entry.status === 'waitlisted' ? event.registeredCount : 0)}
          />
        </Column>
      )}
    />
  );
}

function Overview({ event }: { event: ClubEvent }) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const isOpen = !registrationProblem(event, useNow());
  const taken = t('events.placesTaken', { taken: event.registeredCount, capacity: event.capacity });
  const waiting = event.waitlistedCount > 0 && t('events.waiting', { count: event.waitlistedCount });
  const team = event.myRegistration?.team;

  return (
    // Focusable, so that a keyboard can scroll a long description before anyone has registered.
    <Column gap="md" role="article" tabIndex={0}>
      <EventCard event={event} expanded>
        <FactRow icon="ticket-outline" text={[taken, waiting].filter(Boolean).join(' · ')} />
        {event.feeNote !== '' && <FactRow icon="cash-outline" text={event.feeNote} />}
        {isOpen && (
          <FactRow
            icon="hourglass-outline"
            text={t('events.registerBy', { when: dayTime(event.registrationDeadline) })}
          />
        )}
        {team && (
          <FactRow icon="shirt-outline" tone="accent" text={t('events.playingFor', { team: team.name })} />
        )}
      </EventCard>
      {event.description !== '' && (
        <Text tone="secondary" selectable>
          {event.description}
        </Text>
      )}
      <SectionHead title={t('events.registrations')} />
    </Column>
  );
}
