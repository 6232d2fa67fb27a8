import type { Court } from '@/types/courts';
import type { ParsedInputOf } from '@/types/endpoint';
import type { courtEndpoints } from '@/types/endpoints/courts';

import { cancelAsAdmin } from '../bookings';
import { bookingsOutOfPlace, describeHit, requireAgreed } from './bookingsHit';
import { audit, auditEdit } from '../../features/audit';
import { tellWatchersOfFreeTime } from '../../features/booking';
import { findCourt, saveCourt } from '../../features/courts';
import type { ClubReading, MemberChange } from '../../platform/context';

type Changes = Omit<ParsedInputOf<typeof courtEndpoints.preview>, 'courtId'>;

const withChanges = (court: Court, { hours = court.hours, ...changes }: Changes): Court => ({
  ...court,
  ...changes,
  hours: hours ?? [],
});

function bookingsHitBy(reading: ClubReading, court: Court, changes: Changes) {
  const { club } = reading;
  // Taking a court out of use hits every booking left on it, also those that were kept before.
  const before = changes.active === false ? undefined : court;
  return bookingsOutOfPlace(reading, {
    courtId: court.id,
    before: { club, court: before },
    after: { club, court: withChanges(court, changes) },
  });
}

export async function previewCourt(
  reading: ClubReading,
  { courtId, ...changes }: ParsedInputOf<typeof courtEndpoints.preview>,
) {
  const court = await findCourt(reading, courtId);
  const named = Object.keys(changes).length > 0 ? changes : { active: false };
  return describeHit(reading, await bookingsHitBy(reading, court, named));
}

export async function updateCourt(
  change: MemberChange,
  { courtId, cancelBookings, reason, ...changes }: ParsedInputOf<typeof courtEndpoints.update>,
) {
  const before = await findCourt(change, courtId);
  const bookingIds = cancelBookings ? await bookingsHitBy(change, before, changes) : [];
  await requireAgreed(change, bookingIds, cancelBookings, 'more_bookings_hit');

  const court = await saveCourt(change, withChanges(before, changes));
  await tellWatchersOfFreeTime(change, await cancelAsAdmin(change, bookingIds, { reason }));
  if (before.active && !court.active) await audit(change, 'court.deactivated', { courtId }, reason);
  else await auditEdit(change, 'court.changed', { courtId }, before, court);
  return court;
}
