import { sql } from 'kysely';

import { es } from '@/lib/i18n/es';
import { seedDemoClub } from '@/scripts/demo';

import { addressOf, everyRoute, userFor } from '../support/everyRoute';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

// The narrowest phone, in the language with the longest words.
const NARROW_PHONE = { viewport: { width: 320, height: 640 }, locale: 'es-ES' };
const FAILURES = [es.common.loadFailed, es.errors.not_found, es.device.crash.title];

const FILLER = ' Beachvolleyballmeisterschaftsendspiel de la Santísima Trinidad';
const LONGEST = {
  users: { displayName: 40 },
  clubs: { name: 60 },
  courts: { name: 40, surface: 40 },
  events: { title: 100, place: 200, feeNote: 200 },
  teams: { name: 30 },
  news: { title: 100 },
  invitations: { note: 200 },
};

async function fillTextsToTheirLimits({ db }) {
  for (const [table, columns] of Object.entries(LONGEST)) {
    for (const [column, length] of Object.entries(columns)) {
      await db
        .updateTable(table)
        .set(column, sql`rpad(${sql.ref(column)}, ${length}, ${FILLER})`)
        .execute();
    }
  }
}

async function demoClub(server) {
  const logins = await seedDemoClub(server.services);
  await fillTextsToTheirLimits(server);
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
    'agreed-match': await idOf(first('agreedMatches').orderBy('startsAt', 'desc')),
    series: await idOf(first('reservations').where('seriesId', 'is not', null).orderBy('startsAt', 'desc')),
    rotation: await idOf(first('rotations').orderBy('startedAt', 'desc')),
    welcome: 'used-up',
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

test('every screen is accessible, translated and whole at 320 wide, with the longest names', async ({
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
      expect
        .soft(
          FAILURES.filter((words) => text.includes(words)),
          route,
        )
        .toEqual([]);
      expect.soft(new URL(page.url()).pathname, route).toBe(address);
      await inspect(page, route);
    }
  }
});
