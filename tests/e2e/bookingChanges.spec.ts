import { shiftDay } from '@/lib/rules/clubTime';

import { berlinTime, book, gridOf, on, openSession, TODAY, told, TOMORROW } from '../support/courtClub';
import { expect, test } from './support/fixtures';

const week = (number) => shiftDay(TOMORROW, 7 * number);
const button = (page, name) => page.getByRole('button', { name, exact: true });
const sheet = (page) => page.getByRole('dialog').last();
const tap = (page, name) => button(sheet(page), name).click();
const text = (page, words) => page.getByText(words).filter({ visible: true }).first();

test('a weekly series is previewed, booked with regulars, completed, moved and cancelled', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo'], {
    courts: 2,
    bookAheadDays: 30,
  });
  const [ana, ben, cleo] = members;
  await book(cleo, on(courts[0], 18, 19, week(1)));
  const cleos = await book(cleo, on(courts[0], 18, 19, week(2)));
  const page = await openApp(ana, `/courts?date=${TOMORROW}`);

  await button(page, 'Court 1, 18:00–19:00, Free').click();
  await tap(page, /^More/);
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await expect(button(page, 'Book 3 dates')).toBeVisible();
  await tap(page, 'Take Court 2: Tue 9 Mar');
  await tap(page, 'Add regulars');
  await page.getByRole('checkbox', { name: /Ben/ }).click();
  await sheet(page).getByRole('button').last().click();
  await tap(page, 'Book 4 dates');
  await expect(sheet(page)).toContainText(/Court booked.*Tue 16 Mar.*already taken/);
  expect((await ben.must('GET', '/invitations')).items).toMatchObject([{ start: berlinTime(18) }]);

  await cleo.must('DELETE', `/bookings/${cleos.id}`);
  await tap(page, 'See all dates');
  await button(page, /Tue 16 Mar.*Not booked/).click();
  await tap(page, 'Book');
  await tap(page, 'Done');
  await button(page, /Tue 16 Mar.*1 of 4 playing/).click();

  await button(page, 'Move').click();
  await button(page, 'Court 1, 20:00–21:00, Free').click();
  await sheet(page).getByRole('radio', { name: 'This and later' }).click();
  await expect(sheet(page)).toContainText('30 Mar');
  await tap(page, 'Move');
  await button(page, 'Court 1, 20:00–21:00, Your booking').click();
  expect((await gridOf(ana, week(4))).bookings).toMatchObject([on(courts[0], 20, 21, week(4))]);

  await button(page, 'Cancel booking').click();
  await sheet(page).getByRole('radio', { name: 'This and later' }).click();
  await tap(page, 'Cancel booking');
  await expect(text(page, 'This date and the later ones are cancelled')).toBeVisible();
  expect((await ana.must('GET', '/bookings/held')).items).toMatchObject([
    on(courts[0], 18),
    on(courts[1], 18, 19, week(1)),
  ]);
});

test('a session with a guest and a note moves in three taps within fair use, and is played again', async ({
  server,
  openApp,
}) => {
  const peak = { days: ['tue'], from: '18:00', to: '22:00', maxPerWeek: 1 };
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], {
    courts: 1,
    maxUpcomingBookings: 6,
    peak,
  });
  const [ana, ben] = members;
  await book(ana, on(courts[0], 21));
  const page = await openApp(ana, `/courts?date=${TOMORROW}`);

  await button(page, /^Court 1, 10:00–11:00, Free/).click();
  await expect(sheet(page)).toContainText('Fair use: upcoming booking 2 of 6.');
  await page.getByRole('switch', { name: 'Open session' }).click();
  await tap(page, /^More/);
  await tap(page, 'Add a guest');
  await page.getByLabel('Name of guest 1').fill('Nina');
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await page.getByLabel('Note').fill('Bring a ball');
  await tap(page, 'Book');
  await tap(page, 'See booking');
  await expect(text(page, 'Nina')).toBeVisible();

  const bens = await openApp(ben, '/sessions');
  await expect(text(bens, 'Bring a ball')).toBeVisible();
  await bens.getByRole('checkbox', { name: 'My level' }).click();
  await expect(text(bens, 'No open sessions like that')).toBeVisible();
  await bens.getByRole('checkbox', { name: 'My level' }).click();
  await bens.getByRole('checkbox', { name: 'Tuesday' }).click();
  await button(bens, /^Join: Court 1/).click();
  await expect(button(page, 'Remove Ben')).toBeVisible();

  await button(page, 'Move').click();
  await button(page, /^Court 1, 19:00–20:00, Free/).click();
  await expect(sheet(page)).toContainText('bookings in peak hours are limited to 1 a week');
  await expect(button(sheet(page), 'Move')).toBeDisabled();
  await tap(page, 'Close');
  await button(page, /^Court 1, 12:00–13:00, Free/).click();
  await tap(page, 'Move');
  await expect(text(bens, 'Tomorrow, 12:00–13:00')).toBeVisible();
  await expect(button(page, /^Court 1, 10:00–11:00, Free/)).toBeVisible();
  expect(await told(ben, 'booking.moved')).toHaveLength(1);

  // A note that she saves on another phone survives the places that she saves on this one.
  const [session] = (await gridOf(ana)).bookings;
  await button(page, /^Court 1, 12:00–13:00/).click();
  await button(page, 'Edit session').click();
  await tap(page, 'Increase: Players needed');
  await ana.must('PATCH', `/bookings/${session.id}`, { note: 'I have a ball' });
  await tap(page, 'Save');
  await button(page, 'Change the duration').click();
  await sheet(page).getByRole('radio', { name: '2 h' }).click();
  await tap(page, 'Save');
  await expect
    .poll(async () => (await gridOf(ana)).bookings[0])
    .toMatchObject({ ...on(courts[0], 12, 14), playersNeeded: 4, note: 'I have a ball' });

  server.clock.set(berlinTime(15));
  await page.reload();
  await button(page, /^Same again next week/).click();
  await tap(page, 'Book');
  await expect(page.getByRole('dialog', { name: 'Court booked' })).toBeVisible();
  expect((await gridOf(ana, week(1))).bookings).toMatchObject([
    { ...on(courts[0], 12, 14, week(1)), isOpenSession: true },
  ]);
  expect((await ben.must('GET', '/invitations')).items).toMatchObject([
    { status: 'pending', start: berlinTime(12, week(1)) },
  ]);
});

