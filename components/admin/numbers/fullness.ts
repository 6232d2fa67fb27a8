import type { Fullness } from '@/types/clubData';

/** Bookings that were kept when the hours changed can lie outside them, so a share stops at 1. */
export const shareOf = ({ usedHours, openHours }: Fullness) =>
  usedHours > 0 ? usedHours / Math.max(usedHours, openHours) : 0;

export const percentOf = (fullness: Fullness) => Math.round(shareOf(fullness) * 100);
