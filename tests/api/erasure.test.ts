import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { seedDemoClub } from '@/scripts/demo';
import { fates } from '@/server/lib/workflows/deletion/fates';

import { clientOf } from '../support/client';
import { NOW, serverForFile } from '../support/suite';

const server = serverForFile();

const rowsOf = async (query) => (await query.execute(server.db)).rows;
const camelCase = (name) => name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

/** The names of the tables in which any row holds `text`. */
async function tablesHolding(text) {
  const holding = [];
  for (const { tablename } of await rowsOf(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  )) {
    const found = sql`select 1 from ${sql.raw(tablename)} as t where t::text ilike ${`%${text}%`} limit 1`;
    if ((await rowsOf(found)).length > 0) holding.push(tablename);
  }
  return holding;
}

test('every column that refers to a user has a fate and a place in the export', async () => {
  const columns = await rowsOf(sql`
    select relname || '.' || attname as name
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relkind = 'r' and relnamespace = 'public'::regnamespace and (
      exists (select from pg_constraint where conrelid = attrelid and attnum = any(conkey) and confrelid = 'users'::regclass)
      or (atttypid in ('uuid'::regtype, 'uuid[]'::regtype) and attname ~ 'user|player|member|owner|actor|author|_by$'
        -- These are invitations.
        and attname <> 'ticked_by'))`);
  const exported = await (await server.signUp('Ana')).must('GET', '/me/export');

  expect(Object.keys(fates).sort()).toEqual(columns.map(({ name }) => camelCase(name)).sort());
  for (const { export: place } of Object.values(fates)) {
    if (typeof place === 'string') expect(exported[place]).toBeInstanceOf(Array);
  }
});

test(
  'nothing of a member who used every feature is left in any table or log',
  { timeout: 300_000 },
  async () => {
    const [login, adminLogin] = await seedDemoClub(server.services);
    const signIn = async (credentials) => {
      const { token, user } = await server.nobody.must('POST', '/auth/login', credentials);
      return { ...user, ...clientOf(server.origin, token) };
    };
    const [alex, admin] = [await signIn(login), await signIn(adminLogin)];
    const MARK = 'Zyxquor';
    const key = (name) => ({ 'idempotency-key': name });
    await alex.must('PATCH', '/me', { displayName: `${MARK} Romero` }, key('rename'));
    await admin.must('PATCH', `/members/${alex.id}`, { role: 'admin' });
    const [court] = (await alex.must('GET', '/courts')).items;
    const { slots } = await alex.must('GET', '/courts/availability?date=2027-09-01');
    const booking = await admin.must('POST', '/bookings', { courtId: court.id, ...slots[0] });
    await alex.must('DELETE', `/bookings/${booking.id}`, { reason: MARK });
    const weekly = {
      weeklyUntil: '2027-09-15',
      regulars: [admin.id],
      isOpenSession: true,
      note: MARK,
      guests: [MARK],
    };
    await alex.must('POST', '/bookings', { courtId: court.id, ...slots[1], ...weekly }, key('series'));
    const others = (await alex.must('GET', '/members')).items
      .map(({ user }) => user.id)
      .filter((id) => id !== alex.id);
    const rotation = await alex.must('POST', '/rotations', {
      players: [alex.id, ...others.slice(0, 2)],
      guests: [MARK],
    });
    await alex.must('PUT', `/rotations/${rotation.id}/games/${rotation.games[0].id}`, {
      sets: [{ a: 21, b: 9 }],
    });
    await alex.must('POST', '/me/calendar');
    await server.nobody.send('POST', '/auth/login', { email: alex.email, password: MARK });
    const invitation = {
      kind: 'match',
      format: 'singles',
      userId: admin.id,
      proposedAt: slots[2].start,
      note: MARK,
    };
    await alex.must('POST', '/invitations', invitation);
    await alex.must('POST', '/reports', { userId: admin.id, reason: MARK });
    await alex.must('POST', '/devices', { token: MARK, platform: 'ios' });
    await alex.must('POST', '/news', { title: MARK, body: MARK });
    await alex.must('GET', `/members?q=${MARK}`);
    await server.nobody.must('POST', '/auth/code', { email: alex.email });
    const played = { format: 'singles', teamA: [admin.id], teamB: [alex.id], sets: [{ a: 21, b: 3 }] };
    const match = await admin.must('POST', '/matches', played, key('names them'));
    await alex.must('POST', `/matches/${match.id}/dispute`, { reason: MARK });

    const elsewhere = await server.foundClub();
    await server.db
      .updateTable('users')
      .set({ emailProvenAt: NOW })
      .where('id', '=', elsewhere.admin.id)
      .execute();
    await alex.must('POST', `/clubs/${elsewhere.club.id}/join`, { note: MARK, shareEmail: true });
    await elsewhere.admin.must('POST', '/roster', { rows: [{ name: MARK, email: alex.email }] });

    const exported = await alex.must('GET', '/me/export');
    expect(exported.matches.length).toBeGreaterThan(5);
    expect(new Set(JSON.stringify(exported).match(/[\w.]+@example\.com/g))).toEqual(new Set([alex.email]));
    expect((await tablesHolding(MARK)).length).toBeGreaterThanOrEqual(12);
    const ladder = async () =>
      Object.values<any[]>(await admin.must('GET', '/ranking'))
        .flat()
        .map(({ user, rating }) => [user.id, rating]);
    const before = await ladder();

    await alex.must('DELETE', '/me', { removePosts: true });

    expect(await tablesHolding(MARK)).toEqual([]);
    expect(await tablesHolding(alex.email)).toEqual([]);
    // The bare id may stay only where a fate keeps it, or in what a notice or an audit entry refers to.
    const keeping = Object.keys(fates)
      .filter((column) => fates[column].fate === 'keep')
      .map((column) => column.split('.')[0]);
    const expected = new Set([...keeping, 'users', 'notifications']);
    expect((await tablesHolding(alex.id)).map(camelCase).filter((table) => !expected.has(table))).toEqual([]);
    expect(server.logs.join()).not.toMatch(new RegExp(`${MARK}|${alex.email}`, 'i'));
    expect(await ladder()).toEqual(before.filter(([id]) => id !== alex.id));
    expect(
      await server.db.selectFrom('teams').select('id').where('captainId', '=', alex.id).execute(),
    ).toEqual([]);
    expect(await server.db.selectFrom('images').select('id').where('userId', '=', alex.id).execute()).toEqual(
      [],
    );
  },
);
