import { describe, expect, test } from 'vitest';

import { DAILY_SENDS } from '@/server/lib/features/connections/approaches';

import { berlinTime, on, openSession, told } from '../support/courtClub';
import { ask, connect, propose } from '../support/social';
import { serverForFile } from '../support/suite';

const server = serverForFile();

const names = ({ items }) => items.map(({ user }) => user.displayName);
const standings = async (member) =>
  (await member.must('GET', '/connections')).items.map(({ user, status }) => [user.displayName, status]);
const people = async (...list) => (await server.foundClub(list)).members;

describe('connections', () => {
  test('a request reaches the other side live, and either may remove the connection', async () => {
    const { club, members } = await server.foundClub(['Ana', 'Ben']);
    const [ana, ben] = members;
    const live = await ben.listen(club.id);

    expect(await ask(ana, ben)).toMatchObject({ user: { id: ben.id }, status: 'sent' });
    await live.next('data.changed', ({ topics }) => topics.includes('connections'));
    live.close();
    expect(await standings(ben)).toEqual([['Ana', 'received']]);
    expect((await ask(ben, ana)).status).toBe('connected');
    expect(await told(ana, 'connection.accepted')).toHaveLength(1);

    await ben.must('DELETE', `/connections/${ana.id}`);
    expect(await standings(ana)).toEqual([]);
  });

  test('a decline is silent for seven days, which withdrawing and asking again cannot shorten', async () => {
    const [ana, ben] = await people('Ana', 'Ben');
    await ask(ana, ben);
    await ben.must('DELETE', `/connections/${ana.id}`);
    await ana.must('DELETE', `/connections/${ben.id}`);
    expect(await standings(ana)).toEqual([]);
    await ask(ana, ben);

    server.clock.advance({ days: 7, ms: -1 });
    expect(await standings(ana)).toEqual([['Ben', 'sent']]);
    expect(await standings(ben)).toEqual([]);
    expect(await told(ben, 'connection.requested')).toHaveLength(1);

    server.clock.advance({ ms: 1 });
    expect(await standings(ana)).toEqual([]);
    await ask(ana, ben);
    expect(await standings(ben)).toEqual([['Ana', 'received']]);
  });

  test('nor can blocking and unblocking shorten it', async () => {
    const [ana, ben] = await people('Ana', 'Ben');
    await ask(ana, ben);
    await ben.must('DELETE', `/connections/${ana.id}`);
    await ana.must('PUT', `/blocked-members/${ben.id}`);
    await ana.must('DELETE', `/blocked-members/${ben.id}`);

    expect(await standings(ana)).toEqual([]);
    expect((await ask(ana, ben)).status).toBe('sent');
    expect([await standings(ben), await told(ben, 'connection.requested')]).toEqual([[], []]);
  });

  test('whoever declined may change their mind at once', async () => {
    const [ana, ben] = await people('Ana', 'Ben');
    await ask(ana, ben);
    await ben.must('DELETE', `/connections/${ana.id}`);

    expect((await ask(ben, ana)).status).toBe('connected');
  });

  test('a withdrawn request leaves the inbox, and nobody connects with themselves or an outsider', async () => {
    const [ana, ben] = await people('Ana', 'Ben');
    const [outsider] = await people('Olga');
    await ask(ana, ben);
    await ana.must('DELETE', `/connections/${ben.id}`);

    expect(await told(ben, 'connection.requested')).toEqual([]);
    expect((await ana.send('POST', '/connections', { userId: ana.id })).code).toBe('not_yourself');
    expect((await ana.send('POST', '/connections', { userId: outsider.id })).code).toBe('not_active');
    expect((await ana.send('GET', `/members/${outsider.id}`)).status).toBe(404);
  });

  test('requests and invitations share a cap that starts afresh each club day', async () => {
    const { club, members } = await server.foundClub(['Ana', 'Ben']);
    const [ana, ben] = members;
    await propose(ana, ben);
    await server.db
      .updateTable('dailySends')
      .set({ sent: DAILY_SENDS })
      .where('clubId', '=', club.id)
      .execute();

    expect((await ana.send('POST', '/connections', { userId: ben.id })).code).toBe('daily_sends_reached');
    server.clock.set(berlinTime(0));
    expect((await ask(ana, ben)).status).toBe('sent');
  });
});

