import { sql } from 'kysely';

import type { Booking } from '@/types/bookings';
import type { OccasionInput } from '@/types/invitations';

import { findGame, type Game, type GameKey, isTo, keyOf, playerIdsOf, requireOwnComingGame } from './games';
import { invitationsById } from './invitationRows';
import { gameFor } from './proposing';
import { hasIdOf, pendingTo, tellInvitees } from './status';
import type { ClubChange, MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { requireInvitable } from '../connections';
import { peopleIn } from '../members';
import { blockedWithAny, invitableBy } from '../relations';

type Asking = Pick<OccasionInput, 'kind' | 'note'> & { fromId: string };

/** Members, each with what stands in the way of inviting them to this game, if anything. */
const candidatesFor = (change: ClubChange, game: Game, userIds: string[]) =>
  peopleIn(change)
    .select(
      sql<'invitee_playing' | 'cannot_invite' | 'already_invited' | null>`case
        when users.id = any(${playerIdsOf(game)}::uuid[]) then 'invitee_playing'
        when users.id in ${blockedWithAny(change.club.id, playerIdsOf(game))} then 'cannot_invite'
        when users.id in (select to_id from invitations where ${isTo(game)} and invitations.status = 'pending')
          then 'already_invited' end`.as('obstacle'),
    )
    .where(sql<boolean>`users.id = any(${userIds}::uuid[])`)
    .where('status', '=', 'active');

async function invite(change: ClubChange, game: Game, inviteeIds: string[], asking: Asking) {
  const sent = await change.db
    .insertInto('invitations')
    .values(
      inviteeIds.map((toId) => ({
        ...asking,
        ...keyOf(game),
        toId,
        clubId: change.club.id,
        status: 'pending' as const,
        format: asking.kind === 'match' ? game.format : null,
        startsAt: game.offeredTimes.at(-1)?.start ?? game.start,
        createdAt: change.nowIso,
      })),
    )
    .returning(['id', 'toId'])
    .execute();
  await tellInvitees(change, game, sent, 'invitation.received', { actorId: asking.fromId });
  return sent.map(({ id }) => id);
}

/** Invites all of these members or none. */
export async function sendInvitations(change: MemberChange, userIds: string[], occasion: OccasionInput) {
  const game = await gameFor(change, occasion);
  const inviteeIds = [...new Set(userIds)];
  await requireInvitable(change, inviteeIds);
  for (const { user, obstacle } of await candidatesFor(change, game, inviteeIds).execute()) {
    if (obstacle) throw refusal(obstacle, { name: user.displayName });
  }
  const { kind, note } = occasion;
  return invitationsById(
    change,
    await invite(change, game, inviteeIds, { kind, note, fromId: change.userId }),
  );
}

/** Asks these members on the owner's behalf, and passes over whoever can't be asked or has been before. */
export async function inviteRegulars(
  change: ClubChange,
  { id: bookingId, owner }: Booking,
  userIds: string[],
) {
  const game = await findGame(change, { bookingId });
  const candidates = await candidatesFor(change, game, userIds)
    .where(invitableBy(change.club.id, owner.id))
    .where('users.id', 'not in', change.db.selectFrom('invitations').select('toId').where(isTo(game)))
    .execute();
  const inviteeIds = candidates.filter(({ obstacle }) => !obstacle).map(({ user }) => user.id);
  if (inviteeIds.length > 0)
    await invite(change, game, inviteeIds, { kind: 'session', note: '', fromId: owner.id });
}

/** Reminds those who have not answered. Each is reminded once, whichever player asks. */
export async function nudgeInvitees(change: MemberChange, key: GameKey) {
  const game = requireOwnComingGame(await findGame(change, key), change);
  const hasTicked = (id: string) => game.offeredTimes.some(({ tickedBy }) => tickedBy.includes(id));
  const silent = (await pendingTo(change, game)).filter(
    ({ id, standbySeq, nudgedAt }) => standbySeq === null && !nudgedAt && !hasTicked(id),
  );
  if (silent.length === 0) throw refusal('nobody_to_nudge');
  await change.db
    .updateTable('invitations')
    .set({ nudgedAt: change.nowIso })
    .where(hasIdOf(silent))
    .execute();
  await tellInvitees(change, game, silent, 'invitation.nudged', { actorId: change.userId });
  return { nudged: silent.length };
}
