import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { startPushService } from '../../support/pushService';

/** A push service on loopback that notes what it takes for whom. While `isUp` is false it answers 503. */
export async function pushService() {
  const { subscribe, close } = await startPushService();
  onTestFinished(close);
  const service = {
    isUp: true,
    taken: [] as { userId: string; tag: string }[],
    deviceOf({ id }) {
      const browser = subscribe();
      browser.answer = async () => {
        if (service.isUp) service.taken.push({ userId: id, tag: browser.pushes.at(-1).payload.tag });
        return { status: service.isUp ? 201 : 503 };
      };
      return browser.device;
    },
  };
  return service;
}

/** A mail server on loopback that notes each mail. While `isUp` is false it turns every connection away. */
export async function mailServer() {
  const service = { isUp: true, taken: [] as { to: string; text: string }[] };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onConnect: (_session, done) => done(service.isUp ? null : new Error('Away')),
    onData: (stream, { envelope }, done) =>
      void simpleParser(stream).then(({ text }) => {
        service.taken.push({ to: envelope.rcptTo[0].address, text });
        done();
      }),
  });
  // A killed sender resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return Object.assign(service, { url: `smtp://127.0.0.1:${(server.server.address() as any).port}` });
}
