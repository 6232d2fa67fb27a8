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

test('nothing lies under a phone’s camera or home bar, and a sheet moves unless motion is reduced', async ({
  server,
  openApp,
}) => {
  const { admin } = await server.foundClub([], { courts: 3 });
  const page = await openApp(admin, '/courts');
  const chromium = await page.context().newCDPSession(page);
  const edgesOf = async (target) => {
    const { x, y, width, height } = await target.boundingBox();
    return { left: x, top: y, right: x + width, bottom: y + height };
  };
  const slot = (court) => page.getByRole('button', { name: `Court ${court}, 10:00–11:00, Free` });
  const sheet = page.getByRole('dialog').locator('[data-enter=rise]');

  await chromium.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await page.reload();
  await slot(1).click();
  await expect(sheet).toHaveCSS('animation-name', 'enter');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(sheet).toHaveCSS('animation-name', 'none');
  expect((await edgesOf(sheet.getByRole('button', { name: 'Book', exact: true }))).bottom).toBeLessThan(
    844 - 34,
  );
  await sheet.getByRole('button', { name: 'Close' }).click();
  expect((await edgesOf(page.getByRole('button', { name: /^Notifications/ }))).top).toBeGreaterThanOrEqual(
    59,
  );
  expect((await edgesOf(page.getByRole('tab', { name: 'Home' }))).bottom).toBeLessThanOrEqual(844 - 34);

  await page.setViewportSize({ width: 844, height: 390 });
  await chromium.send('Emulation.setSafeAreaInsetsOverride', { insets: { left: 59, right: 59 } });
  await page.reload();
  await slot(3).click({ trial: true });
  expect((await edgesOf(page.getByText('10:00', { exact: true }))).left).toBeGreaterThanOrEqual(59);
  expect((await edgesOf(slot(3))).right).toBeLessThanOrEqual(844 - 59);
});
