import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openMember } from '@/components/people/openMember';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { quickAction } from '@/components/ui/quickAction';
import { Text } from '@/components/ui/Text';
import { useRemovePlayer } from '@/lib/hooks/useBookings';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { lineUpProblem, placesLeft } from '@/lib/rules/openSessions';
import { colors, radius } from '@/lib/theme';
import type { BookingDetail, SessionPlayer } from '@/types/bookings';
import { isFormerMember } from '@/types/people';

export function LineUp({ booking }: { booking: BookingDetail }) {
  const { t, nameOf } = useText();
  const online = useOnline();
  const remove = useRemovePlayer();
  const [leaving, setLeaving] = useState<SessionPlayer | null>(null);
  const canChange = lineUpProblem(booking, useNow()) === null;
  const isOwner = booking.owner.id === useMe().user.id;
  const freePlaces = canChange && booking.isOpenSession ? placesLeft(booking) : 0;

  const profileOf = (player: SessionPlayer) =>
    !isFormerMember(player) && {
      detail: `${t(`common.levels.${player.level}`)} · ${player.rating}`,
      onPress: () => openMember(player.id),
    };

  function confirmRemoval({ id: userId }: SessionPlayer) {
    setLeaving(null);
    quickAction(remove.mutateAsync({ bookingId: booking.id, userId }));
  }

  return (
    <Card title={t('booking.session.players')}>
      <PersonRow
        plain
        person={booking.owner}
        {...profileOf(booking.owner)}
        trailing={<Badge label={t('booking.session.host')} />}
      />
      {booking.players.map((player) => (
        <PersonRow
          key={player.id}
          plain
          person={player}
          {...profileOf(player)}
          trailing={
            isOwner &&
            canChange && (
              <IconButton
                icon="person-remove-outline"
                tone="muted"
                label={t('booking.session.removeNamed', { name: nameOf(player) })}
                disabled={!online}
                onPress={() => setLeaving(player)}
              />
            )
          }
        />
      ))}
      {Array.from({ length: freePlaces }, (_, index) => (
        <Row key={index} gap="md" style={styles.place}>
          <View style={styles.ring} />
          <Text tone="muted">{t('booking.session.freePlace')}</Text>
        </Row>
      ))}
      {leaving && (
        <ConfirmDialog
          visible
          danger
          title={t('booking.session.removeTitle', { name: nameOf(leaving) })}
          message={t('booking.session.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => confirmRemoval(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: 40 },
  ring: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputEdge,
  },
});
