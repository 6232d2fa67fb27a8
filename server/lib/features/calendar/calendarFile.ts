import { calendarTitle } from '@/lib/rules/calendar';
import { dayOf } from '@/lib/rules/clubTime';

import type { ClubReading } from '../../platform/context';
import { findBooking } from '../booking';
import { icalendarOf } from './icalendar';

export async function calendarFileOf(reading: ClubReading, { bookingId }: { bookingId: string }) {
  const { club, now } = reading;
  const { id, version, start, end, courtName, status } = await findBooking(reading, bookingId);
  const title = calendarTitle(courtName, club.name);
  const entry = { id, version, start, end, title, place: club.address, isCancelled: status !== 'confirmed' };
  return {
    fileName: `beach-volleyball-${dayOf(start, club.timeZone)}.ics`,
    content: icalendarOf([entry], now),
  };
}
