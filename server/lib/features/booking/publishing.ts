import type { Booking } from '@/types/bookings';

import type { ClubChange } from '../../platform/context';
import { publishSlots } from '../courts';

/** Tells the grid of each booking, on the day that it is on and on the day that it was on `before`. */
export const publishBookings = (change: ClubChange, bookings: Booking[], before: Booking[] = []) =>
  publishSlots(
    change,
    bookings.map((booking) => ({
      subject: { booking },
      ranges: [booking, ...before.filter(({ id }) => id === booking.id)],
    })),
  );
