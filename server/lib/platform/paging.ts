import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';

import type { Page, PageInput } from '@/types/fields';

import { errorCode } from './operatorError';
import { refusal } from './refusal';

export interface Order {
  /** Columns (`table.column`) or expressions, never null, that together are unique. */
  by: readonly (string | Expression<unknown>)[];
  direction: 'asc' | 'desc';
}

const badCursor = () => refusal('bad_value', { field: 'cursor' });

function readCursor(cursor: string, length: number) {
  try {
    return z
      .array(z.string())
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}

const positionSchema = z.object({ pagePosition: z.array(z.string()) });

/** One page of a query. The cursor is the last row's sort key, so rows added meanwhile shift nothing. */
export async function paginate<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { cursor, limit }: PageInput,
  { by, direction }: Order,
): Promise<Page<Row>> {
  const keys = by.map((key) => (typeof key === 'string' ? sql.ref(key) : sql`(${key})`));
  const position = sql`array[${sql.join(keys.map((key) => sql`${key}::text collate "C"`))}]`;
  let page = query.limit(limit + 1);
  for (const key of keys) page = page.orderBy(key, direction);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(
      sql<boolean>`(${sql.join(keys)}) ${beyond} (${sql.join(readCursor(cursor, keys.length))})`,
    );
  }

  const rows = await page
    .$if(true, (all) => all.select(position.as('pagePosition')))
    .execute()
    .catch((error: unknown) => {
      // Only the database knows the types of the sort keys. SQLSTATE class 22 is a value that it cannot read.
      throw cursor && errorCode(error)?.startsWith('22') ? badCursor() : error;
    });
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const { pagePosition } = positionSchema.parse(items.at(-1));
  return { items, nextCursor: Buffer.from(JSON.stringify(pagePosition)).toString('base64url') };
}
