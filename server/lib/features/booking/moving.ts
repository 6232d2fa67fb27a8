import { sql } from 'kysely';

import { moveProblem } from '@/lib/rules/booking';
import { movedAlong, staysByAdmin } from '@/lib/rules/bookingSeries';
import { everyoneOn } from '@/lib/rules/openSessions';
import { isSameCourtTime } from '@/lib/rules/ranges';
import { decideInTurn, type Wanted } from '@/lib/rules/wantedBookings';
import type { Booking, Move } from '@/types/bookings';

import type { MemberChange, MemberReading } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { notifyEach } from '../notifications';
import { bookingsById, idsOf, referencesTo } from './bookingRows';
import { occupancyOf } from './occupancy';
import { publishBookings } from './publishing';
import type { DateInScope } from './series';

interface Moved {
  before: Booking;
  after: Booking;
}

type WantedMove = Wanted & { before: Booking };

/** Where a move would put each of these dates. Those that it leaves where they are drop out. */
export function wantedByMove(
  { club, userId, now }: MemberReading,
  dates: DateInScope[],
  to: Move,
): WantedMove[] {
  const from = dates[0]?.booking;
  if (!from) return [];
  if (to.end && to.end <= (to.start ?? from.start)) throw refusal('end_before_start', { field: 'end' });
  return dates.flatMap(({ booking, weeksOn }) => {
    const time = movedAlong(booking, weeksOn, { from, to }, club.timeZone);
    if (isSameCourtTime(time, booking)) return [];
    const tooLate = moveProblem(club, booking, time, now);
    if (tooLate) throw new Refusal(tooLate);
    const byAdmin = staysByAdmin(booking, time, userId);
    return { ...time, id: booking.id, ownerId: booking.owner.id, byAdmin, before: booking };
  });
}

/** Moves the bookings that the rules grant their new time, and tells their players. The others stay as they are. */
export async function moveBookings(change: MemberChange, moves: WantedMove[]) {
  if (moves.length === 0) return { moved: [], refused: [] };
  const ownerIds = moves.map(({ ownerId }) => ownerId);
  const decided = decideInTurn(change.club, await occupancyOf(change, moves, ownerIds), moves, change.now);
  const granted = decided.flatMap(({ wanted, problem }) => (problem ? [] : wanted));
  const refused = decided.flatMap(({ wanted, problem }) => (problem ? { wanted, problem } : []));

  await sql`
    update reservations
    set court_id = "courtId", starts_at = start, ends_at = "end", by_admin = "byAdmin", version = version + 1,
      moved_at = case when starts_at = start then moved_at else ${change.nowIso}::timestamptz end
    from json_to_recordset(${JSON.stringify(granted)})
      as move (id uuid, "courtId" uuid, start timestamptz, "end" timestamptz, "byAdmin" boolean)
    where reservations.id = move.id`.execute(change.db);
  const bookings = await bookingsById(change, idsOf(granted)).execute();
  const moved: Moved[] = bookings.flatMap((after) =>
    granted.filter(({ id }) => id === after.id).map(({ before }) => ({ before, after })),
  );

  publishBookings(
    change,
    bookings,
    moved.map(({ before }) => before),
  );
  await notifyEach(
    change,
    'booking.moved',
    moved.map((move) => ({
      recipients: everyoneOn(move.after),
      references: referencesToMove(move, change.userId),
    })),
  );
  return { moved, refused };
}

export const referencesToMove = ({ before, after }: Moved, actorId: string) => ({
  ...referencesTo(after, actorId),
  end: after.end,
  formerCourtId: before.courtId,
  formerStart: before.start,
});
