import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ClubTimeNote } from '@/components/ui/ClubTimeNote';
import { FactRow } from '@/components/ui/FactRow';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { daysTouched } from '@/lib/rules/clubTime';
import { radius, space, themedStyles, useAccent } from '@/lib/theme';
import type { ClubEvent } from '@/types/events';

import { EventKind, placeOf } from './EventKind';
import { ShareEventButton } from './ShareEventButton';

const FACES_SHOWN = 6;

/** What a member decides by: when, where, the places left and who is coming. */
export function EventHero({ event }: { event: ClubEvent }) {
  const styles = useStyles();
  const { t, nameOf } = useText();
  const time = useClubTime();
  const { accentText } = useAccent();
  const { start, end, capacity, registeredCount, waitlistedCount, teamSize } = event;
  const cancelled = event.status === 'cancelled';
  const isOneDay = daysTouched(event, time.timeZone).length === 1;
  const place = placeOf(event);
  const coming = event.registrations.slice(0, registeredCount).flatMap(({ players }) => players);
  const places = [
    t('events.placesTaken', { taken: registeredCount, capacity }),
    teamSize !== null && t('events.teamsOf', { size: teamSize }),
    waitlistedCount > 0 && t('events.waiting', { count: waitlistedCount }),
  ];

  return (
    <Card cancelled={cancelled}>
      <EventKind event={event} />
      <Text variant="title" typed role="heading" tone={cancelled ? 'muted' : 'text'}>
        {event.title}
      </Text>
      <Row gap="md" style={styles.part}>
        <View aria-hidden style={styles.leaf}>
          <Text variant="overline" tone="accent" center>
            {time.weekday(start)}
          </Text>
          <Text variant="figure" center tabular>
            {Number(time.dayOf(start).slice(8))}
          </Text>
        </View>
        <Fill>
          <Text variant="heading" typed tabular>
            {isOneDay ? time.timeRange(start, end) : time.dayTime(start)}
          </Text>
          <Text tone="secondary">
            {isOneDay ? time.day(start) : t('events.until', { when: time.dayTime(end) })}
          </Text>
        </Fill>
        <ShareEventButton event={event} />
      </Row>
      <ClubTimeNote at={start} />
      {place !== '' && <FactRow icon="location-outline" tone="text" text={place} />}
      {!cancelled && (
        <Column gap="sm" style={styles.part}>
          <View aria-hidden style={styles.track}>
            <View style={{ flex: registeredCount, backgroundColor: accentText }} />
            <View style={{ flex: capacity - registeredCount }} />
          </View>
          <Text variant="smallStrong">{places.filter(Boolean).join(' · ')}</Text>
          {coming.length > 0 && (
            <View
              accessible
              role="img"
              aria-label={coming.slice(0, FACES_SHOWN).map(nameOf).join(', ')}
              style={styles.faces}
            >
              {coming.slice(0, FACES_SHOWN).map((person) => (
                <Avatar key={person.id} person={person} />
              ))}
              {coming.length > FACES_SHOWN && (
                <Text variant="smallStrong" tone="secondary">
                  +{coming.length - FACES_SHOWN}
                </Text>
              )}
            </View>
          )}
        </Column>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  part: { marginTop: space.xs },
  leaf: { minWidth: 60, padding: space.xs, borderRadius: radius.input, backgroundColor: colors.page },
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  faces: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
