import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import type { Topic } from '@/types/topics';

import type { Db } from '../database/tables';
import { IDS_PER_PART, SIGNAL_CHANNEL } from '../live/signals';

const OPERATIONS = ['insert', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];

/** What a write to a table tells phones and caches. The texts are SQL about one written row, named `it`. */
export interface Announcement {
  topics: Topic[];
  /** The clubs in which it is told. By default the row's own. */
  clubs?: string;
  /** The id under which replies show the thing. By default the row's own. */
  id?: string;
  /** The members whom it concerns. */
  concerns?: string;
  /** Only those members are told. */
  isPrivate?: boolean;
  /** An update is told only when it changes one of these columns. */
  columns?: string[];
  on?: Operation[];
  where?: string;
}

/** By table, as `Tables` names them. */
export type Announcements = Record<string, Announcement[]>;

const PREFIX = 'announce_';
const TRANSITIONS: Record<Operation, string> = {
  insert: 'new table as written',
  update: 'old table as former new table as written',
  delete: 'old table as written',
};

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
const fewOf = (column: string) =>
  `case when count(distinct ${column}) <= ${IDS_PER_PART} then array_remove(array_agg(distinct ${column}), null) end`;

function notifyStatement(announcement: Announcement, operation: Operation) {
  const { topics, isPrivate, columns, where = 'true' } = announcement;
  const { clubs = 'select it.club_id', id = 'it.id', concerns = 'select null::uuid' } = announcement;
  const valuesOf = (row: string) => `jsonb_build_array(${columns?.map((column) => `${row}.${column}`)})`;
  const differs =
    columns && operation === 'update'
      ? `${valuesOf('it')} not in (select ${valuesOf('former')} from former)`
      : 'true';
  const written = `written as it
    cross join lateral (${clubs}) as club (id)
    left join lateral (${concerns}) as person (id) on true
    where (${where}) and ${differs}`;
  const toClub = `select club.id, null::uuid[], ${fewOf(id)}, ${fewOf('person.id')} from ${written} group by 1`;
  // When many are told the same, as of deleted news, they share signals, which then name none of them.
  const toEach = `select club_id, array_agg(user_id), ids, case when count(*) = 1 then array_agg(user_id) end
    from (
      select club.id as club_id, person.id as user_id, ${fewOf(id)} as ids,
        row_number() over () / case when count(*) over () > ${IDS_PER_PART} then ${IDS_PER_PART} else 1 end as part
      from ${written} and person.id is not null group by 1, 2
    ) as readers group by club_id, ids, part`;
  return `perform pg_notify('${SIGNAL_CHANNEL}', json_strip_nulls(json_build_object(
      'kind', 'event', 'clubId', club_id, 'toUserIds', to_user_ids,
      'event', json_build_object(
        'type', 'data.changed', 'topics', '${JSON.stringify(topics)}'::json, 'ids', ids, 'userIds', user_ids)))::text)
    from (${isPrivate ? toEach : toClub}) as told (club_id, to_user_ids, ids, user_ids);`;
}

/** One trigger for each statement, not each row, so a bulk write stays one event. */
const triggersOf = (announcements: Announcements) =>
  Object.entries(announcements).flatMap(([table, declared]) =>
    OPERATIONS.flatMap((operation) => {
      const statements = declared
        .filter(({ on }) => on?.includes(operation) ?? true)
        .map((announcement) => notifyStatement(announcement, operation));
      return statements.length > 0 ? { table: snakeCase(table), operation, body: statements.join('\n') } : [];
    }),
  );

async function installedFunctions(db: Db) {
  const { rows } = await sql<{ name: string }>`select proname::text as name from pg_proc
    where pronamespace = current_schema()::regnamespace and starts_with(proname::text, ${PREFIX})`.execute(
    db,
  );
  return rows.map(({ name }) => name);
}

/** For migrating and restoring, when the triggers may not fit the tables and nobody listens. */
export async function removeTriggers(db: Db) {
  for (const name of await installedFunctions(db))
    await sql`drop function if exists ${sql.id(name)} cascade`.execute(db);
}

/** Makes the database announce every write, whichever request, job or cascade made it. */
export function installTriggers(db: Db, announcements: Announcements) {
  const triggers = triggersOf(announcements);
  const version = createHash('sha256').update(JSON.stringify(triggers)).digest('hex').slice(0, 8);
  return db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${PREFIX}, 0))`.execute(transaction);
    if ((await installedFunctions(transaction)).some((name) => name.endsWith(version))) return;
    await removeTriggers(transaction);
    for (const { table, operation, body } of triggers) {
      const name = sql.id(`${PREFIX}${table}_${operation}_${version}`);
      await sql`create function ${name}() returns trigger language plpgsql
        as $$ begin ${sql.raw(body)} return null; end $$`.execute(transaction);
      await sql`create trigger ${name} after ${sql.raw(operation)} on ${sql.id(table)}
        referencing ${sql.raw(TRANSITIONS[operation])}
        for each statement execute function ${name}()`.execute(transaction);
    }
  });
}
