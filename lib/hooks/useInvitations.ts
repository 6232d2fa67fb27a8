import { useState } from 'react';

import { problemOf } from '@/lib/client/ApiError';
import { dayOf } from '@/lib/rules/clubTime';
import { clashWith, isStanding } from '@/lib/rules/invitations';
import { everyoneOn, lineUpProblem } from '@/lib/rules/openSessions';
import type { Booking } from '@/types/bookings';
import { PAGE_MAX } from '@/types/constants';
import type { InputOf } from '@/types/endpoint';
import { invitationEndpoints } from '@/types/endpoints/invitations';
import { scheduleEndpoints } from '@/types/endpoints/schedule';
import type { Invitation } from '@/types/invitations';

import { usePagedRead, useRead, useWrite } from './useEndpoint';
import { useClub } from './useMe';
import { useNow } from './useNow';

export const useInvitations = (filters: InputOf<typeof invitationEndpoints.list>, enabled = true) =>
  usePagedRead(invitationEndpoints.list, filters, { enabled });

/** Loads nothing without an id. */
export const useInvitation = (invitationId: string | undefined) =>
  useRead(invitationEndpoints.get, { invitationId: invitationId ?? '' }, { enabled: Boolean(invitationId) });

/** What the member already has on at the time of an invitation. */
export function useClash(invitation: Invitation) {
  const day = dayOf(invitation.start, useClub().timeZone);
  return clashWith(invitation, usePagedRead(scheduleEndpoints.list, { from: day, to: day }).items);
}

/** Who already plays in the game that the member is inviting to, or has been asked by them. */
export function useTakenIds(booking: Booking | undefined, proposedTimes: string[] = []) {
  const sent = useInvitations({ box: 'sent', view: 'current', limit: PAGE_MAX }).items.filter(isStanding);
  const asked = sent.filter(({ bookingId, start, offeredTimes }) =>
    booking ? bookingId === booking.id : offeredTimes.length === 0 && start === String(proposedTimes),
  );
  return [...(booking ? everyoneOn(booking) : []), ...asked.map(({ to }) => to.id)];
}

/**
 * The member's bookings that have not started.
 * A saved list is not trusted while it refreshes, unless it has `wantedId`.
 */
export function useBookingsToInviteTo(wantedId?: string) {
  const now = useNow();
  const query = useRead(scheduleEndpoints.list, { when: 'upcoming', bookingsOnly: true, limit: PAGE_MAX });
  const [isReady, setReady] = useState(false);
  const bookings = query.data?.items
    .flatMap((entry) => (entry.kind === 'booking' ? [entry.booking] : []))
    .filter((booking) => lineUpProblem(booking, now) === null);
  if (!isReady && bookings && (!query.isFetching || bookings.some(({ id }) => id === wantedId)))
    setReady(true);
  return { data: isReady ? bookings : undefined, error: query.error, refetch: query.refetch };
}

export const useSendInvitations = () => useWrite(invitationEndpoints.sendSeveral);
export const useDeclineInvitation = () => useWrite(invitationEndpoints.decline);
export const useWithdrawInvitation = () => useWrite(invitationEndpoints.withdraw);
export const useNudge = () => useWrite(invitationEndpoints.nudge);

/** A game that is full refuses the answer, but keeps the member on standby, which is an outcome to them. */
export function useAcceptInvitation() {
  const { mutateAsync, isPending } = useWrite(invitationEndpoints.accept);
  const answer = (input: InputOf<typeof invitationEndpoints.accept>) =>
    mutateAsync(input).catch((error: unknown) => {
      const placeInLine = problemOf(error).params?.standby;
      if (typeof placeInLine !== 'number') throw error;
      return { placeInLine };
    });
  return { answer, isPending };
}
