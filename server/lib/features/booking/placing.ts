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

  const decided = decideInTurn(change.club, occupancy, drafts, change.now);
  const outcomes = decided.map(({ wanted, problem }) =>
    problem ? new Refusal(problem) : { draft: wanted, booking: bookingOf(wanted, occupancy) },
  );
  const granted = outcomes.flatMap((outcome) => (outcome instanceof Refusal ? [] : outcome));
  change.leaveToCommit(insertBookings(change, granted));
  const results = outcomes.map((outcome) => (outcome instanceof Refusal ? outcome : outcome.booking));
  publishBookings(change, results.filter(isBooking));
  return results;
}

function bookingOf(draft: Draft, { courts, owners }: Awaited<ReturnType<typeof occupancyOf>>): Booking {
  const { id, courtId, start, end, byAdmin, session, series } = draft;
  const court = courts.find((court) => court.id === courtId);
  const owner = owners.find((person) => person.id === draft.ownerId);
  if (!court || !owner) throw notFound();
  return {
    id,
    courtId,
    start,
    end,
    byAdmin,
    owner,
    courtName: court.name,
    level: session.level ?? null,
    note: session.note || null,
    seriesId: series?.id ?? null,
    status: 'confirmed',
    version: 1,
    ...placesAfter(NEW_PLACES, session),
  };
}

async function insertBookings(
  { db, club, nowIso }: ClubChange,
  granted: { draft: Draft; booking: Booking }[],
) {
  if (granted.length === 0) return;
  const rows = granted.map(({ draft: { ownerId, session, series }, booking }) => ({
    ownerId,
    guests: session.guests,
    opensDayBefore: session.opensDayBefore,
    seriesWeek: series?.week,
    ...booking,
  }));
  await sql`
    insert into reservations (
      id, court_id, owner_id, starts_at, ends_at, by_admin, is_open_session, players_needed, guest_count,
      guest_names, level, note, opens_day_before, series_id, series_week, awaits_regulars, club_id, created_at
    )
    select id, "courtId", "ownerId", start, "end", "byAdmin", "isOpenSession", "playersNeeded", "guestCount",
      nullif(guests, '{}'), level, note, coalesce("opensDayBefore", false), "seriesId", "seriesWeek",
      "seriesId" is not null, ${club.id}, ${nowIso}
    from json_to_recordset(${JSON.stringify(rows)}) as draft (
      id uuid, "courtId" uuid, "ownerId" uuid, start timestamptz, "end" timestamptz, "byAdmin" boolean,
      "isOpenSession" boolean, "playersNeeded" int, "guestCount" int, guests text[], level text, note text,
      "opensDayBefore" boolean, "seriesId" uuid, "seriesWeek" int
    )`.execute(db);
}
