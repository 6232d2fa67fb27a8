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

test('a see-through logo of 24 megapixels gets a light ground, with no large canvas, and shows on Home', async ({
  server,
  openApp,
}) => {
  const { admin, club } = await server.foundClub();
  const page = await openApp(admin, '/admin/club');
  // As in Safari on an iPhone.
  await page.evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (...options) {
      return this.width * this.height > 4096 ** 2 ? null : getContext.apply(this, options);
    };
  });
  await page.getByRole('button', { name: 'Change the club’s logo' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  const clear = sharp({ create: { width: 6000, height: 4000, channels: 4, background: '#0000' } });
  await (
    await chooser
  ).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: await clear.png().toBuffer() });
  await expect(page.getByText('Logo saved')).toBeVisible();

  const { logoUrl } = await admin.must('GET', `/clubs/${club.id}`);
  const stored = sharp(await admin.must('GET', logoUrl.replace('/api', '')));
  expect((await stored.stats()).channels[0].min).toBeGreaterThan(250);
  await page.goto('/');
  await expect(page.locator(`img[src$="${logoUrl}"]`).first()).toHaveJSProperty('naturalWidth', 1280);
});
