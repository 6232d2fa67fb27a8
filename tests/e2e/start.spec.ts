import { readdirSync, readFileSync, statSync } from 'node:fs';

import { es } from '@/lib/i18n/es';
import { it } from '@/lib/i18n/it';

import { expect, test } from './support/fixtures';

const SCRIPTS = 'dist/web/_expo/static/js/web';
const LATER_SCRIPT = '**/allRoutes-*.js';

test('the first scripts stay small, and leave calendars, lists and charts for later', () => {
  const filesOf = (step: RegExp) =>
    readdirSync(SCRIPTS)
      .filter((name) => name.endsWith('.js') && step.test(name))
      .map((name) => `${SCRIPTS}/${name}`);
  const steps = { first: /^(data|drawing)-/, grid: /^grid-/, later: /^allRoutes-/ };
  const stepsWith = (mark: string) =>
    Object.keys(steps).filter((step) =>
      filesOf(steps[step]).some((file) => readFileSync(file).includes(mark)),
    );
  const sizeOf = (step: RegExp) => filesOf(step).reduce((sum, file) => sum + statSync(`${file}.br`).size, 0);

  expect(sizeOf(steps.first)).toBeLessThan(425_000);
  expect(sizeOf(steps.grid)).toBeLessThan(80_000);
  expect(['toMarkingFormat', 'drawDistance', 'useLineChart'].map(stepsWith)).toEqual([
    ['grid'],
    ['grid'],
    ['later'],
  ]);
});

for (const path of ['/', '/courts']) {
  test(`${path} is drawn before zod starts, on a first visit and on the next`, async ({
    server,
    openApp,
  }) => {
    const { members } = await server.foundClub(['Ana'], { courts: 1 });
    const page = await openApp(members[0], '/robots.txt');
    await page.addInitScript(() => {
      const watcher = new MutationObserver(() => {
        if (!document.querySelector('#root [role=tablist]')) return;
        watcher.disconnect();
        window.hadZod = '__zod_globalRegistry' in window;
      });
      watcher.observe(document, { childList: true, subtree: true });
    });

    for (const visit of ['first', 'next']) {
      await page.goto(path);
      await expect.poll(() => page.evaluate(() => window.hadZod), visit).toBe(false);
      await expect.poll(() => page.evaluate(() => '__zod_globalRegistry' in window)).toBe(true);
      await expect
        .poll(() => page.evaluate(() => localStorage['personal.offline']))
        .toContain('/clubs/:clubId');
    }
  });
}

test("a link to Courts books without the other screens' script", async ({ server, openApp }) => {
  const { members } = await server.foundClub(['Ana'], { courts: 1 });
  const page = await openApp(members[0], '/robots.txt');
  await page.route(LATER_SCRIPT, (route) => route.abort());
  await page.goto('/courts');

  await page
    .getByRole('button', { name: /Court 1.*10:00/ })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: /^Book/ }).click();

  await expect
    .poll(async () => (await members[0].must('GET', '/schedule?when=upcoming')).items)
    .toHaveLength(1);
});

for (const [script, path] of [
  ['data', '/return.html'],
  ['drawing', '/sign-in'],
  ['es', '/sign-in'],
]) {
  test(`a start that misses its ${script} script says so, and can be tried again`, async ({ openApp }) => {
    const page = await openApp(undefined, '/robots.txt', { locale: 'es-ES' });
    await page.route(`**/${script}-*.js`, (route) => route.abort());
    await page.goto(path);
    await expect(page.getByRole('alert')).toContainText('La app no se ha cargado');

    await page.unrouteAll();
    await page.getByRole('button', { name: es.common.retry }).click();

    await expect(page.locator('#cover')).toHaveCount(0);
    await expect(page.locator('#start-failure')).toHaveCount(0);
  });
}

test('a reply that another build saved is checked, even if this build has saved it again since', async ({
  server,
  openApp,
}) => {
  const { members } = await server.foundClub(['Ana']);
  const page = await openApp(members[0], '/ranking');
  const saved = () => page.evaluate(() => JSON.parse(localStorage['personal.offline'] ?? '{}').state?.saved);
  const ladders = async () =>
    (await saved())?.replies.queries.filter(({ queryKey }) => queryKey[2] === '/ranking');
  await expect.poll(ladders).not.toHaveLength(0);
  await page.goto('/robots.txt');
  await page.evaluate(() => {
    const stored = JSON.parse(localStorage['personal.offline']);
    stored.state.saved.build = 'another';
    for (const { queryKey, state } of stored.state.saved.replies.queries)
      if (queryKey[2] === '/ranking') state.data = { rungs: 'of another shape' };
    localStorage['personal.offline'] = JSON.stringify(stored);
  });

  await page.goto('/settings');
  await expect.poll(async () => (await saved()).build).not.toBe('another');
  expect(JSON.stringify(await ladders())).toContain('of another shape');
  await page.route(/\/api\/ranking(\?|$)/, (route) => route.abort());
  await page.goto('/ranking');

  await expect(page.getByText('You are offline').first()).toBeVisible();
  await expect.poll(async () => JSON.stringify(await ladders())).not.toContain('of another shape');
});

test('a browser that has the scripts gets a page without them, and a file by its own address', async ({
  openApp,
}) => {
  const page = await openApp(undefined, '/robots.txt', { serviceWorkers: 'allow' });
  const carriesScripts = async () => (await (await page.goto('/sign-in')).text()).includes('__d(');

  expect(await carriesScripts()).toBe(true);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  expect(await carriesScripts()).toBe(false);

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  expect(await (await page.goto('/manifest.json')).json()).toHaveProperty('icons');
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
  const { members } = await server.foundClub(['Ana']);
  const page = await openApp(members[0]);
  const ladder = page.getByRole('heading', { name: 'Ranking' });

  await page.route(LATER_SCRIPT, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Your rating')).toBeVisible();
  await page.goOffline();
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await page.unroute(LATER_SCRIPT);
  await page.goOnline();
  await expect(ladder).toBeVisible();

  await page.route(LATER_SCRIPT, (route) => route.fulfill({ status: 404 }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await page.unroute(LATER_SCRIPT);
  const reloaded = page.waitForEvent('load');
  await page.getByRole('button', { name: 'Try again' }).click();
  await reloaded;
  await expect(ladder).toBeVisible();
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

  await page.route('**/drawing-*.js', (route) => route.abort());
  await page.reload();
  await expect(page.locator('#cover').getByText('Your rating')).toBeVisible();
  await expect(page.locator('#cover').getByTestId('updating')).toHaveCSS('opacity', '1');
  await expect(page.locator('#root')).toBeEmpty();

  await page.unrouteAll();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  await expect(page.locator('#cover')).toHaveCount(0);
  await expect.poll(savedScreens).toEqual([]);
});
