import { type QueryExecutorProvider, sql } from 'kysely';

import { foldForSearch } from '@/lib/rules/search';

const columns = sql`
  alter table users add division text check (division in ('women', 'men'));
  alter table audit_entries add changes jsonb;
`;

/** Search names now leave out punctuation and the marks of every script, which SQL cannot work out. */
async function foldNamesAgain(db: QueryExecutorProvider, table: string, column: string) {
  const { rows } = await sql<{ id: string; name: string }>`
    select id, ${sql.ref(column)} as name from ${sql.table(table)} where search_name <> ''`.execute(db);
  const folded = rows.map(({ id, name }) => ({ id, name: foldForSearch(name) }));
  await sql`update ${sql.table(table)} as stored set search_name = folded.name
    from json_to_recordset(${JSON.stringify(folded)}) as folded (id uuid, name text)
    where stored.id = folded.id and search_name <> folded.name`.execute(db);
}

export const schema = {
  async execute(db: QueryExecutorProvider) {
    await columns.execute(db);
    await foldNamesAgain(db, 'users', 'display_name');
    await foldNamesAgain(db, 'clubs', 'name');
  },
};
