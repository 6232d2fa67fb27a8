import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { pathParameters } from '@/types/endpoint';

import { eventFields } from '../support/clubEvents';
import { call, furnishClub, inputSchemaOf, recordRoutes, sampleInput } from '../support/routeTable';
import { serverForFile } from '../support/suite';

const routes = recordRoutes();
const server = serverForFile();

const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const BAD_TEXTS = ['a\u0000bc', 'a\ud800bc'];
const BAD_VALUES = [
  ...['', ' ', "%_\\'", 'x'.repeat(10_001), '__proto__', null, true, [], [null], {}, { a: { b: [] } }],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, '1e999', '00000000-0000-0000-0000-000000000000'],
  ...['2027-02-30', '0000-01-01', '2199-12-31', '2027-02-30T10:00:00Z', '9999-12-31T23:59:59Z'],
  ...['1970-01-01T00:00:00+23:59', '2199-12-31T23:00:00Z'],
];
const BAD_CURSORS = [
  '!',
  ...[null, {}, [], [null, null], ['x', 'y'], [1e308, {}], ['\0', '\0', '\0']].map(cursorOf),
];
const VALUES_PER_FIELD = 5;

/** A route's sample input, with one field at a time replaced by a bad value. */
function* spoiledInputs(endpoint, samples) {
  const good = sampleInput(endpoint, samples);
  for (const field of Object.keys(inputSchemaOf(endpoint).properties ?? {})) {
    const seed = [...(endpoint.path + field)].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
    const drawn = fc.sample(fc.constantFrom<unknown>(...BAD_VALUES), {
      seed,
      numRuns: VALUES_PER_FIELD,
      unbiased: true,
    });
    const values = pathParameters(endpoint.path).includes(field)
      ? [BAD_TEXTS[0], BAD_VALUES.find((value) => String(value).startsWith('00000000'))]
      : [...BAD_TEXTS, ...(field === 'cursor' ? BAD_CURSORS : drawn)];
    for (const value of values) yield { field, value, input: { ...good, [field]: value } };
  }
}

test.each(['GET', 'POST', 'PUT', 'PATCH', 'DELETE'])(
  'bad values on every %s route give no 5xx and store no broken text',
  async (method) => {
    const { admin, ana, samples } = await furnishClub(server, 'Sandpit');
    const tried = routes.filter(({ endpoint }) => endpoint?.method === method);
    expect(tried.length).toBeGreaterThan(2);
    const faults: string[] = [];

    for (const { name, endpoint } of tried) {
      for (const { field, value, input } of spoiledInputs(endpoint, samples)) {
        // A call that succeeds here may end its caller's account.
        const caller =
          name === 'DELETE /api/me'
            ? await server.signUp('Guest')
            : endpoint.access === 'admin'
              ? admin
              : ana;
        const { status, code } = await call(caller, endpoint, input, { 'x-club-id': samples.clubId });
        if (status >= 500 || code === 'signed_out' || (status >= 400 && !code)) {
          faults.push(`${name} ${field}=${JSON.stringify(value).slice(0, 50)}: ${status} ${code}`);
        }
      }
    }
    expect(faults).toEqual([]);

    // Half a surrogate pair would have been stored as U+FFFD.
    const tables =
      await sql<any>`select tablename from pg_tables where schemaname = current_schema()`.execute(server.db);
    for (const { tablename } of tables.rows) {
      const broken = sql`select stored::text from ${sql.table(tablename)} as stored where stored::text like ${'%\ufffd%'}`;
      expect((await broken.execute(server.db)).rows, tablename).toEqual([]);
    }
  },
);

test.each([
  ['{"name":', 400],
  ['[]', 400],
  ['"text"', 400],
  ['{"__proto__":{"a":1}}', 400],
  [JSON.stringify({ name: 'x'.repeat(100_000) }), 413],
])('unreadable or oversized body %# is refused', async (text, status) => {
  const ana = await server.signUp('Ana');
  const reply = await ana.send('POST', '/clubs', Buffer.from(text), { 'content-type': 'application/json' });
  expect(reply.status).toBe(status);
  expect(reply.body.error.message).toBeTruthy();
});

test('an instant whose offset carries it out of the accepted years is a bad date', async () => {
  const { admin } = await server.foundClub();
  const { body } = await admin.send(
    'POST',
    '/events',
    eventFields({ registrationDeadline: '1970-01-01T00:00:00+02:00' }),
  );
  expect(body.error.params.fields.registrationDeadline.code).toBe('bad_date');
});

test('long text, page size and courts stop exactly at their limits', async () => {
  const { admin } = await server.foundClub([], { courts: 100 });
  const post = (length) => admin.send('POST', '/news', { title: 'News', body: 'x'.repeat(length) });

  expect((await post(10_000)).status).toBe(201);
  expect((await post(10_001)).body.error.params.fields.body.code).toBe('too_long');
  expect((await admin.send('GET', '/news?limit=200')).body.items).toHaveLength(1);
  expect((await admin.send('GET', '/news?limit=201')).status).toBe(422);
  expect((await admin.send('POST', '/courts', { name: 'One more' })).status).toBe(422);
});

test('an image over 10 MB is 413', async () => {
  const ana = await server.signUp('Ana');
  const reply = await ana.send('PUT', '/me/photo', Buffer.alloc(10 * 1024 * 1024 + 1), {
    'content-type': 'image/jpeg',
  });
  expect(reply).toMatchObject({ status: 413, code: 'image_too_large' });
});
