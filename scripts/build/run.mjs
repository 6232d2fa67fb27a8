import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command line, and ends this process if it fails. */
export function run(commandLine, { cwd = ROOT, env = {} } = {}) {
  const { status } = spawnSync(commandLine, {
    cwd,
    shell: true,
    // Progress goes to stderr, which leaves stdout to whatever npm itself prints, such as a tarball's name.
    stdio: ['inherit', process.stderr, process.stderr],
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