describe('finding players', () => {
  test('search ignores case and accents, filters by level and shows no address', async () => {
    const [ana, jose] = await people('Ana', 'José Núñez');
    await jose.must('PATCH', '/me', { level: 'advanced' });

    expect(names(await ana.must('GET', '/members?q=%20NUNE'))).toEqual(['José Núñez']);
    expect(names(await ana.must('GET', '/members?level=advanced'))).toEqual(['José Núñez']);
    expect(JSON.stringify(await ana.must('GET', `/members/${jose.id}`))).not.toContain('@');
    expect((await ana.send('GET', '/members?status=pending')).status).toBe(403);
  });

  test('pickers page through connections, then fellow players; suggestions give their reason', async () => {
    const [ana, ben, xia, yan, zoe] = await people('Ana', 'Ben', 'Xia', 'Yan', 'Zoe');
    await connect(ana, zoe);
    await connect(zoe, xia);
    await ana.must('POST', '/matches', {
      format: 'singles',
      teamA: [ana.id],
      teamB: [yan.id],
      sets: [{ a: 21, b: 9 }],
    });

    const picker = '/members?order=familiar&invitable=true&limit=3';
    const first = await ana.must('GET', picker);
    const second = await ana.must('GET', `${picker}&cursor=${first.nextCursor}`);
    expect([...names(first), ...names(second)]).toEqual(['Zoe', 'Yan', 'Ben', 'Club Admin', 'Xia']);
    expect(names(await ana.must('GET', '/members?connected=true'))).toEqual(['Zoe']);
    expect((await ana.must('GET', '/connections/suggestions')).items.slice(0, 3)).toMatchObject([
      { user: { id: yan.id }, reason: 'playedTogether', count: 1 },
      { user: { id: xia.id }, reason: 'mutualConnections', count: 1 },
      { user: { id: ben.id }, reason: 'closeRating' },
    ]);
    expect((await ana.must('GET', `/members/${xia.id}`)).mutualConnections).toMatchObject([{ id: zoe.id }]);
  });
});

describe('safety', () => {
  test('a blocked member is in no suggestion or invite picker, and only matches still work', async () => {
    const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
    const [ana, ben] = members;
    await connect(ana, ben);
    const invitation = await propose(ben, ana);
    const session = await openSession(ana, on(courts[0], 10));
    await ana.must('PUT', `/blocked-members/${ben.id}`);

    for (const [one, other] of [
      [ana, ben],
      [ben, ana],
    ]) {
      expect(await standings(one)).toEqual([]);
      expect(names(await one.must('GET', '/connections/suggestions'))).toEqual(['Club Admin']);
      expect(names(await one.must('GET', '/members?invitable=true'))).toEqual(['Club Admin']);
      expect((await one.send('POST', '/connections', { userId: other.id })).code).toBe('cannot_connect');
      await expect(propose(one, other)).rejects.toThrow('cannot_invite');
    }
    expect((await ben.must('GET', `/invitations/${invitation.id}`)).status).toBe('withdrawn');
    expect((await ben.send('POST', `/bookings/${session.id}/join`)).code).toBe('session_closed');
    expect((await ben.must('GET', `/members/${ana.id}`)).blocked).toBe(false);
    await ben.must('POST', '/matches', {
      format: 'singles',
      teamA: [ben.id],
      teamB: [ana.id],
      sets: [{ a: 21, b: 9 }],
    });

    await ana.must('DELETE', `/blocked-members/${ben.id}`);
    expect((await ask(ben, ana)).status).toBe('sent');
  });

  test('leaving ends connections and invitations, but joining again shakes off no block', async () => {
    const founded = await server.foundClub(['Ana', 'Ben', 'Cleo']);
    const [ana, ben, cleo] = founded.members;
    await ana.must('PUT', `/blocked-members/${ben.id}`);
    await connect(ben, cleo);
    await propose(ben, cleo);
    await ben.must('POST', `/clubs/${founded.club.id}/leave`);
    await server.addMember(founded, ben);

    expect(await standings(cleo)).toEqual([]);
    expect((await cleo.must('GET', '/invitations')).items).toMatchObject([{ status: 'withdrawn' }]);
    expect(names(await ana.must('GET', '/blocked-members'))).toEqual(['Ben']);
  });

  test('a report goes to the admins, but not to a reported admin who has a colleague', async () => {
    const { admin, members } = await server.foundClub(['Ana', 'Ben']);
    const [ana, ben] = members;
    await admin.must('PATCH', `/members/${ben.id}`, { role: 'admin' });
    const { id } = await ana.must('POST', '/reports', { userId: ben.id, reason: 'Rude at the net' });

    expect((await ana.send('GET', '/reports')).status).toBe(403);
    expect((await ben.must('GET', '/reports')).items).toEqual([]);
    expect(await told(ben, 'member.reported')).toEqual([]);
    expect((await ben.send('POST', `/reports/${id}/close`)).status).toBe(404);
    expect(await told(admin, 'member.reported')).toHaveLength(1);

    await admin.must('POST', `/reports/${id}/close`);
    expect((await admin.must('GET', '/reports')).items).toEqual([]);
    expect((await admin.must('GET', '/reports?closed=true')).items).toMatchObject([{ from: { id: ana.id } }]);
  });
});

