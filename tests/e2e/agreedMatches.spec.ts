import { PASSWORD } from '../support/client';
import { formTeam } from '../support/clubEvents';
import { berlinTime, book, gridOf, on, openSession, TOMORROW } from '../support/courtClub';
import { accept, agree, proposeTo } from '../support/social';
import { expect, test } from './support/fixtures';

const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const inDialog = (page, name: string | RegExp) => button(page.getByRole('dialog'), name);
const text = (page, shown: string | RegExp) =>
  page.getByText(shown, { exact: true }).filter({ visible: true });
const pendingOf = async (member) =>
  (await member.must('GET', '/invitations?box=received&status=pending')).items[0];

const FRIDAY = '2027-03-05';

test('a match stays one thing through a decline, a new time, standby and its inviter leaving', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { admin, members } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dan', 'Eva'], { courts: 1 });
  const [anaHerself, benHimself, cleo, danHimself, eva] = members;
  await formTeam('Aces', anaHerself, benHimself, cleo);

  const ana = await openApp(anaHerself, '/invite', { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(ana, 'Add Aces to the invitation').click();
  await button(ana, 'Add Dan to the invitation').click();
  await button(ana, 'Send 3 invitations').click();
  await expect(text(ana, 'No answer yet')).toHaveCount(3);
  const screen = new URL(ana.url()).pathname;

  await cleo.must('POST', `/invitations/${(await pendingOf(cleo)).id}/decline`);
  const ben = await openApp(benHimself, '/');
  await button(ben, 'Accept the invitation from Ana').click();
  await button(ana, 'Nudge 1 who has not answered').click();
  await expect(text(ana, 'Reminded')).toBeVisible();
  await expect(button(ana, /^Nudge/)).toBeHidden();
  const dan = await openApp(danHimself, '/inbox');
  await expect(text(dan, 'Ana is waiting for your answer for Tue 2 Mar, 18:00')).toBeVisible();

  await button(ben, /No court yet/).click();
  await expect(ben).toHaveURL(screen);
  await ben.goto(`/courts?date=${FRIDAY}&agreedMatchId=${screen.split('/').at(-1)}`);
  await button(ben, 'Court 1, 20:00–21:00, Free').click();
  await expect(text(ben, /^This moves your match from Tomorrow, 18:00 to Fri 5 Mar, 20:00/)).toBeVisible();
  await inDialog(ben, 'Book').click();
  await expect(text(ana, 'Fri 5 Mar · Court 1')).toBeVisible();
  await expect(text(dan, /moved from Tue 2 Mar, 18:00 to Fri 5 Mar, 20:00$/)).toBeVisible();
  await button(dan, 'Accept the invitation from Ana').click();
  await expect(text(dan, 'You are in for Fri 5 Mar, 20:00')).toBeVisible();

  await expect(text(ana, 'In: 3 of 4')).toBeVisible();
  await button(ana, 'Share').click();
  await expect(text(ana, 'Link copied')).toBeVisible();
  expect(await ana.evaluate(() => navigator.clipboard.readText())).toContain(
    `Doubles match · Fri 5 Mar, 20:00–21:00 · Court 1 · 1 place left ${ana.url()}?clubId=`,
  );
  await button(ana, 'Invite players').click();
  await button(ana, 'Add Eva to the invitation').click();
  await button(ana, 'Add Club Admin to the invitation').click();
  await button(ana, 'Send 2 invitations').click();
  await expect(text(ana, 'No answer yet')).toHaveCount(2);
  await accept(eva, await pendingOf(eva));
  await expect(text(ana, 'It is full. Whoever accepts goes on standby.')).toBeVisible();
  expect((await gridOf(eva, FRIDAY)).bookings[0].players).toHaveLength(3);

  const late = await openApp(admin, screen);
  await button(late, 'Join the standby for the game of Ana').click();
  await expect(text(ana, 'Standby 1')).toBeVisible();
  await button(ana, 'Drop out').click();
  await inDialog(ana, 'Drop out').click();
  await expect(text(dan, /^Ana left /)).toBeVisible();
  await expect(text(late, 'A place is free for you')).toBeVisible();
  await button(late, 'Accept the invitation from Ana').click();
  await expect(text(late, 'In: 4 of 4')).toBeVisible();
});

test('a booking from the grid goes to the match, which opens to the club and is played again', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { members } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dan'], { courts: 1 });
  const [anaHerself, ben, cleo, danHimself] = members;
  const match = await agree(anaHerself, [ben, cleo]);
  await cleo.must('POST', `/agreed-matches/${match.id}/leave`);

  const ana = await openApp(anaHerself, '/inbox');
  await button(ana, /Cleo dropped out of your match/).click();
  await expect(button(ana, 'Invite players')).toBeVisible();
  await ana.goto(`/courts?date=${TOMORROW}`);
  await button(ana, 'Court 1, 18:00–19:00, Free').click();
  await expect(ana.getByRole('switch', { name: 'For your match' })).toBeChecked();
  await inDialog(ana, 'Book').click();
  await expect.poll(async () => (await gridOf(ben)).bookings[0]?.players).toMatchObject([{ id: ben.id }]);

  await ana.goto('/schedule');
  await button(ana, /18:00–19:00.*Court 1/)
    .first()
    .click();
  await button(ana, 'Open it to the club').click();
  await expect(text(ana, '2 places are open to the club')).toBeVisible();
  const dan = await openApp(danHimself, `/agreed-match/${match.id}`);
  await button(dan, 'Join').click();
  await expect(text(ana, 'In: 3 of 4')).toBeVisible();

  server.clock.set(berlinTime(20));
  await ana.reload();
  await button(ana, /^Same again next week/).click();
  await inDialog(ana, 'Book').click();
  for (const player of [ben, danHimself])
    await expect.poll(() => pendingOf(player)).toMatchObject({ start: berlinTime(18, '2027-03-09') });
});

