import { daysTouched } from '@/lib/rules/clubTime';
import type { Block } from '@/types/blocks';
import type { Booking, TimeRange } from '@/types/bookings';

import type { ClubChange } from '../../platform/context';
import { announce } from '../../platform/transactions';

/** Past this many events, one refetch is cheaper for every phone. */
const EVENTS_MAX = 40;

type SlotChange = { subject: { booking: Booking } | { block: Block }; ranges: TimeRange[] };

function publishSlots(change: ClubChange, changed: SlotChange[]) {
  const events = changed.slice(0, EVENTS_MAX + 1).flatMap(({ subject, ranges }) => {
    const dates = new Set(ranges.flatMap((range) => daysTouched(range, change.club.timeZone)));
    return [...dates].map((date) => ({ type: 'slot.changed' as const, date, ...subject }));
  });
  const isBig = events.length > EVENTS_MAX;
  for (const event of isBig ? events.slice(0, 1) : events) change.publish(event);
  if (isBig) announce(change, ['grid', 'bookings']);
}

/** Tells the grid of each booking, on the day that it is on and on the day that it was on `before`. */
export function publishBookings(change: ClubChange, bookings: Booking[], before: Booking[] = []) {
  publishSlots(
    change,
    bookings.map((booking) => ({
      subject: { booking },
      ranges: [booking, ...before.filter(({ id }) => id === booking.id)],
    })),
  );
}

export function publishBlocks(change: ClubChange, blocks: Block[]) {
  publishSlots(
    change,
    blocks.map((block) => ({ subject: { block }, ranges: [block] })),
  );
}
