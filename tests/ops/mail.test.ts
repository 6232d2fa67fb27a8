import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { freePort } from '../support/cluster';
import { codeIn, emptyStorage, launch, outboxOf } from './support/program';

const email = 'ana@example.com';

async function startMailServer(port: number) {
  const received: { to: string[]; mail: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      username === 'club' && password === 'p@ss word'
        ? done(null, { user: username })
        : done(new Error('No')),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), mail: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  return received;
}

test('while mail is down the member is told, and once it is back the mailed code signs in', async () => {
  const port = await freePort();
  const { nobody } = await launch({
    ...(await emptyStorage('postgres')),
    SMTP_URL: `smtp://club:p%40ss%20word@127.0.0.1:${port}`,
    MAIL_FROM: 'Dune Club <club@example.com>',
  });
  expect(await nobody.send('POST', '/auth/code', { email })).toMatchObject({
    status: 503,
    code: 'mail_down',
  });

  const received = await startMailServer(port);
  await nobody.must('POST', '/auth/code', { email, language: 'es' });

  expect(received).toEqual([
    { to: [email], mail: expect.stringContaining('From: Dune Club <club@example.com>') },
  ]);
  const code = codeIn(received[0].mail);
  expect((await nobody.must('POST', '/auth/code', { email, code, displayName: 'Ana' })).user.email).toBe(
    email,
  );
});

test('without SMTP, mail goes to the outbox and the console, and a deletion leaves only its receipt', async () => {
  const storage = await emptyStorage('postgres');
  const server = await launch(storage);
  await server.nobody.must('POST', '/auth/code', { email, language: 'it' });
  const code = codeIn(outboxOf(storage)[0]);
  const signIn = await server.nobody.must('POST', '/auth/code', { email, code, displayName: 'Ana' });
  await server.nobody.must('POST', '/auth/code', { email: 'ben@example.com' });
  expect(server.output.stdout).toContain(code);

  await server.as(signIn).must('DELETE', '/me');

  expect(outboxOf(storage)).toEqual([
    expect.stringContaining('To: ben@example.com'),
    expect.stringContaining('account is deleted'),
  ]);
});

test.each([{ TRUST_PROXY: '1' }, { PUBLIC_URL: 'https://club.example' }])(
  'with %o and no SMTP, others can reach the server, so codes are off',
  async (settings) => {
    const storage = await emptyStorage('postgres');
    const server = await launch({ ...storage, ...settings });

    expect((await server.nobody.send('POST', '/auth/code', { email })).code).toBe('codes_off');
    expect(server.output.stderr).toContain('Set SMTP_URL');
  },
);
