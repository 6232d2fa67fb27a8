import { expect, test } from 'vitest';

import { gridOf, on, openSession } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();
const ROUNDS = 12;

test('a booking, join or confirmation at the instant of deletion leaves nothing behind', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
    const [ana, ben] = members;
    const session = await openSession(ben, on(courts[0], 12));
    const played = { format: 'singles', teamA: [ana.id], teamB: [ben.id], sets: [{ a: 15, b: 21 }] };
    const match = await ana.must('POST', '/matches', played);
    const requests = [
      () => ana.must('DELETE', '/me'),
      () => ana.send('POST', '/bookings', on(courts[0], 10)),
      () => ana.send('POST', `/bookings/${session.id}/join`),
      () => ben.must('POST', `/matches/${match.id}/confirm`),
    ];

    const replies = await Promise.all(requests.map((_, n) => requests[(n + round) % requests.length]()));

    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect((await gridOf(ben)).bookings).toMatchObject([{ id: session.id, players: [] }]);
    expect((await ben.must('GET', '/ranking')).provisional.map(({ rating }) => rating)).toEqual([1020, 1000]);
  }
});

test('of two admins who go at once, one stays', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { club, admin, members } = await server.foundClub(['Ana', 'Ben']);
    await admin.must('PATCH', `/members/${members[0].id}`, { role: 'admin' });

    const replies = await Promise.all([
      admin.send('DELETE', '/me'),
      members[0].send('POST', `/clubs/${club.id}/leave`),
    ]);

    expect(replies.map(({ code }) => code).filter(Boolean)).toEqual(['last_admin']);
  }
});

test('two members who asked each other can delete their accounts while both mark all as read', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { members } = await server.foundClub(['Ana', 'Ben']);
    for (const [from, to] of [members, members.toReversed()]) {
      for (const day of [2, 3, 4]) {
        const proposedAt = `2027-03-0${day}T1${members.indexOf(from)}:00:00Z`;
        await from.must('POST', '/invitations', {
          kind: 'match',
          format: 'singles',
          userId: to.id,
          proposedAt,
        });
      }
    }

    const replies = await Promise.all(
      members.flatMap((member) => [member.send('POST', '/notifications/read'), member.send('DELETE', '/me')]),
    );

    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect([replies[1].status, replies[3].status]).toEqual([200, 200]);
  }
});
