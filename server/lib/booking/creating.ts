import { sql } from 'kysely';

import { DAILY_LIMIT, timeProblem } from '@/lib/rules/booking';
import { dayOf, dayRange } from '@/lib/rules/clubTime';
import type { Booking, bookingEndpoints, CourtTime } from '@/types/bookings';
import type { ParsedInputOf } from '@/types/endpoint';
import type { Person } from '@/types/people';

import type { MemberChange } from '../context';
import { attachInvitation } from '../invitations/bookingLinks';
import { personOf } from '../people';
import { notFound, Refusal, refusal } from '../refusal';
import { addPlayer, tellConnections } from './players';
import { publishBookings } from './publishing';

type NewBooking = Omit<ParsedInputOf<typeof bookingEndpoints.create>, 'invitationId'>;

interface Attempt {
  /** Null when nothing was stored. */
  id: string | null;
  courtName: string;
  active: boolean;
  held: number;
  owner: Person;
}

/**
 * Checks the court and the daily limit and stores the booking, in one round trip.
 * The member's lock keeps the count true. Without `on conflict`, racing inserts would deadlock.
 */
async function attemptBooking({ db, club, userId, nowIso }: MemberChange, wanted: NewBooking) {
  const day = dayRange(dayOf(wanted.start, club.timeZone), club.timeZone);
  const { rows } = await sql<Attempt>`
    with court as (
      select id, club_id, name, active, (
        select count(*) from reservations
        where owner_id = ${userId} and club_id = courts.club_id and status = 'confirmed'
          and starts_at >= ${day.start} and starts_at < ${day.end} and starts_at > ${nowIso}
      ) as held
      from courts where id = ${wanted.courtId} and club_id = ${club.id}
    ), stored as (
      insert into reservations
        (club_id, court_id, kind, starts_at, ends_at, owner_id, is_open_session, players_needed, created_at)
      select club_id, id, 'booking', ${wanted.start}, ${wanted.end}, ${userId},
        ${wanted.isOpenSession}, ${wanted.playersNeeded}, ${nowIso}
      from court where active and held < ${DAILY_LIMIT}
      on conflict do nothing
      returning id
    )
    select (select id from stored), name as court_name, active, held, ${personOf(sql`${userId}`)} as owner
    from court`.execute(db);
  return rows[0];
}

async function whyNotStored(
  { db, userId }: MemberChange,
  { courtId, start, end }: CourtTime,
  attempt: Attempt,
) {
  if (!attempt.active) return refusal('court_inactive');
  const own = await db
    .selectFrom('reservations')
    .select('id')
    .where((where) =>
      where.and({ ownerId: userId, courtId, startsAt: start, endsAt: end, status: 'confirmed' }),
    )
    .executeTakeFirst();
  if (own) return refusal('slot_taken', { ownBookingId: own.id });
  return attempt.held < DAILY_LIMIT ? refusal('slot_taken') : refusal('daily_limit', { max: DAILY_LIMIT });
}

/** Runs under the club's shared lock: bookings are made side by side, and the table keeps them apart. */
export async function createBooking(
  change: MemberChange,
  { invitationId, ...wanted }: ParsedInputOf<typeof bookingEndpoints.create>,
) {
  const problem = timeProblem(change.club, wanted, change.now);
  if (problem) throw new Refusal(problem);
  const attempt = await attemptBooking(change, wanted);
  if (!attempt) throw notFound();
  const { id, courtName, owner } = attempt;
  if (!id) throw await whyNotStored(change, wanted, attempt);

  let booking: Booking = { ...wanted, id, courtName, owner, players: [], status: 'confirmed', version: 1 };
  publishBookings(change, [booking]);
  if (invitationId) {
    for (const playerId of await attachInvitation(change, invitationId, booking)) {
      booking = await addPlayer(change, id, playerId);
    }
  }
  if (booking.isOpenSession) await tellConnections(change, booking);
  return booking;
}
