import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { DAILY_LIMIT, timeProblem } from '@/lib/rules/booking';
import { dayOf, dayRange } from '@/lib/rules/clubTime';
import type { Booking, bookingEndpoints } from '@/types/bookings';
import type { ParsedInputOf } from '@/types/endpoint';
import type { Person } from '@/types/people';

import { addPlayer, tellConnections } from './players';
import { publishBookings } from './publishing';
import type { ClubChange } from '../../platform/context';
import type { Admitted } from '../../platform/http/clubWrites';
import { personOf } from '../../platform/people';
import { notFound, Refusal, refusal } from '../../platform/refusal';
import { attachInvitation } from '../invitations';

type NewBooking = ParsedInputOf<typeof bookingEndpoints.create>;

interface Attempt {
  id: string;
  owner: Person;
  isStored: boolean;
  courtName: string;
  active: boolean;
  /** How many bookings the member already had to come on that day. */
  held: number;
  /** The one of those that is for this very court and time. */
  ownBookingId: string | null;
}

/**
 * Checks the courts and the daily limits and stores the bookings, first come first served, in one statement.
 * No member has two in it, which keeps the counts true. A court that is not the club's gives no row.
 */
async function attemptBookings({ db, club, nowIso }: ClubChange, requests: Admitted<NewBooking>[]) {
  const wanted = requests.map(({ change, input }, turn) => {
    const day = dayRange(dayOf(input.start, club.timeZone), club.timeZone);
    return { ...input, turn, id: randomUUID(), userId: change.userId, dayStart: day.start, dayEnd: day.end };
  });
  const { rows } = await sql<Attempt>`
    with wanted as materialized (
      select * from json_to_recordset(${JSON.stringify(wanted)}) as wanted (
        turn int, id uuid, "userId" uuid, "courtId" uuid, start timestamptz, "end" timestamptz,
        "dayStart" timestamptz, "dayEnd" timestamptz, "isOpenSession" boolean, "playersNeeded" int
      ), lateral (
        select name as court_name, active from courts where id = "courtId" and club_id = ${club.id}
      ) as court, lateral (
        select count(*) as held,
          min(id::text) filter (where (court_id, starts_at, ends_at) = ("courtId", start, "end")) as own_booking_id
        from reservations
        where owner_id = "userId" and club_id = ${club.id} and status = 'confirmed'
          and starts_at >= "dayStart" and starts_at < "dayEnd" and starts_at > ${nowIso}
      ) as own
    ), stored as (
      insert into reservations
        (id, club_id, court_id, kind, starts_at, ends_at, owner_id, is_open_session, players_needed, created_at)
      select id, ${club.id}, "courtId", 'booking', start, "end", "userId", "isOpenSession", "playersNeeded", ${nowIso}
      from wanted where active and held < ${DAILY_LIMIT} order by turn
      on conflict do nothing
      returning id
    )
    select id, id in (table stored) as is_stored, court_name, active, held, own_booking_id,
      ${personOf(sql`wanted."userId"`)} as owner
    from wanted`.execute(db);
  return new Map(rows.map((attempt) => [attempt.owner.id, attempt]));
}

function whyNotStored({ active, ownBookingId, held }: Attempt) {
  if (!active) return refusal('court_inactive');
  if (ownBookingId) return refusal('slot_taken', { ownBookingId });
  return held < DAILY_LIMIT ? refusal('slot_taken') : refusal('daily_limit', { max: DAILY_LIMIT });
}

async function followUp({ change, input }: Admitted<NewBooking>, attempt?: Attempt) {
  if (!attempt) return notFound();
  if (!attempt.isStored) return whyNotStored(attempt);
  const { id, courtName, owner } = attempt;
  const { invitationId, ...wanted } = input;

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

/** An invitation can still refuse a booking that is stored, and the rollback must take no other with it. */
export const needsOwnTransaction = ({ invitationId }: NewBooking) => Boolean(invitationId);

/** Gives a booking or a refusal for each request. They come from different members. */
export async function createBookings(requests: Admitted<NewBooking>[], change: ClubChange) {
  const problems = new Map(
    requests.map((request) => [request, timeProblem(change.club, request.input, change.now)]),
  );
  const attempts = await attemptBookings(
    change,
    requests.filter((request) => !problems.get(request)),
  );

  const results: (Booking | Refusal)[] = [];
  for (const [request, problem] of problems) {
    results.push(
      problem ? new Refusal(problem) : await followUp(request, attempts.get(request.change.userId)),
    );
  }
  return results;
}
