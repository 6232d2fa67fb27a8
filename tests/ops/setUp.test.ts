import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';

import { connectDatabase } from '@/server/lib/platform/database/open';
import { connectionSettings } from '@/server/lib/platform/database/postgres';

import { freePort } from '../support/cluster';
import { ALWAYS_OPEN, nthHour } from './support/play';
import { emptyStorage, eventually, launch, runProgram } from './support/program';
import { behindPgBouncer, startCaddy } from './support/proxies';

const verdictsIn = (output: string) =>
  Object.fromEntries([...output.matchAll(/^(\w+) +([\w ]+):/gm)].map(([, verdict, name]) => [name, verdict]));

test("behind the manual's Caddyfile the app is live over HTTPS, and check finds what is right and wrong", async () => {
  const smtp = new SMTPServer({ authOptional: true, disabledCommands: ['STARTTLS'] });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const port = await freePort();
  const env = {
    ...(await emptyStorage()),
    PUBLIC_URL: `https://localhost:${port}`,
    TRUST_PROXY: 'loopback',
    SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as any).port}`,
    MAIL_FROM: 'club@example.com',
  };
  const server = await launch(env);
  const [, site] = /```caddyfile\n([^`]+)```/.exec(readFileSync('docs/operations.md', 'utf8'));
  const NODE_EXTRA_CA_CERTS = await startCaddy(
    port,
    site.replace('club.example', env.PUBLIC_URL).replace(':4000', `:${server.port}`),
  );
  const check = (changes = {}) => runProgram(['check'], { ...env, NODE_EXTRA_CA_CERTS, ...changes });

  const { status, stdout } = await check();
  expect(status, stdout).toBe(0);
  expect(verdictsIn(stdout)).toEqual({
    Address: 'ok',
    Database: 'ok',
    Mail: 'ok',
    'Browser alerts': 'ok',
    'Phone alerts': 'missing',
  });

  const { club, admin, courts } = await server.foundClub([], ALWAYS_OPEN);
  const ca = readFileSync(NODE_EXTRA_CA_CERTS);
  const socket = new WebSocket(`wss://localhost:${port}/api/clubs/${club.id}/live`, { ca });
  let heard = '';
  socket.on('message', (data) => (heard += data));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: admin.token }));
  await once(socket, 'message');
  const booking = await admin.must('POST', '/bookings', nthHour(0, courts[0]));
  await eventually(() => expect(heard).toContain(booking.id));
  socket.terminate();

  const nowhere = `127.0.0.1:${await freePort()}`;
  const broken = await check({
    TRUST_PROXY: '',
    DATABASE_URL: `postgres://club@${nowhere}/club`,
    SMTP_URL: `smtp://${nowhere}`,
    PUSH_GATEWAY_URL: `http://${nowhere}`,
  });
  expect(broken).toMatchObject({ status: 1, stderr: 'Fix: Address, Database, Mail, Phone alerts.\n' });
  expect(broken.stdout).toMatch(/Set TRUST_PROXY[^]*DATABASE_URL.*ECONNREFUSED[^]*SMTP_URL.*ECONNREFUSED/);
});

test('PgBouncer works in session mode, and in transaction mode the start says what to change', async () => {
  const storage = await emptyStorage('postgres');
  const through = async (mode) => ({
    ...storage,
    DATABASE_URL: await behindPgBouncer(storage.DATABASE_URL, mode),
  });
  const pooled = await through('session');
  const server = await launch(pooled);
  const { club, admin, courts } = await server.foundClub([], ALWAYS_OPEN);
  const live = await admin.listen(club.id);

  const { id } = await admin.must('POST', '/bookings', nthHour(0, courts[0]));

  await live.next('slot.changed', (event) => event.booking.id === id);
  expect(verdictsIn((await runProgram(['check'], pooled)).stdout).Database).toBe('ok');
  expect(await runProgram([], await through('transaction'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('pool_mode = session'),
  });
});

test("the URL's own options apply, and the session stays in UTC", async () => {
  const { DATABASE_URL } = await emptyStorage('postgres');
  const options = encodeURIComponent('-c work_mem=7MB -c timezone=Asia/Tokyo');
  const { db, close } = await connectDatabase({ url: `${DATABASE_URL}?options=${options}` });
  onTestFinished(close);
  const { rows } =
    await sql`select current_setting('work_mem') as memory, current_setting('timezone') as zone`.execute(db);
  expect(rows).toEqual([{ memory: '7MB', zone: 'UTC' }]);
});

test.each([
  ['postgres://club@db.example/club', { rejectUnauthorized: true }],
  ['postgres://club@/club?host=10.0.0.5', { rejectUnauthorized: true }],
  ['postgres://club@db.example/club?sslmode=disable', false],
  ['postgres://club@db.example/club?sslmode=no-verify', { rejectUnauthorized: false }],
  ['postgres://club@localhost/club', false],
  ['postgres://club@[::1]/club', false],
  ['postgres://club@/club?host=/var/run/postgresql', false],
])('%s gives the driver TLS as %o', async (url, ssl) => {
  const { Client } = await import('pg');
  expect(new Client(connectionSettings(url)).ssl).toEqual(ssl);
});

test('the files that tie links to the phone apps are served once their settings are given', async () => {
  const storage = await emptyStorage('postgres');
  const fingerprint = Array(32).fill('ab').join(':');
  const [plain, linked] = [
    await launch(storage),
    await launch({
      ...storage,
      APP_ID: 'org.dunes',
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERT_SHA256: fingerprint,
    }),
  ];
  const get = ({ origin }, name: string) => fetch(`${origin}/.well-known/${name}`);

  for (const name of ['apple-app-site-association', 'assetlinks.json']) {
    expect((await get(plain, name)).status).toBe(404);
    expect((await get(linked, name)).headers.get('content-type')).toContain('application/json');
  }
  expect((await get(linked, 'other')).status).toBe(404);
  expect(await (await get(linked, 'apple-app-site-association')).json()).toMatchObject({
    applinks: { details: [{ appIDs: ['ABCDE12345.org.dunes'] }] },
  });
  expect(await (await get(linked, 'assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'org.dunes', sha256_cert_fingerprints: [fingerprint.toUpperCase()] } },
  ]);
});
