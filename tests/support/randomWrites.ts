import { sql } from 'kysely';
import sharp from 'sharp';

import { seededRandom } from '@/scripts/bench/data/random';

import { call, inputSchemaOf } from './routeTable';

const HOUR = 3_600_000;
/** A write is tried with this many inputs, each by every member in turn, until one is taken. */
const INPUTS_TRIED = 12;

const ROWS = {
  courtId: 'courts',
  bookingId: "reservations where status = 'confirmed'",
  blockId: 'blocks',
  agreedMatchId: 'agreed_matches',
  invitationId: "invitations where status in ('pending', 'accepted')",
  linkId: 'invite_links',
  matchId: "matches where status <> 'void'",
  rotationId: 'rotations',
  eventId: "events where status <> 'cancelled'",
  teamId: 'teams',
  newsId: 'news',
  reportId: 'reports',
  entryId: 'roster_entries',
  closureId: "series where kind = 'weather'",
};

/** Optional fields without which a route would rarely be taken, or do little. */
const USUAL = new Set(
  `courtId reason proposedAt isOpenSession displayName title name status memberIds allowDuplicate
  cancelBookings`.split(/\s+/),
);
/** These would make most later writes fail, or need what only a mail holds. */
const LEFT_OUT = new Set(
  `timeZone openingHours hours slotMinutes minSlots maxSlots bookAheadDays imageId successors otherCourts inSeries
  replaces keys sandbox ids registrationDeadline playedAt starts teamSize notificationPrefs code cursor limit q from to`.split(
    /\s+/,
  ),
);

/**
 * Seeded writes to any route of a club, made up from the route's schema and the club's rows.
 * `people` are its members and outsiders, `now()` is the server's time, and `isSpared(endpoint, actor, input)` vetoes one.
 */
export function randomWriter({ db, clubId, people, now, seed, isSpared = (..._write: any[]) => false }) {
  const { below, chance } = seededRandom(seed);
  const pick = (choices) => choices[below(choices.length)];
  const shuffled = (items) =>
    items
      .map((item) => [below(1e9), item])
      .sort(([a], [b]) => a - b)
      .map(([, item]) => item);
  const someone = (count: number) => shuffled(people.map(({ id }) => id)).slice(0, count);
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  let serial = 0;

  const rowsOf = async (query: string) => (await sql.raw<any>(query).execute(db)).rows;
  const someRow = async (from: string, columns = 'id') =>
    pick(await rowsOf(`select ${columns} from (select * from ${from}) as rows where club_id = '${clubId}'`));

  async function valuesFor({ method, path }) {
    const day = Math.floor(now().getTime() / (24 * HOUR)) * 24 * HOUR + (1 + below(3)) * 24 * HOUR;
    const at = (hour: number) => new Date(day + hour * HOUR).toISOString();
    const hour = 9 + below(8);
    const [a, b, c, d] = someone(4);
    const isDoubles = chance(0.5);
    const text = `Text ${++serial}`;
    const values = {
      clubId,
      date: at(12).slice(0, 10),
      minutes: 60,
      start: at(hour),
      end: at(hour + 1 + below(2)),
      proposedAt: at(hour),
      proposedTimes: [at(hour), at(hour + 2)],
      weeklyUntil: at(24 * 15).slice(0, 10),
      ...Object.fromEntries(['userId', 'ownerId', 'successorId'].map((field) => [field, a])),
      ...Object.fromEntries(['userIds', 'memberIds', 'regulars', 'arriving'].map((field) => [field, [a, b]])),
      players: someone(4 + below(3)),
      leaving: [c],
      skipping: [d],
      guests: [`Guest ${serial}`],
      ...(path === '/matches' && { format: isDoubles ? 'doubles' : 'singles' }),
      teamA: isDoubles ? [a, c] : [a],
      teamB: isDoubles ? [b, d] : [b],
      sets: [
        pick([
          { a: 21, b: below(20) },
          { a: below(20), b: 21 },
        ]),
      ],
      capacity: 1 + below(3),
      maxUpcomingBookings: pick([null, 12]),
      maxGuests: 1 + below(3),
      cancelCutoffHours: below(4),
      peak: pick([null, { days: ['tue', 'wed'], from: '17:00', to: '20:00', maxPerWeek: 2 }]),
      cancelBookings: true,
      allowDuplicate: true,
      timeZone: 'Europe/Berlin',
      rows: [{ name: text, email: `listed${serial}@example.com` }],
      ...(path === '/courts/batch' && { courts: [{ name: text }] }),
      ...(path === '/devices' && { platform: 'ios' }),
    };
    if (path.startsWith('/events') && method !== 'DELETE') values.format = 'individual';
    const rowFor = async (field: string) => (await someRow(ROWS[field]))?.id;
    const known = {
      courtIds: async () => [await rowFor('courtId')],
      closureIds: async () => [await rowFor('closureId')],
      entryIds: async () => [await rowFor('entryId')],
      token: async () =>
        path === '/devices' ? `device-${serial}` : (await someRow('invite_links', 'token'))?.token,
      gameId: async ({ rotationId }) =>
        pick(
          await rowsOf(
            `select id from rotation_games where rotation_id::text = '${rotationId}' and sets is null`,
          ),
        )?.id,
      matchIds: async ({ rotationId }) =>
        (await rowsOf(`select id from matches where rotation_id::text = '${rotationId}'`)).map(
          ({ id }) => id,
        ),
    };
    return async (field: string, schema, input) => {
      if (field in values) return values[field];
      if (field in ROWS) return rowFor(field);
      if (field in known) return known[field](input);
      const { type, enum: choices, minimum = 1 } = schema.anyOf?.[0] ?? schema;
      if (choices) return pick(choices);
      return { string: text, boolean: chance(0.7), integer: Math.max(minimum, 1) + below(3) }[type];
    };
  }

  async function inputFor(endpoint) {
    const { properties = {}, required = [] } = inputSchemaOf(endpoint);
    const valueOf = await valuesFor(endpoint);
    const input: Record<string, any> = {};
    for (const [field, schema] of Object.entries(properties)) {
      const odds = required.includes(field) ? 1 : LEFT_OUT.has(field) ? 0 : USUAL.has(field) ? 0.7 : 0.25;
      if (chance(odds)) input[field] = await valueOf(field, schema, input);
    }
    if ('start' in input && 'end' in properties) input.end = await valueOf('end', {}, input);
    return input;
  }

  async function send(actor, endpoint, input) {
    const headers = { 'x-club-id': clubId };
    if (!/^(PUT .*(photo|logo)|POST \/images)$/.test(`${endpoint.method} ${endpoint.path}`))
      return call(actor, endpoint, input, headers);
    const path = endpoint.path.replace(':clubId', clubId);
    return actor.send(endpoint.method, path, await picture, { ...headers, 'content-type': 'image/jpeg' });
  }

  /** Resolves to the write that was taken, if any. A 500 throws. */
  async function write(endpoint) {
    for (let round = 0; round < INPUTS_TRIED; round++) {
      const input = await inputFor(endpoint);
      if (!endpoint.input.safeParse(input).success) continue;
      for (const actor of shuffled(people).filter((actor) => !isSpared(endpoint, actor, input))) {
        const { status, body } = await send(actor, endpoint, input);
        const name = `${endpoint.method} ${endpoint.path} ${JSON.stringify(input)} by ${actor.displayName}`;
        if (status === 500) throw new Error(`${name} failed: ${JSON.stringify(body)}`);
        if (status < 300) return { name, actor, input, body };
      }
    }
  }

  return { write, inputFor, shuffled };
}
