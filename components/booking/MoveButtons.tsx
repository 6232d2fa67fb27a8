import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { openTab } from '@/components/ui/navigation';
import { toastProblem } from '@/components/ui/Toast';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { moveProblem } from '@/lib/rules/booking';
import { wishFor } from '@/lib/rules/bookingWish';
import { hasPassed } from '@/lib/rules/ranges';
import type { Booking } from '@/types/bookings';

import { MoveSheet } from './MoveSheet';

/** Move leads to the grid, where the next free slot that is tapped is the new time. */
export function MoveButtons({ booking }: { booking: Booking }) {
  const { t } = useText();
  const { dayOf, time } = useClubTime();
  const club = useClub();
  const now = useNow();
  const online = useOnline();
  const [isResizing, setResizing] = useState(false);
  const close = () => setResizing(false);

  function move() {
    const problem = moveProblem(club, booking, null, now);
    if (problem) return toastProblem(problem);
    openTab({
      pathname: '/courts',
      params: { date: dayOf(booking.start), time: time(booking.start), moveId: booking.id },
    });
  }

  return (
    <>
      <Row equal>
        {!hasPassed(booking.start, now) && (
          <Button
            compact
            variant="outline"
            icon="swap-horizontal"
            label={t('booking.move.confirm')}
            disabled={!online}
            onPress={move}
          />
        )}
        {club.maxSlots > club.minSlots && (
          <Button
            compact
            variant="outline"
            icon="hourglass-outline"
            label={t('booking.book.duration')}
            accessibilityLabel={t('booking.move.length')}
            disabled={!online}
            onPress={() => setResizing(true)}
          />
        )}
      </Row>
      {isResizing && (
        <MoveSheet
          bookingId={booking.id}
          wish={wishFor(booking)}
          onLeave={(href) => {
            close();
            router.push(href);
          }}
          onClose={close}
        />
      )}
    </>
  );
}
