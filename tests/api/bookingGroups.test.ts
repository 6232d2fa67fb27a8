import { expect, test } from 'vitest';

import { commitWrites } from '@/server/lib/platform/http/clubWrites';
import { inGroups } from '@/server/lib/platform/http/writeGroups';

import { gridOf, on } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();

test('bookings sent at once each get their own answer, and a repeat gets its first', async () => {
  const { members, courts } = await server.foundClub(
    Array.from({ length: 8 }, (_, index) => `Member ${index}`),
    { courts: 1 },
  );
  const book = (index, from, key = `key ${index}`) =>
    members[index].send('POST', '/bookings', on(courts[0], from, from + 1), { 'idempotency-key': key });
  const earlier = [await book(0, 8), await book(1, 9), await book(2, 10), await book(2, 11, 'second')];

  const replies = await Promise.all([
    book(7, 17),
    book(0, 8),
    book(1, 12),
    book(2, 13, 'third'),
    book(3, 8),
    book(4, 3),
    book(5, 15),
    book(5, 15),
    book(6, 16),
  ]);

  expect(replies.map(({ code, body }) => code ?? body.owner.id)).toEqual([
    members[7].id,
    members[0].id,
    'key_reused',
    'daily_limit',
    'slot_taken',
    'outside_hours',
    members[5].id,
    members[5].id,
    members[6].id,
  ]);
  expect([replies[1].body, replies[6].body]).toEqual([earlier[0].body, replies[7].body]);
  expect((await gridOf(members[0])).bookings).toHaveLength(7);
});

test('a member who was removed while their write waited is refused, and the rest of the group is not', async () => {
  const { club, admin, members } = await server.foundClub(['Ana', 'Bo']);
  const sessions = await server.db.selectFrom('sessions').select(['id as sessionId', 'userId']).execute();
  const writes = members.map(({ id }) => ({
    clubId: club.id,
    signedIn: sessions.find(({ userId }) => userId === id),
    input: {},
  }));
  await admin.must('PATCH', `/members/${members[0].id}`, { status: 'left' });

  const outcomes = await commitWrites(
    server.services,
    { clubId: club.id, access: 'member' },
    writes,
    async (admitted) => admitted.map(({ caller }) => caller.userId),
  );

  expect(outcomes).toMatchObject([{ problem: { code: 'not_a_member' } }, members[1].id]);
});

test('writes that wait go together, one for each member, and a failed group does not stop the next', async () => {
  const groups = [];
  const write = inGroups<string>(async (_clubId, group) => {
    const inputs = group.map(({ input }) => input);
    groups.push(inputs.join());
    if (inputs.includes('b1')) throw new Error('Lost');
    return inputs;
  }, false);

  const settled = await Promise.allSettled(
    ['a1', 'b1', 'b2', 'c1'].map((input) =>
      write({ clubId: 'club', signedIn: { userId: input[0], sessionId: '' }, input }),
    ),
  );

  expect(groups).toEqual(['a1', 'b1,c1', 'b2']);
  expect(settled.map((result) => result.value ?? result.reason.message)).toEqual([
    'a1',
    'Lost',
    'b2',
    'Lost',
  ]);
});
