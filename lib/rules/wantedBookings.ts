import type { CourtTime } from '@/types/bookings';
import type { Club } from '@/types/clubs';
import type { Court } from '@/types/courts';
import type { Problem } from '@/types/errors';

import { hoursProblem, startProblem } from './booking';
import { type Counted, limitProblem } from './bookingLimits';
import { courtProblem } from './courtHours';
import { collides, isSameCourtTime } from './ranges';

/** A court and a time for a member. A new booking has a new id, and one that is moved has its own. */
export type Wanted = CourtTime & Counted & { ownerId: string };

/** What the rules need to know of the courts. */
export interface Occupancy {
  courts: Pick<Court, 'id' | 'name' | 'active' | 'hours'>[];
  /** At least the bookings and blocks that lie on the wanted times. */
  taken: (CourtTime & { id: string })[];
  /**
   * The owners' confirmed bookings, from this week on. Those of other weeks than the wanted ones may be left out,
   * unless they are being moved, or are so many that the wanted ones could pass the limit on upcoming bookings.
   */
  held: Wanted[];
}

/** Why a court cannot be had at that time by anyone. */
function openProblem(club: Club, { courts }: Occupancy, time: CourtTime): Problem | null {
  const court = courts.find(({ id }) => id === time.courtId);
  if (!court) return { code: 'not_found' };
  return hoursProblem(club, time) ?? courtProblem(club, court, time);
}

export const isFree = (club: Club, occupancy: Occupancy, time: CourtTime) =>
  !occupancy.taken.some((other) => collides(other, time)) && !openProblem(club, occupancy, time);

/** Every rule for making, moving or repeating a booking, in the order in which a member hears of them. */
export function bookingProblem(club: Club, occupancy: Occupancy, wanted: Wanted, now: Date): Problem | null {
  const held = occupancy.held.filter(({ ownerId }) => ownerId === wanted.ownerId);
  const keepsItsStart = held.some(({ id, start }) => id === wanted.id && start === wanted.start);
  const twin = held.find((own) => own.id !== wanted.id && isSameCourtTime(own, wanted));
  const isTaken = occupancy.taken.some((other) => other.id !== wanted.id && collides(other, wanted));
  return (
    (keepsItsStart ? null : startProblem(club, wanted, now)) ??
    openProblem(club, occupancy, wanted) ??
    (twin ? { code: 'slot_taken', params: { ownBookingId: twin.id } } : null) ??
    limitProblem(club, held, wanted, now) ??
    (isTaken ? { code: 'slot_taken' } : null)
  );
}

/** First come, first served: each one that is granted counts against those after it. */
export function decideInTurn<Item extends Wanted>(
  club: Club,
  occupancy: Occupancy,
  items: Item[],
  now: Date,
) {
  let { taken, held } = occupancy;
  return items.map((wanted) => {
    const problem = bookingProblem(club, { courts: occupancy.courts, taken, held }, wanted, now);
    if (!problem) {
      // A moved booking's old time stays taken, so that the moves can be stored in any order.
      taken = [...taken, wanted];
      held = [...held.filter(({ id }) => id !== wanted.id), wanted];
    }
    return { wanted, problem };
  });
}
