import { daysTouched } from '@/lib/rules/clubTime';
import type { Block } from '@/types/blocks';
import type { Booking, TimeRange } from '@/types/bookings';

import type { ClubChange } from '../../platform/context';
import { announce } from '../../platform/transactions';

/** Past this many events, one refetch is cheaper for every phone. */
export const SLOT_EVENTS_MAX = 40;

/** A booking or a block as it now stands, and the times whose days it has changed. */
type SlotChange = { subject: { booking: Booking } | { block: Block }; ranges: TimeRange[] };

export function publishSlots(change: ClubChange, changed: SlotChange[]) {
  const events = changed.slice(0, SLOT_EVENTS_MAX + 1).flatMap(({ subject, ranges }) => {
    const dates = new Set(ranges.flatMap((range) => daysTouched(range, change.club.timeZone)));
    return [...dates].map((date) => ({ type: 'slot.changed' as const, date, ...subject }));
  });
  const isBig = events.length > SLOT_EVENTS_MAX;
  for (const event of isBig ? events.slice(0, 1) : events) change.publish(event);
  if (isBig) announce(change, ['grid', 'bookings']);
}
