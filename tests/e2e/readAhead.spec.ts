import { en } from '@/lib/i18n/en';

import { berlinTime, book, on } from '../support/courtClub';
import { accept, propose } from '../support/social';
import { expect, test } from './support/fixtures';

const ADMIN_PAGES = ['courts', 'blocks', 'roster', 'links', 'usage', 'audit'];

test('a screen one tap away opens whole, with no answer from the server', async ({ server, openApp }) => {
  const { admin, courts } = await server.foundClub(['Ana'], { courts: 1 });
  const weekly = await book(admin, on(courts[0], 18), { weeklyUntil: '2027-03-09' });
  const page = await openApp(admin, '/robots.txt');
  const ways = {
    '/admin': ADMIN_PAGES.map((name) => en.admin.pages[name]),
    '/settings': [en.notifications.settings.title],
    '/ranking': [en.matches.ladder.views.month],
    [`/booking/${weekly.id}`]: [en.booking.series.rowHint],
  };

  for (const [from, labels] of Object.entries(ways)) {
    await page.goto(from, { waitUntil: 'networkidle' });
    await page.route('**/api/**', () => {});
    for (const label of labels) {
      await page.getByText(label, { exact: true }).filter({ visible: true }).first().click();
      const stays = from === '/ranking';
      if (stays) await expect(page.getByRole('radio', { name: label })).toBeChecked();
      else await expect(page).not.toHaveURL(from);
      expect([label, await page.getByRole('progressbar').count()]).toEqual([label, 0]);
      if (!stays) await page.getByRole('button', { name: en.common.back }).click();
    }
    await page.unrouteAll();
  }
});

test('a match without a court opens with its offer of one', async ({ server, openApp }) => {
  const { members } = await server.foundClub(['Ana', 'Bea'], { courts: 1 });
  await accept(
    members[1],
    await propose(members[0], members[1], { proposedAt: berlinTime(18, '2027-03-05') }),
  );
  const page = await openApp(members[0], '/robots.txt');
  const match = page.waitForResponse(/agreed-matches\/[\da-f-]{36}$/);
  await page.goto('/schedule', { waitUntil: 'networkidle' });
  await match;
  await page.route('**/api/**', () => {});

  await page.getByText(en.social.invitations.noCourt).click();

  await expect(page.getByRole('button', { name: /Court 1/ })).toBeVisible();
});
