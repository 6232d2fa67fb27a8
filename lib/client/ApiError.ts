import { inEnglish, type Problem } from '@/types/errors';

/** Every failed call, whether the server refused it or was never reached. */
export class ApiError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(inEnglish(problem));
    this.problem = problem;
  }
}

export const problemOf = (error: unknown): Problem =>
  error instanceof ApiError ? error.problem : { code: 'server_fault' };
