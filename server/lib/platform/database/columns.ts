import type { ColumnType } from 'kysely';

/** A timestamptz. Both engines read it in the form of `toISOString`. */
export type Instant = string;

/** A jsonb column, written as `JSON.stringify(value)` and read parsed. */
export type Json<Value> = ColumnType<Value, string, string>;

/** Something that one member of a club did towards another. */
export interface BetweenMembers {
  clubId: string;
  fromId: string;
  toId: string;
  createdAt: Instant;
}
