import { createHash } from 'node:crypto';

import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import type { Change } from '../context';
import type { Db } from '../database/tables';
import { type Refusal, refusal } from '../refusal';

const MAX_KEY_LENGTH = 255;

/** What makes a request the repeat of an earlier one. */
export interface Attempt {
  userId: string;
  key: string;
  requestHash: string;
}

/** A serialised reply, or a refusal. */
export type Outcome = string | Refusal;

/** Undefined for a request that has no Idempotency-Key. */
export function attemptOf(
  request: FastifyRequest,
  userId: string,
  input: unknown,
  file?: Uint8Array,
): Attempt | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return undefined;
  if (key.length > MAX_KEY_LENGTH)
    throw refusal('too_long', { field: 'Idempotency-Key', max: MAX_KEY_LENGTH });
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.method, request.url, input]))
    .update(file ?? '')
    .digest('base64url');
  return { userId, key, requestHash };
}

type Answered = Attempt & { reply: string };
type FirstTry = Omit<Answered, 'key'>;

/** The writes are by different users. Under their locks, a try that was in flight has ended. */
export async function firstTriesOf(db: Db, writes: { attempt?: Attempt }[]) {
  const attempts = writes.flatMap(({ attempt }) => attempt ?? []);
  if (attempts.length === 0) return [];
  const { rows } = await sql<FirstTry>`
    select user_id, request_hash, reply
    from json_to_recordset(${JSON.stringify(attempts)}) as attempt ("userId" uuid, key text), lateral (
      select * from idempotent_replies where user_id = "userId" and key = attempt.key limit 1
    ) as first`.execute(db);
  return rows;
}

function storeReplies({ db, nowIso, leaveToCommit }: Change, replies: Answered[]) {
  if (replies.length === 0) return;
  leaveToCommit(
    sql`insert into idempotent_replies (user_id, key, request_hash, reply, created_at)
      select *, ${nowIso}::timestamptz from json_to_recordset(${JSON.stringify(replies)})
        as stored ("userId" uuid, key text, "requestHash" text, reply text)`.execute(db),
  );
}

/** Gives `work` the writes that are new, and answers each repeat with the reply to its first try. */
export async function onceByKey<Write extends { attempt?: Attempt }>(
  change: Change,
  writes: Write[],
  firstTries: FirstTry[],
  work: (fresh: Write[]) => Promise<Outcome[]>,
) {
  const repeats = new Map<Write, Outcome>();
  for (const write of writes) {
    const first = firstTries.find(({ userId }) => userId === write.attempt?.userId);
    if (first)
      repeats.set(
        write,
        first.requestHash === write.attempt?.requestHash ? first.reply : refusal('key_reused'),
      );
  }

  const fresh = writes.filter((write) => !repeats.has(write));
  const results = await work(fresh);
  const outcomes = new Map(fresh.map((write, index) => [write, results[index]]));
  storeReplies(
    change,
    [...outcomes].flatMap(([{ attempt }, reply]) =>
      attempt && typeof reply === 'string' ? { reply, ...attempt } : [],
    ),
  );
  return new Map([...repeats, ...outcomes]);
}
