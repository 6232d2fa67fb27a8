import { sql } from 'kysely';

import { guestsProblem, MAX_PLAYERS_EVER } from '@/lib/rules/rotation/lineUp';
import type { Presence, RotationPlayer } from '@/types/rotations';

import { drawGames, hasGamesLeft } from './drawing';
import { expiredUpTo, rotationsIn } from './rotationRows';
import type { ClubChange, MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { lookUpMembers } from '../matches';

const setPresence = (
  { db }: ClubChange,
  rotationId: string,
  playerIds: readonly string[],
  presence: Presence,
) =>
  db
    .updateTable('rotationPlayers')
    .set({ presence })
    .where('rotationId', '=', rotationId)
    .where(sql<boolean>`player_id = any(${playerIds}::uuid[])`)
    .execute();

async function checkArrivals(
  change: MemberChange,
  listed: readonly RotationPlayer[],
  playerIds: readonly string[],
) {
  const memberOf = await lookUpMembers(change, playerIds);
  for (const playerId of playerIds) {
    const known = listed.find(({ id }) => id === playerId);
    if (known?.isGuest) continue;
    const member = memberOf(playerId);
    if (!member) throw refusal('rotation_player_unknown', { field: 'players' });
    const params = { field: 'players', name: member.name };
    if (!member.active) throw refusal('player_inactive', params);
    if (known?.presence === 'steppedOut' && playerId !== change.userId) throw refusal('stepped_out', params);
  }
}

/** Adds members and guests, and brings back players who had left. */
export async function admitPlayers(
  change: MemberChange,
  { id: rotationId, players: listed }: { id: string; players: readonly RotationPlayer[] },
  playerIds: readonly string[],
  guests: readonly string[],
) {
  const newIds = playerIds.filter((playerId) => !listed.some(({ id }) => id === playerId));
  const problem = guestsProblem(guests);
  if (problem) throw new Refusal(problem);
  if (listed.length + newIds.length + guests.length > MAX_PLAYERS_EVER) {
    throw refusal('rotation_player_limit', { max: MAX_PLAYERS_EVER });
  }
  await checkArrivals(change, listed, playerIds);

  await setPresence(change, rotationId, playerIds, 'in');
  await sql`
    insert into rotation_players (rotation_id, player_id, user_id, guest_name, guest_of)
    select ${rotationId}::uuid, id, id, null, null from unnest(${newIds}::uuid[]) as id
    union all
    select ${rotationId}, gen_random_uuid(), null, name, ${change.userId}::uuid from unnest(${guests}::text[]) as name`.execute(
    change.db,
  );
}

export async function releasePlayers(change: MemberChange, rotationId: string, playerIds: readonly string[]) {
  await setPresence(change, rotationId, playerIds, 'left');
  if (playerIds.includes(change.userId)) await setPresence(change, rotationId, [change.userId], 'steppedOut');
}

/** Takes a member who leaves the club out of the games that they had still to play. */
export async function dropFromRotations(change: ClubChange, userId: string) {
  const rotations = await rotationsIn(change)
    .innerJoin('rotationPlayers as own', 'own.rotationId', 'rotations.id')
    .where('own.userId', '=', userId)
    .where('own.presence', '=', 'in')
    .where('startedAt', '>', expiredUpTo(change.nowIso))
    .execute();
  for (const rotation of rotations) {
    await setPresence(change, rotation.id, [userId], 'left');
    if (await hasGamesLeft(change, rotation.id)) await drawGames(change, rotation);
  }
}
