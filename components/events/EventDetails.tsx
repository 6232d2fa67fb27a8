import { PlaySection } from '@/components/play/PlaySection';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { List } from '@/components/ui/List';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { endedProblem, registrationProblem } from '@/lib/rules/events';
import type { ClubEvent } from '@/types/events';

import { EntryRow } from './EntryRow';
import { EventHero } from './EventHero';
import { AddToList, TakeOffList } from './ListControls';
import { OtherDates } from './OtherDates';

export function EventDetails({ event, onRefresh }: { event: ClubEvent; onRefresh: () => Promise<unknown> }) {
  const { t } = useText();
  const now = useNow();
  const mayManage = useClub().role === 'admin' && !endedProblem(event, now);
  return (
    <List
      items={event.registrations}
      keyOf={(entry) => entry.id}
      onRefresh={onRefresh}
      header={
        // Focusable, so that a keyboard can scroll a long description before anyone has registered.
        <Column gap="md" role="article" tabIndex={0}>
          {event.seriesId !== null && <OtherDates eventId={event.id} seriesId={event.seriesId} />}
          <EventHero event={event} />
          <Particulars event={event} />
          <PlaySection eventId={event.id} />
          <SectionHead title={t('events.registrations')} />
          {mayManage && event.format === 'individual' && <AddToList event={event} />}
        </Column>
      }
      empty={<Text tone="muted">{t('events.noRegistrations')}</Text>}
      renderItem={(entry, index) => (
        <Column gap="md">
          {index === event.registeredCount && <SectionHead title={t('events.waitlist')} />}
          <EntryRow
            entry={entry}
            position={index + 1 - (entry.status === 'waitlisted' ? event.registeredCount : 0)}
            control={mayManage && <TakeOffList key={entry.id} eventId={event.id} entry={entry} />}
          />
        </Column>
      )}
    />
  );
}

function Particulars({ event }: { event: ClubEvent }) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const closesEarly = !registrationProblem(event, useNow()) && event.registrationDeadline !== event.start;
  const team = event.myRegistration?.team;
  return (
    <>
      {team && (
        <FactRow icon="shirt-outline" tone="accent" text={t('events.playingFor', { team: team.name })} />
      )}
      {event.feeNote !== '' && <FactRow icon="cash-outline" text={event.feeNote} />}
      {closesEarly && (
        <FactRow
          icon="hourglass-outline"
          text={t('events.registerBy', { when: dayTime(event.registrationDeadline) })}
        />
      )}
      {event.description !== '' && <LinkedText tone="secondary" text={event.description} />}
    </>
  );
}
