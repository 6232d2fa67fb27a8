import { sql } from 'kysely';

import { freePlaces } from '@/lib/rules/invitations';
import { hasPassed } from '@/lib/rules/ranges';

import { rivalsOf } from './agreedMatchRows';
import { findGame, type Game, isTo, keyOf, playerIdsOf, referencesOf, requireOwnComingGame } from './games';
import { addPlayers, settleGame } from './lineUp';
import { endInvitations, hasIdOf, pendingTo, tellInvitees } from './status';
import type { ClubChange, MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { notify } from '../notifications';
import { blockedIds } from '../relations';

/** Gives a game's match and invitations its start. */
export async function setStart({ db }: ClubChange, game: Game, startsAt: string) {
  await db.updateTable('agreedMatches').set({ startsAt }).where('id', '=', game.agreedMatchId).execute();
  await db.updateTable('invitations').set({ startsAt }).where(isTo(game)).execute();
}

/**
 * Who would play at an offered time: those who ticked it, in order.
 * Never two that a block keeps apart, nor two who already play together then.
 */
async function whoCanMake(change: ClubChange, game: Game, start: string) {
  const pending = await pendingTo(change, game);
  const tickedBy = game.offeredTimes.find((time) => time.start === start)?.tickedBy ?? [];
  const userIds: string[] = [];
  for (const { toId } of tickedBy.flatMap((id) => pending.find((invitation) => invitation.id === id) ?? [])) {
    const blocked = await blockedIds(change.db, change.club.id, toId);
    const rivals = await rivalsOf({ ...change, userId: toId }, start, [...playerIdsOf(game), ...userIds]);
    if (!userIds.some((id) => blocked.includes(id)) && !rivals.some(({ shared }) => shared))
      userIds.push(toId);
  }
  return userIds.slice(0, freePlaces(game));
}

/** Settles on one of the offered times, and tells the invitees who won't be playing. */
export async function fixTime(change: MemberChange, offering: Game, start: string) {
  const { agreedMatchId, offeredTimes } = offering;
  const chosen = offeredTimes.find((time) => time.start === start);
  if (!agreedMatchId || !chosen) throw refusal('time_not_offered', { field: 'start' });
  if (hasPassed(start, change.now)) throw refusal('invitation_in_past', { field: 'start' });

  await addPlayers(change, agreedMatchId, await whoCanMake(change, offering, start));
  await change.db.deleteFrom('offeredTimes').where('agreedMatchId', '=', agreedMatchId).execute();
  await setStart(change, offering, start);
  const game = await settleGame(change, { agreedMatchId });

  const pending = await pendingTo(change, game);
  const hasAnswered = ({ id }: { id: string }) => offeredTimes.some(({ tickedBy }) => tickedBy.includes(id));
  const cannot = await endInvitations(change, hasIdOf(pending.filter(hasAnswered)), 'declined');
  await tellInvitees(change, game, cannot, 'invitation.timeMissed');
  const silent = pending.filter((invitation) => !hasAnswered(invitation));
  await tellInvitees(change, game, silent, 'invitation.timeFixed');
  return game;
}

async function fixAndTell(change: MemberChange, offering: Game, start: string) {
  const game = await fixTime(change, offering, start);
  await notify(change, playerIdsOf(game), 'agreedMatch.timeFixed', referencesOf(game, change.userId));
}

/** The organiser settles on a time before one has filled. */
export async function chooseTime(change: MemberChange, input: { agreedMatchId: string; start: string }) {
  const game = requireOwnComingGame(await findGame(change, input), change);
  const isFixedSo = game.offeredTimes.length === 0 && game.start === input.start;
  if (!isFixedSo) await fixAndTell(change, game, input.start);
}

/** Stores the offered times that suit an invitee, in place of their last answer. The first to fill is fixed. */
export async function tickTimes(change: MemberChange, before: Game, invitationId: string, starts: string[]) {
  const isOffered = (wanted: string) => before.offeredTimes.some(({ start }) => start === wanted);
  const coming = starts.filter((start) => !hasPassed(start, change.now)).sort();
  if (starts.length === 0) throw refusal('times_needed', { field: 'starts' });
  if (coming.length === 0 || !coming.every(isOffered)) throw refusal('time_changed');

  await change.db
    .updateTable('offeredTimes')
    .set({
      tickedBy: sql`case
        when starts_at <> all(${coming}::timestamptz[]) then array_remove(ticked_by, ${invitationId}::uuid)
        when ${invitationId}::uuid = any(ticked_by) then ticked_by
        else ticked_by || ${invitationId}::uuid end`,
    })
    .where('agreedMatchId', '=', before.agreedMatchId)
    .execute();

  const game = await findGame(change, keyOf(before));
  for (const start of coming) {
    const wouldFill = (await whoCanMake(change, game, start)).length === freePlaces(game);
    if (wouldFill) return fixAndTell(change, game, start);
  }
  if (!before.offeredTimes.some(({ tickedBy }) => tickedBy.includes(invitationId)))
    await notify(change, playerIdsOf(game), 'invitation.ticked', referencesOf(game, change.userId));
}
