import { book, gridOf, on, TODAY, told } from '../support/courtClub';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });

async function pick(page, field, value) {
  await page.getByRole('button', { name: new RegExp(`^${field}: `) }).click();
  await page.getByRole('dialog', { name: field, exact: true }).getByRole('radio', { name: value }).click();
}

test('an admin adds a court, then closes it and cancels its booking', async ({ server, openApp }) => {
  const { admin, members } = await server.foundClub(['Ana']);
  const page = await openApp(admin, '/admin/courts');
  await button(page, 'Add a court').click();
  await page.getByLabel('Name', { exact: true }).fill(' Centre  Court');
  await button(page, 'Save').click();
  await expect(page.getByText('Centre Court can now be booked')).toBeVisible();

  await book(members[0], on((await gridOf(admin)).courts[0], 18));
  await page.getByRole('button', { name: /Centre Court/ }).click();
  await page.getByRole('switch', { name: 'Bookable' }).click();
  await button(page, 'Save').click();
  const hit = page.getByRole('dialog', { name: '1 booking is affected' });
  await expect(hit.getByText('Centre Court · Tomorrow, 18:00–19:00')).toBeVisible();
  await book(admin, on((await gridOf(admin)).courts[0], 10));
  await button(hit, 'Cancel these and notify').click();
  const longer = page.getByRole('dialog', { name: '2 bookings are affected' });
  await expect(longer.getByText(/More bookings are affected/)).toBeVisible();
  expect((await gridOf(admin)).bookings).toHaveLength(2);
  await button(longer, 'Cancel these and notify').click();
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
  expect(await told(members[0], 'booking.cancelled')).toHaveLength(1);
});

