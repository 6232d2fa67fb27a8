import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { NEW_PLACES, placesAfter } from '@/lib/rules/openSessions';
import { decideInTurn, type Wanted } from '@/lib/rules/wantedBookings';
import type { Booking, CourtTime, SessionChanges } from '@/types/bookings';

import { occupancyOf } from './occupancy';
import { publishBookings } from './publishing';
import type { ClubChange } from '../../platform/context';
import { notFound, Refusal } from '../../platform/refusal';

interface Draft extends Wanted {
  session: SessionChanges;
  series?: { id: string; week: number };
}

export const draftOf = (
  { courtId, start, end }: CourtTime,
  details: Omit<Draft, keyof CourtTime | 'id'>,
): Draft => ({ id: randomUUID(), courtId, start, end, ...details });

export const isBooking = (result: Booking | Refusal): result is Booking => !(result instanceof Refusal);

/** Stores the drafts that the rules grant, in their order, and gives each its booking or its refusal. */
export async function placeBookings(change: ClubChange, drafts: Draft[]) {
  const ownerIds = drafts.map(({ ownerId }) => ownerId);
  const occupancy = await occupancyOf(change, drafts, ownerIds);

  function bookingOf({ ownerId, session, series, ...wanted }: Draft): Booking {
    const court = occupancy.courts.find(({ id }) => id === wanted.courtId);
    const owner = occupancy.owners.find(({ id }) => id === ownerId);
    if (!court || !owner) throw notFound();
    return {
      ...wanted,
      ...placesAfter(NEW_PLACES, session),
      courtName: court.name,
      owner,
      level: session.level ?? null,
      note: session.note || null,
      seriesId: series?.id ?? null,
      status: 'confirmed',
      version: 1,
    };
  }

  const decided = decideInTurn(change.club, occupancy, drafts, change.now);
  const granted = decided.flatMap(({ wanted, problem }) => (problem ? [] : wanted));
  await insertBookings(change, granted);
  const results = decided.map(({ wanted, problem }) => (problem ? new Refusal(problem) : bookingOf(wanted)));
  publishBookings(change, results.filter(isBooking));
  return results;
}

async function insertBookings({ db, club, nowIso }: ClubChange, drafts: Draft[]) {
  if (drafts.length === 0) return;
  const rows = drafts.map(({ session, series, ...wanted }) => ({
    ...session,
    ...wanted,
    ...placesAfter(NEW_PLACES, session),
    seriesId: series?.id,
    seriesWeek: series?.week,
  }));
  await sql`
    insert into reservations (
      id, court_id, owner_id, starts_at, ends_at, by_admin, is_open_session, players_needed, guest_count,
      guest_names, level, note, opens_day_before, series_id, series_week, awaits_regulars, club_id, created_at
    )
    select id, "courtId", "ownerId", start, "end", "byAdmin", "isOpenSession", "playersNeeded", "guestCount",
      nullif(guests, '{}'), level, nullif(note, ''), coalesce("opensDayBefore", false), "seriesId", "seriesWeek",
      "seriesId" is not null, ${club.id}, ${nowIso}
    from json_to_recordset(${JSON.stringify(rows)}) as draft (
      id uuid, "courtId" uuid, "ownerId" uuid, start timestamptz, "end" timestamptz, "byAdmin" boolean,
      "isOpenSession" boolean, "playersNeeded" int, "guestCount" int, guests text[], level text, note text,
      "opensDayBefore" boolean, "seriesId" uuid, "seriesWeek" int
    )`.execute(db);
}
