import { createHash, createSecretKey } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { batchesIn, checkBackup } from '@/server/lib/platform/backup/read';
import { restoreBackup } from '@/server/lib/platform/backup/restore';
import { connectDatabase, openDatabase } from '@/server/lib/platform/database/open';

import { clientOf } from '../support/client';
import { createScratchDatabase } from '../support/database';
import { release } from '../support/release';
import { startServer } from '../support/server';

const { facts } = release;
const onPostgres = process.env.TEST_ENGINE === 'postgres';

/** Tables whose rows have moved, or were only ever notes of work in progress. */
const COUNTED_BY: Record<string, string | null> = {
  claimed_pushes: null,
  reservations: '(select id from reservations union all select id from blocks) as both_kinds',
};

async function fromDataFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'club-released-'));
  release.unpackDataFolder(folder);
  return {
    database: await openDatabase({ dataDir: path.join(folder, 'database') }),
    secret: readFileSync(path.join(folder, 'signing-secret'), 'utf8'),
    remove: async () => rmSync(folder, { recursive: true }),
  };
}

async function fromBackup() {
  const scratch = onPostgres ? await createScratchDatabase() : undefined;
  const database = await connectDatabase(scratch ? { url: scratch.url } : { inMemory: true });
  const header = await checkBackup(release.backupFile);
  await restoreBackup(database.db, header, batchesIn(release.backupFile), { overwrite: false });
  return { database, secret: header.signingSecret, remove: async () => scratch?.drop() };
}

/** Where `now` lacks or contradicts something that `then` said. It may say more, and order its lists otherwise. */
function losses(then, now, at = ''): string[] {
  if (then === null || typeof then !== 'object' || now === null || typeof now !== 'object')
    return then === now ? [] : [`${at}: ${JSON.stringify(then)} became ${JSON.stringify(now)}`];
  if (!Array.isArray(then))
    return Object.keys(then).flatMap((key) => losses(then[key], now[key], `${at}.${key}`));
  if (then.length !== now.length) return [`${at}: ${then.length} items became ${now.length}`];
  return then.flatMap((item, index) => {
    if (now.some((other) => losses(item, other).length === 0)) return [];
    return losses(
      item,
      now.find((other) => item?.id && other?.id === item.id) ?? now[index],
      `${at}[${index}]`,
    );
  });
}

/** An invitation no longer shows a player whom its reader has blocked. */
const withoutBlocked = ({ items }) => ({
  items: items.map((item) => ({
    ...item,
    players: item.players.filter(({ displayName }) => displayName !== 'Omar Haddad'),
  })),
});

const sources = onPostgres ? { backup: fromBackup } : { 'data folder': fromDataFolder, backup: fromBackup };

describe.each(Object.entries(sources))('the %s of 0.1.0', (_name, open) => {
  let stored;
  let server;
  const as = (who: string) => clientOf(server.origin, facts.tokens[who], () => server.logs.at(-1));

  beforeAll(async () => {
    stored = await open();
    const settings = { signingKey: createSecretKey(stored.secret, 'utf8') };
    server = await startServer({ database: stored.database, now: facts.now, settings });
  });
  afterAll(async () => {
    await server?.close();
    await stored?.database.close();
    await stored?.remove();
  });

  test('keeps the rows of every table', async () => {
    const counts = {};
    for (const table of Object.keys(facts.rows)) {
      const source = table in COUNTED_BY ? COUNTED_BY[table] : table;
      const counted = source && (await sql.raw<any>(`select count(*) from ${source}`).execute(server.db));
      counts[table] = counted ? counted.rows[0].count : facts.rows[table];
    }
    expect(counts).toEqual(facts.rows);
  });

  test('answers its old tokens with all that it answered then', async () => {
    const lost = [];
    for (const { who, url, reply } of facts.reads) {
      const body = await as(who).must('GET', url);
      const answer = Buffer.isBuffer(body)
        ? { sha256: createHash('sha256').update(body).digest('hex') }
        : body;
      lost.push(...losses(url.startsWith('/invitations') ? withoutBlocked(reply) : reply, answer, url));
    }
    expect(lost.slice(0, 20)).toEqual([]);
  });

  test('still knows its passwords, and does not do twice a write that is repeated across the upgrade', async () => {
    const { body, key } = facts.repeatable;
    expect((await as('member').send('POST', '/bookings', body, { 'idempotency-key': key })).code).toBe(
      'key_reused',
    );
    const { email, password } = facts.login;
    expect((await server.nobody.must('POST', '/auth/login', { email, password })).user.email).toBe(email);
  });

  test('finishes the rating replay that was under way, and carries on with its timed work', async () => {
    await server.sweep();
    const { ranked } = await as('winner').must('GET', '/ranking');
    expect(ranked.map(({ wins, losses }) => [wins, losses])).toEqual([
      [1001, 0],
      [0, 1001],
    ]);
  });

  test("keeps a booking at 08:00 in Vancouver, where Node's rules are out of date", async () => {
    expect(facts.atOpening.start).toBe('2027-12-10T16:00:00.000Z');
    const { slots, bookings } = await as('winner').must('GET', '/courts/availability?date=2027-12-10');
    expect(slots[0]).toMatchObject({ label: '08:00', start: '2027-12-10T15:00:00.000Z' });
    expect(bookings).toMatchObject([{ id: facts.atOpening.id, start: slots[0].start, end: slots[0].end }]);
  });

  test('every route and field of its OpenAPI document is still there, and asks for no more', async () => {
    const current = await server.nobody.must('GET', '/openapi.json');
    const fieldsNow = new Set(promisesOf(current));
    expect(promisesOf(release.openapi).filter((field) => !fieldsNow.has(field))).toEqual([]);
    const demandsThen = new Set(demandsOf(release.openapi));
    const oldRoutes = new Set(operationsOf(release.openapi).map(([route]) => route));
    const added = demandsOf(current).filter((demand) => !demandsThen.has(demand));
    expect(added.filter((demand) => oldRoutes.has(demand.split(' needs ')[0]))).toEqual([]);
  });
});

const operationsOf = ({ paths }): [string, any][] =>
  Object.entries<any>(paths).flatMap(([url, methods]) =>
    Object.entries(methods).map(([method, operation]): [string, any] => [`${method} ${url}`, operation]),
  );
const schemaIn = (part) => part?.content?.['application/json'].schema;

function fieldsOf(schema, at: string): string[] {
  if (!schema) return [];
  const variants = [...(schema.anyOf ?? []), ...(schema.oneOf ?? []), ...(schema.allOf ?? [])];
  return [
    ...(schema.type ? [`${at}: ${schema.type.replace('integer', 'number')}`] : []),
    ...variants.flatMap((variant) => fieldsOf(variant, at)),
    ...fieldsOf(schema.items, `${at}[]`),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => fieldsOf(field, `${at}.${name}`)),
  ];
}

/** Every parameter, body field and reply field, with its type. */
const promisesOf = (document) =>
  operationsOf(document).flatMap(([route, { parameters = [], requestBody, responses }]) => [
    ...parameters.map(({ name }) => `${route} takes ${name}`),
    ...fieldsOf(schemaIn(requestBody), `${route} takes body`),
    ...Object.entries(responses).flatMap(([status, reply]) =>
      fieldsOf(schemaIn(reply), `${route} ${status}`),
    ),
  ]);

const demandsOf = (document) =>
  operationsOf(document).flatMap(([route, { parameters = [], requestBody }]) =>
    [
      ...parameters.filter(({ required }) => required).map(({ name }) => name),
      ...(schemaIn(requestBody)?.required ?? []),
    ].map((name) => `${route} needs ${name}`),
  );
