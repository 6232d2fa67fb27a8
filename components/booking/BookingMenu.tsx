import { useState } from 'react';

import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { quickAction } from '@/components/ui/quickAction';
import { addToCalendar } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { nextWeeklyStart, wishFor } from '@/lib/rules/bookingWish';
import { lineUpProblem } from '@/lib/rules/openSessions';
import type { Booking } from '@/types/bookings';

import { BookSheet } from './BookSheet';
import { EditSessionSheet } from './EditSessionSheet';

/** What else a booking's own players can do with it. */
export function BookingMenu({ booking }: { booking: Booking }) {
  const { t } = useText();
  const time = useClubTime();
  const now = useNow();
  const online = useOnline();
  const isOwner = booking.owner.id === useMe().user.id;
  const [sheet, setSheet] = useState<'edit' | 'repeat' | null>(null);
  const close = () => setSheet(null);
  const isUpcoming = lineUpProblem(booking, now) === null;
  const start = nextWeeklyStart(booking.start, now, time.timeZone);

  return (
    <Column gap="sm">
      {isOwner && isUpcoming && (
        <MenuRow
          icon="people-outline"
          label={t(booking.isOpenSession ? 'booking.session.edit' : 'booking.session.open')}
          onPress={() => setSheet('edit')}
        />
      )}
      {isUpcoming && (
        <MenuRow
          icon="calendar-outline"
          label={t('booking.detail.addToCalendar')}
          disabled={!online}
          onPress={() => quickAction(addToCalendar(booking.id))}
        />
      )}
      <MenuRow
        icon="repeat"
        label={t('booking.detail.nextWeek')}
        detail={time.dateTime(start)}
        onPress={() => setSheet('repeat')}
      />
      {sheet === 'edit' && <EditSessionSheet booking={booking} onClose={close} />}
      {sheet === 'repeat' && <BookSheet wish={{ ...wishFor(booking), start }} onClose={close} />}
    </Column>
  );
}
