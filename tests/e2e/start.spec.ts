import { readdirSync, readFileSync, statSync } from 'node:fs';

import { es } from '@/lib/i18n/es';
import { it } from '@/lib/i18n/it';

import { expect, test } from './support/fixtures';

const SCRIPTS = 'dist/web/_expo/static/js/web';
const LATER_SCRIPT = '**/allRoutes-*.js';

test("the page's scripts stay small, and leave charts, calendars and lists for later", () => {
  const names = readdirSync(SCRIPTS).filter((name) => name.endsWith('.js'));
  const page = readFileSync('dist/web/index.html', 'utf8');
  const later = names.filter((name) => name.startsWith('allRoutes-'));
  const first = names.filter((name) => page.includes(name));
  const codeOf = (files: string[]) => files.map((name) => readFileSync(`${SCRIPTS}/${name}`, 'utf8')).join();

  // `loadFonts` brings the whole fonts, for a page that lacks the small ones.
  const others = names.filter((name) => ![...first, ...later].includes(name));
  expect(others.map((name) => name.split('-')[0])).toEqual(['en', 'es', 'it', 'loadFonts']);
  expect(first.reduce((sum, name) => sum + statSync(`${SCRIPTS}/${name}.br`).size, 0)).toBeLessThan(440_000);
  for (const mark of ['useLineChart', 'toMarkingFormat', 'drawDistance']) {
    expect([mark, codeOf(first).includes(mark), codeOf(later).includes(mark)]).toEqual([mark, false, true]);
  }
});

test('Home is drawn from two requests, and its icons are in the font', async ({ server, openApp }) => {
  const { members } = await server.foundClub(['Ana']);
  const page = await openApp(members[0], '/robots.txt');
  const asked: string[] = [];
  page.on('request', (request) => {
    // Suggestions follow only for a member who turns out to have no connections, and grids once Home is drawn.
    const [, path] = /\/api(\/(?!connections\/suggestions|courts\/availability).*)/.exec(request.url()) ?? [];
    if (path) asked.push(path);
  });

  await page.goto('/');
  await expect(page.getByText('Your rating')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect(asked.sort()).toEqual(['/home', '/me']);

  const widths = await page.evaluate(() => {
    const pen = document.createElement('canvas').getContext('2d');
    pen.font = '100px ionicons';
    return document.body.textContent.match(/\p{Private_Use}/gu).map((icon) => pen.measureText(icon).width);
  });
  expect(new Set(widths.map(Math.round))).toEqual(new Set([100]));
});

test('a first visit asks for Home again when it guessed another club', async ({ server, openApp }) => {
  const own = await server.foundClub(['Ana']);
  const other = await server.foundClub([]);
  const ana = await server.addMember(other, own.members[0]);
  for (const { admin, club } of [own, other])
    await admin.must('POST', '/news', { title: `News of ${club.id}`, body: 'Nets are up.' });
  const [shown, hidden] = (await ana.must('GET', '/me')).memberships.map(({ clubId }) => clubId);
  const page = await openApp(ana, '/robots.txt');
  await page.route(
    '**/api/home',
    (route) => route.continue({ headers: { ...route.request().headers(), 'x-club-id': hidden } }),
    { times: 1 },
  );

  await page.goto('/');

  await expect(page.getByText(`News of ${shown}`)).toBeVisible();
  await expect(page.getByText(`News of ${hidden}`)).toHaveCount(0);
});

test('the app starts with one language, and says so when it cannot fetch another', async ({ openApp }) => {
  const page = await openApp(undefined, '/robots.txt', { locale: 'es-ES' });
  await page.route(/\/(en|it)-\w+\.js$/, (route) => route.abort());
  await page.goto('/sign-in');

  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect(page.getByText(es.errors.unreachable)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Español' })).toBeChecked();

  await page.unrouteAll();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect(page.getByRole('radiogroup', { name: it.account.language })).toBeVisible();
});

test("when Home's one request gets no answer, its reads fail with it and do not each try alone", async ({
  server,
  openApp,
}) => {
  const { members } = await server.foundClub(['Ana']);
  const page = await openApp(members[0], '/robots.txt');
  const asked: string[] = [];
  await page.route(/\/api\/(?!me$)/, (route) => {
    asked.push(new URL(route.request().url()).pathname);
    return route.abort();
  });

  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  expect(asked.filter((path) => /home|news|schedule|ranking/.test(path))).toEqual(['/api/home']);

  await page.unrouteAll();
  await page.goOffline();
  await page.goOnline();
  await expect(page.getByText('Your rating')).toBeVisible();
});

test('a screen whose script is missing recovers: after an outage, and after a new release', async ({
  server,
  openApp,
}) => {
  const { members } = await server.foundClub(['Ana'], { courts: 1 });
  const page = await openApp(members[0]);
  const openCourts = () => page.getByRole('tab', { name: 'Courts' }).click();
  const grid = page.getByRole('button', { name: /Court 1/ }).first();

  await page.route(LATER_SCRIPT, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Your rating')).toBeVisible();
  await page.goOffline();
  await openCourts();
  await expect(page.getByText('You are offline')).toBeVisible();
  await page.unroute(LATER_SCRIPT);
  await page.goOnline();
  await expect(grid).toBeVisible();

  await page.route(LATER_SCRIPT, (route) => route.fulfill({ status: 404 }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await page.unroute(LATER_SCRIPT);
  const reloaded = page.waitForEvent('load');
  await page.getByRole('button', { name: 'Try again' }).click();
  await reloaded;
  await expect(grid).toBeVisible();
});

test("the browser's back returns to Home from the first tab opened, after a slow start and a quick one", async ({
  server,
  openApp,
}) => {
  const { members } = await server.foundClub(['Ana']);
  const page = await openApp(members[0], '/robots.txt');
  const spinner = page.getByRole('progressbar');
  await page.route('**/api/me', (route) => spinner.waitFor().then(() => route.continue()), { times: 1 });
  await page.goto('/');

  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(page).toHaveURL('/events');
  await page.goBack();
  await expect(page).toHaveURL('/');
  await expect(page.getByText('Your rating')).toBeVisible();

  // With its saved data, the app starts with the tabs in place.
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('/ranking/');
  await page.goto('/robots.txt');
  await page.goto('/');
  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(page).toHaveURL('/events');
  await page.goBack();
  await expect(page).toHaveURL('/');
});

test("a second visit shows this member's last screen before the app runs, and none after sign-out", async ({
  server,
  openApp,
}) => {
  const { members } = await server.foundClub(['Ana']);
  const page = await openApp(members[0]);
  const savedScreens = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('screen')));
  await expect.poll(savedScreens).toHaveLength(1);
  await page.addInitScript(() => {
    const { attachShadow } = Element.prototype;
    Element.prototype.attachShadow = function () {
      return attachShadow.call(this, { mode: 'open' });
    };
  });

  await page.route('**/index-*.js', (route) => route.abort(), { times: 1 });
  await page.reload();
  await expect(page.locator('#cover').getByText('Your rating')).toBeVisible();
  await expect(page.locator('#cover').getByTestId('updating')).toHaveCSS('opacity', '1');
  await expect(page.locator('#root')).toBeEmpty();

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  await expect(page.locator('#cover')).toHaveCount(0);
  await expect.poll(savedScreens).toEqual([]);
});
