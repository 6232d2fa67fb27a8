import { type Expression, sql } from 'kysely';

import type { TimeRange } from '@/types/bookings';
import { PAGE_MAX } from '@/types/constants';
import type { ParsedInputOf } from '@/types/endpoint';
import type { blockEndpoints } from '@/types/endpoints/blocks';
import type { PageInput } from '@/types/fields';

import type { ClubReading } from '../../platform/context';
import { compiledOnce, type Given } from '../../platform/database/compiledOnce';
import type { Db } from '../../platform/database/tables';
import { paginate } from '../../platform/paging';

type InClub = Pick<ClubReading, 'db' | 'club'>;

/** Ranges as a table named `wanted`, in two parameters however many there are. */
export const wantedTimes = (ranges: TimeRange[]) => sql`unnest(
  ${ranges.map(({ start }) => start)}::text[]::timestamptz[],
  ${ranges.map(({ end }) => end)}::text[]::timestamptz[]
) as wanted (starts_at, ends_at)`;

const blocksOf = (db: Db, clubId: string | Expression<string>) =>
  db
    .selectFrom('blocks')
    .innerJoin('courts', 'courts.id', 'courtId')
    .leftJoin('series', 'series.id', 'seriesId')
    .select([
      'blocks.id',
      'courtId',
      'courts.name as courtName',
      'startsAt as start',
      'endsAt as end',
      sql<'confirmed'>`'confirmed'`.as('status'),
      'version',
      'reason',
      'eventId',
      sql<string>`coalesce(series_id, event_id)`.as('seriesId'),
      sql<boolean>`series.kind is not distinct from 'weather'`.as('weather'),
    ])
    .where('blocks.clubId', '=', clubId);

export const blocksIn = ({ db, club }: InClub) => blocksOf(db, club.id);

const readDuring = compiledOnce((given: Given<{ clubId: string; start: string; end: string }>, db) =>
  blocksOf(db, given('clubId'))
    .where('endsAt', '>', given('start'))
    .where('startsAt', '<', given('end'))
    .orderBy('startsAt')
    .orderBy('courts.seq')
    .orderBy('blocks.id'),
);

export const blocksDuring = ({ db, club }: InClub, { start, end }: TimeRange) =>
  readDuring(db, { clubId: club.id, start, end });

export function listBlocks(
  reading: ClubReading,
  { seriesId, ...page }: ParsedInputOf<typeof blockEndpoints.list>,
) {
  const blocks = blocksIn(reading).where('endsAt', '>', reading.nowIso);
  return paginate(
    seriesId ? blocks.where((where) => where.or({ seriesId, eventId: seriesId })) : blocks,
    page,
    { by: ['blocks.startsAt', 'courts.seq', 'blocks.id'], direction: 'asc' },
  );
}

const timesToCome = ({ db, club, nowIso }: ClubReading) =>
  db
    .selectFrom('blockTimes')
    .innerJoin('series', 'series.id', 'seriesId')
    .where('blockTimes.clubId', '=', club.id)
    .where('endsAt', '>', nowIso);

export function listBlockSeries(reading: ClubReading, page: PageInput) {
  const series = timesToCome(reading)
    .select([
      'series.id',
      'weeklyUntil',
      sql<boolean>`series.kind = 'weather'`.as('weather'),
      sql<string>`min(reason)`.as('reason'),
      sql<number>`sum(cardinality(block_ids))`.as('count'),
      sql<string>`(array_agg(block_ids[1] order by starts_at, block_ids[1]))[1]`.as('nextBlockId'),
      sql<string>`min(starts_at)`.as('start'),
      sql<string>`case when weekly_until is null then max(ends_at)
        else (array_agg(ends_at order by starts_at, ends_at desc))[1] end`.as('end'),
      sql<string[]>`array(select name from courts where id in (
        select court_id from blocks where series_id = series.id and ends_at > ${reading.nowIso}
      ) order by seq)`.as('courtNames'),
    ])
    .groupBy('series.id');
  return paginate(reading.db.selectFrom(series.as('series')).selectAll(), page, {
    by: ['series.start', 'series.id'],
    direction: 'asc',
  });
}

export const listClosures = async (reading: ClubReading) => ({
  items: await timesToCome(reading)
    .select(['blockTimes.id', 'startsAt as start', 'endsAt as end', 'reason'])
    .where('series.kind', '=', 'weather')
    .orderBy('startsAt')
    .orderBy('blockTimes.id')
    .limit(PAGE_MAX)
    .execute(),
  nextCursor: null,
});
