import { useState } from 'react';
import { View } from 'react-native';

import { openMember } from '@/components/people/openMember';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { quickAction } from '@/components/ui/quickAction';
import { SectionHead } from '@/components/ui/SectionHead';
import { useRemovePlayer } from '@/lib/hooks/useBookings';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { everyoneOn, lineUpProblem, placesLeft } from '@/lib/rules/openSessions';
import { edge, radius, themedStyles, useAccent } from '@/lib/theme';
import type { BookingDetail, SessionPlayer } from '@/types/bookings';
import { isFormerMember } from '@/types/constants';

import { Ring, Seat } from './Seat';

/** Everyone on a booking and its free places, drawn as a court from above. */
export function LineUp({ booking }: { booking: BookingDetail }) {
  const styles = useStyles();
  const { accentText } = useAccent();
  const { t, nameOf } = useText();
  const online = useOnline();
  const userId = useMe().user.id;
  const remove = useRemovePlayer();
  const [leaving, setLeaving] = useState<SessionPlayer | null>(null);
  const canChange = lineUpProblem(booking, useNow()) === null;
  const canRemove = canChange && booking.owner.id === userId;
  const showsFreePlaces = canChange && (booking.isOpenSession || everyoneOn(booking).includes(userId));
  const lines = { borderColor: edge(accentText) };

  const seatOf = (player: SessionPlayer, role?: string) => ({
    face: <Avatar person={player} size={48} />,
    name: nameOf(player),
    ...(!isFormerMember(player) && {
      detail: `${role ?? t(`common.levels.${player.level}`)} · ${player.rating}`,
      onPress: () => openMember(player.id),
    }),
  });

  function confirmRemoval(player: SessionPlayer) {
    setLeaving(null);
    quickAction(remove.mutateAsync({ bookingId: booking.id, userId: player.id }));
  }

  return (
    <Column gap="sm">
      <SectionHead title={t('booking.session.players')} />
      <View style={[styles.court, lines]}>
        <View style={[styles.net, lines]} />
        <Seat {...seatOf(booking.owner, t('booking.session.host'))} />
        {booking.players.map((player) => (
          <Seat
            key={player.id}
            {...seatOf(player)}
            corner={
              canRemove && (
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('booking.session.removeNamed', { name: nameOf(player) })}
                  disabled={!online}
                  onPress={() => setLeaving(player)}
                />
              )
            }
          />
        ))}
        {Array.from({ length: booking.guestCount }, (_, index) => (
          <Seat
            key={index}
            face={<Ring icon="person" />}
            name={booking.guests[index] ?? t('booking.guests.guest')}
            detail={booking.guests[index] && t('booking.guests.guest')}
          />
        ))}
        {Array.from({ length: showsFreePlaces ? placesLeft(booking) : 0 }, (_, index) => (
          <Seat
            key={index}
            isFree
            face={<Ring dashed icon="person-outline" />}
            name={t('booking.session.freePlace')}
          />
        ))}
      </View>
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
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  court: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 2,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  net: { position: 'absolute', top: 0, bottom: 0, left: '50%', marginLeft: -1, borderLeftWidth: 2 },
}));
