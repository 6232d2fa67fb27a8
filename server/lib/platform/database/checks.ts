import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { OperatorError } from '../operatorError';
import type { Database } from '../services';

const ANSWER_WITHIN_MS = 5000;

/** Whether the database answers a query in good time. */
export async function isAnswering(database: Database) {
  const waiting = new AbortController();
  const answered = Promise.all([sql`select`.execute(database.db), database.caughtUp()]).then(() => true);
  return Promise.race([answered, sleep(ANSWER_WITHIN_MS, false, waiting)])
    .catch(() => false)
    .finally(() => waiting.abort());
}

function explainTls(error: Error): never {
  if (!/SSL|certificate/.test(error.message)) throw error;
  throw new OperatorError(
    `A database on another machine needs TLS with a valid certificate, unless DATABASE_URL ends in ?sslmode=disable: ${error.message}`,
  );
}

/** A pooler in transaction mode drops NOTIFY, and a server would then go on showing what has changed. */
export async function requireSignals(database: Database) {
  const channel = `probe_${randomUUID()}`;
  let isHeard = false;
  await database
    .listen(
      channel,
      () => (isHeard = true),
      () => {},
    )
    .catch(explainTls);
  await sql`notify ${sql.id(channel)}`.execute(database.db);
  await database.caughtUp();
  if (!isHeard) {
    throw new OperatorError(
      'DATABASE_URL does not carry LISTEN and NOTIFY. Behind PgBouncer, set pool_mode = session.',
    );
  }
}
