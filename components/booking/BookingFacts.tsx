import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Layout';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { cancelProblem } from '@/lib/rules/booking';
import { minutesOf } from '@/lib/rules/ranges';
import type { Booking } from '@/types/bookings';

import { CancelDeadline } from './CancelDeadline';

export function BookingFacts({ booking }: { booking: Booking }) {
  const { t } = useText();
  const { duration } = useClubTime();
  const asOwner = { userId: useMe().user.id, role: 'member' } as const;
  const mayCancel = cancelProblem(useClub(), booking, asOwner, useNow()) === null;
  const kind = [
    duration(minutesOf(booking)),
    booking.isOpenSession && t('booking.book.openSession'),
    booking.seriesId && t('booking.series.weekly'),
  ];
  return (
    <Column gap="sm">
      <FactRow icon="hourglass-outline" text={kind.filter(Boolean).join(' · ')} />
      {booking.level && (
        <FactRow
          icon="stats-chart-outline"
          text={t('booking.session.forLevel', { level: t(`common.levels.${booking.level}`) })}
        />
      )}
      {booking.note ? <FactRow icon="chatbubble-outline" tone="text" text={booking.note} /> : null}
      {mayCancel && <CancelDeadline start={booking.start} />}
    </Column>
  );
}
