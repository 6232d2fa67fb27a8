import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { ROOT } from './run.mjs';

/** Bundles the server's own code into dist/server, so that running it needs no compiler. */
export async function buildServer() {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: {
      main: 'scripts/program.ts',
      passwordWorker: 'server/lib/features/accounts/passwordWorker.cjs',
      pgliteWorker: 'server/lib/platform/database/pgliteWorker.ts',
      sheetWorker: 'server/lib/features/roster/reading/sheetWorker.cjs',
    },
    outExtension: { '.js': '.cjs' },
    outdir: 'dist/server',
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
    write: false,
  });
  await mkdir(path.join(ROOT, 'dist/server'), { recursive: true });
  // Another server may be starting from the same files, so each is replaced in one step.
  for (const file of outputFiles) {
    await writeFile(`${file.path}.${process.pid}`, file.contents, { mode: 0o755 });
    await rename(`${file.path}.${process.pid}`, file.path);
  }
}
