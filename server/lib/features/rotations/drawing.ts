import { sql } from 'kysely';

import { USUAL_STARTING_RATING } from '@/lib/rules/rating';
import { planGames } from '@/lib/rules/rotation/plan';
import { keptGames, openRounds } from '@/lib/rules/rotation/rounds';

import { gamesIn, type StoredRotation } from './rotationRows';
import type { ClubChange } from '../../platform/context';

/** A guest is drawn as if they were a new member. */
const playersHere = ({ db, club }: ClubChange, rotationId: string) =>
  db
    .selectFrom('rotationPlayers')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'rotationPlayers.userId').on('memberships.clubId', '=', club.id),
    )
    .select(['playerId as id', sql<number>`coalesce(rating, ${USUAL_STARTING_RATING})`.as('rating')])
    .where('rotationId', '=', rotationId)
    .where('presence', '=', 'in')
    .orderBy('seq')
    .execute();

export const dropUnplayedGames = ({ db }: ClubChange, rotationId: string, keptIds: readonly string[] = []) =>
  db
    .deleteFrom('rotationGames')
    .where('rotationId', '=', rotationId)
    .where('sets', 'is', null)
    .where(sql<boolean>`id <> all(${keptIds}::uuid[])`)
    .execute();

export async function hasGamesLeft(change: ClubChange, rotationId: string) {
  return Boolean(
    await gamesIn(change, rotationId).where('games.sets', 'is', null).limit(1).executeTakeFirst(),
  );
}

/** Draws the games still to play afresh, for those who are here now. Says what that came to. */
export async function drawGames(
  change: ClubChange,
  { id: rotationId, courts, pass }: Pick<StoredRotation, 'id' | 'courts' | 'pass'>,
  skipping: readonly string[] = [],
) {
  const players = await playersHere(change, rotationId);
  const games = await gamesIn(change, rotationId).execute();
  const playerIds = players.map(({ id }) => id).filter((id) => !skipping.includes(id));
  const kept = keptGames(games, { playerIds, courts });
  const [round] = openRounds(games);
  const planned = planGames({
    players,
    courts,
    pass,
    kept,
    underWay: round ? { round, skipping } : undefined,
  });

  await dropUnplayedGames(
    change,
    rotationId,
    kept.map(({ id }) => id),
  );
  await sql`
    insert into rotation_games (rotation_id, pass, round, court, player_ids)
    select ${rotationId}, pass, round, court, "playerIds"
    from json_to_recordset(${JSON.stringify(planned)}) as game (pass int, round int, court int, "playerIds" uuid[])`.execute(
    change.db,
  );
  return {
    drewAny: planned.length > 0,
    emptiedRound: round !== undefined && ![...kept, ...planned].some((game) => game.round === round),
  };
}
