import sharp from 'sharp';

import { enter, publishEvent } from '../support/clubEvents';
import { book, gridOf, on } from '../support/courtClub';
import { expect, test } from './support/fixtures';

/** Stored lying on its side, as a phone held upright saves it. */
const sidewaysPhoto = () =>
  sharp({ create: { width: 300, height: 200, channels: 3, background: 'gold' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

test('acceptance 9: a waitlisted member sees their promotion and its notification', async ({
  server,
  openApp,
}) => {
  const { admin, members } = await server.foundClub(['Ana', 'Ben', 'Cleo']);
  const [ana, ben, cleo] = members;
  const event = await publishEvent(admin);
  for (const member of [ana, ben]) await enter(member, event);

  const third = await openApp(cleo, '/events');
  await third.getByRole('button', { name: /Spring open/ }).click();
  await third.getByRole('button', { name: 'Join the waitlist' }).click();
  await expect(third.getByText('Waitlist no. 1').last()).toBeVisible();

  const first = await openApp(ana, `/event/${event.id}`);
  await first.getByRole('button', { name: 'Withdraw' }).click();
  await first.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(first.getByText('Registration withdrawn')).toBeVisible();

  await expect(third.getByText('You’re in').last()).toBeVisible();
  await third.getByRole('button', { name: 'Back' }).click();
  await third.getByRole('button', { name: /Notifications, \d+ unread/ }).click();
  await expect(third.getByText(/place.*Spring open|Spring open.*place/i).last()).toBeVisible();
});

test('an admin publishes a team event, and a new team signs up', async ({ server, openApp }) => {
  const { admin, members } = await server.foundClub(['Ben']);
  const captain = await openApp(admin, '/events');
  await captain.getByRole('button', { name: 'New event' }).click();
  await captain.getByLabel('Title').fill('Doubles night');
  await captain.getByRole('radio', { name: 'Teams' }).click();
  await captain.getByRole('button', { name: 'Publish event' }).click();

  await captain.getByRole('button', { name: 'Register a team' }).click();
  await captain.getByRole('button', { name: 'New team' }).click();
  await captain.getByLabel('Team name').fill('Aces');
  await captain.getByRole('button', { name: 'Invite members' }).click();
  await captain.getByRole('checkbox', { name: /Ben/ }).click();
  await captain.getByRole('dialog').getByRole('button').last().click();
  await captain.getByRole('button', { name: 'Create team' }).click();
  await captain.getByRole('button', { name: 'Register a team' }).click();
  await expect(captain.getByText('1 invitation open')).toBeVisible();

  const mate = await openApp(members[0], '/teams');
  await mate.getByRole('button', { name: 'Accept the invitation to Aces' }).click();
  await captain.getByRole('button', { name: /Aces.*Enter this team/ }).click();
  await expect(captain.getByText('Your team: Aces')).toBeVisible();
});

test('a weekly training holds two courts, opens from the grid, and ends from one date on', async ({
  server,
  openApp,
}) => {
  const { admin, members, courts } = await server.foundClub(['Ana'], { courts: 3 });
  await book(members[0], on(courts[0], 11, 12, '2027-03-15'));
  const page = await openApp(admin, '/admin/events/new');
  const button = (name) => page.getByRole('button', { name, exact: true }).last();
  await page.getByRole('radio', { name: 'Training' }).click();
  await page.getByLabel('Title').fill('Juniors');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  for (const name of ['Court 1', 'Court 2']) await page.getByRole('checkbox', { name }).click();
  await button('Publish event').click();
  await expect(page.getByText('Court 1 · Mon 15 Mar, 11:00–12:00')).toBeVisible();
  await button('Cancel these and notify').click();
  await expect(page.getByText('Court 1, Court 2')).toBeVisible();

  const grid = await openApp(members[0], '/courts?date=2027-03-15');
  const cell = grid.getByRole('button', { name: /^Court 2, 10:00–13:00, Event: Juniors/ });
  await expect(cell).toHaveAccessibleName(/16/);
  await page.getByRole('radio', { name: '15 Mar' }).click();
  await expect(page.getByText('Mon 15 Mar', { exact: true })).toBeVisible();
  await button('Add a member').click();
  await page.getByRole('dialog').getByText('Ana').click();
  await expect(page.getByText('Ana is on the list')).toBeVisible();
  await expect(cell).toHaveAccessibleName(/You’re in/);
  await cell.click();
  await expect(grid.getByText('1 of 16 places taken')).toBeVisible();

  await button('Edit event').click();
  await page.getByRole('radio', { name: 'This and later' }).click();
  await button('Cancel this and later dates').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel this and later dates' }).click();
  await expect(
    grid
      .getByText('This event was cancelled')
      .or(grid.getByText('Cancelled', { exact: true }))
      .first(),
  ).toBeVisible();
  const held = async (day) => (await gridOf(admin, day)).blocks.length;
  expect([await held('2027-03-08'), await held('2027-03-15'), await held('2027-05-31')]).toEqual([2, 0, 0]);
});

test('saving a fee leaves the day that another admin chose meanwhile', async ({ server, openApp }) => {
  const { admin } = await server.foundClub();
  const event = await publishEvent(admin);
  const page = await openApp(admin, `/admin/events/${event.id}`);
  await page.getByLabel('Fee note (optional)').fill('10 a player');
  const sunday = { start: '2027-03-07T09:00:00.000Z', end: '2027-03-07T15:00:00.000Z' };
  await admin.must('PATCH', `/events/${event.id}`, sunday);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await admin.must('GET', `/events/${event.id}`)).toMatchObject({ ...sunday, feeNote: '10 a player' });
});

test('news reaches an open phone with its picture upright, and goes when it is deleted', async ({
  server,
  openApp,
}) => {
  const { admin, members } = await server.foundClub(['Ana']);
  const reader = await openApp(members[0], '/club');
  await expect(reader.getByText('No news yet')).toBeVisible();

  const author = await openApp(admin, '/club');
  await author.getByRole('button', { name: 'Post news' }).click();
  await author.getByLabel('Headline').fill('New nets');
  await author.getByRole('button', { name: 'Publish' }).click();
  await expect(author.getByText('Fill this in')).toBeVisible();
  await author
    .getByLabel('Text', { exact: true })
    .fill('Up on <b>Friday</b> (see https://example.com/nets?a=1), javascript:alert(1)');
  const chooser = author.waitForEvent('filechooser');
  await author.getByRole('button', { name: 'Choose a photo' }).click();
  await (await chooser).setFiles({ name: 'NETS.JPG', mimeType: 'image/jpeg', buffer: await sidewaysPhoto() });
  await expect(author.getByRole('img', { name: 'Picture (optional)' })).toBeVisible();
  await author.getByRole('button', { name: 'Publish' }).click();
  await expect(reader.getByText('Up on <b>Friday</b>')).toBeVisible();
  const picture = reader.getByRole('img', { name: 'Picture for New nets' });
  await expect(picture).toHaveJSProperty('naturalWidth', 200);
  await expect(picture).toHaveJSProperty('naturalHeight', 300);

  await author.getByRole('button', { name: /New nets/ }).click();
  await expect(author.getByRole('link')).toHaveAttribute('href', 'https://example.com/nets?a=1');
  await author.getByRole('button', { name: 'Edit post' }).click();
  await author.getByRole('button', { name: 'Delete post' }).click();
  await author.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(author.getByText('No news yet')).toBeVisible();
  await expect(reader.getByText('No news yet')).toBeVisible();
});
