import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';

import { BookingBadge } from './BookingBadge';

const FACES_SHOWN = 4;

interface Props {
  booking: Booking;
  highlight?: 'accent' | 'partner';
  /** More facts, under the players. */
  children?: ReactNode;
  actions?: ReactNode;
  /** In place of opening the booking. */
  onPress?: () => void;
}

export function BookingCard({ booking, highlight, children, actions, onPress }: Props) {
  const { t, nameOf } = useText();
  const { span } = useClubTime();
  const myId = useMe().user.id;
  const people = [booking.owner, ...booking.players];
  const names = people.map((person) => (person.id === myId ? t('common.you') : nameOf(person)));
  if (booking.guestCount > 0) names.push(t('booking.guests.count', { count: booking.guestCount }));
  return (
    <Card
      title={span(booking.start, booking.end)}
      highlight={highlight}
      cancelled={booking.status === 'cancelled'}
      onPress={onPress ?? (() => router.push(`/booking/${booking.id}`))}
      actions={actions}
    >
      <Row spread>
        <View style={styles.court}>
          <FactRow
            icon="location-outline"
            text={
              booking.seriesId ? `${booking.courtName} · ${t('booking.series.weekly')}` : booking.courtName
            }
          />
        </View>
        <BookingBadge booking={booking} />
      </Row>
      {children}
      <Row>
        <Row gap="xs">
          {people.slice(0, FACES_SHOWN).map((person) => (
            <Avatar key={person.id} person={person} size={26} />
          ))}
        </Row>
        <Fill>
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {names.join(', ')}
          </Text>
        </Fill>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ court: { flexShrink: 1 } });
