import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useClubTime } from '@/lib/hooks/useClubTime';
import { type BookingPurpose, NO_PURPOSE, purposeIn } from '@/lib/rules/bookingWish';
import { dayOf, instantAt } from '@/lib/rules/clubTime';
import { clockTimeInput } from '@/types/clubs';
import { daySchema, instantInput } from '@/types/fields';

type Link = Partial<Record<keyof BookingPurpose | 'date' | 'time' | 'courtId' | 'start', string>>;

const NO_SLOT = { time: undefined, courtId: undefined, start: undefined };

/** A new address renders every navigator, so a picked day is drawn first and written there after this long. */
const ADDRESS_DELAY_MS = 300;

/** The day on show and what the booking is for. Both live in the address, so that a reload keeps them. */
export function useCourtsLink() {
  const { today, timeZone } = useClubTime();
  const link = useLocalSearchParams<Link>();
  const navigation = useNavigation<{ setParams: (link: Link) => void }>();
  const [picked, setPicked] = useState<string>();

  useEffect(() => {
    if (!picked) return;
    const timer = setTimeout(() => {
      // Today is left out, so that a tab left open moves on at midnight.
      navigation.setParams({ date: picked === today ? undefined : picked, ...NO_SLOT });
      setPicked(undefined);
    }, ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [picked, today, navigation]);

  // A plain address asks no schema, so the grid is drawn before zod has started.
  const start = link.start ? instantInput.safeParse(link.start).data : undefined;
  const day = link.date ? daySchema.safeParse(link.date).data : undefined;
  const time = link.time ? clockTimeInput.safeParse(link.time).data : undefined;
  const date = picked ?? (start ? dayOf(start, timeZone) : day) ?? today;
  return {
    date,
    setDate: (day: string) => setPicked(day),
    openAt: picked ? undefined : (start ?? (time && instantAt(date, time, timeZone))),
    courtId: link.courtId,
    /** Keeps the day of a linked slot, so that a reload does not open its sheet again. */
    dropSlot: () => setPicked(date),
    purpose: purposeIn(link),
    dropPurpose: () => navigation.setParams(NO_PURPOSE),
  };
}
