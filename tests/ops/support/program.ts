import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished, vi } from 'vitest';

import { clientOf, clubMakers, signUpAt } from '../../support/client';
import { createScratchDatabase } from '../../support/database';

type Env = Record<string, string | undefined>;

const BUILT_PROGRAM = path.resolve('dist/server/main.cjs');

/** A folder that lasts as long as the current test. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'club-ops-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings for an empty database that lasts as long as the current test. */
export async function emptyStorage(engine: 'embedded' | 'postgres' = 'embedded') {
  const DATA_DIR = path.join(scratchFolder(), 'data');
  if (engine === 'embedded') return { DATA_DIR, DATABASE_URL: undefined };
  const { url, drop } = await createScratchDatabase();
  onTestFinished(drop);
  return { DATA_DIR, DATABASE_URL: url };
}

function begin(args: string[], env: Env, program = BUILT_PROGRAM) {
  const child = spawn(program, args, {
    cwd: scratchFolder(),
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMIT_FACTOR: '1000', ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (chunk) => (output[name] += chunk));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { child, output, ended, stop };
}

/** Runs the built command to its end. */
export const runProgram = (args: string[], env: Env, program?: string) => begin(args, env, program).ended;

/** Starts the built server as a process of its own, and waits until it listens. */
export async function launch(env: Env, args: string[] = [], program?: string) {
  const { child, output, ended, stop } = begin(args, env, program);
  const origin = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /ready at .*?(https?:\/\/127\.0\.0\.1:\d+)/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    void ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  const signUp = (displayName: string, email?: string) => signUpAt(origin, displayName, email);
  return {
    origin,
    port: new URL(origin).port,
    pid: child.pid,
    output,
    ended,
    stop,
    signUp,
    nobody: clientOf(origin),
    /** The same person, calling this server. */
    as: (person) => ({ ...person, ...clientOf(origin, person.token, () => output.stdout) }),
    ...clubMakers(signUp),
  };
}

/** Repeats `check` until it passes. The limit only catches a hang. */
export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 120_000, interval: 100 });

export function outboxOf({ DATA_DIR }) {
  const folder = path.join(DATA_DIR, 'outbox');
  return readdirSync(folder)
    .sort()
    .map((name) => readFileSync(path.join(folder, name), 'utf8'));
}

export const codeIn = (mail: string) => /\b\d{6}\b/.exec(mail.slice(mail.indexOf('\r\n\r\n')))?.[0];
