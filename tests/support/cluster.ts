import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Debian keeps PostgreSQL's server programs off PATH. */
const DEBIAN_FOLDER = '/usr/lib/postgresql';

function programPath(name: string) {
  const newest = existsSync(DEBIAN_FOLDER) && Math.max(...readdirSync(DEBIAN_FOLDER).map(Number));
  return newest ? path.join(DEBIAN_FOLDER, String(newest), 'bin', name) : name;
}

export async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as net.AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL server of the tests' own, in a temporary folder, which they may stop and start. */
export async function startCluster({ durable = false } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'club-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOfPostgres = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  const user = process.getuid?.() === 0 ? { uid: idOfPostgres('-u'), gid: idOfPostgres('-g') } : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(programPath(name), ['-D', 'data', ...args], { cwd: folder, ...user });

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k '' -c max_connections=200 -c fsync=${durable ? 'on' : 'off'}`;
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', settings);
  const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '-m', mode);

  await run('initdb', '-U', 'club', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync').catch(
    (cause) => {
      throw new Error('These tests need PostgreSQL 15 or later installed, with initdb and pg_ctl.', {
        cause,
      });
    },
  );
  await start();
  return {
    url: `postgres://club@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(path.join(folder, 'data/postmaster.pid'))) await stop('immediate');
      await rm(folder, { recursive: true });
    },
  };
}
