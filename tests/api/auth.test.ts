import { describe, expect, test } from 'vitest';

import { clientOf, newEmail, PASSWORD, signUpAt } from '../support/client';
import { serverForFile } from '../support/suite';

const server = serverForFile({ settings: { rateLimitFactor: 1 } });

const signIn = (email, password = PASSWORD) => server.nobody.send('POST', '/auth/login', { email, password });
const askForCode = (email) => server.nobody.send('POST', '/auth/code', { email });
const useCode = (email, code, more = {}) =>
  server.nobody.send('POST', '/auth/code', { email, code, ...more });
const holderOf = ({ body }) => clientOf(server.origin, body.token);
const isSignedIn = async (actor) => (await actor.send('GET', '/me')).status === 200;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email) {
  await askForCode(email);
  return server.mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0] ?? '';
}

describe('passwords', () => {
  test('an address is the same in any case, and with spaces around it', async () => {
    const email = newEmail();
    const ana = await signUpAt(server.origin, 'Ana', ` ${email.toUpperCase()} `);

    expect((await signIn(email)).body.user).toMatchObject({ id: ana.id, email });
    await expect(signUpAt(server.origin, 'Twin', email)).rejects.toThrow('422');
  });

  test.each([
    ['password', 'seven77'],
    ['password', 'x'.repeat(73)],
    ['displayName', 'former MEMBER'],
  ])('sign-up refuses %s %j', async (field, value) => {
    const fields = { email: newEmail(), password: PASSWORD, displayName: 'Ana', [field]: value };
    const { body } = await server.nobody.send('POST', '/auth/signup', fields);
    expect(Object.keys(body.error.params.fields)).toEqual([field]);
  });

  test('the longest password is not matched by a longer one', async () => {
    const [email, password] = [newEmail(), 'x'.repeat(72)];
    await server.nobody.must('POST', '/auth/signup', { email, password, displayName: 'Ana' });
    expect((await signIn(email, password)).status).toBe(200);
    expect((await signIn(email, `${password}y`)).code).toBe('wrong_password');
  });

  test('a change needs the current password and ends the other sign-ins', async () => {
    const ana = await server.signUp('Ana');
    const tablet = holderOf(await signIn(ana.email));
    const change = (currentPassword) =>
      ana.send('PUT', '/me/password', { currentPassword, password: 'a new one' });

    expect((await change(undefined)).code).toBe('required');
    expect((await change('not this one')).code).toBe('wrong_current_password');
    expect(await isSignedIn(tablet)).toBe(true);
    expect((await change(PASSWORD)).status).toBe(200);
    expect([await isSignedIn(ana), await isSignedIn(tablet)]).toEqual([true, false]);
    expect((await signIn(ana.email)).code).toBe('wrong_password');
    expect((await signIn(ana.email, 'a new one')).status).toBe(200);
  });

  test('sign-out revokes that token at once, and no other', async () => {
    const ana = await server.signUp('Ana');
    const tablet = holderOf(await signIn(ana.email));
    expect(await isSignedIn(ana)).toBe(true);
    await ana.must('POST', '/auth/logout');
    expect([await isSignedIn(ana), await isSignedIn(tablet)]).toEqual([false, true]);
  });
});

