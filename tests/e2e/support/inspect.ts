import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const RAW_TEXT = /\[missing|%\{|\bundefined\b|\bNaN\b|\[object/;

/** Texts that reach past the side of the window or of a frame around them, unless they scroll sideways in it. */
function overflowingTexts() {
  function overflows(box: DOMRect, around: Element | null) {
    if (!around) return box.left < -1 || box.right > innerWidth + 1;
    const { overflowX, borderRightWidth } = getComputedStyle(around);
    if (/auto|scroll/.test(overflowX)) return false;
    const isPastFrame = borderRightWidth !== '0px' && box.right > around.getBoundingClientRect().right + 1;
    return isPastFrame || overflows(box, around.parentElement);
  }
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => overflows(text.getBoundingClientRect(), text.parentElement))
    .map((text) => text.textContent);
}

/** Fails the test, without stopping it, for a raw key, a clipped text or a serious finding of axe. */
export async function inspect(page: Page, label = page.url()) {
  // A sheet that is still fading in would be measured for contrast half transparent.
  await page.evaluate(() => Promise.allSettled(document.getAnimations().map(({ finished }) => finished)));
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const findings = {
    rawText: (await page.locator('body').textContent()).match(RAW_TEXT),
    overflowing: await page.evaluate(overflowingTexts),
    serious: violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '')}`),
  };
  expect.soft(findings, label).toEqual({ rawText: null, overflowing: [], serious: [] });
}
