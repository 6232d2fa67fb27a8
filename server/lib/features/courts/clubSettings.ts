import { sql } from 'kysely';

import { timeProblem } from '@/lib/rules/booking';
import type { Club } from '@/types/clubs';
import type { clubSettingsEndpoints } from '@/types/courts';
import type { ParsedInputOf } from '@/types/endpoint';

import type { ClubReading, MemberChange } from '../../platform/context';
import { announce } from '../../platform/transactions';
import { audit } from '../audit';
import { cancelAsAdmin, describeHit, tellWatchersOfFreeTime } from '../booking';
import { checkSettings, clubColumns } from '../clubs';

/** The upcoming bookings that fit today's settings and not the new ones. One kept earlier stays kept. */
async function bookingsOutOfPlace({ db, club, now, nowIso }: ClubReading, changed: Club) {
  const times = await db
    .selectFrom('reservations')
    .select(['startsAt as start', 'endsAt as end', sql<string[]>`json_agg(id)`.as('ids')])
    .where((where) => where.and({ clubId: club.id, kind: 'booking', status: 'confirmed' }))
    .where('startsAt', '>', nowIso)
    .groupBy(['startsAt', 'endsAt'])
    .orderBy('startsAt')
    .execute();
  return times
    .filter((time) => timeProblem(changed, time, now) && !timeProblem(club, time, now))
    .flatMap(({ ids }) => ids);
}

export async function previewSettings(
  reading: ClubReading,
  { clubId: _, ...changes }: ParsedInputOf<typeof clubSettingsEndpoints.preview>,
) {
  const changed = { ...reading.club, ...changes };
  checkSettings(changed);
  return describeHit(reading, await bookingsOutOfPlace(reading, changed));
}

export async function updateSettings(
  change: MemberChange,
  { clubId, cancelBookings, reason, ...changes }: ParsedInputOf<typeof clubSettingsEndpoints.update>,
) {
  const club = { ...change.club, ...changes };
  checkSettings(club);
  const { name, openingHours, peak } = club;
  await change.db
    .updateTable('clubs')
    .set(clubColumns({ ...changes, name, openingHours, peak }))
    .where('id', '=', clubId)
    .execute();
  const changed = { ...change, club };
  if (cancelBookings) {
    const cancelled = await cancelAsAdmin(changed, await bookingsOutOfPlace(change, club), reason);
    await tellWatchersOfFreeTime(changed, cancelled);
  }
  await audit(change, 'club.changed', {}, reason);
  announce(change, ['me', 'club', 'grid']);
  return club;
}
