import type { TimeRange } from '@/types/bookings';
import type { Court } from '@/types/courts';

import { type BookingSettings, durationProblem, lastBookableDay } from './booking';
import { dayOf } from './clubTime';
import { openRangesOf } from './courtHours';
import { minutesOf } from './ranges';
import { liesWithin, openRange } from './slots';

/** What decides whether a booking fits: the club's settings and, when a court changes, that court's. */
export interface Setup {
  club: BookingSettings;
  court?: Pick<Court, 'active' | 'hours'>;
}

type BookedTime = TimeRange & { byAdmin: boolean };

/** Each rule that a booking breaks, with the values that it breaks it by. */
function causesOf({ club, court }: Setup, range: BookedTime, now: Date) {
  const day = dayOf(range.start, club.timeZone);
  const clubOpen = openRange(club, day);
  const open = court ? openRangesOf(club, court, day) : [clubOpen ?? []].flat();
  const opening = clubOpen?.start ?? range.start;
  const offSlot = minutesOf({ start: opening, end: range.start }) % club.slotMinutes;
  return [
    !liesWithin(range, open) && { open },
    offSlot !== 0 && { offSlot },
    durationProblem(club, minutesOf(range)),
    !range.byAdmin && day > lastBookableDay(club, now) && { ahead: club.bookAheadDays },
  ].flatMap((cause) => (cause ? JSON.stringify(cause) : []));
}

/** Whether a change gives a booking a new cause not to fit. One that was kept for the same cause stays kept. */
export function stopsFitting(before: Setup, after: Setup, range: BookedTime, now: Date) {
  const causes = causesOf(after, range, now);
  const earlier = causes.length > 0 ? causesOf(before, range, now) : [];
  return causes.some((cause) => !earlier.includes(cause));
}
