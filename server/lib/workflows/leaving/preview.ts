import { sql } from 'kysely';

import type { ClubDeparture } from '@/types/departure';

import { upcomingBookingsOf } from './bookings';
import { comingEntriesOf } from '../../features/events';
import { findMembership, hasOtherAdmin, otherMembers } from '../../features/members';
import { involves } from '../../features/relations';
import type { ClubReading, Moment, SignedIn } from '../../platform/context';
import { countOf } from '../../platform/database/countOf';
import { personOf } from '../../platform/people';

/** What becomes of a club when this active member goes. */
export async function successionIn(
  reading: ClubReading,
  userId: string,
): Promise<Pick<ClubDeparture, 'outcome' | 'successors'>> {
  const isAdmin = (await findMembership(reading, userId))?.role === 'admin';
  if (!isAdmin || (await hasOtherAdmin(reading, userId))) return { outcome: 'carriesOn', successors: [] };
  const others = await otherMembers(reading, userId)
    .select(personOf('memberships.userId').as('person'))
    .orderBy('joinedAt')
    .orderBy('userId')
    .execute();
  return {
    outcome: others.length > 0 ? 'needsSuccessor' : 'closes',
    successors: others.map(({ person }) => person),
  };
}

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

  const succession = await successionIn(reading, userId);
  return {
    clubId: club.id,
    clubName: club.name,
    timeZone: club.timeZone,
    bookings,
    ...counts,
    ...succession,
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
    .execute();

export async function previewDeparture(caller: Moment & SignedIn) {
  const active = (await clubsOf(caller)).filter(({ status }) => status === 'active');
  return { clubs: await Promise.all(active.map((club) => previewClub({ ...caller, club }, caller.userId))) };
}
