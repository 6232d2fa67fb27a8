import { openPlayer } from '@/components/ranking/openPlayer';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { PersonRow } from '@/components/ui/PersonRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { registrationProblem } from '@/lib/rules/events';
import type { ClubEvent, EventEntry } from '@/types/events';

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
          <Entry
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
    <Column gap="md">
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

function Entry({ entry: { team, players }, position }: { entry: EventEntry; position: number }) {
  const { t, nameOf } = useText();
  const viewerId = useMe().user.id;
  const [player] = players;
  const place = (
    <Text variant="smallStrong" tone="muted" tabular>
      {position}
    </Text>
  );

  if (player && players.length === 1) {
    return (
      <PersonRow
        person={player}
        detail={team?.name}
        leading={place}
        trailing={player.id === viewerId && <Badge label={t('common.you')} />}
        onPress={openPlayer(player, viewerId)}
      />
    );
  }
  return (
    <Card highlight={players.some(({ id }) => id === viewerId) ? 'accent' : undefined}>
      <Row gap="md">
        {place}
        <Fill>
          {team && <Text variant="cardTitle">{team.name}</Text>}
          <Text variant="small" tone="secondary">
            {players.map(nameOf).join(', ')}
          </Text>
        </Fill>
        <Row gap="xs">
          {players.slice(0, 2).map((person) => (
            <Avatar key={person.id} person={person} size={32} />
          ))}
        </Row>
      </Row>
    </Card>
  );
}
