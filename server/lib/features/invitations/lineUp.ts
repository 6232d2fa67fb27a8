import { sql } from 'kysely';

import { hasPassed } from '@/lib/rules/ranges';

import { findGame, type Game, type GameKey, isTo, keyOf, playerIdsOf, referencesOf } from './games';
import { offerFreePlaces } from './standby';
import { endInvitations, IS_PENDING, tellInvitees } from './status';
import type { ClubChange } from '../../platform/context';
import { notify } from '../notifications';
import { blockedWithAny } from '../relations';

/** Brings a game's invitations in step with who plays in it now. It follows every change of players. */
export async function settleGame(change: ClubChange, key: GameKey) {
  const game = await findGame(change, key);
  if (game.booking?.status === 'cancelled' || hasPassed(game.start, change.now)) return game;
  const playerIds = playerIdsOf(game);
  const plays = (column: string) => sql<boolean>`${sql.ref(column)} = any(${playerIds}::uuid[])`;

  const hasDroppedOut = sql`status = 'accepted' and not ${plays('toId')}`;
  const lostItsInviter = sql`agreed_match_id is null and not ${plays('fromId')}`;
  const isKeptApart = sql`to_id in ${blockedWithAny(change.club.id, playerIds)}`;
  await endInvitations(change, sql`${isTo(game)} and ${IS_PENDING} and ${plays('toId')}`, 'accepted');
  await endInvitations(
    change,
    sql`${isTo(game)} and (${hasDroppedOut} or ${IS_PENDING} and (${lostItsInviter} or ${isKeptApart}))`,
    'withdrawn',
  );
  await offerFreePlaces(change, game);
  return game;
}

/** For a match that has no court yet. */
export async function addPlayers({ db, club, nowIso }: ClubChange, agreedMatchId: string, userIds: string[]) {
  if (userIds.length === 0) return;
  await db
    .insertInto('agreedMatchPlayers')
    .values(userIds.map((userId) => ({ agreedMatchId, userId, clubId: club.id, joinedAt: nowIso })))
    .execute();
}

/** Takes a player out of a match that has no court yet, and tells the others. It ends with its last player. */
export async function dropPlayer(change: ClubChange, game: Game, userId: string, actorId = userId) {
  await change.db
    .deleteFrom('agreedMatchPlayers')
    .where('agreedMatchId', '=', game.agreedMatchId)
    .where('userId', '=', userId)
    .execute();
  const othersIds = playerIdsOf(game).filter((id) => id !== userId);
  if (othersIds.length === 0) {
    const unanswered = await endInvitations(change, sql`${isTo(game)} and ${IS_PENDING}`, 'withdrawn');
    await tellInvitees(change, game, unanswered, 'invitation.withdrawn');
  }
  await notify(change, othersIds, 'agreedMatch.left', { ...referencesOf(game, actorId), userId });
  if (actorId !== userId) await notify(change, [userId], 'invitation.withdrawn', { start: game.start });
  return settleGame(change, keyOf(game));
}
