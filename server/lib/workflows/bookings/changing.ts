import { mayChange } from '@/lib/rules/booking';
import { placesProblem } from '@/lib/rules/openSessions';
import type {
  Booking,
  BookingChanges,
  BookingWritten,
  Move,
  SessionChanges,
  SkippedDate,
} from '@/types/bookings';

import { askDueRegulars, chooseRegulars } from './regulars';
import { audit } from '../../features/audit';
import {
  datesInScope,
  findBooking,
  moveBookings,
  previewDates,
  referencesToMove,
  requireUnstarted,
  saveSessions,
  tellConnections,
  tellWatchersOfFreeTime,
  wantedByMove,
} from '../../features/booking';
import { followLineUp, followMovedBookings } from '../../features/invitations';
import type { MemberChange, MemberReading } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';

async function findChangeable(reading: MemberReading, bookingId: string) {
  const booking = await findBooking(reading, bookingId);
  if (!mayChange(booking, reading)) throw refusal('forbidden');
  return booking;
}

async function wantedBy(reading: MemberReading, booking: Booking, move: Move) {
  return wantedByMove(reading, await datesInScope(reading, booking, move.scope), move);
}

export const previewMove = async (reading: MemberReading, move: Move) =>
  previewDates(reading, await wantedBy(reading, await findChangeable(reading, move.bookingId), move));

/** The booking itself moves or the whole change is refused. A later date that cannot follow keeps its time. */
async function moveDates(change: MemberChange, booking: Booking, move: Move): Promise<SkippedDate[]> {
  const { moved, refused } = await moveBookings(change, await wantedBy(change, booking, move));
  const own = refused.find(({ wanted }) => wanted.id === booking.id);
  if (own) throw new Refusal(own.problem);

  const [first] = moved;
  if (first && booking.owner.id !== change.userId) {
    const about = {
      ...referencesToMove(first, change.userId),
      userId: booking.owner.id,
      count: moved.length,
    };
    await audit(change, 'booking.moved', about);
  }
  await followMovedBookings(change, moved);
  await tellWatchersOfFreeTime(
    change,
    moved.map(({ before }) => before),
  );
  return refused.map(({ wanted, problem }) => ({ start: wanted.start, ...problem }));
}

/** The same for places, guests, level and note. */
async function editDates(
  change: MemberChange,
  dates: Booking[],
  changes: SessionChanges,
): Promise<SkippedDate[]> {
  const problems = dates.map((date) => placesProblem(change.club, date, changes));
  if (problems[0]) throw new Refusal(problems[0]);
  const fitting = dates.filter((_, index) => !problems[index]);
  const saved = await saveSessions(change, fitting, changes);

  if (changes.guests || changes.playersNeeded) for (const { id } of saved) await followLineUp(change, id);
  if (saved[0] && !dates[0]?.isOpenSession) await tellConnections(change, saved[0]);
  return dates.flatMap(({ start }, index) => (problems[index] ? { start, ...problems[index] } : []));
}

/** Changes a booking, or it and the later dates of its series, in one transaction. */
export async function changeBooking(change: MemberChange, input: BookingChanges): Promise<BookingWritten> {
  const { bookingId, scope, courtId, start, end, regulars, ...session } = input;
  const booking = await findChangeable(change, bookingId);
  const skipped: SkippedDate[] = [];

  if (Object.keys(session).length > 0) {
    const dates = await datesInScope(change, requireUnstarted(booking, change.now), scope);
    const bookings = dates.map((date) => date.booking);
    skipped.push(...(await editDates(change, bookings, session)));
  }
  if (courtId || start || end) skipped.push(...(await moveDates(change, booking, input)));
  if (regulars) await chooseRegulars(change, booking, regulars);
  if (booking.seriesId) await askDueRegulars(change);

  return { ...(await findBooking(change, bookingId)), ...(scope === 'later' && { skipped }) };
}
