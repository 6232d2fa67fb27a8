import { sql } from 'kysely';

import type { Moment } from './context';
import type { Receipt } from './services';

const FIRST_RETRY_SECONDS = 5;
const LONGEST_RETRY_SECONDS = 300;

/** The tables of things to send. Each has `id`, `attempts`, `due_at` and `expires_at`. */
type Queue = 'deliveries' | 'queuedMails';

export const secondsAfter = (now: Date, seconds: number) =>
  new Date(now.getTime() + seconds * 1000).toISOString();

/** Rows that another change holds are being erased, so passing over them loses nothing and can never deadlock. */
const unheld = (table: Queue, ids: string[]) =>
  sql`(select id from ${sql.table(table)} where id = any(${ids}::uuid[]) for update skip locked)`;

/** Removes claimed rows, except those whose receipt asks for another try, which fall due again after a growing pause. */
export async function settleRows(
  { db, now }: Moment,
  table: Queue,
  claimedIds: string[],
  receipts: Map<string, Receipt>,
) {
  const retries = [...receipts].flatMap(([id, receipt]) =>
    receipt.status === 'later' ? { id, seconds: receipt.afterSeconds ?? 0 } : [],
  );
  const retryIds = retries.map(({ id }) => id);
  const doneIds = claimedIds.filter((id) => !retryIds.includes(id));
  await sql`with done as (delete from ${sql.table(table)} where id in ${unheld(table, doneIds)})
    update ${sql.table(table)} as waiting
    set due_at = ${now.toISOString()}::timestamptz + make_interval(secs => least(
      extract(epoch from expires_at - ${now.toISOString()}::timestamptz),
      greatest(retry.seconds, least(${FIRST_RETRY_SECONDS} * 2 ^ least(attempts - 1, 10), ${LONGEST_RETRY_SECONDS}))))
    from json_to_recordset(${JSON.stringify(retries)}) as retry (id uuid, seconds double precision)
    where waiting.id = retry.id and waiting.id in ${unheld(table, retryIds)}`.execute(db);
}
