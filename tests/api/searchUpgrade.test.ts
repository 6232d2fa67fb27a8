import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { migrate } from '@/server/lib/platform/database/migrate';
import { connectDatabase } from '@/server/lib/platform/database/open';
import { nameContains } from '@/server/lib/platform/people';

test('the names that 0.1.0 stored are found by the new rule, and a deleted one by none', async () => {
  const { db, close } = await connectDatabase({ inMemory: true });
  onTestFinished(close);
  await migrate(db, '007_delivery');
  await sql`insert into users (email, display_name, search_name, created_at, deletion_requested_at) values
    ('a@x.example', 'مُحَمَّد', 'مُحَمَّد', now(), null),
    ('b@x.example', 'Šime O’Neil', 'sime o''neil', now(), null),
    (null, 'Former member', '', now(), now())`.execute(db);

  await migrate(db);

  const found = (typed) =>
    db.selectFrom('users').select('email').where(nameContains('searchName', typed)).execute();
  expect(await found('محمد')).toEqual([{ email: 'a@x.example' }]);
  expect(await found('oneil')).toEqual([{ email: 'b@x.example' }]);
  expect(await found('former')).toEqual([]);
});
