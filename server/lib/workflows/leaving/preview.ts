import { sql } from 'kysely';

import type { ClubDeparture } from '@/types/departure';

import { upcomingBookingsOf } from '../../features/booking';
import { comingEntriesOf } from '../../features/events';
import { outcomeWithout, successorsOf } from '../../features/members';
import { involves } from '../../features/relations';
import type { ClubReading, Moment, SignedIn } from '../../platform/context';
import { countOf } from '../../platform/database/countOf';

async function previewClub(reading: ClubReading, userId: string): Promise<ClubDeparture> {
  const { db, club } = reading;
  const { owned, joined } = upcomingBookingsOf(reading, userId);
  const bookings = (await owned.execute()).map((booking) => ({ ...booking, court: booking.courtName }));
  const connected = db
    .selectFrom('connections')
    .select('status')
    .where('clubId', '=', club.id)
    .where(involves(userId));
  const counts = await db
    .selectNoFrom([
      countOf(joined).as('joinedSessions'),
      countOf(comingEntriesOf(reading, userId)).as('registrations'),
      countOf(connected.where('status', '=', 'connected')).as('connections'),
      countOf(sql`(select 1 from team_members join teams on id = team_id
        where user_id = ${userId} and club_id = ${club.id} and status = 'accepted')`).as('teams'),
      countOf(sql`(select 1 from match_players where user_id = ${userId} and club_id = ${club.id})`).as(
        'matches',
      ),
      countOf(sql`(select 1 from news where author_id = ${userId} and club_id = ${club.id})`).as('posts'),
    ])
    .executeTakeFirstOrThrow();

  const outcome = await outcomeWithout(reading, userId);
  return {
    clubId: club.id,
    clubName: club.name,
    timeZone: club.timeZone,
    bookings,
    ...counts,
    outcome,
    successors: outcome === 'needsSuccessor' ? await successorsOf(reading, userId) : [],
  };
}

/** Every club in which the user has a membership, of any status. */
export const clubsOf = ({ db, userId }: Moment & SignedIn) =>
  db
    .selectFrom('clubs')
    .innerJoin('memberships', 'clubId', 'id')
    .selectAll('clubs')
    .select('status')
    .where('userId', '=', userId)
    .orderBy('searchName')
    .orderBy('id')
    .execute();

export async function previewDeparture(caller: Moment & SignedIn) {
  const active = (await clubsOf(caller)).filter(({ status }) => status === 'active');
  return { clubs: await Promise.all(active.map((club) => previewClub({ ...caller, club }, caller.userId))) };
}
