import { sql } from 'kysely';

import { weekAround } from '@/lib/rules/bookingLimits';
import type { Occupancy } from '@/lib/rules/wantedBookings';
import type { CourtTime } from '@/types/bookings';
import type { Person } from '@/types/people';

import { TIME } from './bookingRows';
import type { ClubReading } from '../../platform/context';
import { unplanned } from '../../platform/database/statements';
import { personIn } from '../../platform/people';

/** Condition on a booking: the limits can count it. Peak hours are counted by the week, played or not. */
export const isHeld = ({ club, now }: ClubReading) => sql<boolean>`reservations.club_id = ${club.id}
  and status = 'confirmed' and starts_at >= ${unplanned(weekAround(now, club.timeZone).start, 'timestamptz')}`;

/**
 * All that the rules ask about these times and these owners, in one round trip.
 * Under the club's lock, or those of these courts and owners, it stays true until the commit.
 */
export async function occupancyOf(reading: ClubReading, times: CourtTime[], ownerIds: string[] = []) {
  const { db, club } = reading;
  const wanted = JSON.stringify(times.map(({ courtId, start, end }) => ({ courtId, start, end })));
  const owners = unplanned([...new Set(ownerIds)], 'uuid[]');
  // `offset 0` keeps each lateral query a search of its index; as a plain join it scans the table.
  const { rows } = await sql<{ json: string }>`
    with wanted as (
      select * from json_to_recordset(${wanted}) as wanted ("courtId" uuid, start timestamptz, "end" timestamptz)
    ), wanted_courts as (
      select id, name, active, hours from courts
      where club_id = ${club.id} and id in (select "courtId" from wanted)
    ), taken as (
      select booked.* from wanted, lateral (
        select id, court_id as "courtId", ${TIME} from reservations
        where court_id = wanted."courtId" and status = 'confirmed'
          and tstzrange(starts_at, ends_at) && tstzrange(wanted.start, wanted."end")
        offset 0
      ) as booked
      union all
      select id, wanted."courtId", ${TIME} from wanted
      join block_times on starts_at < wanted."end" and ends_at > wanted.start and wanted."courtId" = any(court_ids)
      where club_id = ${club.id} and ends_at > (select min(start) from wanted)
    ), held as (
      select own.* from unnest(${owners}) as member_id, lateral (
        select id, court_id as "courtId", ${TIME}, owner_id as "ownerId", by_admin as "byAdmin" from reservations
        where owner_id = member_id and ${isHeld(reading)}
        offset 0
      ) as own
    )
    select json_build_object(
      'courts', array(select to_json(wanted_courts) from wanted_courts),
      'taken', array(select to_json(taken) from taken),
      'held', array(select to_json(held) from held),
      'owners', array(select ${personIn('users')} from users where id = any(${owners}::uuid[]))
    )::text as json`.execute(db);
  const occupancy: Occupancy & { owners: Person[] } = JSON.parse(rows[0]?.json ?? '');
  return occupancy;
}
