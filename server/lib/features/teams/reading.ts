import { sql } from 'kysely';

import type { ParsedInputOf } from '@/types/endpoint';
import type { teamEndpoints } from '@/types/endpoints/teams';
import type { Team, TeamMemberStatus } from '@/types/teams';

import type { ClubReading, MemberReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { personOf } from '../../platform/people';
import { notFound, refusal } from '../../platform/refusal';

const members = sql<Team['members']>`(
  select json_agg(json_build_object('user', ${personOf('member.userId')}, 'status', status) order by seq)
  from team_members as member where team_id = teams.id)`;

const teamsOfClub = ({ db, club }: ClubReading) =>
  db
    .selectFrom('teams')
    .select(['teams.id', 'teams.name', 'teams.captainId', members.as('members')])
    .where('teams.clubId', '=', club.id);

const myTeams = (reading: MemberReading, statuses: TeamMemberStatus[]) =>
  teamsOfClub(reading)
    .innerJoin('teamMembers as me', 'me.teamId', 'teams.id')
    .where('me.userId', '=', reading.userId)
    .where('me.status', 'in', statuses);

export const listTeams = (
  reading: MemberReading,
  { status, ...page }: ParsedInputOf<typeof teamEndpoints.list>,
) => paginate(myTeams(reading, [status]), page, { by: ['me.seq'], direction: 'desc' });

/** A team is seen by its members and by those who have yet to answer it. */
export const readTeam = (reading: MemberReading, { teamId }: { teamId: string }) =>
  myTeams(reading, ['accepted', 'pending']).where('teams.id', '=', teamId).executeTakeFirstOrThrow(notFound);

export const findTeam = (reading: ClubReading, teamId: string) =>
  teamsOfClub(reading).where('teams.id', '=', teamId).executeTakeFirstOrThrow(notFound);

export async function captainedTeam(reading: MemberReading, teamId: string) {
  const team = await findTeam(reading, teamId);
  if (team.captainId !== reading.userId) throw refusal('captain_only');
  return team;
}

/** The teams that a member is in, or was asked to. */
export const teamsOf = (reading: ClubReading, userId: string) =>
  teamsOfClub(reading)
    .where(
      'teams.id',
      'in',
      reading.db.selectFrom('teamMembers').select('teamId').where('userId', '=', userId),
    )
    .execute();
