import AxeBuilder from '@axe-core/playwright';

import { es } from '@/lib/i18n/es';
import { seedDemoClub } from '@/scripts/demo';

import { addressOf, everyRoute, userFor } from '../support/everyRoute';
import { expect, test } from './support/fixtures';

// The narrowest phone, in the language with the longest words.
const NARROW_PHONE = { viewport: { width: 320, height: 640 }, locale: 'es-ES' };
const RAW_TEXT = /\[missing|%\{|\bundefined\b|\bNaN\b|\[object/;

/** Texts that reach past the side of the window, outside anything that is meant to scroll sideways. */
function overflowingTexts() {
  const scrollsSideways = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
    })
    .map((text) => text.textContent);
}

async function demoClub(server) {
  const logins = await seedDemoClub(server.services);
  const users: Record<string, any> = { nobody: null, applicant: await server.signUp('Bruno') };
  for (const { role, email, password } of logins) {
    const { token, user } = await server.nobody.must('POST', '/auth/login', { email, password });
    users[role] = { id: user.id, token };
  }
  const first = (table: string) => server.db.selectFrom(table).selectAll().limit(1);
  const idOf = async (query) => (await query.executeTakeFirstOrThrow()).id;
  await users.applicant.must('POST', `/clubs/${await idOf(first('clubs'))}/join`);
  const event = await idOf(first('events'));
  const ids = {
    booking: await idOf(first('reservations').where('kind', '=', 'booking').orderBy('startsAt', 'desc')),
    event,
    events: event,
    join: (await first('inviteLinks').executeTakeFirstOrThrow()).token,
    match: await idOf(first('matches')),
    member: users.admin.id,
    news: await idOf(first('news')),
    team: await idOf(first('teams').where('captainId', '=', users.member.id)),
  };
  return { users, ids };
}

test('every screen of the demo club is accessible, translated and whole at 320 wide', async ({
  server,
  openApp,
}) => {
  test.setTimeout(600_000);
  const { users, ids } = await demoClub(server);

  for (const [kind, user] of Object.entries(users)) {
    const page = await openApp(user, '/', NARROW_PHONE);
    for (const route of everyRoute.filter((route) => userFor(route) === kind)) {
      const address = addressOf(route, ids);
      await page.goto(address);
      await expect.soft(page.getByRole('heading').first(), route).toBeVisible();
      await expect.soft(page.getByRole('progressbar'), route).toHaveCount(0);

      const text = await page.locator('body').textContent();
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .analyze();
      const findings = {
        path: new URL(page.url()).pathname,
        failed: [es.common.loadFailed, es.errors.not_found, es.device.crash.title].filter((words) =>
          text.includes(words),
        ),
        rawText: text.match(RAW_TEXT),
        overflowing: await page.evaluate(overflowingTexts),
        serious: violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '')}`),
      };
      expect
        .soft(findings, route)
        .toEqual({ path: address, failed: [], rawText: null, overflowing: [], serious: [] });
    }
  }
});