describe('invite links', () => {
  const follow = async (token) => (await server.signUp('Newcomer')).send('POST', `/join/${token}`);

  test("a member's link shows only the club, and leads to one request that names them", async () => {
    const { club, admin, members } = await server.foundClub(['Ana']);
    const [ana] = members;
    expect((await ana.send('POST', '/invite-links', { approves: true })).status).toBe(403);
    const { token } = await ana.must('POST', '/invite-links', {});
    const nina = await server.signUp('Nina');
    await nina.must('POST', `/join/${token}`);

    expect(await server.nobody.must('GET', `/join/${token}`)).toEqual({
      clubId: club.id,
      clubName: club.name,
      logoUrl: null,
      state: 'open',
    });
    expect((await nina.must('POST', `/join/${token}`)).status).toBe('pending');
    expect((await admin.must('GET', '/members?status=pending')).items).toMatchObject([
      { invitedBy: { id: ana.id } },
    ]);
    expect((await admin.must('GET', '/invite-links?everyone=true')).items).toMatchObject([{ uses: 1 }]);
    expect((await ana.send('GET', '/invite-links?everyone=true')).status).toBe(403);
  });

  test('a link approves only while its maker is an admin', async () => {
    const { admin, members } = await server.foundClub(['Ana']);
    const [ana] = members;
    await admin.must('PATCH', `/members/${ana.id}`, { role: 'admin' });
    const { token } = await ana.must('POST', '/invite-links', { approves: true });
    expect((await follow(token)).body.status).toBe('active');

    await admin.must('PATCH', `/members/${ana.id}`, { role: 'member' });
    expect((await follow(token)).body.status).toBe('pending');
  });

  test('expired, revoked and unknown links are each refused as such', async () => {
    const { admin, members } = await server.foundClub(['Ana', 'Ben']);
    const [ana, ben] = members;
    const short = await ana.must('POST', '/invite-links', { days: 1 });
    const long = await ana.must('POST', '/invite-links', {});
    expect((await ben.send('DELETE', `/invite-links/${long.id}`)).status).toBe(403);
    await admin.must('DELETE', `/invite-links/${long.id}`);
    server.clock.advance({ days: 1 });

    expect((await follow(short.token)).code).toBe('link_expired');
    expect((await follow(long.token)).code).toBe('link_revoked');
    expect((await follow('nonsense')).status).toBe(404);
    expect((await ben.must('POST', `/join/${short.token}`)).status).toBe('active');
  });
});
