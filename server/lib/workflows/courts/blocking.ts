import { sql } from 'kysely';

import { blockProblem, weeklyRanges } from '@/lib/rules/blocks';
import type { BlockPlan } from '@/types/blocks';
import type { CourtTime } from '@/types/bookings';
import type { ParsedInputOf } from '@/types/endpoint';
import type { blockEndpoints } from '@/types/endpoints/blocks';

import { cancelAsAdmin } from '../bookings';
import { bookingsInTheWay, describeHit, requireAgreed } from './bookingsHit';
import { type Lifted, tellOfClosure, tellOfReopening } from './closureNotices';
import { audit } from '../../features/audit';
import { tellWatchersOfFreeTime } from '../../features/booking';
import {
  blocksIn,
  courtsOf,
  courtTimesOf,
  createSeries,
  liftBlock,
  liftBlockTimes,
  storeBlockTimes,
} from '../../features/courts';
import { eventsOnCourts } from '../../features/events';
import type { ClubReading, MemberChange } from '../../platform/context';
import { notFound, Refusal, refusal } from '../../platform/refusal';

type Input<Name extends keyof typeof blockEndpoints> = ParsedInputOf<(typeof blockEndpoints)[Name]>;

/** The times that a plan comes to, the bookings that must go first, and the events that it falls on. */
async function layOut(reading: ClubReading, plan: BlockPlan) {
  const { db, club, now } = reading;
  const problem = blockProblem(plan, club.timeZone, now);
  if (problem) throw new Refusal(problem);
  const courtIds = (await courtsOf(db, club.id))
    .filter(({ id, active, indoor }) =>
      plan.courtId ? id === plan.courtId : active && !(plan.weather && indoor),
    )
    .map(({ id }) => id);
  if (courtIds.length === 0) throw refusal(plan.weather ? 'no_outdoor_court' : 'no_active_court');

  const ranges = weeklyRanges(plan, club.timeZone);
  const wanted = ranges.map((range) => ({ ...range, courtIds }));
  const events = await eventsOnCourts(reading, ranges, { courtIds, orOnNone: plan.weather });
  return { ...(await bookingsInTheWay(reading, wanted)), events };
}

export async function previewBlock(reading: ClubReading, plan: BlockPlan) {
  const { bookingIds, events } = await layOut(reading, plan);
  return { ...(await describeHit(reading, bookingIds)), events };
}

function auditedTimes(blocks: CourtTime[]) {
  const [first] = blocks;
  const courtId = blocks.every((block) => block.courtId === first?.courtId) ? first?.courtId : undefined;
  return { start: first?.start, end: first?.end, count: blocks.length, courtId };
}

export async function createBlocks(
  change: MemberChange,
  { reason, cancelBookings, ...plan }: Input<'create'>,
) {
  const { times, bookingIds, events } = await layOut(change, plan);
  await requireAgreed(change, bookingIds, cancelBookings, 'slot_taken');
  const cancelled = await cancelAsAdmin(change, bookingIds, { reason });

  const seriesId = await createSeries(change, plan.weather ? 'weather' : 'block', plan.weeklyUntil ?? null);
  const first = await storeBlockTimes(
    change,
    times.map((time) => ({ ...time, seriesId, reason })),
  );
  if (!first) throw notFound();

  const blocks = courtTimesOf(times);
  if (plan.weather) await tellOfClosure(change, seriesId, cancelled, events);
  await tellWatchersOfFreeTime(change, cancelled);
  await audit(change, plan.weather ? 'court.closed' : 'block.added', auditedTimes(blocks), reason);
  return { ...first, count: blocks.length, cancelledBookings: cancelled.length };
}

async function followLifting(change: MemberChange, lifted: Lifted[], weather: boolean) {
  const blocks = courtTimesOf(lifted);
  if (weather) await tellOfReopening(change, lifted);
  await tellWatchersOfFreeTime(change, blocks);
  await audit(change, weather ? 'court.reopened' : 'block.removed', auditedTimes(blocks));
  return { count: blocks.length };
}

export async function removeBlocks(change: MemberChange, { blockId, wholeSeries }: Input<'remove'>) {
  const block = await blocksIn(change).where('blocks.id', '=', blockId).executeTakeFirstOrThrow(notFound);
  const whatIsLeft = sql<boolean>`${block.seriesId} in (series_id, event_id)
    and (ends_at > ${change.nowIso} or ${blockId} = any(block_ids))`;
  const lifted = wholeSeries ? await liftBlockTimes(change, whatIsLeft) : [await liftBlock(change, block)];
  return followLifting(change, lifted, block.weather);
}

export async function reopenCourts(change: MemberChange, { closureIds }: Input<'reopen'>) {
  const lifted = await liftBlockTimes(
    change,
    sql<boolean>`id = any(${closureIds}::uuid[])
      and exists (select from series where series.id = series_id and kind = 'weather')`,
  );
  // Another admin was quicker, and the courts are open all the same.
  return lifted.length > 0 ? followLifting(change, lifted, true) : { count: 0 };
}
