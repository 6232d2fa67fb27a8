import { dayOf } from '@/lib/rules/clubTime';
import { clashWith } from '@/lib/rules/invitations';
import type { InputOf } from '@/types/endpoint';
import { type Invitation, invitationEndpoints } from '@/types/invitations';
import { scheduleEndpoints } from '@/types/schedule';

import { usePagedRead, useRead, useWrite } from './useEndpoint';
import { useClub } from './useMe';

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

export const useBookingsToInviteTo = () =>
  useRead(scheduleEndpoints.list, { when: 'upcoming', bookingsOnly: true, limit: 200 });

export const useSendInvitations = () => useWrite(invitationEndpoints.sendSeveral);
export const useAcceptInvitation = () => useWrite(invitationEndpoints.accept);
export const useDeclineInvitation = () => useWrite(invitationEndpoints.decline);
export const useWithdrawInvitation = () => useWrite(invitationEndpoints.withdraw);
