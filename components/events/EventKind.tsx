import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import type { EventSummary } from '@/types/events';

import { EventBadge } from './EventBadge';

const ICONS = { tournament: 'trophy', camp: 'sunny', training: 'barbell' } as const;

/** The line above an event's title: what it is, and where the member stands in it. */
export function EventKind({ event }: { event: EventSummary }) {
  const { t } = useText();
  const type = t(`events.types.${event.type}`);
  return (
    <Row spread wrap>
      <Row gap="xs" style={styles.kind}>
        <Icon name={ICONS[event.type]} size={16} tone="accent" />
        <Text variant="overline" tone="accent">
          {event.seriesId ? `${type} · ${t('events.weekly')}` : type}
        </Text>
      </Row>
      <EventBadge event={event} />
    </Row>
  );
}

/** The place in the admin's words, and the courts that the event holds. */
export function placeOf({ place, courtNames }: EventSummary) {
  return [place, courtNames.filter((name) => name !== place).join(', ')].filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({ kind: { maxWidth: '100%' } });
