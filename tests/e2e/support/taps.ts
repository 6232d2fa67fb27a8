import { expect, type Locator, type Page } from '@playwright/test';

const STEPS = 6;

/**
 * Taps where `target` is, `gapMs` after `first` has happened. The page's clock is held, and moves by exactly that
 * much while the replies arrive, so a busy machine changes nothing. Resolves to the writes that the page sent.
 */
export async function tapAfter(target: Locator, gapMs: number, first: (tap: () => Promise<void>) => unknown) {
  const page = target.page();
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  const traffic = watchTraffic(page);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  await first(tap);
  for (let step = 0; step < STEPS; step++) {
    await traffic.quiet();
    await page.clock.runFor(gapMs / STEPS);
  }
  await tap();
  await page.clock.resume();
  await traffic.quiet();
  return traffic.writes;
}

export const tapTwice = (target: Locator, gapMs: number) => tapAfter(target, gapMs, (tap) => tap());

/** A dialog starts to listen for the key a moment after it is drawn. */
export const closeWithEscape = (page: Page) =>
  expect(async () => {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden({ timeout: 2000 });
  }).toPass({ timeout: 20_000 });

function watchTraffic(page: Page) {
  const writes: string[] = [];
  const open = new Set();
  page.on('request', (request) => {
    open.add(request);
    const path = new URL(request.url()).pathname.replace(/[0-9a-f-]{36}/g, ':id');
    if (request.method() !== 'GET') writes.push(`${request.method()} ${path}`);
  });
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));
  async function quiet() {
    do await page.waitForTimeout(80);
    while (open.size > 0);
  }
  return { writes, quiet };
}
