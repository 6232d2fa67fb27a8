import { PASSWORD } from '../support/client';
import { berlinTime } from '../support/courtClub';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const tap = (page, name: string | RegExp) => button(page, name).first().click();
const field = (page, name: string | RegExp) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
const text = (page, shown: string | RegExp) => page.getByText(shown).filter({ visible: true }).first();
const openTab = (page, name: string) => page.getByRole('tab', { name }).click();

/** Checks the open sheet or dialog, then presses its button. */
async function confirm(page, name: string | RegExp) {
  const dialog = page.getByRole('dialog').last();
  await expect(button(dialog, name)).toBeVisible();
  await inspect(page, String(name));
  await tap(dialog, name);
}

async function createAccount(page, name: string) {
  await field(page, 'Name').fill(name);
  await field(page, 'E-mail').fill(` ${name}@Example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await tap(page, 'Create account');
}

test('a club’s first week, from an empty server and through the app alone', async ({ server, openApp }) => {
  test.slow();
  const marta = await openApp(null);
  const players = {};

  /** Moves to a morning in March, on which these people open the app. */
  async function morningOf(day: number, ...pages) {
    server.clock.set(berlinTime(9, `2027-03-0${day}`));
    for (const page of pages) await page.goto('/');
  }

  await test.step('Monday: found the club, and bring in members by link', async () => {
    await tap(marta, 'Sign up');
    await createAccount(marta, 'Marta');
    await tap(marta, 'Create club');
    await field(marta, 'Club name').fill('Playa Norte');
    await tap(marta, 'Create club');
    await tap(marta, /^Add your courts/);
    await tap(marta, 'Increase: How many');
    await confirm(marta, 'Save');
    for (const court of [/^Court 1/, /^Court 2/]) await expect(button(marta, court)).toBeVisible();
    await tap(marta, 'Back');
    await tap(marta, /^Bring in your players/);
    await tap(marta, 'Make a link');
    const link = new URL(await text(marta, /\/join\//).innerText());
    await tap(marta, 'Back');
    await tap(marta, /^Admin area/);
    await tap(marta, /Requests/);

    for (const name of ['Ben', 'Chiara', 'Diego']) {
      const page = (players[name] = await openApp(null, link.pathname));
      await tap(page, 'Create an account');
      await createAccount(page, name);
      await tap(marta, new RegExp(`^Approve.*${name}`));
      await expect(text(page, `Hi, ${name}`)).toBeVisible();
    }
  });
  const { Ben: ben, Chiara: chiara, Diego: diego } = players;

  await test.step('Tuesday: fill the evening, and get rained off', async () => {
    await morningOf(2, marta, ben, chiara, diego);
    await openTab(diego, 'Courts');
    await tap(ben, 'Book a court');
    await tap(ben, 'Court 1, 18:00–19:00, Free');
    await ben.getByRole('switch', { name: 'Open session' }).click();
    await confirm(ben, 'Book');
    await confirm(ben, 'Done');
    await tap(chiara, 'Join a session');
    await tap(chiara, /^Join/);
    await expect(button(diego, /^Court 1, 18:00–19:00.*2 places/)).toBeVisible();
    await tap(diego, 'Court 2, 18:00–19:00, Free');
    await diego.getByRole('radio', { name: '2 h' }).click();
    await confirm(diego, 'Book');
    await tap(diego, 'See booking');

    await tap(marta, /^Admin area/);
    await tap(marta, /^Close courts/);
    await tap(marta, 'Close all courts');
    await expect(text(marta, '2 bookings are affected')).toBeVisible();
    await confirm(marta, 'Cancel these and close');
    await expect(text(diego, 'Cancelled by an admin: Rain')).toBeVisible();
    await expect(button(diego, /08:00–10:00/)).toBeVisible();
    await expect(button(ben, /^Court 1, .*Closed: Rain/)).toBeVisible();
    await tap(chiara, 'Back');
    await expect(text(chiara, /^Outdoor courts closed \(Rain\)/)).toBeVisible();
    await tap(chiara, /^Notifications/);
    await expect(text(chiara, /Court 1.*cancelled/)).toBeVisible();
  });

  await test.step('Wednesday: dispute a score, and settle it', async () => {
    await morningOf(3, marta, ben, chiara);
    await tap(ben, 'Record match');
    await ben.getByRole('radio', { name: 'Singles' }).click();
    await tap(ben, 'Add opponent');
    await confirm(ben, /Chiara/);
    await field(ben, 'Set 1, Your side').fill('21');
    await field(ben, 'Set 1, Opponents').fill('19');
    await tap(ben, 'Save result');
    await tap(chiara, 'Dispute');
    await field(chiara, /^Reason/).fill('That last ball was out');
    await confirm(chiara, 'Dispute');

    await tap(marta, /^Admin area/);
    await tap(marta, /Disputes/);
    await expect(text(marta, /That last ball was out/)).toBeVisible();
    await tap(marta, 'Confirm result');
    await confirm(marta, 'Confirm result');
    await expect(button(chiara, /^Your rating 980/)).toBeVisible();
  });

  await test.step('Thursday: run a tournament’s sign-up', async () => {
    await morningOf(4, marta, ben, chiara, diego);
    await openTab(marta, 'Events');
    await tap(marta, 'New event');
    await field(marta, 'Title').fill('Spring Cup');
    await field(marta, /^Capacity/).fill('2');
    await tap(marta, 'Publish event');
    for (const page of [ben, chiara, diego]) {
      await tap(page, /Spring Cup/);
      await tap(page, page === diego ? 'Join the waitlist' : 'Register');
      await expect(button(page, 'Withdraw')).toBeVisible();
    }
    await expect(text(marta, /1 waiting/)).toBeVisible();
    await tap(ben, 'Withdraw');
    await confirm(ben, 'Withdraw');
    await expect(text(diego, 'You’re in')).toBeVisible();
  });

  await test.step('Saturday: lose the signal, and book once it is back', async () => {
    await morningOf(6, chiara);
    await openTab(chiara, 'Courts');
    await tap(chiara, 'Court 1, 17:00–18:00, Free');
    await chiara.goOffline();
    await expect(text(chiara, /Offline – last updated/)).toBeVisible();
    await expect(button(chiara, 'Book')).toBeDisabled();
    await chiara.goOnline();
    await confirm(chiara, 'Book');
    await expect(text(chiara, 'Court booked')).toBeVisible();
  });

  await test.step('Sunday: delete an account', async () => {
    await morningOf(7, ben, chiara);
    await openTab(chiara, 'Profile');
    await tap(chiara, 'Settings');
    await tap(chiara, /^Delete my account/);
    await chiara.getByRole('switch', { name: /cannot be undone/ }).click();
    await tap(chiara, 'Delete my account');
    await confirm(chiara, 'Delete for good');
    await expect(text(chiara, 'Your account has been deleted')).toBeVisible();

    await expect(button(ben, /^Your rating 1020/)).toBeVisible();
    await openTab(ben, 'Profile');
    await expect(text(ben, 'Former member')).toBeVisible();
  });
});
