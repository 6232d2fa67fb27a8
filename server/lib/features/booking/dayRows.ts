import { sql } from 'kysely';

import type { Booking, TimeRange } from '@/types/bookings';
import type { Person } from '@/types/people';

import { earliestStartFor } from './bookingRows';
import type { ClubReading } from '../../platform/context';
import { compiledOnce, type Given } from '../../platform/database/compiledOnce';
import { isoText, rowsIn } from '../../platform/database/manyRows';
import { unplanned } from '../../platform/database/statements';

/** A standing booking, with its court and people by id. As a list it is written and read a sixth faster. */
type DayRow = [
  courtId: string,
  ownerId: string,
  playerIds: string[],
  id: string,
  start: string,
  end: string,
  version: number,
  isOpenSession: boolean,
  playersNeeded: number,
  guestCount: number,
  level: Booking['level'],
  note: string | null,
  seriesId: string | null,
  byAdmin: boolean,
];

const readRows = compiledOnce(
  (given: Given<{ clubId: string; earliest: string; start: string; end: string }>) =>
    sql<{ json: string | null }>`
      select json_agg(json_build_array(
        court_id, owner_id, array(select user_id from booking_players where booking_id = reservations.id order by seq),
        id, ${isoText('startsAt')}, ${isoText('endsAt')}, version, is_open_session, players_needed, guest_count,
        level, note, series_id, by_admin
      ))::text as json
      from reservations
      where club_id = ${given('clubId')} and status = 'confirmed'
        and starts_at > ${unplanned(given('earliest'), 'timestamptz')}
        and starts_at < ${unplanned(given('end'), 'timestamptz')}
        and ends_at > ${unplanned(given('start'), 'timestamptz')}`,
);

/** A day's bookings in no order, for a caller who knows the courts and most of the people already. */
export async function dayRowsOf({ db, club }: Pick<ClubReading, 'db' | 'club'>, { start, end }: TimeRange) {
  return rowsIn<DayRow>(
    await readRows(db, { clubId: club.id, earliest: earliestStartFor(start), start, end }),
  );
}

export function bookingIn(row: DayRow, courtName: string, personWith: (id: string) => Person): Booking {
  const [
    courtId,
    ownerId,
    playerIds,
    id,
    start,
    end,
    version,
    isOpenSession,
    playersNeeded,
    guestCount,
    level,
    note,
    seriesId,
    byAdmin,
  ] = row;
  return {
    id,
    courtId,
    courtName,
    start,
    end,
    status: 'confirmed',
    version,
    isOpenSession,
    playersNeeded,
    guestCount,
    level,
    note,
    seriesId,
    byAdmin,
    owner: personWith(ownerId),
    players: playerIds.map(personWith),
  };
}
