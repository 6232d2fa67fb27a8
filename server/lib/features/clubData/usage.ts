import { sql } from 'kysely';

import {
  clockOf,
  dayOf,
  dayRange,
  daysBetween,
  minutesIntoDay,
  shiftDay,
  weekdayOf,
} from '@/lib/rules/clubTime';
import { openRangesOf } from '@/lib/rules/courtHours';
import { minutesOf } from '@/lib/rules/ranges';
import type { TimeRange } from '@/types/bookings';
import { type Days, type Fullness, type Usage, USAGE_MAX_DAYS } from '@/types/clubData';
import { weekdaySchema } from '@/types/clubs';
import type { Court } from '@/types/courts';

import type { ClubReading } from '../../platform/context';
import { isoText, manyRows } from '../../platform/database/manyRows';
import { refusal } from '../../platform/refusal';
import { courtsOf } from '../courts';
import { playedDuring } from '../members';

const WEEK_HOURS = 7 * 24;

/** Each time that courts were booked or held by an event, with those courts. */
const timesInUse = ({ db, club }: ClubReading, { start, end }: TimeRange) =>
  manyRows<TimeRange & { courtIds: string[] }>(
    db,
    sql`select ${isoText('startsAt')} as start, ${isoText('endsAt')} as "end", court_ids as "courtIds" from (
      select starts_at, ends_at, array_agg(court_id) as court_ids from reservations
      where club_id = ${club.id} and status = 'confirmed' and starts_at >= ${start} and starts_at < ${end}
      group by starts_at, ends_at
      union all
      select starts_at, ends_at, court_ids from block_times
      where club_id = ${club.id} and event_id is not null and starts_at >= ${start} and starts_at < ${end}
    ) as used`,
  );

async function countsDuring({ db, club, nowIso }: ClubReading, period: TimeRange) {
  const bookings = await db
    .selectFrom('reservations')
    .select([
      sql<number>`count(*) filter (where status = 'confirmed')::integer`.as('bookings'),
      sql<number>`count(*) filter (where status = 'cancelled')::integer`.as('cancellations'),
      sql<number>`coalesce(sum(guest_count) filter (where status = 'confirmed'), 0)::integer`.as('guests'),
    ])
    .where('clubId', '=', club.id)
    .where('startsAt', '>=', period.start)
    .where('startsAt', '<', period.end)
    .executeTakeFirstOrThrow();
  const played = playedDuring({ ...period, end: period.end < nowIso ? period.end : nowIso });
  const members = await db
    .with(
      (query) => query('members').materialized(),
      (all) =>
        all
          .selectFrom('memberships')
          .select(['joinedAt', played.as('played')])
          .where('clubId', '=', club.id)
          .where('status', '=', 'active'),
    )
    .selectFrom('members')
    .select([
      sql<number>`count(*) filter (where played)::integer`.as('activeMembers'),
      sql<number>`count(*) filter (where not played and joined_at < ${period.end})::integer`.as(
        'lapsedMembers',
      ),
    ])
    .executeTakeFirstOrThrow();
  return { ...bookings, ...members };
}

/** Most courts share their hours, which are then worked out once. */
function withSameHours(courts: Court[]) {
  const groups = new Map<string, { court: Court; ids: string[] }>();
  for (const court of courts) {
    const hours = JSON.stringify([court.active, court.hours]);
    groups.set(hours, { court, ids: [...(groups.get(hours)?.ids ?? []), court.id] });
  }
  return groups.values();
}

/** How full the courts were, against today's opening hours, and who played. */
export async function readUsage(reading: ClubReading, { from, to }: Days): Promise<Usage> {
  const { db, club } = reading;
  const days = Array.from({ length: Math.min(daysBetween(from, to), USAGE_MAX_DAYS) + 1 }, (_, n) =>
    shiftDay(from, n),
  );
  if (days.length > USAGE_MAX_DAYS) throw refusal('period_too_long', { field: 'to', days: USAGE_MAX_DAYS });
  const period = { start: dayRange(from, club.timeZone).start, end: dayRange(to, club.timeZone).end };
  const [allCourts, used, counts] = await Promise.all([
    courtsOf(db, club.id),
    timesInUse(reading, period),
    countsDuring(reading, period),
  ]);

  const empty = { usedHours: 0, openHours: 0 };
  const week = weekdaySchema.options.flatMap((weekday) =>
    Array.from({ length: 24 }, (_, hour) => ({ weekday, hour, ...empty })),
  );
  const courts = new Map(allCourts.map(({ id, name }) => [id, { id, name, ...empty }]));

  function tally(kind: keyof Fullness, range: TimeRange, courtIds: string[]) {
    const minutes = minutesOf(range);
    for (const id of courtIds) {
      const court = courts.get(id);
      if (court) court[kind] += minutes / 60;
    }
    const weekday = weekdaySchema.options.indexOf(weekdayOf(dayOf(range.start, club.timeZone)));
    const start = weekday * 24 * 60 + minutesIntoDay(clockOf(range.start, club.timeZone));
    for (let hour = Math.floor(start / 60); hour * 60 < start + minutes; hour++) {
      const cell = week[hour % WEEK_HOURS];
      const share = Math.min(start + minutes, hour * 60 + 60) - Math.max(start, hour * 60);
      if (cell) cell[kind] += (share / 60) * courtIds.length;
    }
  }

  for (const { courtIds, ...range } of used) tally('usedHours', range, courtIds);
  for (const { court, ids } of withSameHours(allCourts)) {
    for (const open of days.flatMap((day) => openRangesOf(club, court, day))) tally('openHours', open, ids);
  }

  const hasHours = ({ usedHours, openHours }: Fullness) => usedHours + openHours > 0;
  return { ...counts, week: week.filter(hasHours), courts: [...courts.values()].filter(hasHours) };
}
