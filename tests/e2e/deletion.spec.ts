import { PASSWORD } from '../support/client';
import { book, on } from '../support/courtClub';
import { playMatch } from '../support/matches';
import { expect, test } from './support/fixtures';

const button = (page, name: string) => page.getByRole('button', { name, exact: true });

async function confirmDeletion(page) {
  await page.getByRole('switch', { name: 'I understand that this cannot be undone' }).click();
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
}

test('acceptance 12: a member signs in on the web, takes their data and becomes a former member', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana', 'Bruno'], { courts: 1 });
  const [ana, bruno] = members;
  await book(ana, on(courts[0], 18));
  await playMatch([ana, bruno]);

  const page = await openApp(null, '/delete-account');
  await page.getByLabel('E-mail', { exact: true }).fill(ana.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByText('Court 1 · Tomorrow, 18:00–19:00')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect((await download).suggestedFilename()).toBe('my-data.json');

  await confirmDeletion(page);
  await button(page, 'Done').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page).toHaveURL(/\/sign-in$/);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.id);

  expect((await bruno.send('POST', '/bookings', on(courts[0], 18))).status).toBeLessThan(300);
  const opponent = await openApp(bruno, `/member/${bruno.id}/matches`);
  await expect(opponent.getByText(/Former member/).first()).toBeVisible();
});

test('a last admin picks a successor and removes their posts', async ({ server, openApp }) => {
  const { club, admin } = await server.foundClub(['Ana']);
  server.clock.advance({ minutes: 1 });
  const carla = await server.addMember({ club, admin }, 'Carla');
  await admin.must('POST', '/news', { title: 'Farewell', body: 'Thanks for the games' });

  const page = await openApp(admin, '/delete-account');
  await page.getByRole('button', { name: /^New admin/ }).click();
  await page.getByRole('radio', { name: 'Carla' }).click();
  await page.getByRole('switch', { name: 'Remove my posts' }).click();
  // A slow receipt holds the reply back until after the live channel has signed the phone out.
  await page.route('**/api/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    const response = await route.fetch();
    await page.waitForURL(/sign-in/);
    await route.fulfill({ response });
  });
  await confirmDeletion(page);

  await expect(page.getByText(`Carla now runs ${club.name}.`)).toBeVisible();
  expect((await carla.must('GET', '/me')).memberships).toMatchObject([{ role: 'admin' }]);
  expect((await carla.must('GET', '/news')).items).toEqual([]);
});

test('someone still waiting for approval can delete their account', async ({ server, openApp }) => {
  const { club } = await server.foundClub();
  const applicant = await server.signUp('Ana');
  await applicant.must('POST', `/clubs/${club.id}/join`);

  await confirmDeletion(await openApp(applicant, '/delete-account'));

  expect((await applicant.send('GET', '/me')).status).toBe(401);
});

test('a deletion whose reply is lost still ends in the farewell', async ({ server, openApp }) => {
  const { members, courts } = await server.foundClub(['Ana'], { courts: 1 });
  await book(members[0], on(courts[0], 18));
  const page = await openApp(members[0], '/delete-account');
  await page.route('**/api/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });

  await confirmDeletion(page);

  await expect(page.getByText('1 booking is cancelled')).toBeVisible();
});

test('a last admin tells namesakes apart, and a failed leave promotes nobody', async ({
  server,
  openApp,
}) => {
  const { club, admin } = await server.foundClub(['Ana Ruiz']);
  server.clock.advance({ days: 1 });
  const newer = await server.addMember({ club, admin }, 'Ana Ruiz');
  const roleOfNewer = async () => (await newer.must('GET', '/me')).memberships[0].role;
  const page = await openApp(admin, '/leave-club');
  await page.getByRole('button', { name: /^New admin/ }).click();
  await page.getByRole('radio', { name: /since Tue 2 Mar/ }).click();
  await button(page, 'Leave this club').click();

  const refuse = (route) =>
    route.fulfill({
      status: 429,
      json: { error: { code: 'rate_limited', message: '', params: { seconds: 1 } } },
    });
  await page.route('**/leave', refuse, { times: 1 });
  await button(page, 'Leave').click();
  await expect(page.getByRole('alert')).toContainText('Too many tries');
  expect(await roleOfNewer()).toBe('member');

  await button(page, 'Leave').click();
  await expect(page).toHaveURL('/clubs');
  expect(await roleOfNewer()).toBe('admin');
});
