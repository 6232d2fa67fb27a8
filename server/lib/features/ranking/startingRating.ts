import type { ClubChange } from '../../platform/context';

/** Gives a member the rating that they bring from the club's old ladder. Says no once they have a rated match. */
export async function setStartingRating({ db, club, publish }: ClubChange, userId: string, rating: number) {
  const started = await db
    .updateTable('memberships')
    .set({ startingRating: rating, rating })
    .where('clubId', '=', club.id)
    .where('userId', '=', userId)
    .where('ratedMatches', '=', 0)
    .returning('userId')
    .executeTakeFirst();
  if (started) publish({ type: 'ranking.changed' });
  return started !== undefined;
}
