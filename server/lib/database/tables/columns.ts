import type { ColumnType } from 'kysely';

/** A timestamptz. Both engines read it in the form of `toISOString`. */
export type Instant = string;

/** A jsonb column, written as `JSON.stringify(value)` and read parsed. */
export type Json<Value> = ColumnType<Value, string, string>;
