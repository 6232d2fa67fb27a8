import { useEffect, useEffectEvent, useState } from 'react';

import { haptics } from '@/lib/device/haptics';
import { useAvailability } from '@/lib/hooks/useAvailability';
import { useBookCourt } from '@/lib/hooks/useBookings';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { DAILY_LIMIT, timeProblem } from '@/lib/rules/booking';
import { type BookingPurpose, grantedBy, isTaken, type Wish, wishFor } from '@/lib/rules/bookingWish';
import { dayOf } from '@/lib/rules/clubTime';
import { durationsThatFit } from '@/lib/rules/freeGaps';
import { byStart, minutesAfter, minutesOf } from '@/lib/rules/ranges';
import { useLastLength } from '@/store/useLastLength';
import { type Booking, PLAYERS_NEEDED } from '@/types/bookings';
import type { FreeCourt } from '@/types/courts';
import type { Problem } from '@/types/errors';

import type { SessionChoice } from './SessionFields';

/** A booking in the making, checked against the live grid for as long as it is open. */
export function useBookingDraft(first: Wish, purpose: BookingPurpose, onBooked?: (booking: Booking) => void) {
  const club = useClub();
  const userId = useMe().user.id;
  const now = useNow();
  const book = useBookCourt();
  const [wish, setWish] = useState(first);
  const [session, setSession] = useState<SessionChoice>({
    isOpenSession: Boolean(purpose.inviteUserId),
    playersNeeded: PLAYERS_NEEDED.usual,
  });
  const [hasFitted, setHasFitted] = useState(false);

  const query = useAvailability(dayOf(wish.start, club.timeZone));
  const day = query.data;
  const { courtId, start, minutes = club.minSlots * club.slotMinutes } = wish;
  const wanted = { courtId, start, end: minutesAfter(start, minutes) };
  const durations = day ? durationsThatFit(club, day, courtId, start, now) : [];
  const fits = durations.includes(minutes);
  if (fits && !hasFitted) setHasFitted(true);

  const held = day?.bookings.filter((own) => own.owner.id === userId && own.start > now.toISOString()) ?? [];
  const left = Math.max(0, DAILY_LIMIT - held.length);
  const booked = day && grantedBy(day.bookings, wish, userId);
  const announce = useEffectEvent(() => {
    if (!booked || book.isIdle) return;
    haptics.success();
    useLastLength.setState({ minutes: minutesOf(booked) });
    onBooked?.(booked);
  });
  useEffect(() => announce(), [booked?.id]);

  function obstacle(): Problem | null {
    if (left === 0) return { code: 'daily_limit', params: { max: DAILY_LIMIT } };
    if (day && hasFitted && isTaken(day, wanted)) return { code: 'slot_taken' };
    return timeProblem(club, wanted, now);
  }

  // The server names the member's own booking when that is what stands in the way.
  const refusal = book.error?.problem.params?.ownBookingId ? null : book.error?.problem;

  function change(next: Wish) {
    book.reset();
    setWish(next);
  }

  return {
    query,
    wanted: { ...wanted, courtName: wish.courtName },
    minutes,
    durations,
    fits,
    left,
    held: held.sort(byStart),
    booked,
    problem: obstacle() ?? refusal,
    session,
    setSession,
    setMinutes: (length: number) => change({ ...wish, minutes: length }),
    moveTo: (free: FreeCourt) => change(wishFor(free)),
    isSaving: book.isPending,
    save: () => book.mutate({ ...wanted, ...session, invitationId: purpose.invitationId }),
  };
}
