import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

/** It replaces modules, which must not reach the other files. */
const WITH_MOCKS = 'tests/api/staleness.test.ts';

export default defineConfig(({ mode }) => {
  const isOps = mode === 'ops';
  const onPostgres = mode === 'postgres' || process.env.TEST_ENGINE === 'postgres';
  const isSlow = isOps || mode === 'webkit';
  const suites = isSlow ? [mode] : onPostgres ? ['api', 'races'] : ['rules', 'api'];
  // This only catches a hang. No test passes or fails on speed.
  const timeout = isSlow ? 600_000 : 120_000;
  const project = (name: string, test: object) => ({
    resolve: { alias: { '@': import.meta.dirname } },
    test: {
      name,
      env: { TEST_ENGINE: onPostgres ? 'postgres' : 'memory' },
      unstubEnvs: true,
      testTimeout: timeout,
      hookTimeout: timeout,
      ...test,
    },
  });
  return {
    resolve: { alias: { '@': import.meta.dirname } },
    test: {
      // A suite's files share a worker's loaded server and warm database engine, which cost more than most tests.
      projects: [
        ...(suites.includes('api') ? [project('sync', { include: [WITH_MOCKS] })] : []),
        ...suites.map((suite) =>
          project(suite, { include: [`tests/${suite}/**/*.test.ts`], exclude: [WITH_MOCKS], isolate: false }),
        ),
      ],
      globalSetup: isOps || onPostgres ? 'tests/support/ensurePostgres.ts' : [],
      // Each worker holds databases of its own, so more would only compete for memory and connections.
      maxWorkers: Math.min(4, availableParallelism()),
    },
  };
});
