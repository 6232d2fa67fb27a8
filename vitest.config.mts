import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => {
  const isOps = mode === 'ops';
  const onPostgres = mode === 'postgres' || process.env.TEST_ENGINE === 'postgres';
  const isSlow = isOps || mode === 'webkit';
  const suites = isSlow ? [mode] : onPostgres ? ['api', 'races'] : ['rules', 'api'];
  // This only catches a hang. No test passes or fails on speed.
  const timeout = isSlow ? 600_000 : 120_000;
  return {
    resolve: { alias: { '@': import.meta.dirname } },
    test: {
      include: suites.map((suite) => `tests/${suite}/**/*.test.ts`),
      env: { TEST_ENGINE: onPostgres ? 'postgres' : 'memory' },
      globalSetup: isOps || onPostgres ? 'tests/support/ensurePostgres.ts' : [],
      // Each worker holds databases of its own, so more would only compete for memory and connections.
      maxWorkers: Math.min(4, availableParallelism()),
      testTimeout: timeout,
      hookTimeout: timeout,
    },
  };
});
