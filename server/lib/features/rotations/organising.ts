import { minutesAfter } from '@/lib/rules/ranges';
import { comingsAndGoings, MAX_PASSES, MAX_ROTATIONS_A_DAY, sizeProblem } from '@/lib/rules/rotation/lineUp';
import type { ParsedInputOf } from '@/types/endpoint';
import type { rotationEndpoints } from '@/types/endpoints/rotations';
import { ROTATION_PLAYERS } from '@/types/rotations';

import { drawGames, dropUnplayedGames, hasGamesLeft } from './drawing';
import { admitPlayers, releasePlayers } from './players';
import { readRotation } from './reading';
import { findOpenRotation } from './rotationRows';
import type { MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { closeResultQuestion, ownOccasion } from '../matches';

type Input<Route extends keyof typeof rotationEndpoints> = ParsedInputOf<(typeof rotationEndpoints)[Route]>;

function refuseSize(players: number) {
  const problem = sizeProblem(players);
  if (problem) throw new Refusal(problem);
}

async function refusePileUp({ db, userId, nowIso }: MemberChange) {
  const startedToday = await db
    .selectFrom('rotations')
    .select('id')
    .where('startedBy', '=', userId)
    .where('startedAt', '>', minutesAfter(nowIso, -24 * 60))
    .execute();
  if (startedToday.length >= MAX_ROTATIONS_A_DAY)
    throw refusal('rotation_limit', { max: MAX_ROTATIONS_A_DAY });
}

export async function startRotation(change: MemberChange, input: Input<'start'>) {
  const { db, club, userId, role, nowIso } = change;
  const { guests, courts, rated } = input;
  const memberIds = [...new Set(input.players)];
  refuseSize(memberIds.length + guests.length);
  if (role !== 'admin' && !memberIds.includes(userId))
    throw refusal('starter_not_playing', { field: 'players' });
  await refusePileUp(change);

  const occasion = await ownOccasion(change, input, { playerIds: memberIds, playedAt: nowIso });
  const rotation = await db
    .insertInto('rotations')
    .values({ clubId: club.id, startedBy: userId, startedAt: nowIso, courts, rated, ...occasion })
    .returningAll()
    .executeTakeFirstOrThrow();
  await admitPlayers(change, { id: rotation.id, players: [] }, memberIds, guests);
  await drawGames(change, rotation);
  await closeResultQuestion(change, occasion);
  return readRotation(change, { rotationId: rotation.id });
}

/** Lets players come, go and sit a round out, and draws the games still to play again. */
export async function changeRotation(change: MemberChange, input: Input<'change'>) {
  const { rotationId, skipping } = input;
  const rotation = await findOpenRotation(change, rotationId);
  const { courts = rotation.courts } = input;
  const { arriving, newGuests, leaving } = comingsAndGoings(rotation.players, input);
  const arrivals = arriving.length + newGuests.length;
  const size =
    rotation.players.filter(({ presence }) => presence === 'in').length + arrivals - leaving.length;
  // Anyone may go home, even if too few are left to play on.
  if (input.players || size > ROTATION_PLAYERS.max) refuseSize(size);

  await releasePlayers(change, rotationId, leaving);
  await admitPlayers(change, rotation, arriving, newGuests);
  await change.db.updateTable('rotations').set({ courts }).where('id', '=', rotationId).execute();

  const altersPlan = leaving.length + skipping.length > 0 || courts !== rotation.courts;
  if (arrivals > 0 || (altersPlan && (await hasGamesLeft(change, rotationId)))) {
    const { emptiedRound } = await drawGames(change, { ...rotation, courts }, skipping);
    if (emptiedRound && skipping.length > 0) throw refusal('nobody_to_stand_in');
  }
  return readRotation(change, input);
}

export async function finishRotation(change: MemberChange, input: Input<'finish'>) {
  await findOpenRotation(change, input.rotationId);
  await dropUnplayedGames(change, input.rotationId);
  return readRotation(change, input);
}

/** Draws the rest of the pass or, when its new partners have run out, another. With games left it does nothing. */
export async function playOn(change: MemberChange, input: Input<'playOn'>) {
  const rotation = await findOpenRotation(change, input.rotationId);
  if (await hasGamesLeft(change, rotation.id)) return readRotation(change, input);
  refuseSize(rotation.players.filter(({ presence }) => presence === 'in').length);

  const { drewAny } = await drawGames(change, rotation);
  if (!drewAny) {
    const pass = rotation.pass + 1;
    if (pass > MAX_PASSES) throw refusal('pass_limit', { max: MAX_PASSES });
    await change.db.updateTable('rotations').set({ pass }).where('id', '=', rotation.id).execute();
    await drawGames(change, { ...rotation, pass });
  }
  return readRotation(change, input);
}
