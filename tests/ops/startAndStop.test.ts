import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';

import { expect, test } from 'vitest';

import { PASSWORD } from '../support/client';
import { emptyStorage, eventually, launch, runProgram, scratchFolder } from './support/program';

async function expectOneLineRefusal(args, env, message) {
  const { status, stderr } = await runProgram(args, env);
  expect({ status, lines: stderr.trim().split('\n') }).toEqual({
    status: 1,
    lines: [expect.stringMatching(message)],
  });
}

test('a start that cannot work says why in one line', async () => {
  const storage = await emptyStorage('postgres');
  const { port } = await launch(storage);
  const file = path.join(scratchFolder(), 'file');
  await writeFile(file, 'not a folder');

  await expectOneLineRefusal([], { ...storage, PORT: port }, `Port ${port} is in use`);
  await expectOneLineRefusal([], { DATA_DIR: path.join(file, 'data') }, /^DATA_DIR .* can write to/);
  await expectOneLineRefusal([], { PORT: 'eighty' }, /^PORT must be/);
  await expectOneLineRefusal([], { TLS_CERT: file, TLS_KEY: file }, /^TLS_CERT and TLS_KEY must be a PEM/);
  await expectOneLineRefusal(
    [],
    { DATABASE_URL: `${storage.DATABASE_URL}_typo` },
    /DATABASE_URL.*does not exist/,
  );
});

test('one server at a time holds a data folder, however long its path', async () => {
  const storage = { DATA_DIR: path.join(scratchFolder(), 'a long name with spaces '.repeat(8).trim()) };
  const first = await launch(storage);
  await expectOneLineRefusal([], storage, /already in use by another server/);

  process.kill(first.pid, 'SIGSTOP');
  await expectOneLineRefusal([], storage, /already in use by another server/);

  await first.stop('SIGKILL');
  const rivals = await Promise.allSettled([1, 2, 3, 4].map(() => launch(storage)));
  expect(rivals.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('stopping finishes the request under way, closes sockets and keeps members signed in', async () => {
  const storage = await emptyStorage();
  const server = await launch(storage);
  const { club, admin } = await server.foundClub();
  const live = await admin.listen(club.id);
  const details = { email: 'late@example.com', password: PASSWORD, displayName: 'Late' };
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = http.request(`${server.origin}/api/auth/signup`, { method: 'POST', headers });
  await once(request, 'continue');

  const stopped = server.stop();
  await live.closed;
  await eventually(() => expect(fetch(`${server.origin}/health`)).rejects.toThrow());
  const [response] = await once(request.end(JSON.stringify(details)), 'response');

  expect(response.resume().statusCode).toBe(201);
  expect(await stopped).toMatchObject({ status: 0, stderr: '' });
  const restarted = await launch(storage);
  expect((await restarted.as(admin).must('GET', '/me')).user.id).toBe(admin.id);
  expect((await restarted.nobody.send('POST', '/auth/login', details)).status).toBe(200);

  await restarted.stop();
  await expectOneLineRefusal(['demo'], storage, /holds real data/);
  await writeFile(path.join(storage.DATA_DIR, 'database/PG_VERSION'), '18\n');
  await expectOneLineRefusal([], storage, /holds PostgreSQL 18 data.*backup/);
});

test('stopping npm stops the server that it started', async () => {
  const storage = await emptyStorage('postgres');
  const server = await launch(storage, ['run', '--prefix', process.cwd(), 'api:start'], 'npm');

  // This resolves only when every process that shares npm's output has ended.
  await server.stop();

  await expect(fetch(`${server.origin}/health`)).rejects.toThrow();
});
