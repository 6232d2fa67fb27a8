import { everyoneOn, placesLeft } from '@/lib/rules/openSessions';
import { isConfirmed } from '@/lib/rules/slotChanges';
import { bookingEndpoints } from '@/types/bookings';
import type { InputOf } from '@/types/endpoint';

import { useConnectedIds } from './useConnections';
import { usePagedRead } from './useEndpoint';
import { useRefreshOnSlotChange } from './useRefreshOnSlotChange';

/** Upcoming open sessions with a free place: all, one member's, or those of the member's connections. */
export function useOpenSessions(filter: InputOf<typeof bookingEndpoints.openSessions>) {
  const query = usePagedRead(bookingEndpoints.openSessions, filter);
  const connectedIds = useConnectedIds();
  const isFollowed = (userId: string) =>
    filter.connections ? connectedIds.has(userId) : !filter.userId || filter.userId === userId;

  useRefreshOnSlotChange(bookingEndpoints.openSessions, filter, ({ booking }) => {
    if (!booking) return false;
    const isJoinable = isConfirmed(booking) && booking.isOpenSession && placesLeft(booking) > 0;
    return (
      query.items.some(({ id }) => id === booking.id) || (isJoinable && everyoneOn(booking).some(isFollowed))
    );
  });
  return query;
}
