import { sql } from 'kysely';

import { hasPassed, minutesAfter } from '@/lib/rules/ranges';
import { HOURS_OPEN } from '@/lib/rules/rotation/lineUp';
import type { RotationPlayer } from '@/types/rotations';

import type { ClubReading, MemberReading } from '../../platform/context';
import { imageUrlOf } from '../../platform/people';
import { notFound, refusal } from '../../platform/refusal';

const playersOfRotation = sql<RotationPlayer[]>`(
  select coalesce(json_agg(json_build_object(
    'id', player_id, 'displayName', coalesce(users.display_name, guest_name, ''),
    'photoUrl', ${imageUrlOf('users.photoId')}, 'isGuest', user_id is null, 'presence', presence) order by seq), '[]')
  from rotation_players left join users on users.id = user_id where rotation_id = rotations.id)`;

export const rotationsIn = ({ db, club }: ClubReading) =>
  db
    .selectFrom('rotations')
    .selectAll('rotations')
    .select(playersOfRotation.as('players'))
    .where('rotations.clubId', '=', club.id);

export const findRotation = (reading: ClubReading, rotationId: string) =>
  rotationsIn(reading).where('rotations.id', '=', rotationId).executeTakeFirstOrThrow(notFound);

export type StoredRotation = Awaited<ReturnType<typeof findRotation>>;

export const expiryOf = ({ startedAt }: Pick<StoredRotation, 'startedAt'>) =>
  minutesAfter(startedAt, HOURS_OPEN * 60);

/** No rotation that is still open at `nowIso` started at or before this. */
export const expiredUpTo = (nowIso: string) => minutesAfter(nowIso, -HOURS_OPEN * 60);

export const mayChange = ({ userId, role }: MemberReading, { players }: StoredRotation) =>
  role === 'admin' || players.some(({ id }) => id === userId);

export async function findOwnRotation(reading: MemberReading, rotationId: string) {
  const rotation = await findRotation(reading, rotationId);
  if (!mayChange(reading, rotation)) throw refusal('rotation_players_only');
  return rotation;
}

/** A rotation whose plan the caller may change. */
export async function findOpenRotation(reading: MemberReading, rotationId: string) {
  const rotation = await findOwnRotation(reading, rotationId);
  if (hasPassed(expiryOf(rotation), reading.now)) throw refusal('rotation_expired', { hours: HOURS_OPEN });
  return rotation;
}

export const gamesIn = ({ db }: ClubReading, rotationId: string) =>
  db
    .selectFrom('rotationGames as games')
    .leftJoin('matches', 'matches.id', 'games.matchId')
    .selectAll('games')
    .select('matches.status as matchStatus')
    .where('games.rotationId', '=', rotationId)
    .orderBy('games.round')
    .orderBy('games.court');
