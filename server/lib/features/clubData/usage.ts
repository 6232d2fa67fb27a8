import { sql } from 'kysely';

import { dayRange, daysBetween, shiftDay } from '@/lib/rules/clubTime';
import { openRangesOf } from '@/lib/rules/courtHours';
import { MINUTE_MS } from '@/lib/rules/isoTime';
import { minutesOf } from '@/lib/rules/ranges';
import { offsetsOf } from '@/lib/rules/zoneOffsets';
import type { TimeRange } from '@/types/bookings';
import { type Days, type Fullness, type Usage, USAGE_MAX_DAYS } from '@/types/clubData';
import { weekdaySchema } from '@/types/clubs';
import type { Court } from '@/types/courts';

import type { ClubReading } from '../../platform/context';
import { manyRows } from '../../platform/database/manyRows';
import { refusal } from '../../platform/refusal';
import { courtsOf } from '../courts';
import { playedDuring } from '../members';

const WEEK_HOURS = 7 * 24;

/** Unix time begins on a Thursday. */
const MINUTES_FROM_MONDAY = 3 * 24 * 60;

/** Courts that are open or in use together. A year has thousands, so `time` is a Unix time and not text. */
interface Use {
  time: number;
  minutes: number;
  courts: number;
}

type Count = 'bookings' | 'cancellations' | 'guests';

/** What was booked, cancelled or held by an event in a period, as a row for each court and time. */
const usesDuring = ({ club }: ClubReading, { start, end }: TimeRange) => sql`(
  select court_id, starts_at, ends_at, status, guest_count from reservations
  where club_id = ${club.id} and starts_at >= ${start} and starts_at < ${end}
  union all
  select unnest(court_ids), starts_at, ends_at, 'held', 0 from block_times
  where club_id = ${club.id} and event_id is not null and starts_at >= ${start} and starts_at < ${end}) as uses`;

/** Each time that courts were in use, and how many. */
const timesInUse = (reading: ClubReading, period: TimeRange) =>
  manyRows<Use>(
    reading.db,
    sql`select (date_part('epoch', starts_at) * 1000)::bigint as time,
        date_part('epoch', ends_at - starts_at)::integer / 60 as minutes, count(*) as courts
      from ${usesDuring(reading, period)}
      where status <> 'cancelled' group by starts_at, ends_at`,
  );

const totalsByCourt = (reading: ClubReading, period: TimeRange) =>
  manyRows<{ id: string } & Record<Count | 'usedHours', number>>(
    reading.db,
    sql`select court_id as id,
        count(*) filter (where status = 'confirmed') as bookings,
        count(*) filter (where status = 'cancelled') as cancellations,
        coalesce(sum(guest_count) filter (where status = 'confirmed'), 0) as guests,
        coalesce(date_part('epoch', sum(ends_at - starts_at) filter (where status <> 'cancelled')), 0) / 3600 as "usedHours"
      from ${usesDuring(reading, period)} group by court_id`,
  );

function memberCounts({ db, club, nowIso }: ClubReading, period: TimeRange) {
  const played = playedDuring(club.id, { ...period, end: period.end < nowIso ? period.end : nowIso });
  return db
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
  const [allCourts, used, totals, members] = await Promise.all([
    courtsOf(db, club.id),
    timesInUse(reading, period),
    totalsByCourt(reading, period),
    memberCounts(reading, period),
  ]);

  const empty = { usedHours: 0, openHours: 0 };
  const week = weekdaySchema.options.flatMap((weekday) =>
    Array.from({ length: 24 }, (_, hour) => ({ weekday, hour, ...empty })),
  );

  const offsetAt = offsetsOf(club.timeZone);
  function tally(kind: keyof Fullness, { time, minutes, courts }: Use) {
    const start = (time + offsetAt(time)) / MINUTE_MS + MINUTES_FROM_MONDAY;
    for (let hour = Math.floor(start / 60); hour * 60 < start + minutes; hour++) {
      const cell = week[hour % WEEK_HOURS];
      const share = Math.min(start + minutes, hour * 60 + 60) - Math.max(start, hour * 60);
      if (cell) cell[kind] += (share / 60) * courts;
    }
  }

  for (const use of used) tally('usedHours', use);
  const openHours = new Map<string, number>();
  for (const { court, ids } of withSameHours(allCourts)) {
    const ranges = days.flatMap((day) => openRangesOf(club, court, day));
    for (const range of ranges)
      tally('openHours', { time: Date.parse(range.start), minutes: minutesOf(range), courts: ids.length });
    const hours = ranges.reduce((sum, range) => sum + minutesOf(range) / 60, 0);
    for (const id of ids) openHours.set(id, hours);
  }
  const courts = allCourts.map(({ id, name }) => ({
    id,
    name,
    usedHours: totals.find((court) => court.id === id)?.usedHours ?? 0,
    openHours: openHours.get(id) ?? 0,
  }));

  const sumOf = (figure: Count) => totals.reduce((sum, court) => sum + court[figure], 0);
  const hasHours = (fullness: Fullness) => fullness.usedHours + fullness.openHours > 0;
  return {
    bookings: sumOf('bookings'),
    cancellations: sumOf('cancellations'),
    guests: sumOf('guests'),
    ...members,
    week: week.filter(hasHours),
    courts: courts.filter(hasHours),
  };
}