describe('one-time codes', () => {
  test('a code may be pasted with spaces, asks a newcomer for a name, and works once', async () => {
    const email = newEmail();
    const code = await mailedCode(email);

    expect((await useCode(email, code)).code).toBe('name_needed');
    const { body } = await useCode(email, ` ${code.slice(0, 3)} ${code.slice(3)} `, { displayName: 'Ana' });
    expect(body).toMatchObject({ passwordDropped: false, user: { emailProven: true, hasPassword: false } });
    expect((await useCode(email, code)).code).toBe('wrong_code');
  });

  test.each([
    [4, 0, 200],
    [5, 0, 401],
    [0, 9, 200],
    [0, 10, 401],
  ])('after %i wrong tries and %i minutes, the right code gets %i', async (tries, minutes, status) => {
    const { email } = await server.signUp('Ana');
    const code = await mailedCode(email);
    await Promise.all(Array.from({ length: tries }, () => useCode(email, otherThan(code))));
    server.clock.advance({ minutes });
    expect((await useCode(email, code)).status).toBe(status);
  });

  test('the first code sign-in drops an earlier password and its sign-ins', async () => {
    const squatter = await server.signUp('Ana');
    const reply = await useCode(squatter.email, await mailedCode(squatter.email));

    expect(reply.body).toMatchObject({
      passwordDropped: true,
      user: { id: squatter.id, hasPassword: false },
    });
    expect(await isSignedIn(squatter)).toBe(false);
    expect((await signIn(squatter.email)).code).toBe('wrong_password');
    await holderOf(reply).must('PUT', '/me/password', { password: 'my own now' });
    expect((await signIn(squatter.email, 'my own now')).status).toBe(200);
  });

  test('proof from Settings keeps the password, and a code then replaces a forgotten one', async () => {
    const ana = await server.signUp('Ana');
    const code = await mailedCode(ana.email);
    expect((await ana.send('POST', '/me/email-proof', { code: otherThan(code) })).code).toBe('wrong_code');
    expect(await ana.must('POST', '/me/email-proof', { code })).toMatchObject({
      emailProven: true,
      hasPassword: true,
    });

    const reply = await useCode(ana.email, await mailedCode(ana.email));
    const reset = () => holderOf(reply).send('PUT', '/me/password', { password: 'a new one' });
    expect(reply.body.passwordDropped).toBe(false);
    expect((await reset()).status).toBe(200);
    server.clock.advance({ minutes: 31 });
    expect((await reset()).code).toBe('required');
  });
});

describe('guessing', () => {
  test('a known and an unknown address get the same answers', async () => {
    const answersFor = async (email) =>
      [
        await signIn(email, 'not this one'),
        await askForCode(email),
        await useCode(email, otherThan(await mailedCode(email))),
      ].map(({ status, body }) => ({ status, body }));
    const known = await answersFor((await server.signUp('Ana')).email);

    expect(known.map(({ status }) => status)).toEqual([401, 202, 401]);
    expect(await answersFor(newEmail())).toEqual(known);
  });

  test.each([
    ['password tries', 15, (email) => signIn(email, 'not this one')],
    ['code mails', 8, askForCode],
  ])('%s stop after %i for that account only', async (_name, allowed, attempt) => {
    const { email } = await server.signUp('Ana');
    for (let n = 0; n < allowed; n++) expect((await attempt(email)).status).not.toBe(429);

    const refused = await attempt(email.toUpperCase());
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await attempt(newEmail())).status).not.toBe(429);
  });

  test('60 members on one address sign in and keep refreshing the grid', async () => {
    const { members } = await server.foundClub(
      Array.from({ length: 60 }, (_, n) => `Player ${n}`),
      { courts: 1 },
    );
    const statuses = new Set();
    for (const { email } of members) {
      const phone = holderOf(await signIn(email));
      for (let n = 0; n < 11; n++)
        statuses.add((await phone.send('GET', '/courts/availability?date=2027-03-02')).status);
    }
    expect([...statuses]).toEqual([200]);
  });
});

test('the OpenAPI document gives each route its input and whether it needs a sign-in', async () => {
  const { paths } = await server.nobody.must('GET', '/openapi.json');
  expect(paths['/auth/login'].post.security).toEqual([]);
  expect(paths['/bookings'].post.security).toEqual([{ bearer: [] }]);
  expect(paths['/bookings'].post.requestBody.content['application/json'].schema.required).toContain(
    'courtId',
  );
});

test('codes, stored replies, notifications and sign-ins are each pruned once they are old', async () => {
  const ana = await server.addMember(await server.foundClub(), 'Ana');
  await ana.must('PATCH', '/me', { level: 'advanced' }, { 'idempotency-key': 'k' });
  await askForCode(ana.email);
  async function keptAfter(step) {
    server.clock.advance(step);
    await server.sweep();
    const kept: string[] = [];
    for (const table of ['signInCodes', 'idempotentReplies', 'notifications', 'sessions'] as const) {
      if (await server.db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) kept.push(table);
    }
    return kept;
  }

  expect(await keptAfter({})).toEqual(['signInCodes', 'idempotentReplies', 'notifications', 'sessions']);
  expect(await keptAfter({ hours: 2 })).toEqual(['idempotentReplies', 'notifications', 'sessions']);
  expect(await keptAfter({ days: 1 })).toEqual(['notifications', 'sessions']);
  expect(await keptAfter({ days: 90 })).toEqual(['sessions']);
  expect(await keptAfter({ days: 275 })).toEqual([]);
});
