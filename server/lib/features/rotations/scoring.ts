import { type InferResult, sql } from 'kysely';

import { confirmsAtOf } from '@/lib/rules/matchMoves';
import { isSameScore, lineupOf, scoreProblem } from '@/lib/rules/matchResult';
import { hasPassed } from '@/lib/rules/ranges';
import { HOURS_OPEN } from '@/lib/rules/rotation/lineUp';
import { takesScore } from '@/lib/rules/rotation/rounds';
import type { ParsedInputOf } from '@/types/endpoint';
import type { rotationEndpoints } from '@/types/endpoints/rotations';

import { readRotation } from './reading';
import { expiryOf, findOwnRotation, findRotation, gamesIn, type StoredRotation } from './rotationRows';
import type { MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { confirmOverdue, confirmWaiting, findDuplicate, saveMatch, withdrawForCorrection } from '../matches';
import { notify } from '../notifications';

type Entry = ParsedInputOf<typeof rotationEndpoints.enterScore>;
type StoredGame = InferResult<ReturnType<typeof gamesIn>>[number];

function whyClosed({ matchStatus }: StoredGame) {
  if (matchStatus === 'confirmed') return refusal('match_already_confirmed');
  return matchStatus === 'disputed'
    ? refusal('match_under_dispute')
    : refusal('rotation_expired', { hours: HOURS_OPEN });
}

/** A corrected score is a new match, so that nobody confirms a score that they have not seen. */
async function matchFor(change: MemberChange, rotation: StoredRotation, game: StoredGame, entry: Entry) {
  const hasGuest = rotation.players.some(({ id, isGuest }) => isGuest && game.playerIds.includes(id));
  if (!rotation.rated || hasGuest) return null;
  if (game.matchId && game.matchStatus === 'pending') await withdrawForCorrection(change, game.matchId);
  const { bookingId, agreedMatchId, eventId } = rotation;
  const match = {
    ...entry,
    ...lineupOf(game.playerIds),
    format: 'doubles',
    playedAt: change.nowIso,
    bookingId,
    agreedMatchId,
    eventId,
  } as const;
  const recordedId = entry.isRecorded && (await findDuplicate(change, match));
  if (!recordedId) return saveMatch(change, match);
  await change.db
    .updateTable('matches')
    .set({ rotationId: rotation.id })
    .where('id', '=', recordedId)
    .execute();
  return recordedId;
}

/** A player hears of a rotation once: when someone else first enters one of their games. */
async function tellPlayers(change: MemberChange, rotation: StoredRotation, game: StoredGame) {
  const { db, userId: actorId, nowIso } = change;
  const untold = await db
    .updateTable('rotationPlayers')
    .set({ told: true })
    .where('rotationId', '=', rotation.id)
    .where(sql<boolean>`user_id = any(${game.playerIds}::uuid[]) and user_id <> ${actorId} and not told`)
    .returning('playerId')
    .execute();
  await notify(
    change,
    untold.map(({ playerId }) => playerId),
    rotation.rated ? 'rotation.toConfirm' : 'rotation.played',
    { rotationId: rotation.id, actorId, start: rotation.startedAt, end: confirmsAtOf(nowIso) },
  );
}

/**
 * Gives a game its score. The same score again changes nothing. A different one replaces it, and if its
 * sender had not been shown the first, the game keeps both on show until someone who has seen them picks one.
 */
export async function enterScore(change: MemberChange, entry: Entry) {
  const { db, userId, now } = change;
  const { rotationId, gameId, sets, replaces } = entry;
  const rotation = await findOwnRotation(change, rotationId);
  const problem = scoreProblem(sets);
  if (problem) throw new Refusal(problem);
  await confirmOverdue(change);
  const game = await gamesIn(change, rotationId)
    .where('games.id', '=', gameId)
    .executeTakeFirstOrThrow(() => refusal('game_redrawn'));
  const updateGame = db.updateTable('rotationGames').where('id', '=', gameId);
  const standing = game.matchStatus === 'void' ? null : game.sets;
  const wasShown = isSameScore(standing, replaces);

  if (isSameScore(standing, sets)) {
    if (wasShown) await updateGame.set({ otherSets: null, otherEnteredBy: null }).execute();
    return readRotation(change, entry);
  }
  if (!takesScore(game, hasPassed(expiryOf(rotation), now))) throw whyClosed(game);

  const clashes = standing !== null && !wasShown && game.enteredBy !== userId;
  await updateGame
    .set({
      sets: JSON.stringify(sets),
      enteredBy: userId,
      otherSets: clashes ? JSON.stringify(standing) : null,
      otherEnteredBy: clashes ? game.enteredBy : null,
      matchId: await matchFor(change, rotation, game, entry),
    })
    .execute();
  await tellPlayers(change, rotation, game);
  return readRotation(change, entry);
}

export async function confirmGames(
  change: MemberChange,
  input: ParsedInputOf<typeof rotationEndpoints.confirm>,
) {
  const rotation = await findRotation(change, input.rotationId);
  const games = await gamesIn(change, rotation.id).execute();
  await confirmOverdue(change);
  await confirmWaiting(
    change,
    input.matchIds.filter((id) => games.some(({ matchId }) => matchId === id)),
  );
  return readRotation(change, input);
}
