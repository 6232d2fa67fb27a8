import { book, on, openSession, TODAY } from '../support/courtClub';
import { expect, test } from './support/fixtures';
import { tapAfter, tapTwice } from './support/taps';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const check = expect.soft;

test('a member’s double tap does one thing, and a live event puts nothing under their finger', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dora', 'Eva'], { courts: 1 });
  const [ana, ben, cleo, dora, eva] = members;
  await openSession(ben, on(courts[0], 10));
  await openSession(cleo, on(courts[0], 12));
  const third = await openSession(dora, on(courts[0], 14));
  await openSession(eva, on(courts[0], 16));
  const taken = await book(ben, on(courts[0], 18));
  const page = await openApp(ana, '/sessions');
  await page.clock.install();

  const join = (time) => button(page, new RegExp(`^Join: .*${time}`));
  check(await tapTwice(join('10:00'), 300), 'Join').toHaveLength(1);
  check(page.url(), 'Join').toMatch(/sessions$/);
  await page.goto('/sessions');
  const cancel = async () => {
    await dora.must('DELETE', `/bookings/${third.id}`);
    await page.waitForTimeout(300);
  };
  check(await tapAfter(join('14:00'), 450, cancel), 'a session that is cancelled').toEqual([]);
  check(page.url(), 'a session that is cancelled').toMatch(/sessions$/);

  await page.goto('/connections');
  check(await tapTwice(button(page, /^Connect with/).first(), 240), 'Players for you').toHaveLength(1);
  const asked = (await ana.must('GET', '/connections?status=sent')).items.map(({ user }) => user.id);
  await page.goto(`/member/${[ben, cleo, dora].find(({ id }) => !asked.includes(id)).id}`);
  check(await tapTwice(button(page, /^Connect with/), 450), 'Connect').toHaveLength(1);

  await page.goto(`/booking/${taken.id}`);
  check(await tapTwice(button(page, 'Tell me if it frees up'), 180), 'a watch').toHaveLength(1);

  await page.goto('/courts');
  await button(page, 'Court 1, 12:00–13:00, Free').tap();
  check(await tapTwice(button(page.getByRole('dialog'), /^Book/), 120), 'Book').toHaveLength(1);
  await expect(page.getByRole('dialog', { name: 'Court booked' })).toBeVisible();
});

test('an admin’s double tap admits nobody else and answers no question unseen', async ({
  server,
  openApp,
}) => {
  const { club, admin, members, courts } = await server.foundClub(['Ana'], { courts: 1 });
  for (const name of ['Bruno', 'Carla'])
    await (await server.signUp(name)).must('POST', `/clubs/${club.id}/join`);
  const { courtId, start } = await book(members[0], on(courts[0], 20));
  const page = await openApp(admin, '/admin/members?show=requests');
  await page.clock.install();
  const question = page.getByRole('dialog', { name: '1 booking is affected' });

  check(await tapTwice(button(page, /^Approve (Bruno|Carla)/).first(), 300), 'Approve').toHaveLength(1);

  await page.goto(`/admin/blocks?courtId=${courtId}&start=${start}`);
  await page.getByRole('radio', { name: 'Training' }).tap();
  check(await tapTwice(button(page, 'Block'), 360), 'Block').toHaveLength(1);
  await check(question, 'Block').toBeVisible();

  await page.goto('/admin/hours');
  await button(page, 'Tuesday: 08:00–22:00').tap();
  await button(page, /^Closes: /).tap();
  await page.getByRole('radio', { name: '20:00' }).tap();
  check(await tapTwice(button(page, 'Save'), 450), 'Save').toHaveLength(1);
  await check(question, 'Save').toBeVisible();

  page.on('dialog', (leaving) => leaving.accept());
  await page.goto('/admin/events/new');
  await page.getByLabel('Title').fill('Doubles night');
  check(await tapTwice(button(page, 'Publish event'), 450), 'Publish').toEqual(['POST /api/events']);
});

test('a stepper counts every quick tap, and the keyboard never waits', async ({ server, openApp }) => {
  const { admin, courts } = await server.foundClub([], { courts: 1 });
  const session = await openSession(admin, on(courts[0], 12, 13, TODAY), 2);
  const page = await openApp(admin, `/booking/${session.id}`);
  await page.clock.install();
  await button(page, 'Edit session').tap();
  await tapTwice(button(page, 'Increase: Players needed'), 120);
  await button(page, 'Save').tap();
  await expect.poll(async () => (await admin.must('GET', `/bookings/${session.id}`)).playersNeeded).toBe(4);

  await page.goto('/settings');
  const light = page.getByRole('radio', { name: 'Light' });
  await light.tap();
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await expect(light).not.toBeChecked();
});

test('Tab follows the rows of a long list after it has been scrolled', async ({ server, openApp }) => {
  const names = Array.from({ length: 40 }, (_, index) => `Player ${10 + index}`);
  const { admin } = await server.foundClub(names);
  const page = await openApp(admin, '/club?section=members');
  const row = (name) => button(page, `${name} Beginner · 1000`);
  await row(names[0]).focus();
  for (const name of names.slice(1)) {
    await expect(row(name)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row(name)).toBeFocused();
  }
});
