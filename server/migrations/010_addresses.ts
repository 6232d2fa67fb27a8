import { type QueryExecutorProvider, sql } from 'kysely';

import { foldForSearch } from '@/lib/rules/search';

const columns = sql`
  alter table users add division text check (division in ('women', 'men')), add last_network text;
  alter table memberships add join_note text, add share_email boolean not null default false;

  alter table sign_in_codes
    drop constraint sign_in_codes_pkey,
    add primary key (email, code_hash),
    add familiar_tries integer not null default 0;
  update sign_in_codes set familiar_tries = tries;

  create table counted_tries (
    subject text not null,
    counter text not null,
    tries integer not null,
    expires_at timestamptz not null,
    primary key (subject, counter)
  );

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
