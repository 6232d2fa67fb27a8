import { useClubTime } from '@/lib/hooks/useClubTime';
import { useWeekSchedule } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';
import { clashOf } from '@/lib/rules/bookingWish';
import type { TimeRange } from '@/types/bookings';
import type { ScheduleEntry } from '@/types/schedule';

/** The warning that the member already plays at that time, if they do. `aboutId` is the plan that the time is for. */
export function useClash(range: TimeRange, aboutId?: string) {
  const { t } = useText();
  const time = useClubTime();
  const clash = clashOf(useWeekSchedule(time.dayOf(range.start)), range, aboutId);

  function nameOf(entry: ScheduleEntry) {
    if (entry.kind === 'booking') return entry.booking.courtName;
    return entry.kind === 'registration' ? entry.event.title : t(`schedule.${entry.format}`);
  }

  return clash && t('booking.book.clash', { what: nameOf(clash), time: time.time(clash.start) });
}
