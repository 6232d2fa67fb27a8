import { describe, expect, test } from 'vitest';

import { serverForFile } from '../support/suite';

const server = serverForFile();

describe('founding a club', () => {
  test('acceptance 1: the founder is admin of a club with the default settings', async () => {
    const ana = await server.signUp('Ana');
    const club = await ana.must('POST', '/clubs', { name: '  Sand   Court ', timeZone: 'europe/madrid' });

    expect(club).toMatchObject({
      name: 'Sand Court',
      timeZone: 'Europe/Madrid',
      slotMinutes: 60,
      maxSlots: 2,
    });
    expect(club.openingHours.sun).toEqual(['08:00', '22:00']);
    expect((await ana.must('GET', '/me')).memberships).toMatchObject([
      { clubId: club.id, role: 'admin', status: 'active' },
    ]);
  });

  test.each([
    [{ timeZone: 'Mars/Olympus' }, 'timeZone', 'bad_time_zone'],
    [{ name: 'ab' }, 'name', 'too_short'],
    [{ name: 'a\u0000bc' }, 'name', 'bad_characters'],
    [{ openingHours: { fri: ['20:00', '02:00'] } }, 'openingHours.fri', 'overnight_hours'],
  ])('%j is refused under its field', async (fields, field, code) => {
    const ana = await server.signUp('Ana');
    const reply = await ana.send('POST', '/clubs', { name: 'Sand Court', timeZone: 'UTC', ...fields });

    expect(reply.status).toBe(422);
    expect(reply.body.error.params.fields[field].code).toBe(code);
  });

  test('a repeated Idempotency-Key makes one club, even at the same instant', async () => {
    const ana = await server.signUp('Ana');
    const create = (name) =>
      ana.send('POST', '/clubs', { name, timeZone: 'UTC' }, { 'idempotency-key': 'k' });
    const [first, second] = await Promise.all([create('Twice'), create('Twice')]);

    expect(second.body.id).toBe(first.body.id);
    expect((await ana.must('GET', '/me')).memberships).toHaveLength(1);
    expect((await create('Another')).code).toBe('key_reused');
  });
});

describe('searching clubs', () => {
  test('ignores case and accents, takes % literally, and shows only the listing', async () => {
    const { club } = await server.foundClub([], { name: 'Beach Köln', rules: 'Gate code 4711' });
    const visitor = await server.signUp('Visitor');

    expect((await visitor.must('GET', '/clubs?q=%20KOLN')).items).toEqual([
      { id: club.id, name: 'Beach Köln', address: '', description: '' },
    ]);
    expect((await visitor.must('GET', '/clubs?q=%25')).items).toEqual([]);
  });

  test('pages through clubs that share a name', async () => {
    for (let n = 0; n < 3; n++) await server.foundClub([], { name: 'Namesake' });
    const visitor = await server.signUp('Visitor');
    const first = await visitor.must('GET', '/clubs?q=namesake&limit=2');
    const second = await visitor.must('GET', `/clubs?q=namesake&limit=2&cursor=${first.nextCursor}`);

    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(3);
    expect(second.nextCursor).toBeNull();
    for (const cursor of ['junk', Buffer.from('["a","not an id"]').toString('base64url')]) {
      expect((await visitor.send('GET', `/clubs?cursor=${cursor}`)).status).toBe(422);
    }
  });
});

describe('joining', () => {
  test('acceptance 2: approval makes a pending member active and notifies them', async () => {
    const { club, admin } = await server.foundClub();
    const ben = await server.signUp('Ben');

    expect(await ben.must('POST', `/clubs/${club.id}/join`)).toEqual({ status: 'pending' });
    expect((await ben.send('GET', `/clubs/${club.id}`)).status).toBe(403);
    expect(await admin.inbox()).toMatchObject([
      { type: 'membership.requested', names: { actor: { displayName: 'Ben' } } },
    ]);
    const live = await ben.listen(club.id);
    await admin.must('PATCH', `/members/${ben.id}`, { status: 'active' });

    expect((await live.next('notification.created')).notification.type).toBe('membership.approved');
    expect((await ben.must('GET', '/me')).memberships[0].status).toBe('active');
    expect((await ben.must('GET', `/clubs/${club.id}`)).name).toBe(club.name);
  });

  test('a withdrawn request cannot be approved', async () => {
    const { club, admin } = await server.foundClub();
    const ben = await server.signUp('Ben');
    await ben.must('POST', `/clubs/${club.id}/join`);
    await ben.must('POST', `/clubs/${club.id}/leave`);

    expect((await admin.send('PATCH', `/members/${ben.id}`, { status: 'active' })).code).toBe('not_pending');
  });

  test('a member of two clubs names one in X-Club-Id', async () => {
    const [first, second] = [await server.foundClub(), await server.foundClub()];
    await server.addMember(second, first.admin);
    const waiting = (headers?) => first.admin.send('GET', '/admin/waiting', undefined, headers);

    expect((await waiting()).code).toBe('club_needed');
    expect((await waiting({ 'x-club-id': first.club.id })).body).toEqual({
      requests: 0,
      disputes: 0,
      reports: 0,
    });
    expect((await waiting({ 'x-club-id': second.club.id })).code).toBe('admins_only');
  });
});

describe('admins', () => {
  test('the last admin can neither leave nor step down until another is promoted', async () => {
    const { club, admin, members } = await server.foundClub(['Ben']);

    expect((await admin.send('POST', `/clubs/${club.id}/leave`)).code).toBe('last_admin');
    expect((await admin.send('PATCH', `/members/${admin.id}`, { role: 'member' })).code).toBe('last_admin');
    expect((await admin.send('PATCH', `/members/${admin.id}`, { status: 'left' })).code).toBe('last_admin');
    await admin.must('PATCH', `/members/${members[0].id}`, { role: 'admin' });
    expect(await admin.must('POST', `/clubs/${club.id}/leave`)).toEqual({ status: 'left' });

    const { items } = await members[0].must('GET', '/audit');
    expect(items.map(({ action }) => action)).toEqual(['member.promoted', 'member.approved']);
  });

  test('only a sole member closes the club', async () => {
    const { club, admin, members } = await server.foundClub(['Ben']);

    expect((await admin.send('DELETE', `/clubs/${club.id}`)).code).toBe('club_has_members');
    await admin.must('PATCH', `/members/${members[0].id}`, { status: 'left' });
    await (await server.signUp('Carla')).must('POST', `/clubs/${club.id}/join`);
    const notifications = server.db.selectFrom('notifications').select('id').where('clubId', '=', club.id);
    expect(await notifications.execute()).not.toEqual([]);
    await admin.must('DELETE', `/clubs/${club.id}`);

    expect((await admin.must('GET', '/me')).memberships).toEqual([]);
    expect((await members[0].send('POST', `/clubs/${club.id}/join`)).status).toBe(404);
    expect(await notifications.execute()).toEqual([]);
  });
});
