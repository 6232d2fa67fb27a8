/** A problem that whoever runs the server can fix. It is printed as its message alone, with no stack. */
export class OperatorError extends Error {}

/** The `code` of a system or database error, such as ENOENT or 23505. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

/** A rejection handler that says what failed, followed by the cause. */
export function explain(whatFailed: string): (error: unknown) => never {
  return (error) => {
    if (error instanceof OperatorError) throw error;
    const cause = (error instanceof Error && error.message) || errorCode(error) || String(error);
    throw new OperatorError(`${whatFailed}: ${cause}`, { cause: error });
  };
}
