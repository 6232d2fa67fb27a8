import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorCode } from '@/types/errors';

import { Refusal, refusal } from '../refusal';

/** Every other refusal is 422. */
const STATUSES: Partial<Record<ErrorCode, number>> = {
  unreadable: 400,
  signed_out: 401,
  wrong_password: 401,
  wrong_code: 401,
  not_a_member: 403,
  admins_only: 403,
  forbidden: 403,
  roster_sign_in: 403,
  not_found: 404,
  slot_taken: 409,
  too_large: 413,
  image_too_large: 413,
  roster_too_large: 413,
  wrong_type: 415,
  roster_unreadable: 415,
  roster_old_excel: 415,
  rate_limited: 429,
  server_fault: 500,
  unavailable: 503,
  mail_down: 503,
};

const FRAMEWORK_CODES: Partial<Record<number, ErrorCode>> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'wrong_type',
};

// SQLSTATE classes 08, 53 and 57P are a lost, full or stopping database; 55P03 and 25P03 are its time limits.
// node-postgres gives some no code.
const DATABASE_AWAY_CODE = /^(08|53|57P|55P03|25P03|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND)/;
const DATABASE_AWAY_MESSAGE = /connection terminated|not queryable|timeout exceeded when trying to connect/i;

function asRefusal(error: FastifyError) {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '', message } = error;
  if (statusCode < 500) return refusal(FRAMEWORK_CODES[statusCode] ?? 'unreadable');
  if (code === '23P01') return refusal('slot_taken');
  const databaseAway = DATABASE_AWAY_CODE.test(code) || DATABASE_AWAY_MESSAGE.test(message);
  return refusal(databaseAway ? 'unavailable' : 'server_fault');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { problem, message } = asRefusal(error);
  const status = STATUSES[problem.code] ?? 422;
  // Not the whole error: a database error also carries the values of its row.
  if (status >= 500) request.log.error({ route: request.routeOptions.url, code: error.code }, error.stack);
  if (problem.code === 'rate_limited') reply.header('retry-after', problem.params?.seconds);
  return reply.status(status).send({ error: { ...problem, message } });
}
