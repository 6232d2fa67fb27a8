import { expect, test } from 'vitest';

import { berlinTime, on, openSession } from '../support/courtClub';
import { accept, ask, inviteTo, propose, proposeTo } from '../support/social';
import { serverForFile } from '../support/suite';

const server = serverForFile();
const ROUNDS = [9, 11, 13, 15, 17];

test('two members who request each other at the same instant make one connection', async () => {
  const { club, members } = await server.foundClub(['Ana', 'Ben']);
  const [ana, ben] = members;
  for (let round = 0; round < 20; round++) {
    const replies = await Promise.all([ask(ana, ben), ask(ben, ana)]);
    const rows = await server.db
      .selectFrom('connections')
      .select('status')
      .where('clubId', '=', club.id)
      .execute();

    expect(replies.map(({ status }) => status).sort()).toEqual(['connected', 'sent']);
    expect(rows).toEqual([{ status: 'connected' }]);
    await ana.must('DELETE', `/connections/${ben.id}`);
  }
});

test('of several invitees who accept the last place at once, one joins and the rest read "Session full"', async () => {
  const { admin, members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dan', 'Eva', 'Finn'], {
    courts: 1,
  });
  for (const day of ['2027-03-02', '2027-03-03', '2027-03-04', '2027-03-05']) {
    const session = await openSession(admin, on(courts[0], 10, 11, day), 1);
    const invitations = await Promise.all(members.map((member) => inviteTo(session, admin, member)));
    const replies = await Promise.all(members.map((member, index) => accept(member, invitations[index])));

    expect(replies.map(({ body }) => body.error?.message ?? body.status).sort()).toEqual([
      ...Array(5).fill('Session full'),
      'accepted',
    ]);
    expect(replies.flatMap(({ body }) => body.error?.params.standby ?? []).sort()).toEqual([1, 2, 3, 4, 5]);
    expect((await admin.must('GET', `/bookings/${session.id}`)).players).toHaveLength(1);
  }
});

test('when both players book a court for their match at once, it gets one', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 2 });
  const [ana, ben] = members;
  for (const [round, hour] of ROUNDS.entries()) {
    const day = `2027-03-0${round + 2}`;
    const invitation = await propose(ana, ben, { proposedAt: berlinTime(hour, day) });
    await accept(ben, invitation);
    const replies = await Promise.all(
      members.map((member, index) =>
        member.send('POST', '/bookings', {
          ...on(courts[index], hour, hour + 1, day),
          invitationId: invitation.id,
        }),
      ),
    );

    expect(replies.map(({ code }) => code ?? 'booked').sort()).toEqual(['booked', 'invitation_has_court']);
  }
});

test('of invitees who each fill another offered time at once, one time is fixed', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Ben', 'Cleo']);
  for (const hour of ROUNDS) {
    const proposedTimes = members.map((_, day) => berlinTime(hour, `2027-03-0${day + 2}`));
    const { id, invitations } = await proposeTo(admin, members, { format: 'singles', proposedTimes });
    const replies = await Promise.all(
      members.map((member, place) => accept(member, invitations[place], [proposedTimes[place]])),
    );
    const winner = replies.findIndex(({ status }) => status === 200);

    expect(replies.filter(({ code }) => code === 'time_changed')).toHaveLength(2);
    expect(await admin.must('GET', `/agreed-matches/${id}`)).toMatchObject({
      start: proposedTimes[winner],
      players: [{ id: admin.id }, { id: members[winner].id }],
    });
  }
});
