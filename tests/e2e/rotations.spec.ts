import { ratingsOf } from '../support/matches';
import { startRotation } from '../support/rotations';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const winners = (page) => page.getByRole('button', { name: / won$/ });

async function enterGame(page, score, save = `Save ${score}`) {
  await winners(page).first().click();
  await page.getByRole('radio', { name: score, exact: true }).click();
  await button(page, save).click();
}

async function bookedFour(server) {
  const { admin, members, courts } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di', 'Eve'], { courts: 1 });
  const slot = { courtId: courts[0].id, start: '2027-03-01T09:00:00Z', end: '2027-03-01T11:00:00Z' };
  const booking = await members[0].must('POST', '/bookings', { ...slot, isOpenSession: true });
  for (const member of members.slice(1, 4)) await member.must('POST', `/bookings/${booking.id}/join`);
  return { admin, members, booking };
}

test('an evening: started from a booking, scored on two phones and offline, and confirmed in one tap', async ({
  server,
  openApp,
}) => {
  const { members, booking } = await bookedFour(server);
  const [ana, bo, cy] = members;
  server.clock.set('2027-03-01T09:05:00Z');
  const other = await openApp(bo, '/');
  const page = await openApp(ana, `/booking/${booking.id}`);
  await button(page, 'Start a rotation').click();
  await button(page, 'Start').click();
  await expect(page.getByText('Round 1 of 3')).toBeVisible();
  await other.getByText('Rotation under way').click();

  // Both enter the first game, and differ.
  await winners(other).first().click();
  await other.getByRole('radio', { name: '21–17' }).click();
  await enterGame(page, '21–15');
  await expect(other.getByText(/Ana has entered this game: .* won 21–15/)).toBeVisible();
  await button(other, 'Save 21–17').click();
  await expect(button(other, '21–15, from Ana')).toBeVisible();
  await button(page, '21–15, from Ana').click();
  await expect(other.getByText('Which score is right?')).toBeHidden();
  await expect(other.getByText('Round 2 of 3')).toBeVisible();

  await button(page, 'Players').click();
  await button(page, 'Add members').click();
  await page.getByRole('checkbox', { name: /Eve/ }).click();
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(other.getByText('Resting').locator('../..')).toContainText('Eve');
  await button(page, 'Back').click();

  await page.goOffline();
  await expect(page.getByText(/Offline/).last()).toBeVisible();
  await enterGame(page, '22–20', 'Keep 22–20 on this phone');
  await expect(page.getByText(/Round 3 of/)).toBeVisible();
  await page.goOnline();
  await page.reload();
  await button(page, 'Send the kept score').click();
  await expect(other.getByText(/Round 3 of/)).toBeVisible();

  await button(page, 'Finish now').click();
  await button(page.getByRole('dialog'), 'Finish now').click();
  await expect(other.getByRole('heading', { name: 'Winner' })).toBeVisible();

  const home = await openApp(cy, '/');
  await home.getByRole('button', { name: /^Confirm (2 games|this game)/ }).click();
  const moment = home.getByRole('status').filter({ hasText: 'Your new rating' });
  await expect(moment).toBeVisible();
  await expect(moment).toContainText(String((await ratingsOf([cy]))[0]));
  expect((await cy.must('GET', '/matches/to-confirm')).items).toEqual([]);
  await home.reload();
  await expect(home.getByText('Your rating')).toBeVisible();
  await expect(home.getByText('Your new rating')).toBeHidden();
});

test('nine on two courts: the board opens offline, and one skips a game, steps out and comes back', async ({
  server,
  openApp,
}) => {
  const names = ['Ana', 'Bo', 'Cy', 'Di', 'Eve', 'Fay', 'Gus', 'Hal', 'Ivy'];
  const { members } = await server.foundClub(names);
  const { id, games } = await startRotation(members, { courts: 2 });
  const skipper = members.find((member) => member.id === games[0].teamA[0]);
  const skipperName = names[members.indexOf(skipper)];
  const board = await openApp(members[0], '/');
  await expect
    .poll(() => board.evaluate(() => JSON.stringify(localStorage)))
    .toContain('/rotations/:rotationId');
  await board.goOffline();
  await board.getByText('Rotation under way').click();
  await expect(board.getByText(/^Court [A-Z0-9]$/).filter({ visible: true })).toContainText([
    'Court A',
    'Court B',
  ]);
  await expect(winners(board)).toHaveCount(4);
  await board.goOnline();

  const page = await openApp(skipper, `/rotation/${id}/players`);
  await button(page, `Skip: ${skipperName}`).click();
  await expect(board.getByText('Resting').locator('../..')).toContainText(skipperName);

  await button(page, `Step out: ${skipperName}`).click();
  await expect(board.getByText('Resting')).toBeHidden();
  await button(page, `Back in: ${skipperName}`).click();
  await expect(board.getByText('Resting')).toBeVisible();
});

test('a finished booking takes a set in four taps, offers the next game, and shows both', async ({
  server,
  openApp,
}) => {
  const { admin, members, booking } = await bookedFour(server);
  const [ana, bo, cy, di] = members;
  server.clock.set('2027-03-01T11:05:00Z');
  const watching = await openApp(admin, `/booking/${booking.id}`);
  const page = await openApp(ana, `/booking/${booking.id}`);

  for (const [opener, side, score] of [
    ['Record result', 'We won', '21–12'],
    ['Next game', 'They won', '21–19'],
  ]) {
    await button(page, opener).click();
    await button(page, side).click();
    await page.getByRole('radio', { name: score }).click();
    await button(page, 'Save result').click();
  }
  await expect(watching.getByRole('img', { name: 'Ana and Bo beat Cy and Di, 21–12' })).toBeVisible();
  await expect(watching.getByRole('img', { name: 'Di and Bo beat Ana and Cy, 21–19' })).toBeVisible();

  await button(watching, 'Record another').click();
  await button(watching, 'Side B won').click();
  await watching.getByRole('radio', { name: '21–7', exact: true }).click();
  await button(watching, 'Save result').click();
  await expect(watching.getByText(/Waiting for the losing side/)).toBeVisible();
  expect((await bo.must('GET', '/matches/to-confirm')).items).toContainEqual(
    expect.objectContaining({ recordedBy: admin.id, bookingId: booking.id, teamB: [cy.id, di.id] }),
  );
});
