import path from 'node:path';
import { parseArgs } from 'node:util';

import { version } from '../package.json';
import type { SeedDemo } from './commands/demo';
import { readConfig } from './config';
import { errorCode, OperatorError } from './lib/platform/operatorError';

const USAGE = `Usage: beach-volleyball-club [command]

  serve [--api-only]          Serve the web app and the API (the default)
  demo [--api-only]           Serve a sample club, which is kept in memory only
  check                       Try the settings, and say what is wrong or missing
  backup FILE                 Save all data to FILE, also while the server runs
  restore FILE [--overwrite]  Load a backup, with the server stopped
  --help, --version

Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL and the others in docs/operations.md.`;

async function run(seedDemo: SeedDemo): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'api-only': { type: 'boolean' },
      overwrite: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(version);

  // Whatever these commands write holds personal data.
  process.umask(0o077);
  const { env } = process;
  const [command = 'serve', file, ...extra] = positionals;
  // This file runs as dist/server/main.cjs.
  const webRoot = values['api-only'] ? undefined : path.join(__dirname, '../web');
  if (!file) {
    if (command === 'serve') return (await import('./commands/serve')).serve(readConfig(env), { webRoot });
    if (command === 'check') return (await import('./commands/check')).check(readConfig(env));
    if (command === 'demo') return (await import('./commands/demo')).demo(env, webRoot, seedDemo);
  } else if (extra.length === 0) {
    if (command === 'backup') return (await import('./commands/backup')).backup(readConfig(env), file);
    if (command === 'restore')
      return (await import('./commands/restore')).restore(readConfig(env), file, values);
  }
  throw new OperatorError(USAGE);
}

/** Runs the command line, and ends the process. */
export const main = (seedDemo: SeedDemo) =>
  run(seedDemo).then(
    () => process.exit(0),
    (error: unknown) => {
      const isExpected = error instanceof OperatorError || errorCode(error)?.startsWith('ERR_PARSE_ARGS');
      console.error(isExpected && error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
