import AxeBuilder from '@axe-core/playwright';

import { berlinTime, book, on, openSession, TODAY, TOMORROW } from '../support/courtClub';
import { expect, test } from './support/fixtures';
import { closeWithEscape } from './support/taps';

const day = (page, name) => page.getByRole('radio', { name });

/** Drags a finger sideways from the middle of `target`. */
async function swipe(page, target, distance: number) {
  const { x, y, width, height } = await target.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const at = (share: number) => [{ x: x + width / 2 + distance * share, y: y + height / 2 }];
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 10; step++) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 10) });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe turns the date strip by a week, and a reload keeps the day', async ({ server, openApp }) => {
  const { admin } = await server.foundClub([], { courts: 1 });
  const page = await openApp(admin, '/courts');
  await day(page, 'Tue 2 Mar').click();
  await expect(page).toHaveURL(`/courts?date=${TOMORROW}`);

  await swipe(page, day(page, 'Sat 6 Mar'), -200);
  await expect(page).toHaveURL('/courts?date=2027-03-09');
  await page.reload();
  await expect(day(page, 'Tue 9 Mar')).toBeChecked();
  await swipe(page, day(page, 'Wed 10 Mar'), 200);
  await expect(day(page, 'Tue 2 Mar')).toBeChecked();

  await page.getByRole('button', { name: 'Today' }).click();
  await expect(page).toHaveURL('/courts');
});

test('four courts fit a phone, the cells have the room, and it opens at now', async ({ server, openApp }) => {
  const { admin, members, courts } = await server.foundClub(['Ana'], { courts: 6 });
  server.clock.set(berlinTime('11:20', TODAY));
  const page = await openApp(admin, '/courts');
  const cell = (name) => page.getByRole('button', { name });
  await expect(cell('Court 4, 12:00–13:00, Free')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Court 1, 08:00–09:00, Past')).not.toBeInViewport({ ratio: 0.5 });
  await expect(page.getByText('+2', { exact: true })).toBeVisible();
  const grid = await page.getByRole('group', { name: /Court grid/ }).boundingBox();
  const [header, courtNames] = [50, 36];
  expect((grid.height - courtNames) / (grid.y + grid.height - header)).toBeGreaterThan(0.75);

  const booking = await book(members[0], on(courts[0], 15, 16, TODAY));
  await expect(cell('Court 1, 15:00–16:00, Booked by Ana')).toHaveAttribute('data-enter', 'grow');
  await members[0].must('PATCH', `/bookings/${booking.id}`, on(courts[0], 13));
  await expect(cell('Court 1, 15:00–16:00, Free')).toBeVisible();

  const { courtId, start } = on(courts[1], 18);
  await page.goto(`/courts?courtId=${courtId}&start=${start}`);
  await expect(page.getByRole('dialog').getByText('Court 2')).toBeVisible();
  await closeWithEscape(page);
  await expect(page).toHaveURL(`/courts?date=${TOMORROW}`);
});

test('an open sheet does not follow the browser back to another tab', async ({ server, openApp }) => {
  const { admin } = await server.foundClub([], { courts: 1 });
  const page = await openApp(admin, '/club');
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await expect(page.getByRole('searchbox', { name: 'Search players' })).toBeVisible();
  await page.getByRole('tab', { name: 'Courts' }).click();
  await page.getByRole('button', { name: 'Court 1, 12:00–13:00, Free' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page).toHaveURL('/ranking');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a dialog over a sheet is accessible, and hands the sheet back', async ({ server, openApp }) => {
  const { admin, courts } = await server.foundClub([], { courts: 1 });
  await admin.must('POST', '/blocks', { ...on(courts[0], 10), reason: 'Rain' });
  const page = await openApp(admin, `/courts?date=${TOMORROW}`);
  await page.getByRole('button', { name: /Blocked: Rain/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Court blocked' });
  await sheet.getByRole('button', { name: 'Remove this block' }).click();
  await expect(sheet).toHaveCount(0);
  await expect(page.getByRole('dialog')).toBeVisible();

  const { violations } = await new AxeBuilder({ page }).withTags('cat.aria').analyze();
  expect(violations.map(({ id }) => id)).toEqual([]);

  await page.keyboard.press('Escape');
  await sheet.getByRole('button', { name: 'Remove this block' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Court 1, 10:00–11:00, Free' })).toBeVisible();
});

test('"Show my place" scrolls a long ladder to the member', async ({ server, openApp }) => {
  const names = Array.from({ length: 30 }, (_, index) => `Player ${index}`);
  const { members } = await server.foundClub([...names, 'Zoe']);
  const page = await openApp(members.at(-1), '/ranking');
  const ownRow = page.getByRole('button', { name: /^Provisional, Zoe/ });
  await expect(page.getByRole('button', { name: /^Provisional, Player 0/ })).toBeVisible();
  await expect(ownRow).not.toBeInViewport();

  await page.getByRole('button', { name: /^Show my place/ }).click();

  await expect(ownRow).toBeInViewport({ ratio: 0.9 });
});

test('a shared session link moves a member of two clubs to its club', async ({ server, openApp }) => {
  const home = await server.foundClub(['Ana'], { courts: 1 });
  const away = await server.foundClub(['Ben'], { courts: 2 });
  const session = await openSession(away.members[0], on(away.courts[1], 10));
  const [ana] = home.members;
  const page = await openApp(ana, '/courts');
  await expect(page.getByText('Court 1', { exact: true })).toBeVisible();
  const link = `/booking/${session.id}?clubId=${away.club.id}`;

  await page.goto(link);
  await expect(page.getByText('This booking is in another club')).toBeVisible();

  await server.addMember(away, ana);
  await page.goto(link);
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByRole('button', { name: 'Leave' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await day(page, 'Tue 2 Mar').click();
  await expect(page.getByRole('button', { name: /^Court 2, 10:00–11:00, You play with Ben/ })).toBeVisible();
});

test('the last of 20 courts is drawn after a jump, and again on another day', async ({ server, openApp }) => {
  const { admin, courts } = await server.foundClub([], { courts: 20 });
  await openSession(admin, on(courts[19], 10));
  const page = await openApp(admin, '/courts');
  const lastCourt = page.getByRole('button', { name: /^Court 20, 10:00/ });
  const grid = page.getByRole('group').filter({ has: page.getByRole('button', { name: /^Court 1, 10:00/ }) });

  await grid.evaluate((scroller) => scroller.scrollTo({ left: scroller.scrollWidth }));
  await expect(lastCourt).toHaveAccessibleName(/Free$/);
  await day(page, 'Tue 2 Mar').click();
  await expect(lastCourt).toHaveAccessibleName(/Your booking/);
  await expect(lastCourt).toBeInViewport();
});

test('the schedule leads down to Courts, and the browser’s back from there to Home', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await server.foundClub([], { courts: 1 })).admin);
  await page.getByRole('button', { name: 'My schedule' }).first().click();
  await expect(page).toHaveURL('/schedule');
  await page.getByRole('button', { name: 'Book a court' }).click();
  await expect(page).toHaveURL('/courts');
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);

  await page.goBack();
  await expect(page).toHaveURL('/');
});
