import { describe, expect, test, vi } from 'vitest';

import { MailFailure } from '@/server/lib/platform/mail/failure';

import { clientOf, newEmail, PASSWORD, signUpAt } from '../support/client';
import { serverForFile } from '../support/suite';

const server = serverForFile({ settings: { rateLimitFactor: 1 }, fastify: { trustProxy: true } });

const signIn = (email, password = PASSWORD) => server.nobody.send('POST', '/auth/login', { email, password });
const askForCode = (email) => server.nobody.send('POST', '/auth/code', { email });
const useCode = (email, code, more = {}) =>
  server.nobody.send('POST', '/auth/code', { email, code, ...more });
const holderOf = ({ body }) => clientOf(server.origin, body.token);
const isSignedIn = async (actor) => (await actor.send('GET', '/me')).status === 200;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

const postFrom = (ip, path, body) => server.nobody.send('POST', path, body, { 'x-forwarded-for': ip });
const lastMail = (email) => server.mails.findLast(({ to }) => to === email);
const lastCode = (email) => lastMail(email)?.text.match(/\d{6}/)?.[0] ?? '';

async function mailedCode(email) {
  await askForCode(email);
  return lastCode(email);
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
    ['displayName', 'Former\u200dmember.'],
    ['displayName', '\u200d\u200d'],
    ['displayName', '\u3164\u3164'],
    ['email', 'ana.@x.example'],
    ['email', '.ana@x.example'],
    ['email', 'a..b@x.example'],
    ['email', 'ana@x..example'],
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
    for (let repeat = 0; repeat < 2; repeat++) expect((await change(PASSWORD)).status).toBe(200);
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

describe('addresses and names', () => {
  test('an accented domain equals its punycode, and invisible characters around an address are dropped', async () => {
    const ana = await signUpAt(server.origin, 'Ana', 'ana@MÜLLER.example');
    for (const typed of ['ana@xn--mller-kva.example', '\u200bana@mu\u0308ller.example\u200b '])
      expect((await signIn(typed)).body.user.id).toBe(ana.id);
  });

  test('an account that has a stray dot still signs in, and no new one gets one', async () => {
    const { email } = await server.signUp('Ana', 'ana.@old.example');
    expect((await signIn(email)).status).toBe(200);
    expect((await useCode(email, await mailedCode(email))).status).toBe(200);
    const refused = await useCode('a..b@x.example', await mailedCode('a..b@x.example'), {
      displayName: 'Ab',
    });
    expect(refused.body.error.params.fields.email.code).toBe('email_dots');
  });

  test('a name keeps its joiners and loses what would turn a sentence around', async () => {
    const ana = await server.signUp('Ana');
    const stored = async (displayName) => (await ana.must('PATCH', '/me', { displayName })).displayName;
    expect(await stored('علی\u200cرضا')).toBe('علی\u200cرضا');
    expect(await stored('\u202eAna')).toBe('Ana');
  });

  test('a search finds each word in any order, whatever its marks and punctuation', async () => {
    const names = ['Marco Rossi', 'María José García', 'Anne-Marie Roy', 'مُحَمَّد', 'Šime O’Neil'];
    const { admin } = await server.foundClub(names);
    const found = async (q) =>
      (await admin.must('GET', `/members?q=${encodeURIComponent(q)}`)).items.map(
        ({ user }) => user.displayName,
      );
    const typed = ['rossi marco', 'maria garcia', 'anne marie', 'محمد', "o'neil sime"];
    expect(await Promise.all(typed.map(found))).toEqual(names.map((name) => [name]));
    expect([await found('%'), await found('marco roy')]).toEqual([[], []]);
  });

  test('a new address needs the password and its own code, and the old one is told', async () => {
    const [ana, ben, email] = [await server.signUp('Ana'), await server.signUp('Ben'), newEmail()];
    const change = (body) => ana.send('POST', '/me/email', { email, ...body });
    expect((await change({})).code).toBe('required');
    expect((await change({ password: 'not this one' })).code).toBe('wrong_current_password');
    expect((await change({ email: ben.email, password: PASSWORD })).code).toBe('email_in_use');
    expect((await change({ code: await mailedCode(email) })).code).toBe('wrong_code');

    expect((await change({ password: PASSWORD })).status).toBe(202);
    const code = lastCode(email);
    expect((await useCode(email, code, { displayName: 'Twin' })).code).toBe('wrong_code');
    expect((await ana.must('GET', '/me')).user.email).toBe(ana.email);
    for (let repeat = 0; repeat < 2; repeat++)
      expect((await change({ code })).body).toMatchObject({ email, emailProven: true, hasPassword: true });

    expect(server.mails.filter(({ to }) => to === ana.email)).toMatchObject([
      { subject: expect.stringContaining('changed'), text: expect.not.stringContaining(email) },
    ]);
    expect([(await signIn(ana.email)).status, (await signIn(email)).status]).toEqual([401, 200]);
  });
});

describe('one-time codes', () => {
  test('earlier codes keep working and share their tries, until one is used', async () => {
    const { email } = await server.signUp('Ana');
    const [first, second] = [await mailedCode(email), await mailedCode(email)];
    expect((await useCode(email, first)).status).toBe(200);
    expect((await useCode(email, second)).status).toBe(401);

    const third = await mailedCode(email);
    for (let n = 0; n < 3; n++) await useCode(email, otherThan(third));
    const fourth = await mailedCode(email);
    for (let n = 0; n < 2; n++) await useCode(email, otherThan(third));
    expect((await useCode(email, fourth)).status).toBe(401);
    expect((await useCode(email, await mailedCode(email))).status).toBe(200);
  });

  test('a failing mail server is logged and spares the first code, and a silent one holds no request', async () => {
    const { email } = await server.signUp('Ana');
    const code = await mailedCode(email);
    vi.spyOn(server.services.mailer, 'send')
      .mockRejectedValueOnce(new MailFailure('server', 'ECONNREFUSED'))
      .mockReturnValueOnce(new Promise(() => {}));

    expect((await askForCode(email)).code).toBe('mail_down');
    expect(server.logs.join()).toContain('ECONNREFUSED');
    expect((await askForCode(email)).status).toBe(202);
    expect((await useCode(email, code)).status).toBe(200);
  });

  test("a code is mailed in the account's language", async () => {
    const ana = await server.signUp('Ana');
    await ana.must('PATCH', '/me', { language: 'it' });
    await askForCode(ana.email);
    expect(lastMail(ana.email)?.text).toContain('Il tuo codice');
  });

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

  test('strangers lock out other strangers, but not the place where the member last signed in', async () => {
    const { email } = await server.signUp('Ana');
    const [home, away] = ['2001:db8:1::1', '198.51.100.9'];
    await postFrom(home, '/auth/login', { email, password: PASSWORD });
    await postFrom(home, '/auth/code', { email });
    const code = lastCode(email);
    for (let n = 0; n < 46; n++) {
      const stranger = `192.0.2.${n}`;
      await postFrom(stranger, '/auth/login', { email, password: 'x'.repeat(73) });
      await postFrom(stranger, '/auth/code', { email });
      await postFrom(stranger, '/auth/code', { email, code: otherThan(code) });
    }

    const tries = [
      ['/auth/login', { email, password: PASSWORD }],
      ['/auth/code', { email }],
      ['/auth/code', { email, code }],
    ];
    const statusesFrom = async (ip) => {
      const statuses = [];
      for (const [path, body] of tries) statuses.push((await postFrom(ip, path, body)).status);
      return statuses;
    };
    expect(await statusesFrom(away)).toEqual([429, 429, 401]);
    expect(await statusesFrom('2001:db8:1::2')).toEqual([200, 202, 200]);
  });

  test('right passwords never count, and a code ends a lock', async () => {
    const { email } = await server.signUp('Ana');
    for (let n = 0; n < 17; n++) expect((await signIn(email)).status).toBe(200);
    for (let n = 0; n < 15; n++) await signIn(email, 'x'.repeat(73));
    expect((await signIn(email)).status).toBe(429);

    const phone = holderOf(await useCode(email, await mailedCode(email)));
    await phone.must('PUT', '/me/password', { password: 'a new one' });
    expect((await signIn(email, 'a new one')).status).toBe(200);
  });

  test('one network, and one account, can mail only so many addresses', async () => {
    const ana = holderOf(
      await useCode('many@x.example', await mailedCode('many@x.example'), { displayName: 'Ana' }),
    );
    async function sentBefore429(send) {
      let sent = 0;
      while (sent < 200 && (await send({ email: newEmail() })).status === 202) sent++;
      return sent;
    }
    expect(await sentBefore429((body) => postFrom('203.0.113.5', '/auth/code', body))).toBe(150);
    expect(await sentBefore429((body) => ana.send('POST', '/me/email', body))).toBe(10);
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
