import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { expect, test } from 'vitest';
import WebSocket from 'ws';

import { newEmail, PASSWORD } from '../support/client';
import { emptyStorage, launch, scratchFolder } from './support/program';

function localCertificate() {
  const cwd = scratchFolder();
  const request = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem -subj /CN=club -addext subjectAltName=IP:127.0.0.1`;
  execFileSync('openssl', request.split(' '), { cwd, stdio: 'pipe' });
  return { TLS_CERT: path.join(cwd, 'cert.pem'), TLS_KEY: path.join(cwd, 'key.pem') };
}

test('with a certificate, the API and the live channel are encrypted and nothing is served in the clear', async () => {
  const certificate = localCertificate();
  const ca = readFileSync(certificate.TLS_CERT);
  const { origin, port } = await launch({ ...(await emptyStorage('postgres')), ...certificate });
  async function post(route: string, body: object, token = '') {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const request = https.request(`${origin}/api${route}`, { method: 'POST', headers, ca });
    const [response] = await once(request.end(JSON.stringify(body)), 'response');
    expect(response.headers['strict-transport-security']).toBe('max-age=31536000');
    return json(response) as any;
  }

  const { token } = await post('/auth/signup', { email: newEmail(), password: PASSWORD, displayName: 'Ana' });
  const club = await post('/clubs', { name: 'Dune Club', timeZone: 'UTC' }, token);
  const socket = new WebSocket(`wss://127.0.0.1:${port}/api/clubs/${club.id}/live`, { ca });
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));

  expect(JSON.parse((await once(socket, 'message'))[0])).toMatchObject({ type: 'ready' });
  await expect(fetch(`http://127.0.0.1:${port}/health`)).rejects.toThrow();
});

/** Asks twice for something that one address may have once, and returns the second status. */
async function secondStatus(server, ...forwardedFor: [string, string]) {
  const ask = (address: string) =>
    server.nobody.send('POST', '/auth/login', {}, { 'x-forwarded-for': address });
  await ask(forwardedFor[0]);
  return (await ask(forwardedFor[1])).status;
}

test('only a declared proxy is believed about who is calling', async () => {
  const storage = { ...(await emptyStorage('postgres')), RATE_LIMIT_FACTOR: '0.0001' };
  const direct = await launch(storage);
  const proxied = await launch({ ...storage, TRUST_PROXY: '1', PUBLIC_URL: 'https://club.example' });

  expect(await secondStatus(direct, '192.0.2.1', '192.0.2.2')).toBe(429);
  expect(await secondStatus(proxied, '192.0.2.1', '192.0.2.2')).toBe(422);
  expect(await secondStatus(proxied, '192.0.2.3, 192.0.2.9', '192.0.2.4, 192.0.2.9')).toBe(429);
  expect(await secondStatus(proxied, '2001:db8:0:1::1', '2001:db8:0:1:ffff::2')).toBe(429);
  expect(await secondStatus(proxied, '2001:db8:0:2::1', '2001:db8:0:3::1')).toBe(422);
  const withBadToken = () => direct.as({ token: 'made.up.token' }).send('GET', '/me');
  expect([(await withBadToken()).status, (await withBadToken()).status]).toEqual([401, 429]);
  expect((await fetch(`${proxied.origin}/health`)).headers.get('strict-transport-security')).toContain(
    'max-age',
  );
});
