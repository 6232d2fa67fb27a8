import { isDeepStrictEqual } from 'node:util';

import { type RawBuilder, sql } from 'kysely';

import { type OffsetAt, offsetsFrom, whenClockShows } from '@/lib/rules/zoneOffsets';
import type { Club } from '@/types/clubs';

import type { ClubChange } from '../platform/context';
import { isoText } from '../platform/database/manyRows';
import type { Db } from '../platform/database/tables';
import { errorCode } from '../platform/operatorError';
import { refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { offsetsAround, packagedRules, zoneNamed } from '../platform/timeZones/zoneRules';
import { changeClub } from '../platform/transactions';

/** A table holds plans if it has a `club_id` and a `starts_at`. These of its columns are times on the club's clock. */
const PLANNED_COLUMNS = ['starts_at', 'ends_at', 'registration_deadline'];
/** The same among a notice's parameters. */
const PLANNED_PARAMS = ['start', 'end'];

/** Constraints are checked row by row, so rows wait this far ahead until all have left their old times. */
const PARKING = sql`interval '9000000 hours'`;

/**
 * Where the clock jumps ahead, the next plans can land on a booking that has been played.
 * Then the last hours or days move too, back to a time when the courts stood empty.
 */
const HOURS_BACK = [0, 6, 12, 24, 48, 24 * 7, 24 * 30, 24 * 3650];
const HOUR_MS = 3_600_000;

interface PlanTable {
  name: string;
  columns: string[];
}

async function planTables(db: Db) {
  const { rows } = await sql<PlanTable>`
    select relname::text as name, array_agg(attname::text) filter (where attname = any(${PLANNED_COLUMNS})) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid and not attisdropped
    where relnamespace = current_schema()::regnamespace and relkind = 'r'
    group by relname having array_agg(attname::text) @> '{club_id,starts_at}'`.execute(db);
  return rows;
}

const unixMs = (instant: RawBuilder<unknown>) => sql`(extract(epoch from ${instant}) * 1000)::bigint`;
const param = (name: string) => sql`(params ->> ${sql.lit(name)})::timestamptz`;

/** By how many milliseconds each of the club's instants from `cutoff` on must move, where it must. */
async function shiftsFrom({ db, club }: ClubChange, tables: PlanTable[], cutoff: string, newRules: OffsetAt) {
  const sources = [
    ...tables.flatMap(({ name, columns }) => columns.map((column) => ({ name, instant: sql.ref(column) }))),
    ...PLANNED_PARAMS.map((key) => ({ name: 'notifications', instant: param(key) })),
  ].map(
    ({ name, instant }) =>
      sql`select ${unixMs(instant)} as time from ${sql.table(name)} where club_id = ${club.id} and ${instant} > ${cutoff}`,
  );
  const { rows } = await sql<{ time: number }>`${sql.join(sources, sql` union `)}`.execute(db);
  const oldRules = offsetsFrom(club.zoneOffsets, club.timeZone);
  return rows
    .filter(({ time }) => oldRules(time) !== newRules(time))
    .map(({ time }) => [time, whenClockShows(time + oldRules(time), newRules) - time]);
}

async function applyShifts(
  { db, club, nowIso }: ClubChange,
  tables: PlanTable[],
  shifts: number[][],
  cutoff: string,
) {
  const byTime = JSON.stringify(Object.fromEntries(shifts));
  const shiftOf = (instant: RawBuilder<unknown>) =>
    sql`(${byTime}::jsonb ->> ${unixMs(instant)}::text)::bigint`;
  const shifted = (instant: RawBuilder<unknown>) =>
    sql`(${instant} + coalesce(${shiftOf(instant)}, 0) * interval '1 millisecond')`;
  const each = (
    columns: string[],
    write: (column: RawBuilder<unknown>) => RawBuilder<unknown>,
    between = sql`, `,
  ) =>
    sql.join(
      columns.map((column) => write(sql.ref(column))),
      between,
    );

  await sql`set constraints all deferred`.execute(db);
  for (const { name, columns } of tables) {
    // A booking under way keeps its length, while a closure under way still ends at its hour.
    const isMovable = name === 'reservations' ? sql`starts_at > ${cutoff}` : sql`true`;
    await sql`
      update ${sql.table(name)} set ${each(columns, (column) => sql`${column} = ${shifted(column)} + ${PARKING}`)}
      where club_id = ${club.id} and ${isMovable}
        and (${each(columns, (column) => sql`${shiftOf(column)} is not null`, sql` or `)})`.execute(db);
    await sql`
      update ${sql.table(name)} set ${each(columns, (column) => sql`${column} = ${column} - ${PARKING}`)}
      where club_id = ${club.id} and starts_at > ${nowIso}::timestamptz + ${PARKING} / 2`.execute(db);
  }
  for (const key of PLANNED_PARAMS) {
    await sql`
      update notifications set params = params || jsonb_build_object(${sql.lit(key)}, ${isoText(shifted(param(key)))})
      where club_id = ${club.id} and ${shiftOf(param(key))} is not null`.execute(db);
  }
  await sql`set constraints all immediate`.execute(db);
}

// SQLSTATE class 23 is a broken constraint.
const isClash = (error: unknown) => errorCode(error)?.startsWith('23');

/** Moves what is to come so that the new rules show it at the times that the old ones did. False if that cannot be. */
async function keepWallClockTimes(change: ClubChange, newRules: OffsetAt) {
  const { db, now } = change;
  const tables = await planTables(db);
  for (const hours of HOURS_BACK) {
    const cutoff = new Date(now.getTime() - hours * HOUR_MS).toISOString();
    const shifts = await shiftsFrom(change, tables, cutoff, newRules);
    if (shifts.length === 0) return true;
    await sql`savepoint before_shifting`.execute(db);
    try {
      await applyShifts(change, tables, shifts, cutoff);
      return true;
    } catch (error) {
      if (!isClash(error)) throw error;
      await sql`rollback to savepoint before_shifting`.execute(db);
    }
  }
  return false;
}

async function storeClock({ db, club, now }: ClubChange, timeZone: string) {
  const zoneOffsets = offsetsAround(now, timeZone);
  await db
    .updateTable('clubs')
    .set({ timeZone, zoneOffsets: JSON.stringify(zoneOffsets) })
    .where('id', '=', club.id)
    .execute();
  return { timeZone, zoneOffsets };
}

/** Puts a club in another zone. What is to come keeps its wall-clock time. */
export async function changeTimeZone(
  change: ClubChange,
  typed: string,
): Promise<Pick<Club, 'timeZone' | 'zoneOffsets'>> {
  const timeZone = zoneNamed(typed);
  if (!(await keepWallClockTimes(change, packagedRules(timeZone)))) throw refusal('slot_taken');
  return storeClock(change, timeZone);
}

/**
 * Does the same for each club whose times were stored by other rules than this release's.
 * Returns the ids of any whose plans had to stay at their instants.
 */
export async function adoptZoneRules(services: Services) {
  const clubs = await services.database.db
    .selectFrom('clubs')
    .select(['id', 'timeZone', 'zoneOffsets'])
    .execute();
  const unmoved: string[] = [];
  for (const { id, timeZone, zoneOffsets } of clubs) {
    if (isDeepStrictEqual(zoneOffsets, offsetsAround(services.clock(), timeZone))) continue;
    await changeClub(services, id, async (change) => {
      const { timeZone } = change.club;
      if (!(await keepWallClockTimes(change, packagedRules(timeZone)))) unmoved.push(id);
      await storeClock(change, timeZone);
    });
  }
  return unmoved;
}
