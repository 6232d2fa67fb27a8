import { useEffect } from 'react';

import { prefetchPaged } from '@/lib/client/reads';
import { proposedLength } from '@/lib/rules/bookingWish';
import { dayOf } from '@/lib/rules/clubTime';
import { durationsThatFit, freeGaps } from '@/lib/rules/freeGaps';
import { minutesAfter } from '@/lib/rules/ranges';
import { useLastLength } from '@/store/useLastLength';
import { agreedMatchEndpoints } from '@/types/endpoints/agreedMatches';

import { prefetchDay, useAvailability } from './useAvailability';
import { usePagedRead, useRead, useWrite } from './useEndpoint';
import { useClub, useMe } from './useMe';
import { useNow } from './useNow';

/** Loads nothing without an id. */
export const useAgreedMatch = (agreedMatchId: string | undefined) =>
  useRead(
    agreedMatchEndpoints.get,
    { agreedMatchId: agreedMatchId ?? '' },
    { enabled: Boolean(agreedMatchId) },
  );

/** The coming matches that the member is in. */
export const useAgreedMatches = () => usePagedRead(agreedMatchEndpoints.list, {});

/** Where the shortest booking would fit: from this start, and on its whole day. Undefined while that loads. */
export function useFreeCourts(start: string) {
  const { minSlots, slotMinutes, timeZone } = useClub();
  const now = useNow();
  const day = useAvailability(dayOf(start, timeZone)).data;
  if (!day) return undefined;
  const thatDay = freeGaps(day, minSlots * slotMinutes, now);
  return { day, thatDay, atStart: thatDay.filter((gap) => gap.start === start) };
}

/** The court to propose for a match: the member's own booking then, or a free one for their usual length. */
export function useCourtOffer(start: string) {
  const club = useClub();
  const myId = useMe().user.id;
  const now = useNow();
  const lastMinutes = useLastLength(({ minutes }) => minutes);
  const takenIds = useAgreedMatches().items.map(({ bookingId }) => bookingId);
  const free = useFreeCourts(start);
  if (!free) return { isKnown: false };

  const own = free.day.bookings.find(
    (booking) => booking.start === start && booking.owner.id === myId && !takenIds.includes(booking.id),
  );
  if (own) return { isKnown: true, offer: own, ownBookingId: own.id };
  const offers = free.atStart.map((gap) => {
    const minutes = proposedLength(durationsThatFit(club, free.day, gap.courtId, start, now), lastMinutes);
    return { ...gap, end: minutes ? minutesAfter(start, minutes) : gap.end };
  });
  return { isKnown: true, offer: offers.sort((one, other) => other.end.localeCompare(one.end))[0] };
}

/** Loads what `useCourtOffer` reads, so that a match without a court opens with its offer. */
export function useCourtOfferAhead(start: string, isWanted: boolean) {
  const date = dayOf(start, useClub().timeZone);
  useEffect(() => {
    if (!isWanted) return;
    prefetchDay(date);
    prefetchPaged(agreedMatchEndpoints.list, {});
  }, [date, isWanted]);
}

export const useChooseTime = () => useWrite(agreedMatchEndpoints.chooseTime);
export const useGiveCourt = () => useWrite(agreedMatchEndpoints.giveCourt);
export const useLeaveAgreedMatch = () => useWrite(agreedMatchEndpoints.leave);
