import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { migrate } from '@/server/lib/platform/database/migrate';
import { connectDatabase } from '@/server/lib/platform/database/open';

const id = (name: string) => `md5('${name}')::uuid`;

/** Inviter, invitee, status, hour, and the booking if there is one. Those to a session have no format. */
const INVITATIONS = [
  ['Ana', 'Ben', 'declined', 18],
  ['Ana', 'Cleo', 'accepted', 18, 'booked'],
  ['Ana', 'Dan', 'pending', 18, 'booked'],
  ['Cleo', 'Ben', 'pending', 18, 'booked', 'session'],
  ['Ana', 'Dan', 'declined', 20],
  ['Ana', 'Dan', 'accepted', 20],
  ['Ana', 'Ben', 'accepted', 20],
  ['Ben', 'Cleo', 'pending', 20],
  ['Cleo', 'Dan', 'accepted', 10, 'open', 'session'],
];

test('the invitations of 0.1.0 become one match for each game, with its results', async () => {
  const { db, close } = await connectDatabase({ inMemory: true });
  onTestFinished(close);
  await migrate(db, '007_delivery');
  const at = (hour) => `'2027-03-02T${hour}:00:00Z'`;
  const invitations = INVITATIONS.map(
    ([from, to, status, hour, booking, kind = 'match']: any[]) => `(${id('club')}, '${kind}', '${status}',
      ${id(from)}, ${id(to)}, ${booking ? id(booking) : null}, ${kind === 'match' ? "'doubles'" : null},
      ${at(hour)}, '', now())`,
  );
  await sql
    .raw(
      `insert into users (id, email, display_name, search_name, created_at)
      select md5(name)::uuid, name, name, name, now() from unnest(array['Ana', 'Ben', 'Cleo', 'Dan']) as name;
    insert into clubs values (${id('club')}, 'Club', 'club', 'UTC', '', '', '', 60, 1, 2, 2, 365, '{}', ${id('Ana')}, now());
    insert into memberships (club_id, user_id, status) select ${id('club')}, id, 'active' from users;
    insert into courts (id, club_id, name) values (${id('court')}, ${id('club')}, 'Court 1');
    insert into reservations (id, club_id, court_id, kind, starts_at, ends_at, owner_id, created_at) values
      (${id('booked')}, ${id('club')}, ${id('court')}, 'booking', ${at(18)}, ${at(19)}, ${id('Cleo')}, now()),
      (${id('open')}, ${id('club')}, ${id('court')}, 'booking', ${at(10)}, ${at(11)}, ${id('Cleo')}, now());
    insert into invitations (club_id, kind, status, from_id, to_id, booking_id, format, starts_at, note, created_at)
      values ${invitations};
    insert into matches (club_id, format, sets, winner, status, played_at, recorded_by, recorded_at, confirms_at, invitation_id)
      select club_id, 'singles', '[]', 'A', 'void', now(), from_id, now(), now(), id from invitations where seq in (2, 6)`,
    )
    .execute(db);
  await migrate(db);

  const { rows } = await sql`
    select booking_id is not null as has_court,
      array(select seq::int from invitations where agreed_match_id = agreed_matches.id order by seq) as invitations,
      array(select display_name from agreed_match_players join users on users.id = user_id
        where agreed_match_id = agreed_matches.id order by seq) as players
    from agreed_matches order by 2`.execute(db);
  expect(rows).toEqual([
    { hasCourt: true, invitations: [1, 2, 3, 4], players: [] },
    { hasCourt: false, invitations: [5, 6, 7], players: ['Ana', 'Dan', 'Ben'] },
    { hasCourt: false, invitations: [8], players: ['Ben'] },
  ]);
  expect(await db.selectFrom('invitations').select('id').execute()).toHaveLength(INVITATIONS.length);

  const results = await sql`
    select booking_id is not null as has_court,
      agreed_match_id = (select agreed_match_id from invitations where id = invitation_id) as is_tied
    from matches order by 1`.execute(db);
  expect(results.rows).toEqual([
    { hasCourt: false, isTied: true },
    { hasCourt: true, isTied: true },
  ]);
});
