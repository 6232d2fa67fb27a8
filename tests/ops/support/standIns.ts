import { createECDH, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

import ece from 'http_ece';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A push service on loopback that decrypts what it takes. While `isUp` is false it answers 503. */
export async function pushService() {
  const [privateKey, authSecret] = [createECDH('prime256v1'), randomBytes(16).toString('base64url')];
  const keys = { p256dh: privateKey.generateKeys('base64url'), auth: authSecret };
  const service = { isUp: true, taken: [] as { userId: string; tag: string }[] };
  const server = http.createServer(async (request, response) => {
    const body = await buffer(request).catch(() => null);
    if (!body || !service.isUp) return response.writeHead(503).end();
    const { tag } = JSON.parse(ece.decrypt(body, { version: 'aes128gcm', privateKey, authSecret }));
    service.taken.push({ userId: request.url.slice(1), tag });
    response.writeHead(201).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const deviceOf = ({ id }) => ({
    platform: 'web',
    token: `http://127.0.0.1:${(server.address() as any).port}/${id}`,
    keys,
  });
  return Object.assign(service, { deviceOf });
}

/** A mail server on loopback that notes each recipient. While `isUp` is false it turns every connection away. */
export async function mailServer() {
  const service = { isUp: true, recipients: [] as string[] };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onConnect: (_session, done) => done(service.isUp ? null : new Error('Away')),
    onData: (stream, { envelope }, done) =>
      void stream.resume().on('end', () => {
        service.recipients.push(envelope.rcptTo[0].address);
        done();
      }),
  });
  // A killed sender resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return Object.assign(service, { url: `smtp://127.0.0.1:${(server.server.address() as any).port}` });
}
