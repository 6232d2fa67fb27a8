import { useState } from 'react';

import { useAvailability } from '@/lib/hooks/useAvailability';
import { useHeldBookings } from '@/lib/hooks/useBookings';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { allowedDurations } from '@/lib/rules/booking';
import { allowancesFor } from '@/lib/rules/bookingLimits';
import { proposedLength, type Wish, wishFor } from '@/lib/rules/bookingWish';
import { dayOf } from '@/lib/rules/clubTime';
import { minutesAfter } from '@/lib/rules/ranges';
import { bookingProblem, isFree } from '@/lib/rules/wantedBookings';
import type { CourtTime } from '@/types/bookings';
import type { FreeCourt } from '@/types/courts';

interface Terms {
  ownerId: string;
  /** The booking that would move there. */
  movingId?: string;
  byAdmin: (time: CourtTime) => boolean;
  /** The length to propose when the wish has none, or the longest below it that fits. */
  usualMinutes: number;
}

/** A court and time that a member is choosing, held to the server's rules against the live grid. */
export function useTimeChoice(first: Wish, { ownerId, movingId = '', byAdmin, usualMinutes }: Terms) {
  const club = useClub();
  const now = useNow();
  const [wish, setWish] = useState(first);
  const [wasFree, setWasFree] = useState(false);
  const { courtId, courtName, start } = wish;
  const date = dayOf(start, club.timeZone);
  const query = useAvailability(date);
  const heldOnAnyDay = useHeldBookings();

  const day = query.data && {
    ...query.data,
    bookings: query.data.bookings.filter(({ id }) => id !== movingId),
  };
  const held = [
    ...(query.data?.bookings.filter(({ owner }) => owner.id === ownerId) ?? []),
    ...heldOnAnyDay.filter((booking) => dayOf(booking.start, club.timeZone) !== date),
  ].map((booking) => ({ ...booking, ownerId }));
  const occupancy = day && { courts: day.courts, taken: [...day.bookings, ...day.blocks], held };

  const lasting = (minutes: number) => ({ courtId, start, end: minutesAfter(start, minutes) });
  const durations = allowedDurations(club).filter(
    (minutes) => occupancy && isFree(club, occupancy, lasting(minutes)),
  );
  const minutes = wish.minutes ?? proposedLength(durations, usualMinutes) ?? club.minSlots * club.slotMinutes;
  // Once shown, the length is the member's: a new neighbour must not shorten it unasked.
  if (day && wish.minutes === undefined) setWish({ ...wish, minutes });
  const fits = durations.includes(minutes);
  if (fits && !wasFree) setWasFree(true);

  const time = lasting(minutes);
  const wanted = { ...time, id: movingId, ownerId, byAdmin: byAdmin(time) };
  const problem = occupancy ? bookingProblem(club, occupancy, wanted, now) : null;

  return {
    query,
    day,
    time: { ...time, courtName },
    minutes,
    durations,
    fits,
    wasFree,
    // The day's grid leaves out a court that is out of season.
    problem: problem?.code === 'not_found' ? { code: 'court_closed' as const } : problem,
    allowances: allowancesFor(club, held, wanted, now),
    setMinutes: (length: number) => setWish({ ...wish, minutes: length }),
    moveTo: (free: FreeCourt) => setWish(wishFor(free)),
  };
}

export type TimeChoice = ReturnType<typeof useTimeChoice>;
