import { expect, test } from './support/fixtures';

const button = (page, name: string) => page.getByRole('button', { name, exact: true });

test('the browser’s back and reload ask before they drop a half-filled form', async ({ server, openApp }) => {
  const page = await openApp((await server.foundClub()).admin);
  await page.getByRole('tab', { name: 'Events' }).click();
  await button(page, 'New event').click();
  await page.getByLabel('Title').fill('Half a thought');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/\/admin\/events\/new$/);

  const question = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await question).type()).toBe('beforeunload');
  await (await question).dismiss();
  await expect(page.getByLabel('Title')).toHaveValue('Half a thought');

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(button(page, 'New event')).toBeVisible();
  await expect(page).toHaveURL(/\/events$/);
});

test('the space bar picks a choice', async ({ openApp }) => {
  const page = await openApp(null, '/sign-up');
  const advanced = page.getByRole('radio', { name: 'Advanced' });
  await advanced.press('Space');
  await expect(advanced).toBeChecked();
});
