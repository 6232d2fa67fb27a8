import { book, gridOf, on, openSession, TODAY } from '../support/courtClub';
import { playMatch, recordMatch } from '../support/matches';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const sheetButton = (page, name) => button(page.getByRole('dialog'), name);

/** The server carries out the next write to `url`, and the network fails before its reply. */
const loseReply = (server, page, url) =>
  page.route(
    url,
    async (route) => {
      page.loseServer();
      await route.fetch({ url: server.origin + new URL(route.request().url()).pathname });
      await route.abort();
    },
    { times: 1 },
  );

test('after a lost reply the app says what happened, and never repeats an outdated success', async ({
  server,
  openApp,
}) => {
  const { admin, members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
  const [ana, ben] = members;
  const session = await openSession(ben, on(courts[0], 16, 17, TODAY));
  const page = await openApp(ana, '/courts');
  const atNoon = async () => (await gridOf(admin, TODAY)).bookings.filter(({ id }) => id !== session.id);

  await loseReply(server, page, '**/api/bookings');
  await button(page, 'Court 1, 12:00–13:00, Free').click();
  await sheetButton(page, 'Book').click();
  await expect(page.getByText(/lost before the answer came/)).toBeVisible();
  await admin.must('DELETE', `/bookings/${(await atNoon())[0].id}`, { reason: 'Net repair' });
  await page.goOnline();
  await expect(page.getByText('Your last change did go through')).toBeVisible();
  await expect(page.getByText(/lost before the answer came|No connection/)).toHaveCount(0);
  await sheetButton(page, 'Book').click();
  await expect(page.getByRole('dialog', { name: 'Court booked' })).toBeVisible();
  expect(await atNoon()).toHaveLength(1);

  await page.goto(`/booking/${session.id}`);
  await loseReply(server, page, '**/join');
  await button(page, /^Join/).click();
  await expect(page.getByText(/lost before the answer came/)).toBeVisible();
  await ben.must('DELETE', `/bookings/${session.id}/players/${ana.id}`);
  await page.goOnline();
  await expect(page.getByText('Your last change did go through')).toBeVisible();
  await expect(button(page, /^Leave/)).toHaveCount(0);
});

test('a club whose reply was lost is made once', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const page = await openApp(ana, '/clubs/new');
  await page.getByLabel('Club name').fill('Dune Diggers');

  await loseReply(server, page, '**/api/clubs');
  await button(page, 'Create club').click();
  await expect(page.getByText(/lost before the answer came/)).toBeVisible();
  await page.goOnline();
  await expect(page.getByText('Your last change did go through')).toBeVisible();
  await button(page, 'Create club').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await ana.must('GET', '/me')).memberships).toHaveLength(1);
});

test("on a network that hangs the banner comes, and the member's plans still open", async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana'], { courts: 1 });
  const booking = await book(members[0], on(courts[0], 18));
  const page = await openApp(members[0], '/robots.txt');
  let hangs = false;
  await page.route('**/api/**', (route) => hangs || route.continue());
  await page.routeWebSocket(/live/, (socket) =>
    socket.connectToServer().onMessage((message) => hangs || socket.send(message)),
  );
  const detail = page.waitForResponse(`**/api/bookings/${booking.id}`);
  await page.goto('/');
  await detail;

  hangs = true;
  await expect(page.getByText(/^Offline – last updated/)).toBeVisible();
  await button(page, /Court 1/)
    .first()
    .click();
  await expect(page).toHaveURL(`/booking/${booking.id}`);
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await page.goBack();
  await button(page, 'My schedule').first().click();
  await expect(page).toHaveURL('/schedule');
  await expect(button(page, /Court 1/).first()).toBeVisible();
});

test('open screens follow what others do, and the clock', async ({ server, openApp }) => {
  const { admin, members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
  const [ana, ben] = members;
  await openSession(ben, on(courts[0], 9, 10, TODAY));
  const page = await openApp(admin, `/member/${ana.id}`);

  await expect(page.getByText('1000').first()).toBeVisible();
  await playMatch([ana, ben]);
  await expect(page.getByText('1020').first()).toBeVisible();
  await expect(page.getByText('Rating 1000')).toHaveCount(0);

  await page.goto('/admin/disputes');
  await page.getByRole('radio', { name: 'All results' }).click();
  await expect(button(page, /Ana/)).toHaveCount(1);
  await recordMatch([ana, ben], '21-9');
  await expect(button(page, /Ana/)).toHaveCount(2);

  await page.goto('/');
  await ben.must('POST', '/connections', { userId: admin.id });
  await expect(button(page, /^Notifications, \d+ unread/)).toBeVisible();
  await admin.must('POST', '/notifications/read', {});
  await expect(button(page, 'Notifications')).toBeVisible();

  await page.clock.install();
  await page.goto('/sessions');
  await expect(button(page, /^Join/)).toBeVisible();
  server.clock.advance({ minutes: 61 });
  await page.clock.fastForward('01:01:00');
  await expect(page.getByText(/Ben/)).toHaveCount(0);
});
