import type { BrowserContext, Page, Worker } from '@playwright/test';

import { berlinTime, book, on } from '../support/courtClub';
import { startPushService } from '../support/pushService';
import { ask } from '../support/social';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Chromium would ask Google for a subscription, so that one call gives the stand-in's instead. */
const subscribeAtStandIn = (context: BrowserContext, device) =>
  context.addInitScript(({ token, keys }) => {
    const bytesOf = (text: string) =>
      Uint8Array.from(atob(text.replace(/-/g, '+').replace(/_/g, '/')), (byte) => byte.charCodeAt(0)).buffer;
    if (!globalThis.PushManager) return;
    PushManager.prototype.subscribe = async () =>
      ({ endpoint: token, getKey: (name) => bytesOf(keys[name]) }) as any;
  }, device);

/** Hands a payload to the service worker as Chromium's own push service would, from a blank tab. */
async function deliverPush(context: BrowserContext, origin: string, payload: unknown) {
  const blank = await context.newPage();
  const session = await context.newCDPSession(blank);
  const registered = new Promise<string>((resolve) =>
    session.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [one] }) => one && resolve(one.registrationId),
    ),
  );
  await session.send('ServiceWorker.enable');
  const message = { origin, registrationId: await registered, data: JSON.stringify(payload) };
  const [worker] = context.serviceWorkers();
  await worker.evaluate(() => {
    const { registration } = self as any;
    const { showNotification } = ServiceWorkerRegistration.prototype;
    (self as any).shown = new Promise((resolve) => {
      registration.showNotification = (...alert) => {
        const showing = showNotification.apply(registration, alert);
        resolve(showing);
        return showing;
      };
    });
  });
  await session.send('ServiceWorker.deliverPushMessage', message);
  // Listing the notifications while one is on its way can lose it.
  await worker.evaluate(() => (self as any).shown);
}

const shownBy = (worker: Worker) =>
  worker.evaluate(async () =>
    (await (self as any).registration.getNotifications()).map(({ title, body }) => ({ title, body })),
  );

/** Taps the newest notification, and gives the address of the window that the worker opens, if it opens one. */
const tapNotification = (worker: Worker) =>
  worker.evaluate(async () => {
    const scope = self as any;
    let opened, handled;
    // Only a real tap may open a window.
    scope.clients.openWindow = async (url) => void (opened = url);
    const notification = (await scope.registration.getNotifications()).at(-1);
    const tap = new scope.NotificationEvent('notificationclick', { notification });
    scope.dispatchEvent(Object.assign(tap, { waitUntil: (work) => (handled = work) }));
    await handled;
    return opened;
  });

test('an alert reaches a closed browser, and its tap opens the screen in the right club', async ({
  server,
  openApp,
}) => {
  server.services.settings.webPushAllow = ['127.0.0.1'];
  const pushService = await startPushService();
  const browser = pushService.subscribe();
  const home = await server.foundClub(['Ana'], { name: 'Alpha Beach', courts: 1 });
  const away = await server.foundClub([], { name: 'Beta Dunes', courts: 1 });
  const ana = await server.addMember(away, home.members[0]);
  const booking = await book(ana, on(away.courts[0], 18));

  const page = await openApp(ana, '/', { serviceWorkers: 'allow' });
  const context = page.context();
  const { origin } = new URL(page.url());
  await expect(page.getByText(/With the app closed, you would miss/)).toBeVisible();
  await subscribeAtStandIn(context, browser.device);
  await page.goto('/settings/notifications');
  await expect(page.getByText('Alerts are off on this device')).toBeVisible();
  expect((await ana.must('GET', '/me/reach')).devices).toEqual([]);
  await context.grantPermissions(['notifications']);
  await button(page, 'Turn on alerts').click();
  await expect(page.getByText('Alerts reach this device')).toBeVisible();
  await page.close();

  await away.admin.must('DELETE', `/bookings/${booking.id}`, { reason: 'Storm' });
  await expect.poll(() => browser.pushes).toHaveLength(1);
  await deliverPush(context, origin, browser.pushes[0].payload);
  const [worker] = context.serviceWorkers();
  await expect
    .poll(() => shownBy(worker))
    .toEqual([{ title: 'Beta Dunes', body: expect.stringMatching(/Court 1, Tue 2 Mar, 18:00.*Storm/) }]);

  const opened = await context.newPage();
  await opened.goto(await tapNotification(worker));
  await expect(opened).toHaveURL(`/booking/${booking.id}`);
  await expect(opened.getByText(/Storm/)).toBeVisible();
  await expect.poll(async () => (await ana.inbox())[0].readAt).not.toBeNull();

  // With the app open, a tap moves that page, and urgent news waits on Home.
  const news = { title: 'Courts flooded', body: 'No play until Friday.', urgent: true };
  const post = await home.admin.must('POST', '/news', news);
  await expect.poll(() => browser.pushes).toHaveLength(2);
  await deliverPush(context, origin, browser.pushes[1].payload);
  await expect
    .poll(() => shownBy(worker))
    .toEqual([{ title: 'Alpha Beach', body: 'Urgent: Courts flooded' }]);
  expect(await tapNotification(worker)).toBeUndefined();
  await opened.bringToFront();
  await expect(opened).toHaveURL(`/news/${post.id}`);
  await opened.goto('/');
  await expect(button(opened, 'Urgent: Courts flooded')).toBeVisible();
  await expect(opened.getByText(/With the app closed, you would miss/)).toHaveCount(0);

  await opened.goto('/settings/notifications');
  await button(opened, 'Send me a test').click();
  await expect.poll(() => browser.pushes[2]?.payload.body).toMatch(/^This is the test/);
  await button(opened, 'Get my calendar link').click();
  const feed = await opened.getByText(/plans\.ics$/).innerText();
  expect((await fetch(feed)).status).toBe(200);
  pushService.close();
});

