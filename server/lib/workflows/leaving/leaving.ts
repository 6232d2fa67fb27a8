import { sql } from 'kysely';

import type { NotificationType } from '@/types/notifications';

import { releaseBookings } from './bookings';
import { releaseEventsAndTeams } from './eventsAndTeams';
import { releaseSocialTies } from './socialTies';
import { findMembership, hasOtherAdmin, otherMembers, setMembership } from '../../features/members';
import type { ClubChange, MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { announce, reviewAccess } from '../../platform/transactions';

/** Notifications that ask for an answer to their actor, which nobody can give once the actor has gone. */
const ASKING: NotificationType[] = [
  'membership.requested',
  'connection.requested',
  'invitation.received',
  'team.invited',
];

async function retractQuestions(change: ClubChange, userId: string) {
  const asked = await change.db
    .deleteFrom('notifications')
    .where('clubId', '=', change.club.id)
    .where('type', 'in', ASKING)
    .where(sql`params ->> 'actorId'`, '=', userId)
    .returning('userId')
    .execute();
  announce(change, ['notifications'], [...new Set(asked.map((row) => row.userId))]);
}

export async function withdrawRequest(change: ClubChange & { userId: string }) {
  await setMembership(change, change.userId, { status: 'left', invitedBy: null });
  await retractQuestions(change, change.userId);
}

/** The clean-up that leaving, removal and account deletion share. Rating and history stay. */
export async function departFromClub(change: ClubChange, userId: string, { turnedAway = false } = {}) {
  await setMembership(change, userId, { status: 'left', role: 'member', turnedAway });
  await releaseSocialTies(change, userId);
  await releaseBookings(change, userId);
  await releaseEventsAndTeams(change, userId);
  await retractQuestions(change, userId);
  await change.db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('clubId', '=', change.club.id)
    .execute();
}

export async function leaveClub(change: ClubChange & { userId: string }) {
  const { userId } = change;
  const membership = await findMembership(change, userId);
  if (!membership) throw refusal('not_a_member');
  if (membership.role === 'admin' && !(await hasOtherAdmin(change, userId))) throw refusal('last_admin');
  if (membership.status === 'active') await departFromClub(change, userId);
  else await withdrawRequest(change);
  return { status: 'left' } as const;
}

/** Deletes the club with everything in it. */
export async function closeClub(change: ClubChange) {
  const { db, club } = change;
  const people = await db
    .deleteFrom('memberships')
    .where('clubId', '=', club.id)
    .returning('userId')
    .execute();
  await db
    .deleteFrom('notifications')
    .where(sql<boolean>`user_id = any(${people.map(({ userId }) => userId)}::uuid[])`)
    .where('clubId', '=', club.id)
    .execute();
  await db.deleteFrom('clubs').where('id', '=', club.id).execute();
  for (const { userId } of people) reviewAccess(change, userId);
  announce(change, ['club']);
}

export async function closeAsSoleMember(change: MemberChange) {
  if (await otherMembers(change, change.userId).select('userId').limit(1).executeTakeFirst()) {
    throw refusal('club_has_members');
  }
  await closeClub(change);
  return {};
}
