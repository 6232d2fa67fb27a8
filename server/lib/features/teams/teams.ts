import { sql } from 'kysely';

import { teamPlacesTaken } from '@/lib/rules/teams';
import type { ParsedInputOf } from '@/types/endpoint';
import type { teamEndpoints } from '@/types/endpoints/teams';
import { TEAM_SIZE_MAX } from '@/types/teams';

import { captainedTeam, findTeam } from './reading';
import type { MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { requireInvitable } from '../connections';
import { markAnswered, notify } from '../notifications';

type Input<Name extends keyof typeof teamEndpoints> = ParsedInputOf<(typeof teamEndpoints)[Name]>;

const CAPTAINED_TEAMS_MAX = 20;

/** Sending a row to the back of `seq` makes its member the newest. */
const newestSeq = sql<number>`default`;

export async function createTeam(change: MemberChange, { name, memberIds }: Input<'create'>) {
  const { db, club, userId, nowIso } = change;
  const captained = await db
    .selectFrom('teams')
    .select('id')
    .where('clubId', '=', club.id)
    .where('captainId', '=', userId)
    .execute();
  if (captained.length >= CAPTAINED_TEAMS_MAX) throw refusal('too_many_teams', { max: CAPTAINED_TEAMS_MAX });

  const { id: teamId } = await db
    .insertInto('teams')
    .values({ clubId: club.id, name, captainId: userId, createdAt: nowIso })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.insertInto('teamMembers').values({ teamId, userId, status: 'accepted' }).execute();
  return inviteToTeam(change, { teamId, memberIds });
}

/** Those who are in the team or have yet to answer are passed over; one who declined is asked again. */
export async function inviteToTeam(change: MemberChange, { teamId, memberIds }: Input<'invite'>) {
  const team = await captainedTeam(change, teamId);
  const onBoard = teamPlacesTaken(team).map(({ id }) => id);
  const inviteeIds = [...new Set(memberIds)].filter((id) => !onBoard.includes(id));
  if (onBoard.length + inviteeIds.length > TEAM_SIZE_MAX)
    throw refusal('team_too_big', { max: TEAM_SIZE_MAX });

  if (inviteeIds.length > 0) {
    await requireInvitable(change, inviteeIds);
    await change.db
      .insertInto('teamMembers')
      .values(inviteeIds.map((userId) => ({ teamId, userId, status: 'pending' })))
      .onConflict((row) =>
        row.columns(['teamId', 'userId']).doUpdateSet({ status: 'pending', seq: newestSeq }),
      )
      .execute();
    await notify(change, inviteeIds, 'team.invited', { teamId, actorId: change.userId });
  }
  return findTeam(change, teamId);
}

export async function answerTeamInvite(
  change: MemberChange,
  teamId: string,
  answer: 'accepted' | 'declined',
) {
  const { db, userId } = change;
  const team = await findTeam(change, teamId);
  const status = team.members.find(({ user }) => user.id === userId)?.status;
  if (status === answer) return team;
  if (status !== 'pending') throw refusal('team_invite_gone');

  await db
    .updateTable('teamMembers')
    .set({ status: answer, seq: newestSeq })
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .execute();
  await markAnswered(change, 'team.invited', { teamId }, [userId]);
  if (answer === 'accepted')
    await notify(change, [team.captainId], 'team.joined', { teamId, actorId: userId });
  return findTeam(change, teamId);
}

export async function renameTeam(change: MemberChange, { teamId, name }: Input<'rename'>) {
  await captainedTeam(change, teamId);
  await change.db.updateTable('teams').set({ name }).where('id', '=', teamId).execute();
  return findTeam(change, teamId);
}
