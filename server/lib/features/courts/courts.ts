import { foldForSearch } from '@/lib/rules/search';
import type { Court, courtEndpoints } from '@/types/courts';
import type { ParsedInputOf } from '@/types/endpoint';

import type { ClubReading, MemberChange } from '../../platform/context';
import { notFound, refusal } from '../../platform/refusal';
import { announce } from '../../platform/transactions';
import { audit } from '../audit';
import { cancelAsAdmin, describeHit, earliestStartFor } from '../booking';
import { COURT_COLUMNS, courtsOf } from './courtRows';

const COURTS_MAX = 100;

function requireNewName(name: string, others: Court[]) {
  if (others.some((other) => foldForSearch(other.name) === foldForSearch(name))) {
    throw refusal('court_name_taken', { field: 'name' });
  }
}

export const listCourts = async ({ db, club }: ClubReading) => ({
  items: await courtsOf(db, club.id),
  nextCursor: null,
});

export async function addCourt(
  change: MemberChange,
  { name, surface, indoor, hours }: ParsedInputOf<typeof courtEndpoints.create>,
) {
  const { db, club } = change;
  const others = await courtsOf(db, club.id);
  if (others.length >= COURTS_MAX) throw refusal('court_limit', { max: COURTS_MAX });
  requireNewName(name, others);
  const court = await db
    .insertInto('courts')
    .values({ clubId: club.id, name, surface: surface || null, indoor, hours: JSON.stringify(hours ?? []) })
    .returning(COURT_COLUMNS)
    .executeTakeFirstOrThrow();
  await audit(change, 'court.added', { courtId: court.id });
  announce(change, ['club', 'grid']);
  return court;
}

async function bookingsLeftOn({ db, club, nowIso }: ClubReading, courtId: string) {
  const rows = await db
    .selectFrom('reservations')
    .select('id')
    .where((where) => where.and({ clubId: club.id, courtId, kind: 'booking', status: 'confirmed' }))
    .where('startsAt', '>', earliestStartFor(nowIso))
    .where('endsAt', '>', nowIso)
    .orderBy('startsAt')
    .execute();
  return rows.map(({ id }) => id);
}

export const previewDeactivation = async (reading: ClubReading, { courtId }: { courtId: string }) =>
  describeHit(reading, await bookingsLeftOn(reading, courtId));

export async function updateCourt(
  change: MemberChange,
  { courtId, cancelBookings, reason, ...changes }: ParsedInputOf<typeof courtEndpoints.update>,
) {
  const { db, club } = change;
  const courts = await courtsOf(db, club.id);
  const before = courts.find(({ id }) => id === courtId);
  if (!before) throw notFound();
  const { name, surface, active } = { ...before, ...changes };
  requireNewName(
    name,
    courts.filter((other) => other !== before),
  );
  const columns = { name, surface: surface || null, active };
  await db.updateTable('courts').set(columns).where('id', '=', courtId).execute();

  if (!active && cancelBookings) await cancelAsAdmin(change, await bookingsLeftOn(change, courtId), reason);
  await audit(change, before.active && !active ? 'court.deactivated' : 'court.changed', { courtId }, reason);
  announce(change, ['club', 'grid', 'bookings']);
  return { ...before, ...columns };
}
