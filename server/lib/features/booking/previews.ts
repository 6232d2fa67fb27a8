import { bookingProblem, decideInTurn, type Wanted } from '@/lib/rules/wantedBookings';
import type { DatePreview } from '@/types/bookingSeries';
import type { Page } from '@/types/fields';

import type { ClubReading } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { courtsOf } from '../courts';
import { occupancyOf } from './occupancy';

/** What would become of each date, with another court for one that is refused only for its own. */
export async function previewDates(reading: ClubReading, dates: Wanted[]): Promise<Page<DatePreview>> {
  const { db, club, now } = reading;
  const courts = await courtsOf(db, club.id);
  const occupancy = await occupancyOf(
    reading,
    dates.flatMap((date) => courts.map(({ id }) => ({ ...date, courtId: id }))),
    dates.map(({ ownerId }) => ownerId),
  );
  const items = decideInTurn(club, occupancy, dates, now).map(({ wanted, problem }) => {
    const court = courts.find(({ id }) => id === wanted.courtId);
    if (!court) throw notFound();
    const isAboutTheCourt = problem?.code === 'slot_taken' || problem?.code === 'court_closed';
    const otherCourt =
      isAboutTheCourt &&
      courts.find(({ id }) => !bookingProblem(club, occupancy, { ...wanted, courtId: id }, now));
    return { ...wanted, courtName: court.name, problem, otherCourt: otherCourt || null };
  });
  return { items, nextCursor: null };
}
