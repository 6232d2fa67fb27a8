import type { Booking } from '@/types/bookings';

import { seatPlayers } from '../../features/booking';
import * as invitations from '../../features/invitations';
import type { ClubChange, MemberChange } from '../../platform/context';

interface Links {
  followLineUp(change: ClubChange, bookingId: string): Promise<unknown>;
  followMovedBookings(change: MemberChange, moves: { before: Booking; after: Booking }[]): Promise<unknown>;
  inviteRegulars(change: ClubChange, booking: Booking, userIds: string[]): Promise<unknown>;
  giveCourtToMatch(change: MemberChange, to: { invitationId?: string }, booking: Booking): Promise<Booking>;
}

export const { followLineUp, followMovedBookings, inviteRegulars, giveCourtToMatch }: Links = {
  followLineUp: async () => {},
  followMovedBookings: async () => {},
  inviteRegulars: async () => {},
  giveCourtToMatch: async (change: MemberChange, { invitationId = '' }, booking: Booking) =>
    seatPlayers(change, booking, await invitations.attachInvitation(change, invitationId, booking)),
  ...Object.fromEntries(Object.entries(invitations)),
};
