import { audit } from '../../features/audit';
import { endConnectionsOf } from '../../features/connections';
import { withdrawEntriesOf } from '../../features/events';
import { leaveInvitations } from '../../features/invitations';
import { revokeLinksOf } from '../../features/inviteLinks';
import { referResultsOf } from '../../features/matches';
import {
  endMembership,
  findMembership,
  handOver,
  outcomeWithout,
  requireOtherAdmin,
} from '../../features/members';
import { dropNoticesOf, notify } from '../../features/notifications';
import { dropRoster, takeOffRoster } from '../../features/roster';
import { dropFromRotations } from '../../features/rotations';
import type { ClubChange, MemberChange, SignedIn } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { reviewAccess } from '../../platform/transactions';
import { releaseBookings } from '../bookings';
import { leaveTeams } from '../teams';

/** What leaving, removal and account deletion all do in a club. The rating and the history stay. */
async function depart(change: ClubChange, userId: string, { turnedAway = false } = {}) {
  await endMembership(change, userId, { turnedAway });
  // Member blocks and reports stay, so that leaving and joining again shakes off neither.
  await endConnectionsOf(change, userId);
  await revokeLinksOf(change, userId);
  await leaveInvitations(change, userId);
  await releaseBookings(change, userId);
  await leaveTeams(change, userId);
  await withdrawEntriesOf(change, userId);
  await dropFromRotations(change, userId);
  await takeOffRoster(change, userId);
  await dropNoticesOf(change, userId);
}

/** Leaves a club, or withdraws the request to join it. A last admin names who takes over. */
export async function leaveClub(
  change: ClubChange & SignedIn,
  { successorId }: { successorId?: string } = {},
) {
  const { userId } = change;
  const membership = await findMembership(change, userId);
  if (!membership) throw refusal('not_a_member');
  if (membership.status === 'active') {
    await handOver(change, successorId);
    await depart(change, userId);
  } else {
    await endMembership(change, userId);
    await dropNoticesOf(change, userId);
  }
  return { status: 'left' } as const;
}

export async function removeMember(change: MemberChange, userId: string) {
  if ((await findMembership(change, userId))?.status !== 'active') throw refusal('not_active');
  await requireOtherAdmin(change, userId);
  const isAnother = userId !== change.userId;
  await depart(change, userId, { turnedAway: isAnother });
  if (isAnother) {
    await referResultsOf(change, userId);
    await notify(change, [userId], 'membership.removed');
  }
  await audit(change, 'member.removed', { userId });
}

/** Its sole member deletes the club, with everything in it. */
export async function closeClub(change: ClubChange & SignedIn) {
  const { db, club } = change;
  if ((await outcomeWithout(change, change.userId)) !== 'closes') throw refusal('club_has_members');
  await dropRoster(change);
  const people = db.selectFrom('memberships').select('userId').where('clubId', '=', club.id);
  for (const { userId } of await people.execute()) reviewAccess(change, userId);
  // The inbox has no foreign keys to take its rows along.
  await db.deleteFrom('notifications').where('userId', 'in', people).where('clubId', '=', club.id).execute();
  await db.deleteFrom('clubs').where('id', '=', club.id).execute();
  return {};
}