test('a first booking offers alerts, a refusal registers nothing, and an iPhone is shown the way', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana'], { courts: 1 });
  const page = await openApp(members[0], `/courts?courtId=${courts[0].id}&start=${berlinTime(18)}`);
  await page.evaluate(() => {
    Notification.requestPermission = async () => {
      Object.defineProperty(Notification, 'permission', { value: 'denied' });
      return 'denied';
    };
  });
  await page.getByRole('dialog').getByRole('button', { name: /^Book/ }).click();
  await expect(page.getByText(/hear at once if this booking is cancelled/)).toBeVisible();
  await button(page, 'Turn on alerts').click();
  await expect(page.getByRole('dialog').getByText(/Notifications are blocked for this site/)).toBeVisible();
  expect((await members[0].must('GET', '/me/reach')).devices).toEqual([]);

  await page.addInitScript(() => {
    delete (window as any).PushManager;
    Object.assign(navigator, { standalone: false });
  });
  await page.goto('/');
  await button(page, 'Turn on alerts').click();
  await expect(page.getByText('Choose “Add to Home Screen”')).toBeVisible();
  await button(page, 'Not now').click();
  await page.reload();
  await expect(page.getByText('Latest news')).toBeVisible();
  await expect(button(page, 'Turn on alerts')).toHaveCount(0);
});

test('the inbox puts a question first, and counts as read only what was on screen', async ({
  server,
  openApp,
}) => {
  const { admin, members } = await server.foundClub(['Ana', 'Ben']);
  const [ana, ben] = members;
  await ana.must('POST', '/notifications/read');
  await ask(ben, ana);
  for (let post = 1; post <= 20; post++)
    await admin.must('POST', '/news', { title: `Post ${post}`, body: 'Text' });
  const unread = async () => (await ana.must('GET', '/notifications/unread')).count;

  const page = await openApp(ana, '/inbox');
  await expect(page.getByText('Ben wants to connect with you')).toBeInViewport();
  await expect(page.getByText('Club news: Post 20')).toBeInViewport();
  const onScreen = await page
    .getByRole('img', { name: 'Unread' })
    .evaluateAll((dots) => dots.filter((dot) => dot.getBoundingClientRect().top + 5 < innerHeight).length);
  // The app is still open, so closing it here would lose nothing. The row on the edge may count either way.
  await expect.poll(unread).toBeLessThanOrEqual(21 - onScreen + 1);
  expect(await unread()).toBeGreaterThanOrEqual(21 - onScreen - 1);
  expect(onScreen).toBeLessThan(12);
  await expect(page.getByRole('img', { name: 'Unread' }).first()).toBeVisible();

  await button(page, /^Accept/).click();
  await expect(page.getByText('Needs your answer')).toHaveCount(0);
  await ana.must('DELETE', `/connections/${ben.id}`);
  await ask(ben, ana);
  await expect(button(page, /^Accept/)).toHaveCount(1);
});

test("an admin's edit of a post keeps what another admin changed meanwhile", async ({ server, openApp }) => {
  const { admin } = await server.foundClub();
  const post = await admin.must('POST', '/news', { title: 'Party on Thursday', body: 'Bring a dish.' });
  const page = await openApp(admin, `/admin/news/${post.id}`);
  await page.getByRole('switch', { name: 'Urgent' }).click();
  await admin.must('PATCH', `/news/${post.id}`, { title: 'Party on Saturday' });
  await button(page, 'Save').click();
  await expect
    .poll(() => admin.must('GET', `/news/${post.id}`))
    .toMatchObject({ title: 'Party on Saturday', urgent: true });
});
