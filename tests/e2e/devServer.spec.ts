import { spawn } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { es } from '@/lib/i18n/es';

import { freePort } from '../support/cluster';

test.use({ locale: 'es-ES' });

test("the app starts under Expo's development server, which loads its scripts in another way", async ({
  page,
}) => {
  // With nothing cached, it compiles the whole app first.
  test.slow();
  const port = await freePort();
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  const command = ['node_modules/expo/bin/cli', 'start', '--localhost', '--port', String(port)];
  const expo = spawn(process.execPath, command, { env, stdio: 'ignore' });
  try {
    const failure = new Promise((_, reject) => page.on('pageerror', reject));
    await expect(() => page.goto(`http://localhost:${port}/sign-in`, { waitUntil: 'commit' })).toPass();

    const signIn = page.getByRole('radiogroup', { name: es.account.language });
    await Promise.race([failure, expect(signIn).toBeVisible({ timeout: 480_000 })]);
  } finally {
    expo.kill();
  }
});
