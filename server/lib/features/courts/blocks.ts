import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { blockProblem, blockRanges } from '@/lib/rules/blocks';
import { hasPassed, uncoveredParts } from '@/lib/rules/ranges';
import type { blockEndpoints, BlockPlan } from '@/types/blocks';
import type { CourtTime } from '@/types/bookings';
import type { ParsedInputOf } from '@/types/endpoint';
import type { PageInput } from '@/types/fields';

import type { ClubReading, MemberChange } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { notFound, Refusal, refusal } from '../../platform/refusal';
import { audit } from '../audit';
import {
  blocksIn,
  cancelAsAdmin,
  courtsOf,
  describeHit,
  publishBlocks,
  tellWatchersOfFreeTime,
} from '../booking';

/** Court times as a table named `wanted`, in three parameters however many there are. */
const asTable = (times: CourtTime[]) => sql`unnest(
  ${times.map(({ courtId }) => courtId)}::uuid[],
  ${times.map(({ start }) => start)}::text[]::timestamptz[],
  ${times.map(({ end }) => end)}::text[]::timestamptz[]
) as wanted (court_id, starts_at, ends_at)`;

/** The blocks that a plan comes to, and the bookings that must go first. */
async function layOut({ db, club, now }: ClubReading, plan: BlockPlan) {
  const problem = blockProblem(plan, club.timeZone, now);
  if (problem) throw new Refusal(problem);
  const courts = (await courtsOf(db, club.id)).filter(({ id, active }) =>
    plan.allCourts ? active : id === plan.courtId,
  );
  if (courts.length === 0) throw refusal('no_active_court');
  const wanted = blockRanges(plan, club.timeZone).flatMap((range) =>
    courts.map(({ id }) => ({ ...range, courtId: id })),
  );

  // `offset 0` keeps this a search of the overlap index for each time; as a plain join it scans the table.
  const { rows: inTheWay } = await sql<CourtTime & { id: string; kind: 'booking' | 'block' }>`
    select distinct taken.* from ${asTable(wanted)}, lateral (
      select id, kind, court_id, starts_at as start, ends_at as "end" from reservations
      where court_id = wanted.court_id and status = 'confirmed'
        and tstzrange(starts_at, ends_at) && tstzrange(wanted.starts_at, wanted.ends_at)
      offset 0
    ) as taken order by start`.execute(db);

  // Closing everything for rain must not fail on one court's own block, so a series fits around those.
  const isSeries = plan.allCourts || plan.weeklyUntil !== undefined;
  const stays = ({ kind, end }: (typeof inTheWay)[number]) => kind === 'block' || hasPassed(end, now);
  const staying = inTheWay.filter(stays);
  const parts = wanted.flatMap(({ courtId, ...range }) =>
    uncoveredParts(
      range,
      staying.filter((other) => other.courtId === courtId),
    ).map((part) => ({ ...part, courtId })),
  );
  return {
    parts,
    bookingIds: inTheWay.filter((taken) => !stays(taken)).map(({ id }) => id),
    isBlockedAlready: parts.length === 0 || (!isSeries && staying.some(({ kind }) => kind === 'block')),
  };
}

export async function previewBlock(reading: ClubReading, plan: BlockPlan) {
  const { bookingIds, isBlockedAlready } = await layOut(reading, plan);
  if (isBlockedAlready) throw refusal('already_blocked');
  return describeHit(reading, bookingIds);
}

const auditedBlocks = (first: CourtTime, blocks: CourtTime[]) => ({
  start: first.start,
  count: blocks.length,
  courtId: blocks.every(({ courtId }) => courtId === first.courtId) ? first.courtId : undefined,
});

const currentBlocks = (reading: ClubReading) => blocksIn(reading).where('endsAt', '>', reading.nowIso);

const inOrder = (blocks: ReturnType<typeof blocksIn>) =>
  blocks.orderBy('startsAt').orderBy('courts.seq').execute();

export async function createBlocks(
  change: MemberChange,
  { reason, cancelBookings, ...plan }: ParsedInputOf<typeof blockEndpoints.create>,
) {
  const { db, club, userId, nowIso } = change;
  const { parts, bookingIds, isBlockedAlready } = await layOut(change, plan);
  if (isBlockedAlready || (bookingIds.length > 0 && !cancelBookings))
    throw refusal('slot_taken', await describeHit(change, bookingIds));
  const cancelled = await cancelAsAdmin(change, bookingIds, reason);

  const seriesId = randomUUID();
  await sql`
    insert into reservations
      (club_id, court_id, kind, starts_at, ends_at, series_id, weekly_until, reason, reason_by, created_at)
    select ${club.id}, court_id, 'block', starts_at, ends_at, ${seriesId}, ${plan.weeklyUntil ?? null},
      ${reason}, ${userId}, ${nowIso}
    from ${asTable(parts)}`.execute(db);
  const blocks = await inOrder(
    blocksIn(change).where('endsAt', '>', plan.start).where('seriesId', '=', seriesId),
  );
  const [first] = blocks;
  if (!first) throw notFound();

  await audit(change, 'block.added', auditedBlocks(first, blocks), reason);
  publishBlocks(change, blocks);
  await tellWatchersOfFreeTime(change, cancelled);
  return { ...first, count: blocks.length, cancelledBookings: cancelled.length };
}

export async function removeBlocks(
  change: MemberChange,
  { blockId, wholeSeries }: ParsedInputOf<typeof blockEndpoints.remove>,
) {
  const block = await blocksIn(change)
    .where('reservations.id', '=', blockId)
    .executeTakeFirstOrThrow(notFound);
  const rest = currentBlocks(change)
    .where('seriesId', '=', block.seriesId)
    .where('reservations.id', '<>', blockId);
  const blocks = [block, ...(wholeSeries ? await inOrder(rest) : [])];
  await change.db
    .deleteFrom('reservations')
    .where(sql<boolean>`id = any(${blocks.map(({ id }) => id)}::uuid[])`)
    .execute();

  await audit(change, 'block.removed', auditedBlocks(block, blocks));
  publishBlocks(
    change,
    blocks.map((gone) => ({ ...gone, status: 'cancelled', version: gone.version + 1 })),
  );
  await tellWatchersOfFreeTime(change, blocks);
  return { count: blocks.length };
}

export function listBlocks(
  reading: ClubReading,
  { seriesId, ...page }: ParsedInputOf<typeof blockEndpoints.list>,
) {
  const blocks = currentBlocks(reading);
  return paginate(seriesId ? blocks.where('seriesId', '=', seriesId) : blocks, page, {
    by: ['reservations.startsAt', 'courts.seq'],
    direction: 'asc',
  });
}

export function listBlockSeries(reading: ClubReading, page: PageInput) {
  const series = currentBlocks(reading)
    .clearSelect()
    .select([
      sql<string>`series_id`.as('id'),
      'weeklyUntil',
      sql<string>`coalesce(min(reason), '')`.as('reason'),
      sql<number>`count(*)`.as('count'),
      sql<string>`(array_agg(reservations.id order by starts_at))[1]`.as('nextBlockId'),
      sql<string>`min(starts_at)`.as('start'),
      sql<string>`case when weekly_until is null then max(ends_at)
        else (array_agg(ends_at order by starts_at, ends_at desc))[1] end`.as('end'),
      sql<string[]>`array_agg(distinct courts.name)`.as('courtNames'),
    ])
    .groupBy(['seriesId', 'weeklyUntil']);
  return paginate(reading.db.selectFrom(series.as('series')).selectAll(), page, {
    by: ['series.start', 'series.id'],
    direction: 'asc',
  });
}
