import { Notice } from '@/components/ui/Notice';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useWeekSchedule } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';
import { DAILY_LIMIT, isPastCutoff } from '@/lib/rules/booking';
import { type BookingPurpose, clashOf } from '@/lib/rules/bookingWish';
import type { CourtTime } from '@/types/bookings';
import type { ScheduleEntry } from '@/types/schedule';

import { CancelDeadline } from './CancelDeadline';

interface Props {
  wanted: CourtTime;
  purpose: BookingPurpose;
  isLastOfDay: boolean;
}

/** What a member should know before booking: a clash with their own play, the daily limit and the cutoff. */
export function BookingTerms({ wanted, purpose, isLastOfDay }: Props) {
  const { t } = useText();
  const time = useClubTime();
  const club = useClub();
  const now = useNow();
  const clash = clashOf(useWeekSchedule(time.dayOf(wanted.start)), wanted, purpose);

  function nameOf(entry: ScheduleEntry) {
    if (entry.kind === 'booking') return entry.booking.courtName;
    return entry.kind === 'registration' ? entry.event.title : t(`schedule.${entry.format}`);
  }

  return (
    <>
      {clash && (
        <Notice
          icon="warning"
          message={t('booking.book.clash', { what: nameOf(clash), time: time.time(clash.start) })}
        />
      )}
      {isLastOfDay && <Notice tone="muted" message={t('booking.book.lastOfDay', { max: DAILY_LIMIT })} />}
      {isPastCutoff(club, wanted.start, now) ? (
        <Notice icon="warning" message={t('booking.book.cannotCancel', { hours: club.cancelCutoffHours })} />
      ) : (
        <CancelDeadline start={wanted.start} />
      )}
    </>
  );
}
