import { router } from 'expo-router';
import { useState } from 'react';

import { AddToCalendarRow } from '@/components/calendar/AddToCalendarRow';
import { MenuRow, MenuGroup } from '@/components/ui/MenuRow';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useSeriesAhead, useStopBeingRegular } from '@/lib/hooks/useBookingSeries';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { mayChange } from '@/lib/rules/booking';
import { everyoneOn, lineUpProblem } from '@/lib/rules/openSessions';
import type { BookingDetail } from '@/types/bookings';

import { EditSessionSheet } from './EditSessionSheet';
import { SameAgainRow } from './SameAgainRow';

function SeriesRow({ bookingId }: { bookingId: string }) {
  const { t } = useText();
  useSeriesAhead(bookingId);
  return (
    <MenuRow
      icon="repeat"
      label={t('booking.series.title')}
      detail={t('booking.series.rowHint')}
      onPress={() => router.navigate(`/booking/series/${bookingId}`)}
    />
  );
}

/** What else the member can do with a booking. */
export function BookingMenu({ booking }: { booking: BookingDetail }) {
  const { t } = useText();
  const online = useOnline();
  const userId = useMe().user.id;
  const { role } = useClub();
  const stopBeingRegular = useStopBeingRegular();
  const [isEditing, setEditing] = useState(false);
  const isUpcoming = lineUpProblem(booking, useNow()) === null;
  const isOnIt = everyoneOn(booking).includes(userId);
  const isInCharge = mayChange(booking, { userId, role });
  const runsSeries = isInCharge && booking.seriesId !== null;
  const mayEdit = isInCharge && isUpcoming;
  const mayRepeat = isOnIt && !booking.seriesId;
  const isInPlans = isOnIt && isUpcoming;
  if (!mayEdit && !runsSeries && !mayRepeat && !booking.isRegular && !isInPlans) return null;

  return (
    <MenuGroup>
      {mayEdit && (
        <MenuRow
          icon="people-outline"
          label={t(booking.isOpenSession ? 'booking.session.edit' : 'booking.session.open')}
          onPress={() => setEditing(true)}
        />
      )}
      {runsSeries && <SeriesRow bookingId={booking.id} />}
      {mayRepeat && <SameAgainRow booking={booking} />}
      {booking.isRegular && (
        <MenuRow
          icon="notifications-off-outline"
          label={t('booking.series.stopAsking')}
          disabled={!online}
          onPress={() =>
            quickAction(stopBeingRegular.mutateAsync({ bookingId: booking.id }), () =>
              toast(t('booking.series.stoppedAsking')),
            )
          }
        />
      )}
      {isInPlans && <AddToCalendarRow booking={booking} />}
      {isEditing && <EditSessionSheet booking={booking} onClose={() => setEditing(false)} />}
    </MenuGroup>
  );
}
