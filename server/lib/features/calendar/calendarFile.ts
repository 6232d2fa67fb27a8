import { createEvent } from 'ics';

import { dayOf } from '@/lib/rules/clubTime';

import type { ClubReading } from '../../platform/context';
import { findBooking } from '../booking';

export async function calendarFileOf(reading: ClubReading, { bookingId }: { bookingId: string }) {
  const { club } = reading;
  const booking = await findBooking(reading, bookingId);
  const { error, value } = createEvent({
    productId: 'beach-volleyball-club',
    // With these two, importing the file again updates the entry.
    uid: booking.id,
    sequence: booking.version,
    status: booking.status === 'confirmed' ? 'CONFIRMED' : 'CANCELLED',
    start: Date.parse(booking.start),
    end: Date.parse(booking.end),
    title: `${booking.courtName} · ${club.name}`,
    // The library escapes line feeds, but not a lone carriage return.
    location: club.address.replace(/\r\n?/g, '\n'),
  });
  if (!value) throw error;
  return { fileName: `beach-volleyball-${dayOf(booking.start, club.timeZone)}.ics`, content: value };
}
