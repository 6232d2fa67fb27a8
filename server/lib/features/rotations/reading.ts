import { type InferResult, sql } from 'kysely';

import { lineupOf } from '@/lib/rules/matchResult';
import { standingsOf } from '@/lib/rules/rotation/standings';
import type { OccasionIds } from '@/types/occasions';
import type { Person } from '@/types/people';
import type { Rotation } from '@/types/rotations';

import {
  expiredUpTo,
  expiryOf,
  findRotation,
  gamesIn,
  mayChange,
  rotationsIn,
  type StoredRotation,
} from './rotationRows';
import type { MemberReading } from '../../platform/context';
import { personOf } from '../../platform/people';
import { playedIn, ratingChangesIn, waitsFor } from '../matches';

const LISTED_MAX = 30;

/** Guests are named only to the rotation's players and to admins. */
const playersSeenBy = (reading: MemberReading, rotation: StoredRotation) =>
  rotation.players.map((player) =>
    player.isGuest && !mayChange(reading, rotation) ? { ...player, displayName: '' } : player,
  );

export async function readRotation(
  reading: MemberReading,
  { rotationId }: { rotationId: string },
): Promise<Rotation> {
  const rotation = await findRotation(reading, rotationId);
  const rows = await gamesIn(reading, rotationId)
    .select([
      personOf<Person | null>('games.enteredBy').as('enterer'),
      personOf<Person | null>('games.otherEnteredBy').as('otherEnterer'),
      sql<boolean>`${waitsFor(reading.userId)} is true`.as('waitsForMe'),
    ])
    .execute();
  const games = rows.map(({ enterer, otherSets, otherEnterer, ...game }) => ({
    ...game,
    ...lineupOf(game.playerIds),
    enteredBy: enterer,
    otherScore: otherSets && otherEnterer && { sets: otherSets, enteredBy: otherEnterer },
  }));
  const gamesPlayed = games.filter((game) => game.sets).length;
  return {
    ...rotation,
    players: playersSeenBy(reading, rotation),
    expiresAt: expiryOf(rotation),
    mayChange: mayChange(reading, rotation),
    games,
    gamesPlayed,
    gamesLeft: games.length - gamesPlayed,
    standings: standingsOf(rotation.players, games),
    ratingChanges: await ratingChangesIn(reading, rotationId),
  };
}

const gamesOfRotation = sql`rotation_games where rotation_id = rotations.id`;

const summariesIn = (reading: MemberReading) =>
  rotationsIn(reading)
    .select([
      sql<number>`(select count(sets)::int from ${gamesOfRotation})`.as('gamesPlayed'),
      sql<number>`(select count(*)::int from ${gamesOfRotation} and sets is null)`.as('gamesLeft'),
    ])
    .orderBy('startedAt', 'desc')
    .orderBy('id')
    .limit(LISTED_MAX);

const present = (reading: MemberReading, rotations: InferResult<ReturnType<typeof summariesIn>>) =>
  rotations.map((rotation) => ({
    ...rotation,
    players: playersSeenBy(reading, rotation),
    expiresAt: expiryOf(rotation),
  }));

export async function listRotationsUnderWay(reading: MemberReading) {
  const { userId, nowIso } = reading;
  const rotations = await summariesIn(reading)
    .where('startedAt', '>', expiredUpTo(nowIso))
    .where(sql<boolean>`exists (select from ${gamesOfRotation} and sets is null)`)
    .where(
      sql<boolean>`coalesce(
        (select presence = 'in' from rotation_players where rotation_id = rotations.id and user_id = ${userId}),
        started_by = ${userId})`,
    )
    .execute();
  return { items: present(reading, rotations) };
}

export const rotationsPlayedIn = async (reading: MemberReading, occasion: OccasionIds) =>
  present(reading, await summariesIn(reading).where(playedIn('rotations', occasion)).execute());
