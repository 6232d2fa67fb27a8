import { createPublicKey, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import jwt from 'jsonwebtoken';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { queueMails } from '@/server/lib/platform/mail/queue';
import { mustUseTls, smtpMailer } from '@/server/lib/platform/mail/smtp';

import { berlinTime, book, on, openSession, TODAY } from '../support/courtClub';
import { startPushService } from '../support/pushService';
import { startServer } from '../support/server';
import { accept, propose } from '../support/social';
import { NOW, serverForFile } from '../support/suite';

const post = { mails: [] as any[], tries: 0, refusesWith: 0, refusesSignIn: false };
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: (_auth, _session, done) =>
    post.refusesSignIn ? done(new Error('Wrong password')) : done(null, { user: 'club' }),
  onRcptTo({ address }, _session, done) {
    post.tries += 1;
    done(
      post.refusesWith
        ? Object.assign(new Error(`Not for ${address}`), { responseCode: post.refusesWith })
        : null,
    );
  },
  onData: (stream, _session, done) =>
    void simpleParser(stream).then((mail) => done(void post.mails.push(mail))),
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
const smtpUrl = `smtp://club:secret@127.0.0.1:${smtp.server.address().port}`;
const pushService = await startPushService();

const server = serverForFile({
  settings: { webPushAllow: ['127.0.0.1'] },
  services: { mailer: smtpMailer(smtpUrl, 'club@example.com') },
});

afterAll(() => void [smtp.close(), pushService.close()]);
beforeEach(async () => {
  await server.db.deleteFrom('deliveries').execute();
  Object.assign(post, { mails: [], tries: 0, refusesWith: 0, refusesSignIn: false });
});

/** Moves the clock, and lets what has fallen due go out. Failures are left in the log. */
async function deliver(minutes = 0, { app } = server) {
  server.clock.advance({ minutes });
  await app.sweep();
  await app.courier.idle();
}

async function clubOf(names: string[], settings = {}) {
  const founded = await server.foundClub(names, { courts: 1, ...settings });
  for (const member of founded.members) await member.must('POST', '/notifications/read');
  return founded;
}

async function subscribe(member, origin?: string) {
  const browser = pushService.subscribe(origin);
  await member.must('POST', '/devices', browser.device);
  return browser;
}

const prove = ({ id }) =>
  server.db.updateTable('users').set({ emailProvenAt: NOW }).where('id', '=', id).execute();
const mailsTo = ({ email }) => post.mails.filter(({ to }) => to.text === email);

describe('browser push', () => {
  test("leaves at the commit, encrypted and signed, in the reader's language, until its subject is past", async () => {
    const { club, members } = await clubOf(['Ana', 'Ben']);
    const [ana, ben] = members;
    await ben.must('PATCH', '/me', { language: 'it' });
    const browser = await subscribe(ben);

    const invitation = await propose(ana, ben);
    await vi.waitUntil(() => browser.pushes.length > 0, 20_000);
    await deliver(1);

    const [{ id }] = await ben.inbox();
    const url = `${server.origin}/open?to=/agreed-match/${invitation.agreedMatchId}&club=${club.id}&notice=${id}`;
    const body = expect.stringMatching(/^Ana .*mar 2 mar, 18:00/);
    const ttl = String((Date.parse(berlinTime(18)) - Date.parse(NOW)) / 1000);
    expect(browser.pushes).toMatchObject([
      { payload: { title: club.name, body, url, tag: id, unread: 1 }, headers: { ttl, urgency: 'high' } },
    ]);

    const { publicKey } = await server.nobody.must('GET', '/push/key');
    const [, signature, signedWith] = /^vapid t=(.+), k=(.+)$/.exec(browser.pushes[0].headers.authorization)!;
    const [x, y] = [1, 33].map((at) =>
      Buffer.from(publicKey, 'base64url').toString('base64url', at, at + 32),
    );
    const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
    expect(signedWith).toBe(publicKey);
    expect(jwt.verify(signature, key)).toMatchObject({ aud: new URL(browser.device.token).origin });
  });

  test.each([
    { answer: { status: 410 }, tries: [1, 1], devices: [] },
    { answer: { status: 403 }, tries: [1, 1], devices: [{ isFailing: true }] },
    {
      answer: { status: 307, headers: { location: '/elsewhere' } },
      tries: [1, 1],
      devices: [{ isFailing: true }],
    },
    { answer: { status: 503 }, tries: [2, 3], devices: [{ isFailing: true }] },
    {
      answer: { status: 429, headers: { 'retry-after': '90' } },
      tries: [1, 2],
      devices: [{ isFailing: true }],
    },
  ])(
    'answered with $answer.status is tried $tries times in two minutes',
    async ({ answer, tries, devices }) => {
      const [ana, ben] = (await clubOf(['Ana', 'Ben'])).members;
      const browser = Object.assign(await subscribe(ben), { answer: async () => answer });
      await propose(ana, ben);
      await deliver();

      for (const count of tries) {
        await deliver(1);
        expect(browser.pushes).toHaveLength(count);
      }
      expect((await ben.must('GET', '/me/reach')).devices).toMatchObject(devices);
    },
  );

  test('that hangs holds up no request and no other member', async () => {
    const [ana, ben, cleo] = (await clubOf(['Ana', 'Ben', 'Cleo'])).members;
    const [slow, quick] = [await subscribe(ben), await subscribe(cleo)];
    let release;
    slow.answer = () => new Promise((resolve) => (release = () => resolve({ status: 201 })));

    await propose(ana, ben);
    await vi.waitUntil(() => release, 20_000);
    await propose(ana, cleo);
    await vi.waitUntil(() => quick.pushes.length > 0, 20_000);

    release();
    await deliver();
    expect([slow.pushes.length, (await ben.must('GET', '/me/reach')).devices[0].isFailing]).toEqual([
      1,
      false,
    ]);
  });

  test('never reaches a private address, by number or by name, unless the operator allows it', async () => {
    const guarded = await startServer({ now: NOW });
    const ownService = await startPushService();
    onTestFinished(() => guarded.close().then(ownService.close));
    const { admin } = await guarded.foundClub();
    const register = (device) => admin.send('POST', '/devices', device);
    const { device } = ownService.subscribe();
    expect((await register(device)).code).toBe('bad_push_address');

    for (const host of ['127.0.0.1', 'localhost']) {
      const token = `https://${host}:${ownService.port}/push`;
      expect(
        (await register({ ...device, token, keys: { ...device.keys, p256dh: 'B'.repeat(87) } })).status,
      ).toBe(422);
      expect((await register({ ...device, token })).status).toBe(200);
      await admin.must('POST', '/notifications/test');
      await deliver(0, guarded);
      expect(guarded.logs.at(-1)).toMatch(new RegExp(`${host}:${ownService.port}.*private IP address`));
    }
    expect(ownService.seen.connections).toBe(0);
  });
});

describe('mail', () => {
  test('goes after five minutes, with all that is urgent and unread, only to those whom nothing else reached', async () => {
    const { admin, members } = await clubOf(['Ana', 'Unreached', 'Pushed', 'Reader', 'Unproven', 'Muted']);
    const [ana, unreached, pushed, reader, , muted] = members;
    for (const member of [unreached, pushed, reader, muted]) await prove(member);
    await muted.must('PATCH', '/me', { notificationPrefs: { email: false } });
    await subscribe(pushed);
    expect(await admin.must('GET', '/admin/reach')).toEqual({
      push: 1,
      mail: 2,
      unreached: 4,
      canMail: true,
    });

    await admin.must('POST', '/news', { title: 'New nets', body: 'Up on Friday.' });
    await admin.must('POST', '/news', { title: 'Storm', body: 'Stay at home.', urgent: true });
    await propose(ana, unreached);
    await deliver(4);
    expect(post.mails).toEqual([]);
    await reader.must('POST', '/notifications/read');
    await deliver(1);
    await deliver(10);

    expect(post.mails.map(({ to }) => to.text)).toEqual([unreached.email]);
    const [{ subject, text, html }] = post.mails;
    expect(subject).toMatch(/Urgent: Storm \(and 1 more\)$/);
    expect(text).toMatch(/Urgent: Storm\nOpen: http.*to=\/news\/.*\n\nAna invited you.*\nOpen: http/);
    expect([text.includes('New nets'), html.includes('Urgent: Storm')]).toEqual([false, true]);
  });

  test('is dropped once its subject is past', async () => {
    const [ana, ben] = (await clubOf(['Ana', 'Ben'])).members;
    await prove(ben);
    server.clock.set(berlinTime('17:57', TODAY));
    await propose(ana, ben, { proposedAt: berlinTime(18, TODAY) });
    await deliver();
    await deliver(5);
    expect(post.tries).toBe(0);
  });

  test("keeps a member's text as text, and stops with one click, never with a mere visit", async () => {
    const { admin, members, courts } = await clubOf(['Ana'], { name: 'Dune <b>& "Sea"' });
    const [ana] = members;
    await prove(ana);
    await ana.must('PATCH', '/me', { language: 'es' });
    const reason = '<a href="x">Lluvia</a>\r\nBcc: eve@example.com';
    await admin.must('DELETE', `/bookings/${(await book(ana, on(courts[0], 10))).id}`, { reason });
    await deliver(5);

    const [{ html, text, headers, headerLines, subject }] = mailsTo(ana);
    expect([subject, text]).toEqual([
      expect.stringMatching(/^Dune <b>& "Sea": .*cancelado/),
      expect.stringContaining('<a href="x">'),
    ]);
    expect([/<b>|<a href="x"/.test(html), headers.has('bcc'), post.tries]).toEqual([false, false, 1]);
    expect(headerLines.map(({ line }) => line)).toContain(
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    );

    const { url } = headers.get('list').unsubscribe;
    const isMailed = async () => (await ana.must('GET', '/me')).user.notificationPrefs.email;
    expect(await (await fetch(url)).text()).toContain('<form method="post">');
    const forged = await fetch(url.replace(ana.id, admin.id), { method: 'POST' });
    expect([forged.status, await isMailed()]).toEqual([404, true]);

    const multipart = new FormData();
    multipart.set('List-Unsubscribe', 'One-Click');
    for (const body of [new URLSearchParams('List-Unsubscribe=One-Click'), multipart]) {
      expect([(await fetch(url, { method: 'POST', body })).status, await isMailed()]).toEqual([200, false]);
    }
  });

  test.each([
    [{ refusesWith: 451 }, 'SMTP 451', 1],
    [{ refusesWith: 550 }, 'SMTP 550', 0],
    [{ refusesSignIn: true }, '535', 1],
  ])(
    'that meets %o is logged as "%s" and then sent %i times, a notice as a queued one',
    async (fault, logged, count) => {
      const [ana] = (await clubOf(['Ana'])).members;
      await prove(ana);
      Object.assign(post, fault);
      const mail = { to: `${randomUUID()}@example.com`, subject: 'Join us', text: 'Hello' };
      await queueMails(server.db, [{ mail, dueAt: NOW, expiresAt: berlinTime(10) }]);
      await ana.must('POST', '/notifications/test');
      await deliver();
      expect(server.logs.slice(-2)).toEqual([
        expect.stringContaining(logged),
        expect.stringContaining(logged),
      ]);
      expect(server.logs.join()).not.toContain(ana.email);

      Object.assign(post, { refusesWith: 0, refusesSignIn: false });
      await deliver(1);
      await deliver(10);
      expect([mailsTo(ana).length, mailsTo({ email: mail.to }).length]).toEqual([count, count]);
    },
  );

  test('needs TLS off loopback unless the URL says otherwise, and then nothing goes in the clear', async () => {
    const urls = [
      'smtp://mail.example.com',
      'smtp://mail.example.com?requireTLS=false',
      'smtp://localhost:25',
    ];
    expect(urls.map((url) => mustUseTls(new URL(url)))).toEqual([true, false, false]);
    const sending = smtpMailer(`${smtpUrl}?requireTLS=true`, 'club@example.com').send({
      to: 'ana@example.com',
      subject: '',
      text: '',
    });
    await expect(sending).rejects.toMatchObject({ kind: 'server' });
    expect(post.tries).toBe(0);
  });
});

describe('the calendar feed', () => {
  const read = async (url: string) => (await (await fetch(url)).text()).replaceAll('\r\n ', '');
  const entriesIn = (feed: string) =>
    [...feed.matchAll(/UID:(.+)\r\n[^]*?DTSTART:(.+)\r\n/g)].map(([, id, start]) => [id, start]);

  test('holds the plans in all clubs, follows moves and cancellations, and names nobody', async () => {
    const { club, members, courts } = await clubOf(['Annabel', 'Benedetta']);
    const [ana, ben] = members;
    const own = await book(ana, on(courts[0], 10));
    const joined = await openSession(ben, on(courts[0], 12));
    await ana.must('POST', `/bookings/${joined.id}/join`);
    const invitation = await propose(ben, ana);
    await accept(ana, invitation);
    const other = await server.foundClub();
    await server.addMember(other, ana);
    const times = { start: berlinTime(20), end: berlinTime(21), registrationDeadline: berlinTime(19) };
    const training = {
      type: 'training',
      title: 'Serve; spike',
      description: '',
      capacity: 4,
      format: 'individual',
    };
    const event = await other.admin.must('POST', '/events', { ...training, ...times });
    await ana.must('POST', `/events/${event.id}/register`);

    const { url } = await ana.must('POST', '/me/calendar');
    const feed = await read(url);
    const later = [
      [invitation.agreedMatchId, '20270302T170000Z'],
      [event.id, '20270302T190000Z'],
    ];
    expect(entriesIn(feed)).toEqual([
      [own.id, '20270302T090000Z'],
      [joined.id, '20270302T110000Z'],
      ...later,
    ]);
    expect(feed).toContain(`SUMMARY:Court 1 · ${club.name}\r\n`);
    expect(feed).toContain('SUMMARY:Serve\\; spike');
    expect(feed).not.toMatch(/Annabel|Benedetta|Club Admin/);

    await ana.must('PATCH', `/bookings/${own.id}`, on(courts[0], 14));
    await ben.must('DELETE', `/bookings/${joined.id}`);
    expect(entriesIn(await read(url))).toEqual([[own.id, '20270302T130000Z'], ...later]);
  });

  test('folds its lines, and a file its own, at 75 octets', async () => {
    const name = '湘南ビーチバレーボールクラブ🏐'.repeat(3);
    const { members, courts } = await clubOf(['Ana'], { name, address: 'Beach 1\rEND:VEVENT\n藤沢市' });
    const booking = await book(members[0], on(courts[0], 10));
    const { content } = await members[0].must('GET', `/bookings/${booking.id}/calendar`);
    const feed = await (await fetch((await members[0].must('POST', '/me/calendar')).url)).text();
    for (const text of [content, feed]) {
      const lines = text.split('\r\n');
      expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
      expect(lines.filter((line) => /[\r\n]|^END:VEVENT/.test(line))).toEqual(['END:VEVENT']);
      expect(text.replaceAll('\r\n ', '')).toContain(name);
    }
  });

  test('ends when it is replaced, when it is ended, and with the account, as do devices and waiting mail', async () => {
    const [ana, ben] = (await clubOf(['Ana', 'Ben'])).members;
    const statusOf = async (url: string) => (await fetch(url)).status;
    const start = async () => (await ben.must('POST', '/me/calendar')).url;
    const [first, second] = [await start(), await start()];
    expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
    await ben.must('DELETE', '/me/calendar');
    expect([await statusOf(second), await ben.must('GET', '/me/calendar')]).toEqual([404, { url: null }]);

    const third = await start();
    await prove(ben);
    const browser = Object.assign(await subscribe(ben), { answer: async () => ({ status: 503 }) });
    await propose(ana, ben);
    await deliver();
    const exported = await ben.must('GET', '/me/export');
    expect(exported).toMatchObject({
      calendarFeeds: [{ createdAt: NOW }],
      devices: [{ platform: 'web', pushService: `127.0.0.1:${pushService.port}` }],
      waitingAlerts: [{ channel: 'browser' }, { channel: 'mail' }],
    });

    await ben.must('DELETE', '/me');
    await deliver(10);
    expect([await statusOf(third), browser.pushes.length]).toEqual([404, 1]);
    expect(mailsTo(ben).filter(({ text }) => text.includes('invited'))).toEqual([]);
  });
});
