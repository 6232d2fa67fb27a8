import { subscribe } from 'node:diagnostics_channel';

import sharp from 'sharp';
import * as z from 'zod';

import { addressOf } from '@/types/endpoint';

import { formTeam, publishEvent } from './clubEvents';
import { recordMatch, resultOf } from './matches';
import { propose } from './social';

/** Fills with the routes of each server that starts after this call. */
export function recordRoutes() {
  const routes: { name: string; endpoint?: any }[] = [];
  subscribe('fastify.initialization', ({ fastify }: any) =>
    fastify.addHook('onRoute', ({ method, url, config }) => {
      if (method !== 'HEAD') routes.push({ name: `${method} ${url}`, endpoint: config?.endpoint });
    }),
  );
  return routes;
}

const tomorrowAt = (hour: number) => `2027-03-02T${hour}:00:00.000Z`;
const hourFrom = (hour: number) => ({ start: tomorrowAt(hour), end: tomorrowAt(hour + 1) });

/** A club with one row of every kind. Every name and text in it holds `mark`. */
export async function furnishClub(server, mark: string) {
  const { club, admin, members, courts } = await server.foundClub([`Ana ${mark}`, `Ben ${mark}`], {
    courts: 1,
    rules: mark,
  });
  const [ana, ben] = members;
  const courtId = courts[0].id;
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const firstOf = async (path) => (await admin.must('GET', path)).items[0];

  await admin.must('POST', '/blocks', { courtId, ...hourFrom(10), reason: mark });
  await ben.must('POST', '/reports', { userId: ana.id, reason: mark });
  const link = await ana.must('POST', '/invite-links', {});
  const session = {
    courtId,
    ...hourFrom(12),
    isOpenSession: true,
    playersNeeded: 3,
    weeklyUntil: '2027-03-09',
  };
  const invitation = await propose(ben, ana, { note: mark });
  const rotation = await ana.must('POST', '/rotations', {
    players: [ana.id, ben.id, admin.id],
    guests: [mark],
  });
  await server.db
    .updateTable('users')
    .set({ emailProvenAt: server.clock().toISOString() })
    .where('id', '=', admin.id)
    .execute();
  await admin.must('POST', '/roster', { rows: [{ name: mark, email: `${mark}@example.com` }], mail: false });
  await admin.must('POST', '/blocks', { weather: true, ...hourFrom(19) });
  const ids = {
    clubId: club.id,
    courtId,
    userId: ben.id,
    blockId: (await firstOf('/blocks')).id,
    reportId: (await firstOf('/reports')).id,
    linkId: link.id,
    bookingId: (await ana.must('POST', '/bookings', session)).id,
    matchId: (await recordMatch([ben, ana])).id,
    invitationId: invitation.id,
    agreedMatchId: invitation.agreedMatchId,
    rotationId: rotation.id,
    gameId: rotation.games[0].id,
    entryId: (await firstOf('/roster')).id,
    closureId: (await firstOf('/closures')).id,
    eventId: (await publishEvent(admin, { title: mark })).id,
    teamId: (await formTeam(mark, ana, ben)).id,
    newsId: (await admin.must('POST', '/news', { title: mark, body: mark })).id,
    imageId: (await admin.must('POST', '/images', picture, { 'content-type': 'image/jpeg' })).id,
  };
  const samples = {
    ...ids,
    ...hourFrom(15),
    ...resultOf([ana, ben]),
    ...Object.fromEntries(
      ['name', 'title', 'body', 'reason', 'displayName'].map((key) => [key, 'Plain text']),
    ),
    userIds: [ben.id],
    players: [ana.id, ben.id],
    matchIds: [ids.matchId],
    closureIds: [ids.closureId],
    entryIds: [ids.entryId],
    courts: [{ name: 'Plain text' }],
    rows: [{ name: 'Plain text', email: 'someone@example.com' }],
    key: 'some-key',
    shareEmail: true,
    q: 'plain',
    from: '2027-03-01',
    to: '2027-03-31',
    memberIds: [ben.id],
    token: link.token ?? link.url.split('/').at(-1),
    email: 'someone@example.com',
    password: 'a long password',
    code: '123456',
    timeZone: 'UTC',
    date: '2027-03-02',
    minutes: 60,
    capacity: 4,
    type: 'camp',
    kind: 'match',
    platform: 'ios',
  };
  return { club, admin, ana, ben, ids, samples };
}

export const inputSchemaOf = (endpoint): any =>
  z.toJSONSchema(endpoint.input, { io: 'input', unrepresentable: 'any' });

/** What some routes need beyond their required fields. */
const extrasOf = ({ method, path }, { courtId, bookingId }) =>
  ({
    'POST /blocks': { courtId, reason: 'Plain text' },
    'POST /blocks/preview': { courtId },
    'POST /invitations': { proposedAt: tomorrowAt(17) },
    'POST /invitations/batch': { proposedAt: tomorrowAt(17) },
    'POST /invitations/nudge': { bookingId },
    'GET /occasion': { bookingId },
    'POST /rotations': { guests: ['Gus', 'Gia'] },
    'POST /devices': { token: 'ExponentPushToken[abc]' },
    'PATCH /members/:userId': { role: 'member' },
  })[`${method} ${path}`];

/** A well-formed input that names the rows of a furnished club. */
export const sampleInput = (endpoint, samples) => ({
  ...Object.fromEntries((inputSchemaOf(endpoint).required ?? []).map((field) => [field, samples[field]])),
  ...extrasOf(endpoint, samples),
});

export function call(actor, endpoint, input, headers = {}) {
  const { url, values } = addressOf(endpoint, input);
  if (endpoint.method !== 'GET') return actor.send(endpoint.method, url, values, headers);
  const query = new URLSearchParams(
    Object.entries(values).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  return actor.send('GET', `${url}?${query}`, undefined, headers);
}
