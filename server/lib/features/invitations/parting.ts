import { type Expression, type SqlBool, sql } from 'kysely';

import { matchesNeedingCourt } from './agreedMatchRows';
import { findGame, playerIdsOf, requireOwnComingGame } from './games';
import { dropPlayer, settleGame } from './lineUp';
import { endInvitations, IS_PENDING } from './status';
import type { ClubChange, MemberChange } from '../../platform/context';
import { leaveSession } from '../booking';
import { involves, isBetween } from '../relations';

export async function leaveAgreedMatch(change: MemberChange, key: { agreedMatchId: string }) {
  const game = await findGame(change, key);
  if (!playerIdsOf(game).includes(change.userId)) return {};
  const { booking } = requireOwnComingGame(game, change);
  if (booking) {
    await leaveSession(change, { bookingId: booking.id });
    await settleGame(change, key);
  } else await dropPlayer(change, game, change.userId);
  return {};
}

/** Tells nobody. A place that was on offer to one of them goes to the next in line. */
async function withdrawUnanswered(change: ClubChange, matching: Expression<SqlBool>) {
  for (const invitation of await endInvitations(change, sql`${IS_PENDING} and ${matching}`, 'withdrawn')) {
    await settleGame(change, invitation);
  }
}

/** For a member who leaves the club. Their matches that have a court follow its booking. */
export async function leaveInvitations(change: ClubChange, userId: string) {
  await withdrawUnanswered(change, involves(userId));
  for (const match of await matchesNeedingCourt({ ...change, userId }))
    await dropPlayer(change, match, userId);
}

/**
 * For a block. A match without a court can't keep both, since either might book it:
 * the blocked member leaves one that the caller organises, and the caller leaves any other.
 */
export async function keepApart(change: MemberChange, blockedId: string) {
  const { db, club, userId, nowIso } = change;
  await withdrawUnanswered(change, isBetween(userId, blockedId));
  for (const match of await matchesNeedingCourt(change)) {
    const playerIds = playerIdsOf(match);
    if (playerIds.includes(blockedId))
      await dropPlayer(change, match, playerIds[0] === userId ? blockedId : userId, userId);
  }

  // Either may have been asked, by someone else, to a game that the other is in.
  const asked = await db
    .selectFrom('invitations')
    .select(['agreedMatchId', 'bookingId'])
    .where('clubId', '=', club.id)
    .where('toId', 'in', [userId, blockedId])
    .where('startsAt', '>', nowIso)
    .where(IS_PENDING)
    .execute();
  for (const key of asked) await settleGame(change, key);
}
