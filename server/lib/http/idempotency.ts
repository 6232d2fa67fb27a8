import { createHash } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { UserChange } from '../context';
import { refusal } from '../refusal';

const MAX_KEY_LENGTH = 255;

/**
 * Runs `work` once per Idempotency-Key and gives its reply to every repeat.
 * The change holds the user's lock, so a repeat waits for a first try that is still in flight.
 */
export async function onceByKey(
  { db, userId, nowIso }: UserChange,
  request: FastifyRequest,
  input: unknown,
  work: () => Promise<string>,
) {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return work();
  if (key.length > MAX_KEY_LENGTH)
    throw refusal('too_long', { field: 'Idempotency-Key', max: MAX_KEY_LENGTH });

  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.method, request.url, input]))
    .digest('base64url');
  const first = await db
    .selectFrom('idempotentReplies')
    .select(['requestHash', 'reply'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (first && first.requestHash !== requestHash) throw refusal('key_reused');
  if (first) return first.reply;

  const reply = await work();
  await db
    .insertInto('idempotentReplies')
    .values({ userId, key, requestHash, reply, createdAt: nowIso })
    .execute();
  return reply;
}
