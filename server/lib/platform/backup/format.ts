import { sql } from 'kysely';
import * as z from 'zod';

import type { Db } from '../database/tables';

/**
 * A backup is gzipped lines of JSON: a header, then batches of rows. A row is in PostgreSQL's own text form, which
 * loses nothing and which both engines read. Gzip's checksum shows a damaged or cut file.
 */
export const FORMAT = 'beach-volleyball-club backup 1';

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  migration: z.string(),
  signingSecret: z.string().optional(),
  sequences: z.array(z.object({ name: z.string(), value: z.number() })),
});
export type Header = z.infer<typeof headerSchema>;

export const batchSchema = z.object({ table: z.string(), rows: z.array(z.string()) });
export type Batch = z.infer<typeof batchSchema>;

/** The app's tables, each with the columns that can be written. */
export async function storedTables(db: Db): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ name: string; columns: string[] }>`
    select relname::text as name, array_agg(attname::text order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname not like 'kysely%'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname
  `.execute(db);
  return new Map(rows.map(({ name, columns }) => [name, columns]));
}
