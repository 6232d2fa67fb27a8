import { call } from '@/lib/client/call';
import { serverOrigin } from '@/lib/client/serverOrigin';
import { addToCalendar } from '@/lib/device/calendar';
import { calendarTitle } from '@/lib/rules/calendar';
import type { Booking } from '@/types/bookings';
import type { Club } from '@/types/clubs';
import { bookingEndpoints } from '@/types/endpoints/bookings';
import { calendarEndpoints } from '@/types/endpoints/calendar';

import { useRead, useWrite } from './useEndpoint';

export const useCalendarFeed = () => useRead(calendarEndpoints.mine, {});
/** A server that does not know its public address gives only a path. */
export const fullFeedUrl = (url: string) => (url.startsWith('/') ? serverOrigin() + url : url);
export const useStartFeed = () => useWrite(calendarEndpoints.start);
export const useEndFeed = () => useWrite(calendarEndpoints.end);

export const addBookingToCalendar = ({ id, courtName, start, end }: Booking, club: Club) =>
  addToCalendar({
    title: calendarTitle(courtName, club.name),
    place: club.address,
    start,
    end,
    asFile: () => call(bookingEndpoints.calendarFile, { bookingId: id }),
  });
