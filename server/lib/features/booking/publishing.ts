import { daysTouched } from '@/lib/rules/clubTime';
import { everyoneOn } from '@/lib/rules/openSessions';
import type { Block } from '@/types/blocks';
import type { Booking } from '@/types/bookings';

import type { ClubChange } from '../../platform/context';
import { announce } from '../../platform/transactions';

/** Past this many events, one refetch is cheaper for every phone. */
const EVENTS_MAX = 40;

function publishSlots(change: ClubChange, changed: ({ booking: Booking } | { block: Block })[]) {
  const events = changed.slice(0, EVENTS_MAX + 1).flatMap((subject) =>
    daysTouched('booking' in subject ? subject.booking : subject.block, change.club.timeZone).map((date) => ({
      type: 'slot.changed' as const,
      date,
      ...subject,
    })),
  );
  const isBig = events.length > EVENTS_MAX;
  for (const event of isBig ? events.slice(0, 1) : events) change.publish(event);
  if (isBig) announce(change, ['grid', 'bookings']);
}

/** Tells the grid, and everyone who is on these bookings or was `before`. */
export function publishBookings(change: ClubChange, bookings: Booking[], before: Booking[] = []) {
  publishSlots(
    change,
    bookings.map((booking) => ({ booking })),
  );
  announce(change, ['bookings'], [...new Set([...bookings, ...before].flatMap(everyoneOn))]);
}

export function publishBlocks(change: ClubChange, blocks: Block[]) {
  publishSlots(
    change,
    blocks.map((block) => ({ block })),
  );
}
