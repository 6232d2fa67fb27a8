import { defineConfig } from 'vitest/config';

function suites(mode: string) {
  if (mode === 'ops') return ['ops'];
  return process.env.TEST_ENGINE === 'postgres' ? ['api', 'races'] : ['rules', 'api'];
}

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: suites(mode).map((suite) => `tests/${suite}/**/*.test.ts`),
    // These only catch a hang. No test passes or fails on speed.
    testTimeout: mode === 'ops' ? 600_000 : 120_000,
    hookTimeout: mode === 'ops' ? 600_000 : 120_000,
  },
}));
