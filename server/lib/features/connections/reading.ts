import { sql } from 'kysely';

import type { ConnectionStatus } from '@/types/connections';
import type { ParsedInputOf } from '@/types/endpoint';
import type { connectionEndpoints } from '@/types/endpoints/connections';
import type { Person } from '@/types/people';

import { standingsOf } from './standing';
import type { MemberReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { personIn } from '../../platform/people';
import { notFound } from '../../platform/refusal';
import { BY_NAME, membersIn, peopleIn } from '../members';
import { connectionsOf, invitableBy } from '../relations';

export function listConnections(
  reading: MemberReading,
  { status, ...page }: ParsedInputOf<typeof connectionEndpoints.list>,
) {
  const connections = peopleIn(reading)
    .innerJoin(standingsOf(reading).as('ties'), 'ties.otherId', 'users.id')
    .select('standing as status');
  return paginate(status ? connections.where('standing', '=', status) : connections, page, {
    by: BY_NAME,
    direction: 'asc',
  });
}

export function readMemberProfile(reading: MemberReading, { userId: otherId }: { userId: string }) {
  const { club, userId } = reading;
  return membersIn(reading)
    .select([
      sql<ConnectionStatus | null>`(
        select standing from ${standingsOf(reading)} ties where other_id = users.id
      )`.as('connection'),
      sql<boolean>`exists (
        select from member_blocks where club_id = ${club.id} and from_id = ${userId} and to_id = users.id
      )`.as('blocked'),
      invitableBy(club.id, userId).as('invitable'),
      sql<Person[]>`(
        select coalesce(json_agg(${personIn('mutual')} order by mutual.search_name, mutual.id), '[]')
        from users mutual
        where mutual.id in ${connectionsOf(club.id, userId)} and mutual.id in ${connectionsOf(club.id, otherId)}
      )`.as('mutualConnections'),
    ])
    .where('users.id', '=', otherId)
    .where('memberships.status', '=', 'active')
    .executeTakeFirstOrThrow(notFound);
}
