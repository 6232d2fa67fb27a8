import * as z from 'zod';

import { type Club, clubSettingsInput, SLOTS_MAX } from '@/types/clubs';
import { typedNumber } from '@/types/typedNumber';

const { slotMinutes, cancelCutoffHours, bookAheadDays, maxUpcomingBookings, peak, maxGuests } =
  clubSettingsInput.shape;

interface Lengths {
  slotMinutes: number;
  /** In minutes, as the admin set them. They outlast a try of another slot length. */
  shortest: number;
  longest: number;
}

/** The lengths in whole slots. Rounding never allows a shorter or a longer booking while one fits between them. */
export function inSlots(lengths: Lengths) {
  const minSlots = Math.min(SLOTS_MAX, Math.ceil(lengths.shortest / lengths.slotMinutes));
  const maxSlots = Math.min(SLOTS_MAX, Math.floor(lengths.longest / lengths.slotMinutes));
  return { minSlots, maxSlots: Math.max(minSlots, maxSlots) };
}

export const rulesForm = z
  .object({
    slotMinutes,
    shortest: z.number(),
    longest: z.number(),
    cancelCutoffHours: typedNumber(cancelCutoffHours),
    bookAheadDays: typedNumber(bookAheadDays),
    maxUpcomingBookings,
    peak,
    maxGuests,
  })
  .transform(({ shortest, longest, ...rules }) => ({
    ...rules,
    ...inSlots({ ...rules, shortest, longest }),
  }));

export const rulesOf = (club: Club) => ({
  slotMinutes: club.slotMinutes,
  shortest: club.minSlots * club.slotMinutes,
  longest: club.maxSlots * club.slotMinutes,
  cancelCutoffHours: String(club.cancelCutoffHours),
  bookAheadDays: String(club.bookAheadDays),
  maxUpcomingBookings: club.maxUpcomingBookings,
  peak: club.peak,
  maxGuests: club.maxGuests,
});

export const PROPOSED = { bookAheadDays: 14, maxUpcomingBookings: 6 };
