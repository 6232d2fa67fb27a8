import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { EventSummary } from '@/types/events';

import { EventBadge } from './EventBadge';

const ICONS = { tournament: 'trophy', camp: 'sunny', training: 'barbell' } as const;

interface Props {
  event: EventSummary;
  /** The top of the event's own page: it leads nowhere, and its title is larger. */
  expanded?: boolean;
  onPress?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function EventCard({ event, expanded, onPress, actions, children }: Props) {
  const { t } = useText();
  const { span } = useClubTime();
  const cancelled = event.status === 'cancelled';
  const open = onPress ?? (() => router.push(`/event/${event.id}`));
  const format =
    event.teamSize === null ? t('events.formats.individual') : t('events.teamsOf', { size: event.teamSize });

  return (
    <Card cancelled={cancelled} onPress={expanded ? undefined : open} actions={actions}>
      <Row spread wrap>
        <Row gap="xs">
          <Icon name={ICONS[event.type]} size={16} tone="accent" />
          <Text variant="overline" tone="accent">
            {t(`events.types.${event.type}`)}
          </Text>
        </Row>
        <EventBadge event={event} />
      </Row>
      <Text
        variant={expanded ? 'title' : 'heading'}
        tone={cancelled ? 'muted' : 'text'}
        numberOfLines={expanded ? undefined : 3}
      >
        {event.title}
      </Text>
      <FactRow icon="calendar-outline" text={span(event.start, event.end)} />
      {event.place !== '' && (
        <FactRow icon="location-outline" text={event.place} numberOfLines={expanded ? undefined : 1} />
      )}
      <FactRow icon={event.teamSize === null ? 'person-outline' : 'people-outline'} text={format} />
      {children}
    </Card>
  );
}
