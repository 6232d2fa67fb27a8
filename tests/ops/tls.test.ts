import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, cpSync, readFileSync, statSync } from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import fastify from 'fastify';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';

import { readConfig } from '@/server/config';
import { connectDatabase } from '@/server/lib/platform/database/open';
import { renewCertificate, serverOptions } from '@/server/listener';

import { newEmail, PASSWORD } from '../support/client';
import { startCluster } from '../support/cluster';
import { emptyStorage, launch, scratchFolder } from './support/program';

function localCertificate() {
  const cwd = scratchFolder();
  const request = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem -subj /CN=club -addext subjectAltName=IP:127.0.0.1,DNS:127.1`;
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

test('a renewed certificate is served without a restart, once its key is there too', async () => {
  const [files, renewed] = [localCertificate(), localCertificate()];
  const [oldCa, newCa] = [readFileSync(files.TLS_CERT), readFileSync(renewed.TLS_CERT)];
  const config = readConfig(files);
  const app = fastify({ ...(await serverOptions(config)), forceCloseConnections: true });
  onTestFinished(() => app.close());
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const visit = (ca) => once(https.get(origin, { ca, agent: false }), 'response');

  cpSync(renewed.TLS_CERT, files.TLS_CERT);
  await expect(renewCertificate(app, config)).rejects.toThrow('its own key');
  await visit(oldCa);
  cpSync(renewed.TLS_KEY, files.TLS_KEY);
  await renewCertificate(app, config);
  await visit(newCa);
});

test('PostgreSQL on another host needs a certificate that is trusted for that host, unless the URL says otherwise', async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  // A short spelling of 127.0.0.1, which the server does not know for its own machine.
  const elsewhere = cluster.url.replace('127.0.0.1', '127.1');
  async function firstRow(url: string, query = 'select ssl from pg_stat_ssl where pid = pg_backend_pid()') {
    const { db, close } = await connectDatabase({ url });
    return (await sql.raw<any>(query).execute(db).finally(close)).rows[0];
  }

  await expect(firstRow(elsewhere)).rejects.toThrow('does not support SSL');
  expect(await firstRow(`${elsewhere}?sslmode=disable`)).toEqual({ ssl: false });

  const { TLS_CERT, TLS_KEY } = localCertificate();
  const { dataDirectory } = await firstRow(cluster.url, 'show data_directory');
  const { uid, gid } = statSync(dataDirectory);
  for (const [name, file] of Object.entries({ 'server.crt': TLS_CERT, 'server.key': TLS_KEY })) {
    cpSync(file, path.join(dataDirectory, name));
    chownSync(path.join(dataDirectory, name), uid, gid);
  }
  await firstRow(cluster.url, 'alter system set ssl = on');
  await cluster.stop('fast');
  await cluster.start();

  const trusted = `${elsewhere}?sslrootcert=${TLS_CERT}`;
  await expect(firstRow(elsewhere)).rejects.toThrow('self-signed');
  await expect(firstRow(trusted.replace('127.1', '127.0.1'))).rejects.toThrow('does not match');
  expect(await firstRow(trusted)).toEqual({ ssl: true });
  expect(await firstRow(`${elsewhere}?sslmode=no-verify`)).toEqual({ ssl: true });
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
