import type { Booking } from '@/types/bookings';
import type { Availability } from '@/types/courts';
import type { SlotChanged } from '@/types/slotEvents';

import { dayRange } from './clubTime';
import { overlaps } from './ranges';

type Versioned = Pick<Booking, 'id' | 'version'>;

export const isConfirmed = ({ status }: Pick<Booking, 'status'>) => status === 'confirmed';

function withNewest<Item extends Versioned>(items: Item[], changed: Item | undefined) {
  if (!changed) return items;
  const known = items.find(({ id }) => id === changed.id);
  if (!known) return [...items, changed];
  return known.version < changed.version ? items.map((item) => (item === known ? changed : item)) : items;
}

/**
 * A day after a change, in whatever order and however often changes arrive.
 * Cancelled entries stay, so that an older copy cannot bring them back.
 */
export function withSlotChange(day: Availability, change: Pick<SlotChanged, 'booking' | 'block'>) {
  const bookings = withNewest(day.bookings, change.booking);
  const blocks = withNewest(day.blocks, change.block);
  return bookings === day.bookings && blocks === day.blocks ? day : { ...day, bookings, blocks };
}

/** A patched day without what was cancelled, or has moved to another day. */
export function standingOn(day: Availability): Availability {
  const whole = dayRange(day.date, day.timeZone);
  return {
    ...day,
    bookings: day.bookings.filter((booking) => isConfirmed(booking) && overlaps(booking, whole)),
    blocks: day.blocks.filter(isConfirmed),
  };
}