test('closing at 20:00 shows the admin a 20:00 booking, which they keep', async ({ server, openApp }) => {
  const { club, admin, members, courts } = await server.foundClub(['Ana'], { courts: 1 });
  const late = await book(members[0], on(courts[0], 20));
  const page = await openApp(admin, '/admin/hours');
  await button(page, 'Tuesday: 08:00–22:00').click();
  await pick(page, 'Closes', '07:00');
  await button(page, 'Save').click();
  await expect(page.getByText(/overnight/i).first()).toBeVisible();

  await pick(page, 'Closes', '20:00');
  // Meanwhile another admin closes Sundays.
  await admin.must('PATCH', `/clubs/${club.id}`, { openingHours: { ...club.openingHours, sun: undefined } });
  await expect(button(page, 'Sunday: Closed')).toBeVisible();
  await button(page, 'Use these hours on every open day').click();
  await button(page, 'Save').click();
  const hit = page.getByRole('dialog', { name: '1 booking is affected' });
  await expect(hit.getByText('Ana', { exact: true })).toBeVisible();
  await button(hit, 'Keep them and save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const { slots, bookings } = await gridOf(admin);
  expect([slots.at(-1).label, bookings]).toEqual(['19:00', [late]]);
  const { openingHours } = await admin.must('GET', `/clubs/${club.id}`);
  expect([openingHours.mon, openingHours.sun]).toEqual([['08:00', '20:00'], undefined]);
});

test('an admin closes all courts for rain, and opens them again', async ({ server, openApp }) => {
  const { admin, members, courts } = await server.foundClub(['Ana', 'Gina'], { courts: 2 });
  await book(members[0], on(courts[1], 18, 19, TODAY));
  const page = await openApp(admin, '/admin/blocks');
  await page.getByRole('radio', { name: '1 h' }).click();
  const member = await openApp(members[0], '/courts');
  await button(page, 'Close all courts').click();
  await button(page, 'Keep them closed').click();
  await button(page, 'Cancel these and close').click();
  await expect(page.getByText('Today, 08:00–22:00', { exact: true }).first()).toBeVisible();
  await expect(button(page, 'Keep them closed')).toBeHidden();
  const { bookings, blocks } = await gridOf(admin, TODAY);
  expect(bookings).toEqual([]);
  const onFirst = blocks.filter(({ courtId }) => courtId === courts[0].id);
  expect(onFirst.sort((one, other) => one.end.localeCompare(other.end))).toMatchObject([
    { ...on(courts[0], 8, 9, TODAY), reason: 'Rain' },
    { ...on(courts[0], 8, 22, TODAY), reason: 'Rain' },
  ]);

  const banner = member.getByText('Outdoor courts closed (Rain): Today, 08:00–22:00');
  await expect(banner).toBeVisible();
  await members[1].must('PATCH', '/me', { language: 'it' });
  const italian = await openApp(members[1], '/courts', { locale: 'it-IT' });
  await expect(italian.getByText(/\(Pioggia\)/)).toBeVisible();
  await expect(italian.getByText(/Rain/)).toHaveCount(0);

  await button(page, 'Open again').click();
  await button(page.getByRole('dialog'), 'Open again').click();
  await expect(page.getByText('Nothing is blocked')).toBeVisible();
  await expect(banner).toBeHidden();
  expect(await told(members[0], 'courts.reopened')).toHaveLength(1);

  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await button(page, 'Close all courts').click();
  await expect
    .poll(async () => (await gridOf(admin)).blocks)
    .toMatchObject([{ weather: true }, { weather: true }]);
  expect((await gridOf(admin, TODAY)).blocks).toEqual([]);
});

test('a slot from the grid becomes a weekly block in club time, on a phone in New York', async ({
  server,
  openApp,
}) => {
  const { admin, courts } = await server.foundClub([], { courts: 2 });
  const { courtId, start } = on(courts[1], 18, 19, '2027-03-23');
  const page = await openApp(admin, `/admin/blocks?courtId=${courtId}&start=${start}`, {
    timezoneId: 'America/New_York',
  });
  await expect(button(page, 'Start time: 18:00')).toBeVisible();
  await expect(page.getByText('Times are the club’s (Berlin)')).toBeVisible();
  await button(page, 'Block').click();
  await expect(page.getByText('Fill this in')).toBeVisible();
  await page.getByRole('radio', { name: 'Training' }).click();
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await button(page, 'Block').click();

  await button(page, 'Show all 9').click();
  await button(page, 'Remove: Court 2, Tue 30 Mar, 18:00–19:00').click();
  await button(page.getByRole('dialog', { name: 'Remove this block?' }), 'Remove').click();
  await expect(page.getByText('Block removed')).toBeVisible();
  expect((await gridOf(admin, '2027-03-30')).blocks).toEqual([]);
  expect((await gridOf(admin, '2027-04-06')).blocks).toMatchObject([on(courts[1], 18, 19, '2027-04-06')]);
});

test('long lists with nothing to press can be scrolled by keyboard', async ({ server, openApp }) => {
  const { admin, members, courts } = await server.foundClub(
    [...'ABCDEFGHIJ'].map((letter) => `Player ${letter}`),
    { courts: 1 },
  );
  for (const [index, member] of members.entries())
    await book(member, on(courts[0], 10 + index, 11 + index, TODAY));
  const page = await openApp(admin, '/admin/audit', { viewport: { width: 320, height: 640 } });
  await expect(page.getByText('Player J')).toBeVisible();
  await inspect(page);

  await page.goto('/admin/blocks');
  await button(page, 'Close all courts').click();
  await expect(page.getByText('10 bookings are affected')).toBeVisible();
  await inspect(page);
});

test('a founder goes down the checklist: courts, a hall with its season, and fair use', async ({
  server,
  openApp,
}) => {
  const { club, admin } = await server.foundClub();
  await admin.must('PATCH', `/clubs/${club.id}`, { slotMinutes: 30, minSlots: 2, maxSlots: 3 });
  const page = await openApp(admin, '/');
  await page.getByRole('button', { name: /Add your courts/ }).click();
  for (let more = 0; more < 2; more++)
    await page
      .getByRole('button', { name: /How many/ })
      .last()
      .click();
  await button(page, 'Save').click();
  await expect(page.getByText('3 courts can now be booked')).toBeVisible();

  await page.getByRole('button', { name: /^Court 3/ }).click();
  await page.getByRole('radio', { name: 'Indoor' }).click();
  await button(page, 'Add a season').click();
  await pick(page, 'First month', 'November');
  await pick(page, 'Last month', 'February');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Court 3.*Indoor.*1 Nov – 29 Feb/ })).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /Set the booking rules/ }).click();
  await expect(page.getByLabel('Book ahead (days)')).toHaveValue('14');
  await page.getByRole('radio', { name: '1 h' }).click();
  await expect(page.getByText('1 h 30 min is not a whole number of slots')).toBeVisible();
  await page.getByRole('radio', { name: '30 min' }).click();
  await page.getByRole('switch', { name: 'Limit peak hours' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true }).last()).toBeVisible();
  await expect
    .poll(() => admin.must('GET', `/clubs/${club.id}`))
    .toMatchObject({ maxSlots: 3, bookAheadDays: 14, maxUpcomingBookings: 6, peak: { from: '18:00' } });

  await page.goto('/courts');
  await expect(button(page, 'Court 2, 18:00–18:30, Free, peak hours')).toBeVisible();
  await expect(page.getByLabel(/^Court 3/)).toHaveCount(0);
});
