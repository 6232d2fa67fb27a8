import type * as z from 'zod';

import type { Booking } from '@/types/bookings';
import type { Endpoint, InputOf } from '@/types/endpoint';
import { bookingEndpoints } from '@/types/endpoints/bookings';

import { showInGrid } from './useAvailability';
import { prefetch, usePagedRead, useRead, useWrite } from './useEndpoint';
import { useClub } from './useMe';

function useBookingWrite<Input extends z.ZodType, Reply extends Booking>(
  endpoint: Endpoint<Input, z.ZodType<Reply>>,
) {
  const { timeZone } = useClub();
  return useWrite(endpoint, { onSuccess: (booking) => showInGrid(booking, timeZone) });
}

export const useBooking = (bookingId: string | undefined) =>
  useRead(bookingEndpoints.get, { bookingId: bookingId ?? '' }, { enabled: bookingId !== undefined });

export const prefetchBooking = (bookingId: string) => prefetch(bookingEndpoints.get, { bookingId });

/** The member's bookings that fair use counts. A club without caps needs none, since the grid shows each day's. */
export function useHeldBookings() {
  const { maxUpcomingBookings, peak } = useClub();
  const enabled = maxUpcomingBookings !== null || peak !== null;
  return useRead(bookingEndpoints.held, {}, { enabled }).data?.items ?? [];
}

/** Upcoming open sessions with a free place: all, one member's, or those of the member's connections. */
export const useOpenSessions = (filter: InputOf<typeof bookingEndpoints.openSessions>) =>
  usePagedRead(bookingEndpoints.openSessions, filter);

export const useBookCourt = () => useBookingWrite(bookingEndpoints.create);
export const useCancelBooking = () => useBookingWrite(bookingEndpoints.cancel);
export const useChangeBooking = () => useBookingWrite(bookingEndpoints.update);
export const useJoinSession = () => useBookingWrite(bookingEndpoints.join);
export const useLeaveSession = () => useBookingWrite(bookingEndpoints.leave);
export const useRemovePlayer = () => useBookingWrite(bookingEndpoints.removePlayer);
