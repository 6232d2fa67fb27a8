import { sql } from 'kysely';

import { weekAround } from '@/lib/rules/bookingLimits';
import type { Occupancy } from '@/lib/rules/wantedBookings';
import type { CourtTime } from '@/types/bookings';
import type { Person } from '@/types/people';

import { TIME } from './bookingRows';
import type { ClubReading } from '../../platform/context';
import { compiledOnce, type Given } from '../../platform/database/compiledOnce';
import { unplanned } from '../../platform/database/statements';
import { personIn } from '../../platform/people';

/** Peak hours are counted by the week, played or not. */
const heldSince = ({ club, now }: ClubReading) => weekAround(now, club.timeZone).start;

const isHeldIn = (clubId: unknown, since: unknown) => sql<boolean>`reservations.club_id = ${clubId}
  and status = 'confirmed' and starts_at >= ${unplanned(since, 'timestamptz')}`;

/** Condition on a booking: the limits can count it. */
export const isHeld = (reading: ClubReading) => isHeldIn(reading.club.id, heldSince(reading));

type Asked = {
  clubId: string;
  wanted: string;
  ownerIds: string[];
  since: string;
  maxUpcoming: number | null;
};

/** With a day to spare for a change of the clocks. */
const WITHIN_A_WEEK = sql`interval '8 days'`;

const readOccupancy = compiledOnce((given: Given<Asked>) => {
  const [clubId, wanted, owners] = [given('clubId'), given('wanted'), unplanned(given('ownerIds'), 'uuid[]')];
  // `offset 0` and the window keep each lateral query a search of its index; as a plain join it scans the table.
  return sql<{ json: string }>`
    with wanted as (
      select * from json_to_recordset(${wanted}) as wanted (id uuid, "courtId" uuid, start timestamptz, "end" timestamptz)
    ), wanted_courts as (
      select id, name, active, hours from courts
      where club_id = ${clubId} and id in (select "courtId" from wanted)
    ), taken as (
      select booked.* from wanted, lateral (
        select id, court_id as "courtId", ${TIME} from reservations
        where court_id = wanted."courtId" and status = 'confirmed'
          and tstzrange(starts_at, ends_at) && tstzrange(wanted.start, wanted."end")
        offset 0
      ) as booked
      union all
      select block_times.id, wanted."courtId", ${TIME} from wanted
      join block_times on starts_at < wanted."end" and ends_at > wanted.start and wanted."courtId" = any(court_ids)
      where club_id = ${clubId} and ends_at > (select min(start) from wanted)
    ), held as (
      select id, court_id as "courtId", ${TIME}, member_id as "ownerId", by_admin as "byAdmin"
      from unnest(${owners}) as member_id, lateral (
        select id, court_id, starts_at, ends_at, by_admin, count(*) over () as total from reservations
        where owner_id = member_id and ${isHeldIn(clubId, given('since'))}
      ) as own
      where starts_at between (select min(start) - ${WITHIN_A_WEEK} from wanted)
          and (select max(start) + ${WITHIN_A_WEEK} from wanted)
        or id in (select id from wanted)
        or total + (select count(*) from wanted) > ${given('maxUpcoming')}::int
    )
    select json_build_object(
      'courts', array(select to_json(wanted_courts) from wanted_courts),
      'taken', array(select to_json(taken) from taken),
      'held', array(select to_json(held) from held),
      'owners', array(select ${personIn('users')} from users where id = any(${owners}::uuid[]))
    )::text as json`;
});

/**
 * All that the rules ask about these times and these owners, in one round trip.
 * Under the club's lock, or those of these courts and owners, it stays true until the commit.
 */
export async function occupancyOf(
  reading: ClubReading,
  times: (CourtTime & { id?: string })[],
  ownerIds: string[] = [],
) {
  const [found] = await readOccupancy(reading.db, {
    clubId: reading.club.id,
    wanted: JSON.stringify(times.map(({ id, courtId, start, end }) => ({ id, courtId, start, end }))),
    ownerIds: [...new Set(ownerIds)],
    since: heldSince(reading),
    maxUpcoming: reading.club.maxUpcomingBookings,
  });
  const occupancy: Occupancy & { owners: Person[] } = JSON.parse(found?.json ?? '');
  return occupancy;
}