test('an admin gives a member a slot from the grid, and a watcher books it from the notice', async ({
  server,
  openApp,
}) => {
  const { admin, members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 2 });
  const [ana, ben] = members;
  const page = await openApp(admin, `/courts?date=${TOMORROW}`);
  await button(page, 'Court 2, 18:00–19:00, Free').click();
  await tap(page, /^More/);
  await tap(page, /^Book for/);
  await tap(page, /Ana/);
  await tap(page, 'Book');
  await expect(page.getByRole('dialog', { name: 'Booked for Ana' })).toBeVisible();

  const [given] = (await gridOf(ana)).bookings;
  await ben.must('PUT', '/watches', on(courts[1], 18));
  await ana.must('DELETE', `/bookings/${given.id}`);
  await expect(page.getByRole('dialog', { name: 'Booking cancelled' })).toBeVisible();
  const bens = await openApp(ben, '/inbox');
  await button(bens, /Court 2 is free again/).click();
  await tap(bens, 'Book');
  await expect(bens.getByRole('dialog', { name: 'Court booked' })).toBeVisible();
  expect((await gridOf(ben)).bookings).toMatchObject([{ ...on(courts[1], 18), owner: { id: ben.id } }]);
});

test('the app says so when a race is lost, a time is taken, plans clash or the cutoff passes', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 2 });
  const [ana, ben] = members;
  const soon = await book(ana, on(courts[0], 11, 13, TODAY));
  const page = await openApp(ana, `/courts?date=${TOMORROW}`);

  const held = [];
  await page.route('**/api/bookings', (route) => void held.push(route), { times: 1 });
  await button(page, 'Court 1, 12:00–13:00, Free').click();
  await tap(page, 'Book');
  await tap(page, 'Close');
  await book(ben, on(courts[0], 12));
  await held[0].continue();
  await expect(text(page, 'Slot just taken')).toBeVisible();

  // The booking is stored and heard of live, but no reply gets through.
  await page.route('**/api/bookings', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Court 1, 14:00–15:00, Free').click();
  await tap(page, 'Book');
  await expect(page.getByRole('dialog', { name: 'Court booked' })).toBeVisible();
  await page.unroute('**/api/bookings');

  const session = await openSession(ben, on(courts[1], 12, 13, TODAY));
  await page.goto(`/booking/${session.id}`);
  await page.waitForLoadState('networkidle');
  await button(page, 'Join').click();
  await expect(sheet(page)).toContainText('You already play then: Court 1, 11:00.');
  await tap(page, 'Join anyway');
  await expect(button(page, 'Leave')).toBeVisible();

  // Her own shorter booking a week on is in the way, and is not passed off as the new one.
  await book(ana, on(courts[0], 11, 12, shiftDay(TODAY, 7)));
  await page.goto(`/booking/${soon.id}`);
  await button(page, /^Book the same time next week/).click();
  await expect(sheet(page)).toContainText('That time is already taken');
  await expect(button(sheet(page), 'Book')).toBeDisabled();
  await tap(page, 'Close');

  await button(page, 'Cancel booking').click();
  await expect(button(sheet(page), 'Keep it')).toBeVisible();
  server.clock.set(berlinTime('09:01', TODAY));
  await ben.must('POST', `/invitations`, {
    kind: 'session',
    userId: ana.id,
    bookingId: (await openSession(ben, on(courts[1], 9))).id,
  });
  await expect(text(page, 'Too late to cancel: the cutoff is 2 h before the start')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
