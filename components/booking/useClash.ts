import { useClubTime } from '@/lib/hooks/useClubTime';
import { useSchedule, useWeekSchedule } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';
import { clashOf } from '@/lib/rules/bookingWish';
import type { TimeRange } from '@/types/bookings';
import type { ScheduleEntry } from '@/types/schedule';

/** The warning that the member already plays at that time, if they do. `aboutId` is the plan that the time is for. */
export function useClash(range: TimeRange, aboutId?: string) {
  const { t } = useText();
  const time = useClubTime();
  // The first of these is always loaded, so a quick tap is warned too. The second reaches any date.
  const plans = [...useSchedule('upcoming').items, ...useWeekSchedule(time.dayOf(range.start))];
  const clash = clashOf(plans, range, aboutId);

  function nameOf(entry: ScheduleEntry) {
    if (entry.kind === 'booking') return entry.booking.courtName;
    return entry.kind === 'registration' ? entry.event.title : t(`schedule.${entry.format}`);
  }

  return clash && t('booking.book.clash', { what: nameOf(clash), time: time.time(clash.start) });
}
