import { expect, test } from 'vitest';

import { serverForFile } from '../support/suite';

const server = serverForFile();

test('deleting an account while it marks all as read fails neither', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dani', 'Eli', 'Fay']);
  for (let post = 0; post < 40; post++)
    await admin.must('POST', '/news', { title: `Post ${post}`, body: 'Text' });

  for (const member of members) {
    const ids = (await member.inbox()).map(({ id }) => id);
    const readings = [{}, { ids }, { ids: ids.toReversed() }].map((which) =>
      member.send('POST', '/notifications/read', which),
    );
    const [deletion, ...read] = await Promise.all([member.send('DELETE', '/me'), ...readings]);

    expect([deletion.status, read.filter(({ status }) => status !== 200 && status !== 401)]).toEqual([
      200,
      [],
    ]);
    expect(
      await server.db.selectFrom('notifications').selectAll().where('userId', '=', member.id).execute(),
    ).toEqual([]);
  }
});
