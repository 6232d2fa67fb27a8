import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium, findHeadlessShell } from './tests/e2e/support/chromium';

const NEEDS_NOTIFICATIONS = 'alerts.spec.ts';
const launching = (executablePath?: string) => ({
  launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic'] },
});

// Each test has a database of its own, and PostgreSQL copies one many times faster than the embedded one starts.
process.env.TEST_ENGINE = 'postgres';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/support/ensurePostgres.ts',
  forbidOnly: true,
  fullyParallel: true,
  // A test that passes only at its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(4, availableParallelism()),
  reporter: 'list',
  // These only catch a hang. No test passes or fails on speed.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    colorScheme: 'dark',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'shell', testIgnore: NEEDS_NOTIFICATIONS, use: launching(findHeadlessShell()) },
    { name: 'browser', testMatch: NEEDS_NOTIFICATIONS, use: launching(findChromium()) },
  ],
});
