import { type ErrorCode, type ErrorParams, inEnglish, type Problem } from '@/types/errors';

/** A request that the rules turn down. Throwing it rolls the transaction back. */
export class Refusal extends Error {
  constructor(
    readonly problem: Problem,
    message = inEnglish(problem),
  ) {
    super(message);
  }
}

export const refusal = (code: ErrorCode, params?: ErrorParams) => new Refusal({ code, params });

/** For Kysely's `executeTakeFirstOrThrow`. */
export const notFound = () => refusal('not_found');
