import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { ParsedInputOf } from '@/types/endpoint';
import type { memberEndpoints } from '@/types/endpoints/members';
import { LAST_PLAY_DAYS } from '@/types/members';
import type { Person } from '@/types/people';

import type { ClubReading, MemberReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { nameContains, personOf } from '../../platform/people';
import { refusal } from '../../platform/refusal';
import { connectionsOf, fellowPlayersOf, invitableBy } from '../relations';
import { playedDuring } from './activity';

export const BY_NAME = ['users.searchName', 'users.id'] as const;

/** Everyone who has a membership row in the club. As a subquery, the person is built only for a page's rows. */
export const peopleIn = ({ db, club }: ClubReading) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select([personOf('users.id').as('user'), 'level', 'rating'])
    .where('memberships.clubId', '=', club.id);

const isConnected = ({ club, userId }: MemberReading) =>
  sql<boolean>`users.id in ${connectionsOf(club.id, userId)}`;

/** The same as the caller sees them in the directory. */
export const membersIn = (reading: MemberReading) =>
  peopleIn(reading).select([
    'role',
    'memberships.status',
    'ratedMatches',
    'joinedAt',
    personOf<Person | null>('memberships.invitedBy').as('invitedBy'),
    isConnected(reading).as('connected'),
  ]);

/** The address that a member lets the club's admins see, or the one that they put on the roster themselves. */
export const addressForAdmins = sql<string | null>`case when share_email then users.email else (
  select email from roster_entries where club_id = memberships.club_id and user_id = users.id limit 1) end`;

function lastPlayed({ club, now, nowIso }: ClubReading, lastPlay: keyof typeof LAST_PLAY_DAYS) {
  const start = subDays(now, LAST_PLAY_DAYS[lastPlay]).toISOString();
  return sql<boolean>`${playedDuring(club.id, { start, end: nowIso })} = ${lastPlay === 'recent'}`;
}

export function listMembers(
  reading: MemberReading,
  {
    q,
    status,
    level,
    role,
    lastPlay,
    connected,
    invitable,
    order,
    ...page
  }: ParsedInputOf<typeof memberEndpoints.list>,
) {
  const isAdmin = reading.role === 'admin';
  if ((status !== 'active' || lastPlay) && !isAdmin) throw refusal('admins_only');
  let members = membersIn(reading)
    .$if(isAdmin, (all) =>
      all.select([
        'joinNote as note',
        addressForAdmins.as('email'),
        sql<boolean>`share_email and email_proven_at is null`.as('emailUnproven'),
      ]),
    )
    .where('memberships.status', '=', status)
    .where('deletionRequestedAt', 'is', null);
  if (q) members = members.where(nameContains('users.searchName', q));
  if (level) members = members.where('level', '=', level);
  if (role) members = members.where('role', '=', role);
  if (lastPlay) members = members.where(lastPlayed(reading, lastPlay));
  if (connected) members = members.where(isConnected(reading));
  if (invitable) members = members.where(invitableBy(reading.club.id, reading.userId));

  if (order === 'name') return paginate(members, page, { by: BY_NAME, direction: 'asc' });

  const fellows = sql<{ otherId: string }>`${fellowPlayersOf(reading)}`.as('fellows');
  const strangeness = sql`case when ${isConnected(reading)} then 0 when other_id is not null then 1 else 2 end`;
  return paginate(members.leftJoin(fellows, 'otherId', 'users.id'), page, {
    by: [strangeness, ...BY_NAME],
    direction: 'asc',
  });
}
