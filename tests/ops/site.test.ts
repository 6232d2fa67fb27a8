import { expect, test } from 'vitest';

import { emptyStorage, launch } from './support/program';

test('the web app is served compressed, with only hashed files cached for good', async () => {
  const { origin } = await launch(await emptyStorage('postgres'));
  const get = (path: string, encoding = 'br') =>
    fetch(origin + path, { headers: { 'accept-encoding': encoding } });

  const home = await get('/');
  const page = await home.text();
  expect(home.headers.get('cache-control')).toContain('max-age=0');
  expect(home.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(home.headers.get('x-content-type-options')).toBe('nosniff');
  expect(home.headers.get('strict-transport-security')).toBeNull();
  for (const screen of ['/courts?date=2030-01-01', '/join/a.b-c'])
    expect(await (await get(screen)).text()).toBe(page);

  const script = /src="(\/_expo\/[^"]+)"/.exec(page)[1];
  for (const encoding of ['br', 'gzip']) {
    const { headers } = await get(script, encoding);
    expect(headers.get('content-encoding')).toBe(encoding);
    expect(headers.get('content-type')).toContain('javascript');
    expect(headers.get('cache-control')).toContain('immutable');
  }

  for (const missing of ['/_expo/static/js/web/gone.js', '/robots.nothing', '/api/nothing']) {
    expect((await get(missing)).status, missing).toBe(404);
  }
  for (const odd of [
    '/assets/..%2f..%2fserver/main.cjs',
    '/assets/%00',
    '/assets/',
    '/_expo/static',
    '/%E0%A4%A',
  ]) {
    expect([400, 403, 404], odd).toContain((await get(odd)).status);
  }
});

test('the API alone answers a development app on this machine, and no other site', async () => {
  const { origin } = await launch(await emptyStorage('postgres'), ['--api-only']);
  async function allowedFor(site: string) {
    const headers = { origin: site, 'access-control-request-method': 'PATCH' };
    const reply = await fetch(`${origin}/api/me`, { method: 'OPTIONS', headers });
    return reply.headers.get('access-control-allow-origin');
  }

  expect((await fetch(origin)).status).toBe(404);
  expect(await allowedFor('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowedFor('http://localhost.example.com')).toBeNull();
});

test('the grid is compressed for whoever takes gzip', async () => {
  const server = await launch(await emptyStorage('postgres'), ['--api-only']);
  const { admin } = await server.foundClub([], { courts: 4 });
  const grid = (encoding: string) =>
    admin.send('GET', '/courts/availability?date=2030-06-01', undefined, { 'accept-encoding': encoding });

  const replies = [await grid('br, gzip'), await grid('identity'), await grid('gzip;q=0')];

  expect(replies.map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null, null]);
  expect(replies[0].body).toEqual(replies[1].body);
});
