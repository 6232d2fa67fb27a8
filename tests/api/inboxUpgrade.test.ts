import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { migrate } from '@/server/lib/platform/database/migrate';
import { connectDatabase } from '@/server/lib/platform/database/open';

const id = (name: string) => `md5('${name}')::uuid`;

test("0.1.0's inbox keeps its rows, and only the questions that are still open stay unread", async () => {
  const { db, close } = await connectDatabase({ inMemory: true });
  onTestFinished(close);
  await migrate(db, '007_delivery');
  const told = (type: string, actor: string) =>
    `(gen_random_uuid(), ${id('Ana')}, ${id('club')}, '${type}', jsonb_build_object('actorId', ${id(actor)}), now())`;
  await sql
    .raw(
      `insert into users (id, email, display_name, search_name, created_at)
      select md5(name)::uuid, name, name, name, now() from unnest(array['Ana', 'Ben', 'Cleo']) as name;
    insert into clubs values (${id('club')}, 'Club', 'club', 'UTC', '', '', '', 60, 1, 2, 2, 365, '{}', ${id('Ana')}, now());
    insert into memberships (club_id, user_id, status)
      select ${id('club')}, id, case email when 'Cleo' then 'pending' else 'active' end from users;
    insert into connections values (${id('club')}, ${id('Ben')}, ${id('Ana')}, 'requested', null, now());
    insert into notifications (id, user_id, club_id, type, params, created_at) values
      ${told('membership.requested', 'Ben')}, ${told('membership.requested', 'Cleo')},
      ${told('connection.requested', 'Ben')}, ${told('connection.requested', 'Ben')}, ${told('news.published', 'Ben')}`,
    )
    .execute(db);
  await migrate(db);

  const rows = await db.selectFrom('notifications').selectAll().orderBy('seq').execute();
  expect(
    rows.map(({ awaitsAnswer, readAt }) => (awaitsAnswer ? 'open' : readAt ? 'read' : 'unread')),
  ).toEqual(['read', 'open', 'read', 'open', 'unread']);
});
