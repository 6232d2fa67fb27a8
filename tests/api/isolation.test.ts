import { beforeAll, expect, test } from 'vitest';

import { closeCodes } from '@/types/live';

import { call, furnishClub, recordRoutes, sampleInput } from '../support/routeTable';
import { serverForFile } from '../support/suite';

const routes = recordRoutes();
const server = serverForFile();

const MARK = 'Zanzibar';
const endpointsFor = (...kinds: string[]) =>
  routes.filter(({ endpoint }) => kinds.includes(endpoint?.access));

let home;
let away;
let strangers;

beforeAll(async () => {
  home = await furnishClub(server, MARK);
  away = await furnishClub(server, 'Elsewhere');
  const [outsider, pending, rejected] = await Promise.all(
    ['Olga', 'Pia', 'Rex'].map((name) => server.signUp(name)),
  );
  for (const applicant of [pending, rejected]) await applicant.must('POST', `/clubs/${home.club.id}/join`);
  await home.admin.must('PATCH', `/members/${rejected.id}`, { status: 'rejected' });
  const left = await server.addMember(home, 'Leo');
  await left.must('POST', `/clubs/${home.club.id}/leave`);
  const pendingAdmin = (await server.foundClub()).admin;
  await pendingAdmin.must('POST', `/clubs/${home.club.id}/join`);
  strangers = { outsider, pending, rejected, left, pendingAdmin, otherAdmin: away.admin };
});

/** Calls each route with the home club's rows, and lists the answers that `isRight` turns down. */
async function wrongAnswers(actor, tried, isRight, clubId = home.club.id) {
  expect(tried.length).toBeGreaterThan(5);
  const wrong: string[] = [];
  for (const { name, endpoint } of tried) {
    const reply = await call(actor, endpoint, sampleInput(endpoint, home.samples), { 'x-club-id': clubId });
    if (!isRight(reply, endpoint)) wrong.push(`${name}: ${reply.status} ${JSON.stringify(reply.body)}`);
  }
  return wrong;
}

const tellsNothing = ({ status, body }) => status < 500 && !JSON.stringify(body).includes(MARK);

test('every route declares its access, and few are public', () => {
  const names = (some) => some.map(({ name }) => name).sort();
  expect(names(routes.filter(({ endpoint }) => !endpoint?.access))).toEqual([
    'GET /api/clubs/:clubId/live',
    'GET /api/health',
    'GET /api/openapi.json',
    'GET /health',
  ]);
  expect(names(endpointsFor('public'))).toEqual([
    'GET /api/calendar/:token/plans.ics',
    'GET /api/join/:token',
    'GET /api/logos/:imageId',
    'GET /api/operator',
    'GET /api/push/key',
    'GET /api/roster-links/:token',
    'GET /api/roster-refusals/:token',
    'GET /api/unsubscribe/:token',
    'POST /api/auth/code',
    'POST /api/auth/login',
    'POST /api/auth/signup',
    'POST /api/roster-links/:token/accept',
    'POST /api/roster-refusals/:token',
    'POST /api/unsubscribe/:token',
  ]);
});

test('the sample inputs are well formed, so that a refusal is about the caller', () => {
  const malformed = routes.filter(
    ({ endpoint }) => endpoint && !endpoint.input.safeParse(sampleInput(endpoint, home.samples)).success,
  );
  expect(malformed.map(({ name }) => name)).toEqual([]);
});

test('without a sign-in, every other route answers 401', async () => {
  const tried = endpointsFor('user', 'member', 'admin');
  expect(await wrongAnswers(server.nobody, tried, ({ status }) => status === 401)).toEqual([]);
});

test.each(['outsider', 'pending', 'rejected', 'left', 'pendingAdmin', 'otherAdmin'])(
  '%s gets nothing of the club by route, live channel or image',
  async (kind) => {
    const stranger = strangers[kind];
    const refused = ({ code }) => code === 'not_a_member' || code === 'not_found';
    expect(await wrongAnswers(stranger, endpointsFor('member', 'admin'), refused)).toEqual([]);

    const reads = endpointsFor('user').filter(({ endpoint }) => endpoint.method === 'GET');
    expect(await wrongAnswers(stranger, reads, tellsNothing)).toEqual([]);
    expect((await stranger.send('GET', `/images/${home.ids.imageId}`)).status).toBe(404);

    // Applicants may listen, for their own notifications only: see live.test.ts.
    if (kind.startsWith('pending')) return;
    await expect(stranger.listen(home.club.id)).rejects.toThrow(`${closeCodes.notAMember}`);
  },
);

test("another club's admin cannot reach these rows from inside their own club", async () => {
  const namesHomeRow = ({ endpoint }) =>
    Object.values(home.ids).some((id: any) =>
      JSON.stringify(sampleInput(endpoint, home.samples)).includes(id),
    );
  // Undoing a tie that does not exist succeeds, and changes nothing.
  const mayDoNothing = ({ method, path }) =>
    method === 'DELETE' && /^\/(connections|blocked-members|closures)/.test(path);
  const all = endpointsFor('member', 'admin');

  const refused = (reply, endpoint) => tellsNothing(reply) && (reply.status >= 400 || mayDoNothing(endpoint));
  expect(await wrongAnswers(away.admin, all.filter(namesHomeRow), refused, away.club.id)).toEqual([]);
  expect((await home.ana.must('GET', '/closures')).items).toHaveLength(1);
  const lists = all.filter((route) => route.endpoint.method === 'GET' && !namesHomeRow(route));
  const ownOnly = (reply) => reply.status === 200 && tellsNothing(reply);
  expect(await wrongAnswers(away.admin, lists, ownOnly, away.club.id)).toEqual([]);
});

test("a row of another club cannot be attached to one's own", async () => {
  const { ana, admin, ids } = away;
  const replies = [
    await admin.send('POST', '/news', { title: 'Hello', body: 'Hello', imageId: home.ids.imageId }),
    await ana.send('POST', `/events/${ids.eventId}/register`, { teamId: home.ids.teamId }),
    await ana.send('POST', `/teams/${ids.teamId}/members`, { memberIds: [home.ben.id] }),
    await ana.send('POST', '/invitations', {
      kind: 'session',
      userId: away.ben.id,
      bookingId: home.ids.bookingId,
    }),
  ];
  expect(replies.map(({ status }) => Math.floor(status / 100))).toEqual([4, 4, 4, 4]);
});

test("a member is refused on every admin route, and reads no one else's address or password", async () => {
  const forAdmins = ({ code }) => code === 'admins_only';
  expect(await wrongAnswers(home.ana, endpointsFor('admin'), forAdmins)).toEqual([]);

  const reads = endpointsFor('user', 'member').filter(({ endpoint }) => endpoint.method === 'GET');
  const secrets = [home.ben.email, home.admin.email, 'passwordHash', '$2b$'];
  const discreet = ({ status, body }) =>
    status === 200 && !secrets.some((secret) => JSON.stringify(body).includes(secret));
  expect(await wrongAnswers(home.ana, reads, discreet)).toEqual([]);
});

test('the admin is let in on every admin route', async () => {
  // Deletions go last, and the club's own last of all.
  const rank = ({ endpoint }) =>
    endpoint.method === 'DELETE' ? 1 + Number(endpoint.path === '/clubs/:clubId') : 0;
  const tried = endpointsFor('admin').sort((one, other) => rank(one) - rank(other));
  expect(await wrongAnswers(home.admin, tried, ({ status }) => status < 300 || status === 422)).toEqual([]);
});
