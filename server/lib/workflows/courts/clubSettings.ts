import type { ClubSettings } from '@/types/clubs';
import type { ParsedInputOf } from '@/types/endpoint';
import type { clubSettingsEndpoints } from '@/types/endpoints/courts';

import { cancelAsAdmin } from '../bookings';
import { changeTimeZone } from '../clubClock';
import { bookingsOutOfPlace, describeHit, requireAgreed } from './bookingsHit';
import { auditEdit } from '../../features/audit';
import { tellWatchersOfFreeTime } from '../../features/booking';
import { checkSettings, saveSettings } from '../../features/clubs';
import type { ClubReading, MemberChange } from '../../platform/context';

const DECIDES_FIT = ['openingHours', 'slotMinutes', 'minSlots', 'maxSlots', 'bookAheadDays'] as const;

/** Bookings keep their wall-clock time in a new zone, so they are judged on today's clock. */
async function bookingsHitBy(reading: ClubReading, changes: Partial<ClubSettings>) {
  const { club } = reading;
  if (!DECIDES_FIT.some((setting) => setting in changes)) return [];
  return bookingsOutOfPlace(reading, {
    before: { club },
    after: { club: { ...club, ...changes, timeZone: club.timeZone } },
  });
}

export async function previewSettings(
  reading: ClubReading,
  { clubId: _, ...changes }: ParsedInputOf<typeof clubSettingsEndpoints.preview>,
) {
  checkSettings({ ...reading.club, ...changes });
  return describeHit(reading, await bookingsHitBy(reading, changes));
}

export async function updateSettings(
  change: MemberChange,
  {
    clubId: _,
    cancelBookings,
    reason,
    timeZone,
    ...changes
  }: ParsedInputOf<typeof clubSettingsEndpoints.update>,
) {
  checkSettings({ ...change.club, ...changes });
  const bookingIds = cancelBookings ? await bookingsHitBy(change, changes) : [];
  await requireAgreed(change, bookingIds, cancelBookings, 'more_bookings_hit');
  const cancelled = await cancelAsAdmin(change, bookingIds, { reason });

  if (timeZone && timeZone !== change.club.timeZone) await changeTimeZone(change, timeZone);
  const club = await saveSettings(change, changes);
  await tellWatchersOfFreeTime({ ...change, club }, cancelled);
  await auditEdit(change, 'club.changed', {}, change.club, club);
  return club;
}
