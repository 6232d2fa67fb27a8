import { useEffect } from 'react';
import type * as z from 'zod';

import { call } from '@/lib/client/call';
import { shareFile } from '@/lib/device/sharing';
import { type Booking, bookingEndpoints } from '@/types/bookings';
import type { Endpoint } from '@/types/endpoint';
import type { ErrorCode } from '@/types/errors';

import { showInGrid } from './useAvailability';
import { prefetch, refreshRead, refreshTopics, useRead, useWrite } from './useEndpoint';
import { onLiveEvent } from './useLiveEvent';
import { switchClub, useClub, useMe } from './useMe';

onLiveEvent('slot.changed', ({ booking }) => {
  if (booking) void refreshRead(bookingEndpoints.get, { bookingId: booking.id });
});

/** These refusals mean that the grid on screen has missed a change. */
const GRID_OUTDATED: ErrorCode[] = ['slot_taken', 'session_full', 'daily_limit', 'booking_cancelled'];

function useBookingWrite<Input extends z.ZodType>(endpoint: Endpoint<Input, z.ZodType<Booking>>) {
  const { timeZone } = useClub();
  return useWrite(endpoint, {
    onSuccess: (booking) => showInGrid(booking, timeZone),
    onError: ({ problem }) => GRID_OUTDATED.includes(problem.code) && refreshTopics(['grid']),
  });
}

/** A shared link names the booking's club. A member of several moves to it, so that times and live events are its own. */
export function useLinkedClub(linkedClubId: string | undefined) {
  const isMember = useMe().memberships.some(
    ({ clubId, status }) => clubId === linkedClubId && status === 'active',
  );
  useEffect(() => {
    // Without a connection the current club stays, and the read shows that failure.
    if (linkedClubId && isMember) switchClub(linkedClubId).catch(() => {});
  }, [linkedClubId, isMember]);
  return { isOutsider: linkedClubId !== undefined && !isMember };
}

export const useBooking = (bookingId: string) => useRead(bookingEndpoints.get, { bookingId });

export const prefetchBooking = (bookingId: string) => prefetch(bookingEndpoints.get, { bookingId });

export const useBookCourt = () => useBookingWrite(bookingEndpoints.create);
export const useCancelBooking = () => useBookingWrite(bookingEndpoints.cancel);
export const useEditSession = () => useBookingWrite(bookingEndpoints.update);
export const useJoinSession = () => useBookingWrite(bookingEndpoints.join);
export const useLeaveSession = () => useBookingWrite(bookingEndpoints.leave);
export const useRemovePlayer = () => useBookingWrite(bookingEndpoints.removePlayer);

export async function addToCalendar(bookingId: string) {
  const { fileName, content } = await call(bookingEndpoints.calendarFile, { bookingId });
  await shareFile({ name: fileName, mimeType: 'text/calendar', text: content });
}
