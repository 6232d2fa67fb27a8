import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, chmodSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { eventually, scratchFolder } from './program';
import { freePort } from '../../support/cluster';

/** Runs one of Debian's servers on loopback for the length of the current test. */
async function runUntilTestEnds(port: number, program: string, args: string[], options) {
  const child = spawn(program, args, { stdio: 'ignore', ...options });
  await once(child, 'spawn');
  const ended = once(child, 'exit');
  onTestFinished(async () => void (child.kill('SIGKILL'), await ended));
  await eventually(async () => {
    const probe = net.connect(port, '127.0.0.1');
    await once(probe, 'connect');
    probe.destroy();
  });
}

/** The same database's URL through PgBouncer. */
export async function behindPgBouncer(databaseUrl: string, mode: 'session' | 'transaction') {
  const [url, port, cwd] = [new URL(databaseUrl), await freePort(), scratchFolder()];
  const settings = `[databases]
* = host=${url.hostname} port=${url.port} user=${url.username} ${url.password && `password=${url.password}`}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = ${mode}`;
  writeFileSync(path.join(cwd, 'pgbouncer.ini'), settings, { mode: 0o644 });
  chmodSync(cwd, 0o755);
  // It refuses to run as root.
  const user = process.getuid() === 0 ? { uid: Number(execFileSync('id', ['-u', 'nobody'])) } : {};
  await runUntilTestEnds(port, '/usr/sbin/pgbouncer', ['pgbouncer.ini'], { cwd, ...user });
  url.port = String(port);
  return url.href;
}

/** Caddy with the given site block, on a certificate of its own. Gives the file of its root certificate. */
export async function startCaddy(port: number, site: string) {
  const cwd = scratchFolder();
  const local = `{
    admin off
    local_certs
    skip_install_trust
    auto_https disable_redirects
    default_bind 127.0.0.1
    storage file_system ${cwd}
  }`;
  writeFileSync(path.join(cwd, 'Caddyfile'), `${local}\n${site}`);
  await runUntilTestEnds(port, 'caddy', ['run'], { cwd, env: { PATH: process.env.PATH, HOME: cwd } });
  await eventually(() => accessSync(path.join(cwd, 'certificates/local/localhost/localhost.json')));
  return path.join(cwd, 'pki/authorities/local/root.crt');
}
