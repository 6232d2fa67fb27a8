import sharp from 'sharp';

import { book, on, TODAY } from '../support/courtClub';
import { expect, test } from './support/fixtures';

test('a reload with no server still shows the saved grid, and recovers by itself', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana', 'Benedetta'], { courts: 1 });
  await book(members[1], on(courts[0], 10, 11, TODAY));
  const page = await openApp(members[0], '/courts', { serviceWorkers: 'allow' });
  await expect(page.getByText('Benedetta')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);

  page.loseServer();
  await page.reload();
  await expect(page.getByText(/^Offline – last updated \d\d:\d\d/)).toBeVisible();
  await expect(page.getByText('Benedetta')).toBeVisible();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(page.getByText('You are offline')).toBeVisible();

  await page.goOnline();
  await expect(page.getByText(/Your request was approved/)).toBeVisible();
  await expect(page.getByText(/^Offline –/)).toHaveCount(0);
});

test('a wide photo is saved square, and a file that is no image changes nothing', async ({
  server,
  openApp,
}) => {
  const { admin } = await server.foundClub();
  const page = await openApp(admin, '/profile');
  const photoUrl = async () => (await admin.must('GET', '/me')).user.photoUrl;
  async function choose(buffer: Buffer) {
    await page.getByRole('button', { name: 'Change your profile photo' }).click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a photo' }).click();
    await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  }

  await choose(
    await sharp({ create: { width: 1600, height: 900, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer(),
  );
  await expect(page.getByText('Photo saved')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 512);
  const saved = await photoUrl();

  await choose(Buffer.from('shopping list'));
  await expect(page.getByText(/That file is not an image/)).toBeVisible();
  expect(await photoUrl()).toBe(saved);
});
