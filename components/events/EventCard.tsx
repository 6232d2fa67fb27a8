import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { EventSummary } from '@/types/events';

import { EventKind, placeOf } from './EventKind';

interface Props {
  event: EventSummary;
  onPress?: () => void;
  actions?: ReactNode;
}

export function EventCard({ event, onPress = () => router.push(`/event/${event.id}`), actions }: Props) {
  const { t } = useText();
  const { span } = useClubTime();
  const cancelled = event.status === 'cancelled';
  const place = placeOf(event);

  return (
    <Card cancelled={cancelled} onPress={onPress} actions={actions}>
      <EventKind event={event} />
      <Text variant="heading" typed tone={cancelled ? 'muted' : 'text'} numberOfLines={3}>
        {event.title}
      </Text>
      <FactRow icon="calendar-outline" text={span(event.start, event.end)} />
      {place !== '' && <FactRow icon="location-outline" text={place} numberOfLines={1} />}
      {event.teamSize !== null && (
        <FactRow icon="people-outline" text={t('events.teamsOf', { size: event.teamSize })} />
      )}
    </Card>
  );
}
