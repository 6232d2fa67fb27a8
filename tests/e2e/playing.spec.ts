import { readFile } from 'node:fs/promises';

import { enter, formTeam, publishEvent } from '../support/clubEvents';
import { berlinTime, book, gridOf, on, openSession, TODAY, TOMORROW } from '../support/courtClub';
import { connect } from '../support/social';
import { expect, test } from './support/fixtures';

const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const inDialog = (page, name: string | RegExp) => button(page.getByRole('dialog'), name);
const text = (page, shown: string | RegExp) =>
  page.getByText(shown, { exact: true }).filter({ visible: true });

test('a session is joined and left, then its host edits it, removes a player and cancels', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
  const session = await openSession(members[0], on(courts[0], 12), 2);
  const host = await openApp(members[0], `/booking/${session.id}`);
  const guest = await openApp(members[1], '/sessions');

  await button(guest, /^Join: Court 1/).click();
  await expect(button(host, 'Remove Ben')).toBeVisible();
  await guest.goto(`/booking/${session.id}`);
  await button(guest, 'Leave').click();
  await inDialog(guest, 'Leave').click();
  await expect(text(host, 'Free place')).toHaveCount(2);

  await button(host, 'Edit session').click();
  await inDialog(host, 'Increase: Players needed').click();
  await inDialog(host, 'Save').click();
  await expect(text(guest, 'Free place')).toHaveCount(3);

  await button(guest, 'Join').click();
  await button(host, 'Remove Ben').click();
  await inDialog(host, 'Remove').click();
  await expect(text(host, 'Free place')).toHaveCount(3);
  await expect(button(guest, 'Leave')).toBeHidden();
  await expect(text(guest, /only by invitation/)).toBeVisible();
  await expect(button(guest, 'Join')).toBeHidden();

  await button(host, 'Cancel booking').click();
  await inDialog(host, 'Cancel booking').click();
  await expect(text(host, 'Booking cancelled')).toBeVisible();
  await expect(text(guest, 'Cancelled')).toBeVisible();
  expect((await gridOf(members[0])).bookings).toEqual([]);
});

test('a booking goes into the calendar and is repeated, and the next free court is booked', async ({
  server,
  openApp,
}) => {
  const { members, courts } = await server.foundClub(['Ana'], { courts: 1 });
  const booking = await book(members[0], on(courts[0], 12));
  const page = await openApp(members[0], `/booking/${booking.id}`);

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('DTSTART:20270302T110000Z');

  await button(page, /^Book the same time next week/).click();
  await inDialog(page, 'Book').click();
  await expect(page.getByRole('dialog', { name: 'Court booked' })).toBeVisible();
  expect((await gridOf(members[0], '2027-03-09')).bookings).toMatchObject([
    { start: berlinTime(12, '2027-03-09') },
  ]);

  await page.goto('/courts');
  await button(page, 'Next free court').click();
  await inDialog(page, /09:00–10:00/)
    .first()
    .click();
  await inDialog(page, 'Book').click();
  await inDialog(page, 'Done').click();
  await expect(button(page, 'Court 1, 09:00–10:00, Your booking')).toBeVisible();
  expect((await gridOf(members[0], TODAY)).bookings).toMatchObject([{ start: berlinTime(9, TODAY) }]);
});

test('connections stand out on Home, in the grid and on the ladder', async ({ server, openApp }) => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo'], { courts: 1 });
  const [ana, ben, cleo] = members;
  await connect(ana, ben);
  await openSession(ben, on(courts[0], 10));
  await openSession(cleo, on(courts[0], 11));

  const page = await openApp(ana, '/');
  await expect(text(page, 'Your connections play')).toBeVisible();
  await expect(button(page, /^Join: /)).toHaveAccessibleName(/10:00/);

  await page.goto(`/courts?date=${TOMORROW}`);
  await expect(button(page, /Open session by Ben, 3 places left, A connection is playing$/)).toBeVisible();
  await expect(button(page, /Open session by Cleo, 3 places left$/)).toBeVisible();

  await page.goto('/ranking');
  await expect(button(page, /Cleo, Rating/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'My connections' }).click();
  await expect(button(page, /Cleo, Rating/)).toBeHidden();
  await expect(button(page, /Ben, Rating/)).toBeVisible();
});

test('an admin edits an event and cancels it, in sight of a registered member', async ({
  server,
  openApp,
}) => {
  const { admin, members } = await server.foundClub(['Ana']);
  const event = await publishEvent(admin);
  await enter(members[0], event);
  const reader = await openApp(members[0], `/event/${event.id}`);
  const page = await openApp(admin, `/event/${event.id}`);

  await button(page, 'Edit event').click();
  await page.getByLabel('Title').fill('Summer open');
  await button(page, 'Save').click();
  await expect(text(reader, 'Summer open')).toBeVisible();

  await button(page, 'Edit event').click();
  await button(page, 'Cancel event').click();
  await inDialog(page, 'Cancel event').click();
  await expect(text(reader, 'Cancelled')).toBeVisible();
  await expect(page).toHaveURL(`/event/${event.id}`);
});

test('a captain renames their team and leaves it, then changes their name and level', async ({
  server,
  openApp,
}) => {
  const [ana, ben] = (await server.foundClub(['Ana', 'Ben'])).members;
  const team = await formTeam('Aces', ana, ben);
  const page = await openApp(ana, `/team/${team.id}`);

  await button(page, 'Rename team').click();
  await page.getByLabel('Team name').fill('Diggers');
  await inDialog(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Diggers' })).toBeVisible();
  await button(page, 'Leave team').click();
  await inDialog(page, 'Leave team').click();
  await expect(text(page, 'No team yet')).toBeVisible();
  expect(await ben.must('GET', `/teams/${team.id}`)).toMatchObject({ name: 'Diggers', captainId: ben.id });

  await page.goto('/settings');
  await button(page, /^Name, level and division/).click();
  await page.getByLabel('Name', { exact: true }).fill('Ana María');
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Ana María · Advanced')).toBeVisible();
});

test('a join request’s notification opens the requests', async ({ server, openApp }) => {
  const { club, admin } = await server.foundClub([]);
  const nina = await server.signUp('Nina');
  await nina.must('POST', `/clubs/${club.id}/join`);
  const page = await openApp(admin, '/inbox');

  await button(page, /Nina/).click();
  await expect(page).toHaveURL('/admin/members?show=requests');
  await expect(button(page, /^Approve/)).toBeVisible();
});