test('several times are offered, the first to fill is fixed, and its court is one tap', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo'], { courts: 1 });
  const [anaHerself, benHimself, cleo] = members;
  await openSession(cleo, on(courts[0], 18));
  const ana = await openApp(anaHerself, `/invite?userId=${benHimself.id}&format=singles`);
  await button(ana, 'Offer another time').click();
  await button(ana, 'Send invitation').click();
  await expect(text(ana, 'Finding a time')).toBeVisible();

  const ben = await openApp(benHimself, '/');
  await expect(ben.getByRole('checkbox', { name: /Tomorrow, 18:00 No court free/ })).toBeVisible();
  await ben.getByRole('checkbox', { name: /Wed 3 Mar, 18:00 1 court free/ }).click();
  await button(ben, 'Send times').click();
  await expect(text(ben, 'You are in for Wed 3 Mar, 18:00')).toBeVisible();
  await button(ana, 'Book Court 1, 18:00–19:00').click();
  await expect(text(ana, 'Wed 3 Mar · Court 1')).toBeVisible();

  const times = [berlinTime(10, FRIDAY), berlinTime(12, FRIDAY)];
  const second = await proposeTo(anaHerself, [benHimself, cleo], { proposedTimes: times });
  await accept(cleo, second.invitations[1], [times[1]]);
  await ana.goto(`/agreed-match/${second.id}`);
  await button(ana, 'Choose Fri 5 Mar, 12:00').click();
  await inDialog(ana, 'Choose').click();
  await expect(text(ana, 'In: 2 of 4')).toBeVisible();
  await expect(text(ben, 'Fri 5 Mar, 12:00')).toBeVisible();

  await ben.goOffline();
  await button(ben, 'My schedule').first().click();
  await button(ben, /Wed 3 Mar, 18:00–19:00.*Court 1/)
    .first()
    .click();
  await expect(text(ben, 'In: 2 of 2')).toBeVisible();
});

test('a regular sees who is in and answers with one tap', async ({ server, openApp }) => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo'], { courts: 1 });
  const [ana, ben, cleo] = members;
  await book(ana, on(courts[0], 18), {
    weeklyUntil: '2027-03-16',
    regulars: [ben.id, cleo.id],
    guests: ['Tom'],
  });
  await accept(cleo, await pendingOf(cleo));

  const page = await openApp(ben, '/');
  await expect(text(page, 'Ana, Cleo')).toBeVisible();
  await button(page, 'Accept the invitation from Ana').click();
  await expect(button(page, /Court 1 · Weekly · 1 guest.*Ana, Cleo, You/)).toBeVisible();
});

test('a block says what it does, and leaves the other no way in', async ({ server, openApp }) => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Dan'], { courts: 1 });
  const [anaHerself, benHimself, dan] = members;
  const [own, dans] = [
    await openSession(anaHerself, on(courts[0], 10)),
    await openSession(dan, on(courts[0], 12)),
  ];
  await benHimself.must('POST', `/bookings/${own.id}/join`);
  await anaHerself.must('POST', `/bookings/${dans.id}/join`);
  await dan.must('POST', '/invitations', { kind: 'session', userId: benHimself.id, bookingId: dans.id });
  const ben = await openApp(benHimself, '/');
  await expect(button(ben, 'Accept the invitation from Dan')).toBeVisible();

  const ana = await openApp(anaHerself, `/member/${benHimself.id}`);
  await button(ana, 'More actions').click();
  await button(ana, 'Block member').click();
  await expect(text(ana, 'Tomorrow, 10:00: Ben is taken off your game')).toBeVisible();
  await button(ana.getByRole('dialog', { name: 'Block Ben?' }), 'Block member').click();

  await expect(button(ben, 'Accept the invitation from Dan')).toBeHidden();
  await expect(text(ben, 'No court booked')).toBeVisible();
  const sessions = ben.waitForResponse(/open-sessions\?.*userId/);
  await ben.goto(`/member/${anaHerself.id}`);
  expect((await (await sessions).json()).items).toEqual([]);
});

test('a club link prints as a poster, and once revoked leads on to the club search', async ({
  server,
  openApp,
}) => {
  const { admin } = await server.foundClub([], { name: 'Sand <b>& Sun</b>' });
  const link = await admin.must('POST', '/invite-links', {});
  const page = await openApp(admin, '/invite-link');
  await button(page, 'Print a poster').click();
  const poster = page.frameLocator('#printed-page');
  await expect(poster.locator('h1')).toHaveText('Sand <b>& Sun</b>');
  await expect(poster.locator('svg path')).toHaveAttribute(
    'd',
    await page.getByLabel('QR code of the invite link').locator('path').getAttribute('d'),
  );

  await admin.must('DELETE', `/invite-links/${link.id}`);
  const nina = await server.signUp('Nina');
  const visitor = await openApp(null, `/join/${link.token}`);
  await button(visitor, 'Search for the club').click();
  await visitor.getByLabel('E-mail', { exact: true }).fill(nina.email);
  await visitor.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(visitor, 'Sign in').click();
  await expect(visitor).toHaveURL('/clubs');
});
