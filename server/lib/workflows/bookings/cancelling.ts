import { cancelProblem } from '@/lib/rules/booking';
import { everyoneOn } from '@/lib/rules/openSessions';
import type { ParsedInputOf } from '@/types/endpoint';
import type { bookingEndpoints } from '@/types/endpoints/bookings';

import { auditEach } from '../../features/audit';
import {
  datesInScope,
  endSeriesBefore,
  findBooking,
  markCancelled,
  referencesTo,
  regularsOfEach,
  tellWatchersOfFreeTime,
} from '../../features/booking';
import { withdrawInvitationsFor } from '../../features/invitations';
import { notifyEach } from '../../features/notifications';
import type { ClubChange, MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';

interface Cancellation {
  actorId?: string;
  reason?: string;
  /** The series ends here, so its regulars are told too, who may not have been asked to any of these dates. */
  endsSeries?: boolean;
}

/**
 * Cancels bookings whatever the cutoff, tells everyone on them and withdraws their invitations.
 * Watchers are the caller's to tell, once it has stored what takes the bookings' place.
 */
export async function cancelBookings(change: ClubChange, ids: string[], how: Cancellation = {}) {
  if (ids.length === 0) return [];
  const bookings = await markCancelled(change, ids, how);
  const regulars = how.endsSeries ? await regularsOfEach(change, bookings) : [];
  const notices = bookings.map((booking) => ({
    recipients: [
      ...everyoneOn(booking),
      ...regulars.filter(({ seriesId }) => seriesId === booking.seriesId).map(({ userId }) => userId),
    ],
    references: referencesTo(booking, how.actorId),
  }));
  await notifyEach(change, 'booking.cancelled', notices);
  await withdrawInvitationsFor(change, ids);
  return bookings;
}

/** The same, with an entry in the audit log for each. */
export async function cancelAsAdmin(
  change: MemberChange,
  ids: string[],
  how: Omit<Cancellation, 'actorId'> = {},
) {
  const bookings = await cancelBookings(change, ids, { ...how, actorId: change.userId });
  const subjects = bookings.map((booking) => ({ ...referencesTo(booking), userId: booking.owner.id }));
  await auditEach(change, 'booking.cancelled', subjects, how.reason);
  return bookings;
}

/** The owner, or an admin with a reason, cancels one booking, or it and the later dates of its series. */
export async function cancelBooking(
  change: MemberChange,
  { bookingId, reason, scope }: ParsedInputOf<typeof bookingEndpoints.cancel>,
) {
  const booking = await findBooking(change, bookingId);
  const problem = cancelProblem(change.club, booking, change, change.now);
  if (problem) throw new Refusal(problem);
  const isOwn = booking.owner.id === change.userId;
  if (!isOwn && !reason) throw refusal('reason_needed', { field: 'reason' });

  const ids = (await datesInScope(change, booking, scope)).map((date) => date.booking.id);
  const endsSeries = scope === 'later';
  const cancelled = isOwn
    ? await cancelBookings(change, ids, { actorId: change.userId, endsSeries })
    : await cancelAsAdmin(change, ids, { reason, endsSeries });
  if (endsSeries) await endSeriesBefore(change, booking);
  await tellWatchersOfFreeTime(change, cancelled);
  return cancelled.find(({ id }) => id === bookingId) ?? booking;
}
