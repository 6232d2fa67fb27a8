import { book, gridOf, on, openSession, TODAY, TOMORROW } from '../support/courtClub';
import { expect, test } from './support/fixtures';
import { closeWithEscape } from './support/taps';

const cell = (page, name) => page.getByRole('button', { name, exact: true });
const bookButton = (page) => page.getByRole('dialog').getByRole('button', { name: 'Book', exact: true });

test('acceptance 3: of two members booking one slot at once, one reads "Slot just taken"', async ({
  server,
  openApp,
}) => {
  const { admin, members } = await server.foundClub(['Ana', 'Ben', 'Cleo'], { courts: 1 });
  const [ana, ben, cleo] = await Promise.all(members.map((member) => openApp(member, '/courts')));
  await expect(cell(cleo, 'Court 1, 12:00–13:00, Free')).toBeVisible();

  // Both requests are held until both taps are made, so that neither phone hears of the other first.
  const held = [];
  for (const page of [ana, ben]) {
    await page.route('**/api/bookings', (route) => void held.push(route));
    await cell(page, 'Court 1, 12:00–13:00, Free').click();
    await bookButton(page).click();
  }
  await expect.poll(() => held.length).toBe(2);
  await Promise.all(held.map((route) => route.continue()));

  await expect.poll(async () => (await gridOf(admin, TODAY)).bookings.length).toBe(1);
  const name = (await gridOf(admin, TODAY)).bookings[0].owner.displayName;
  const [winner, loser] = name === 'Ana' ? [ana, ben] : [ben, ana];
  await expect(winner.getByRole('dialog', { name: 'Court booked' })).toBeVisible();
  await expect(loser.getByRole('alert')).toHaveText(/Slot just taken/);
  await loser.getByRole('button', { name: 'Close' }).click();
  await expect(cell(loser, `Court 1, 12:00–13:00, Booked by ${name}`)).toBeVisible();
  await expect(cell(cleo, `Court 1, 12:00–13:00, Booked by ${name}`)).toBeVisible();
});

test('acceptance 4: cancelling an hour before the start is refused with the cutoff', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana'], { courts: 1 });
  await book(members[0], on(courts[0], 9, 10, TODAY));
  const page = await openApp(members[0], '/schedule');

  await page.getByRole('button', { name: 'Cancel booking' }).click();

  await expect(page.getByText('Too late to cancel: the cutoff is 2 h before the start')).toBeVisible();
  expect((await gridOf(members[0], TODAY)).bookings).toHaveLength(1);
});

test('acceptance 5: the last place goes to the first who joins, and the next reads "Session full"', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo'], { courts: 1 });
  await openSession(members[0], on(courts[0], 12, 13, TODAY), 1);
  const [ben, cleo] = await Promise.all(members.slice(1).map((member) => openApp(member, '/courts')));
  for (const page of [ben, cleo])
    await cell(page, 'Court 1, 12:00–13:00, Open session by Ana, 1 place left').click();

  const held = [];
  await cleo.route('**/join', (route) => void held.push(route));
  await cleo.getByRole('button', { name: 'Join' }).click();
  await ben.getByRole('button', { name: 'Join' }).click();
  await expect(ben.getByRole('button', { name: /Ben.*1000/ })).toBeVisible();
  const refusal = cleo.waitForResponse('**/join');
  await held[0].continue();

  expect((await (await refusal).json()).error.code).toBe('session_full');
  await expect(cleo.getByText('Session full', { exact: true }).first()).toBeVisible();
  await expect(cleo.getByRole('button', { name: /Ben.*1000/ })).toBeVisible();
  await expect(cleo.getByRole('button', { name: 'Tell me if it frees up' })).toBeVisible();
});

test('acceptance 10: with the server out of reach, Courts shows the saved grid and Book is disabled', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
  await book(members[1], on(courts[0], 10, 11, TODAY));
  const page = await openApp(members[0], '/courts');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('closedSlots');

  await page.route('**/{api/**,health}', (route) => route.abort());
  await page.routeWebSocket(/live/, (socket) => socket.close());
  await page.reload();

  await expect(page.getByText(/Offline – last updated \d\d:\d\d/)).toBeVisible();
  await expect(cell(page, 'Court 1, 10:00–11:00, Booked by Ben')).toBeVisible();
  await cell(page, 'Court 1, 12:00–13:00, Free').click();
  await expect(bookButton(page)).toBeDisabled();
});

test('a phone in New York shows and books Berlin time across the clock change', async ({
  server,
  openApp,
}) => {
  const { club, admin } = await server.foundClub([], { courts: 1 });
  const afternoon = ['14:00', '18:00'];
  await admin.must('PATCH', `/clubs/${club.id}`, { openingHours: { sat: afternoon, sun: afternoon } });
  const page = await openApp(admin, '/courts?date=2027-03-27', { timezoneId: 'America/New_York' });
  await expect(page.getByRole('radio', { name: 'Sat 27 Mar' })).toBeChecked();

  for (const [day, date, start] of [
    ['Sat 27 Mar', '2027-03-27', '2027-03-27T13:00:00.000Z'],
    ['Sun 28 Mar', '2027-03-28', '2027-03-28T12:00:00.000Z'],
  ]) {
    await page.getByRole('radio', { name: day }).click();
    await cell(page, 'Court 1, 14:00–15:00, Free').click();
    await bookButton(page).click();
    await page.getByRole('button', { name: 'Done' }).click();
    expect((await gridOf(admin, date)).bookings).toMatchObject([{ start }]);
  }
});

test('the keyboard alone books the far court of twenty, under headers that stay in place', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 20 });
  await book(members[1], on(courts[1], 8, 10));
  const page = await openApp(members[0], `/courts?date=${TOMORROW}`);
  const press = async (key, times = 1) => {
    for (let count = 0; count < times; count += 1) await page.keyboard.press(key);
  };
  await expect(cell(page, 'Court 1, 08:00–09:00, Free')).toBeVisible();

  await page.getByRole('radio', { name: 'Sun 7 Mar' }).focus();
  await press('Tab');
  await expect(cell(page, 'Court 1, 08:00–09:00, Free')).toBeFocused();
  await press('ArrowRight');
  await expect(cell(page, 'Court 2, 08:00–10:00, Booked by Ben')).toBeFocused();
  await press('ArrowDown', 12);
  for (let court = 3; court <= 20; court += 1) {
    const next = cell(page, `Court ${court}, 21:00–22:00, Free`);
    await expect(next).toBeAttached();
    await press('ArrowRight');
    await expect(next).toBeFocused();
  }
  await expect(page.getByText('Court 20', { exact: true })).toBeInViewport();
  await expect(page.getByText('21:00', { exact: true })).toBeInViewport();

  await press('Enter');
  await expect(bookButton(page)).toBeVisible();
  await expect(async () => {
    await press('Tab');
    await expect(bookButton(page)).toBeFocused({ timeout: 50 });
  }).toPass({ intervals: [0] });
  await press('Enter');
  await expect(page.getByRole('dialog', { name: 'Court booked' })).toBeVisible();
  await closeWithEscape(page);
  await expect(cell(page, 'Court 20, 21:00–22:00, Your booking')).toBeFocused();
});
