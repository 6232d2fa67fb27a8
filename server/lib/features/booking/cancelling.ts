import { sql } from 'kysely';

import { cancelProblem } from '@/lib/rules/booking';
import { everyoneOn } from '@/lib/rules/openSessions';
import type { Booking, bookingEndpoints } from '@/types/bookings';
import type { ParsedInputOf } from '@/types/endpoint';

import type { ClubChange, MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { auditEach } from '../audit';
import { withdrawInvitationsFor } from '../invitations';
import { notifyEach } from '../notifications';
import { bookingsById, findBooking, referencesTo } from './bookingRows';
import { publishBookings } from './publishing';
import { tellWatchersOfFreeTime } from './watches';

/** Cancels bookings whatever the cutoff, and tells everyone on them. Watchers are the caller's to tell. */
export async function cancelBookings(
  change: ClubChange,
  ids: string[],
  { actorId, reason }: { actorId?: string; reason?: string } = {},
): Promise<Booking[]> {
  if (ids.length === 0) return [];
  await change.db
    .updateTable('reservations')
    .set({ status: 'cancelled', version: sql`version + 1`, ...(reason && { reason, reasonBy: actorId }) })
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  const bookings = await bookingsById(change, ids).execute();
  await notifyEach(
    change,
    'booking.cancelled',
    bookings.map((booking) => ({
      recipients: everyoneOn(booking),
      references: referencesTo(booking, actorId),
    })),
  );
  await withdrawInvitationsFor(change, ids);
  publishBookings(change, bookings);
  return bookings;
}

export async function cancelAsAdmin(change: MemberChange, ids: string[], reason?: string) {
  const bookings = await cancelBookings(change, ids, { actorId: change.userId, reason });
  const subjects = bookings.map((booking) => ({ ...referencesTo(booking), userId: booking.owner.id }));
  await auditEach(change, 'booking.cancelled', subjects, reason);
  return bookings;
}

export async function cancelOneBooking(
  change: MemberChange,
  { bookingId, reason }: ParsedInputOf<typeof bookingEndpoints.cancel>,
) {
  const booking = await findBooking(change, bookingId);
  const problem = cancelProblem(change.club, booking, change, change.now);
  if (problem) throw new Refusal(problem);
  const isOwn = booking.owner.id === change.userId;
  if (!isOwn && !reason) throw refusal('reason_needed', { field: 'reason' });

  const [cancelled = booking] = isOwn
    ? await cancelBookings(change, [bookingId], { actorId: change.userId })
    : await cancelAsAdmin(change, [bookingId], reason);
  await tellWatchersOfFreeTime(change, [cancelled]);
  return cancelled;
}
