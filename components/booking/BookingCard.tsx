import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Faces } from '@/components/people/Faces';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';

import { BookingBadge } from './BookingBadge';

interface Props {
  booking: Booking;
  highlight?: 'accent' | 'partner';
  /** More facts, above the players. */
  children?: ReactNode;
  actions?: ReactNode;
  /** In place of opening the booking. */
  onPress?: () => void;
}

export function BookingCard({ booking, highlight, children, actions, onPress }: Props) {
  const { t } = useText();
  const { span } = useClubTime();
  const facts = [
    booking.courtName,
    booking.seriesId && t('booking.series.weekly'),
    booking.guestCount > 0 && t('booking.guests.count', { count: booking.guestCount }),
  ];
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
          <FactRow icon="location-outline" text={facts.filter(Boolean).join(' · ')} />
        </View>
        <BookingBadge booking={booking} />
      </Row>
      {children}
      <Faces people={[booking.owner, ...booking.players]} />
    </Card>
  );
}

const styles = StyleSheet.create({ court: { flexShrink: 1 } });
