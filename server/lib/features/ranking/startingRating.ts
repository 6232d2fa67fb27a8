import { sql } from 'kysely';

import type { ClubChange } from '../../platform/context';

/** Gives a member the rating that they bring from the club's old ladder. Says no once they have a rated match. */
export async function setStartingRating({ db, club, publish }: ClubChange, userId: string, rating: number) {
  const { rows } = await sql`update memberships set starting_rating = ${rating}, rating = ${rating}
    where club_id = ${club.id} and user_id = ${userId} and rated_matches = 0 returning user_id`.execute(db);
  if (rows.length > 0) publish({ type: 'ranking.changed' });
  return rows.length > 0;
}
