import { randomUUID } from 'node:crypto';

import { type Expression, sql, type SqlBool } from 'kysely';

import type { Block } from '@/types/blocks';
import type { CourtTime, TimeRange } from '@/types/bookings';

import { blocksIn } from './blockRows';
import { publishSlots, SLOT_EVENTS_MAX } from './publishing';
import type { ClubChange } from '../../platform/context';

/** A time on some courts, for a series or for an event. */
type BlockTime = TimeRange & {
  courtIds: string[];
  reason: string;
  seriesId?: string | null;
  eventId?: string | null;
};

export const courtTimesOf = (times: (TimeRange & { courtIds: string[] })[]): CourtTime[] =>
  times.flatMap(({ start, end, courtIds }) => courtIds.map((courtId) => ({ courtId, start, end })));

/** The first blocks of these times: all that a phone is sent one by one, and one more if there are more. */
function firstBlocks(change: ClubChange, times: (TimeRange & { blockIds: string[] })[]) {
  const first = times
    .slice(0, SLOT_EVENTS_MAX + 1)
    .flatMap(({ start, blockIds }) => blockIds.map((id) => ({ id, start })))
    .slice(0, SLOT_EVENTS_MAX + 1);
  return blocksIn(change)
    .where(
      // The starts spare the view from unpacking every other time.
      sql<boolean>`starts_at = any(${first.map(({ start }) => start)}::text[]::timestamptz[])
        and blocks.id = any(${first.map(({ id }) => id)}::uuid[])`,
    )
    .orderBy('startsAt')
    .orderBy('courts.seq')
    .orderBy('blocks.id')
    .execute();
}

const publishBlocks = (change: ClubChange, blocks: Block[]) =>
  publishSlots(
    change,
    blocks.map((block) => ({ subject: { block }, ranges: [block] })),
  );

const publishLifted = (change: ClubChange, blocks: Block[]) =>
  publishBlocks(
    change,
    blocks.map((block) => ({ ...block, status: 'cancelled', version: block.version + 1 })),
  );

/** Stores times, soonest first, that no booking is in the way of. Gives their first block. */
export async function storeBlockTimes(change: ClubChange, times: BlockTime[]) {
  if (times.length === 0) return undefined;
  const rows = times.map((time) => ({ ...time, blockIds: time.courtIds.map(() => randomUUID()) }));
  await sql`
    insert into block_times (club_id, series_id, event_id, starts_at, ends_at, court_ids, block_ids, reason)
    select ${change.club.id}, wanted.* from json_to_recordset(${JSON.stringify(rows)}) as wanted (
      "seriesId" uuid, "eventId" uuid, start timestamptz, "end" timestamptz, "courtIds" uuid[], "blockIds" uuid[],
      reason text
    )`.execute(change.db);
  const blocks = await firstBlocks(change, rows);
  publishBlocks(change, blocks);
  return blocks[0];
}

/** Lifts the times that meet a condition on `block_times`, and gives them soonest first. */
export async function liftBlockTimes(change: ClubChange, condition: Expression<SqlBool>) {
  const { db, club } = change;
  const times = await db
    .selectFrom('blockTimes')
    .select(['id', 'seriesId', 'startsAt as start', 'endsAt as end', 'courtIds', 'blockIds'])
    .where('clubId', '=', club.id)
    .where(condition)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  if (times.length === 0) return [];
  publishLifted(change, await firstBlocks(change, times));
  await db
    .deleteFrom('blockTimes')
    .where(sql<boolean>`id = any(${times.map(({ id }) => id)}::uuid[])`)
    .execute();
  return times;
}

/** Lifts a time on one of its courts. */
export async function liftBlock(change: ClubChange, block: Block) {
  const { id, courtId, seriesId, start, end } = block;
  const itsTime = sql<boolean>`club_id = ${change.club.id} and ${id} = any(block_ids)`;
  await change.db
    .deleteFrom('blockTimes')
    .where(itsTime)
    .where(sql`cardinality(block_ids)`, '=', 1)
    .execute();
  await change.db
    .updateTable('blockTimes')
    .set({
      courtIds: sql`array_remove(court_ids, ${courtId})`,
      blockIds: sql`array_remove(block_ids, ${id})`,
    })
    .where(itsTime)
    .execute();
  publishLifted(change, [block]);
  return { seriesId, start, end, courtIds: [courtId] };
}
