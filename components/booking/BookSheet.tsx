import { type Href, router } from 'expo-router';
import { useState } from 'react';

import type { BookingPurpose, Wish } from '@/lib/rules/bookingWish';
import type { BookingWritten } from '@/types/bookings';

import { BookedSheet } from './BookedSheet';
import { MoveSheet } from './MoveSheet';
import { NewBookingSheet } from './NewBookingSheet';
import type { BookingPreset } from './useBookingDraft';

interface Props {
  wish: Wish;
  purpose?: BookingPurpose;
  preset?: BookingPreset;
  /** The purpose has been served, so the next tap on the grid is a plain booking again. */
  onFulfilled?: () => void;
  onClose: () => void;
}

/** Opens ready to confirm. Once the court is the member's, it offers what comes next. */
export function BookSheet({ wish, purpose = {}, preset, onFulfilled, onClose }: Props) {
  const [booked, setBooked] = useState<BookingWritten>();

  function leaveFor(href: Href) {
    onClose();
    router.push(href);
  }

  function goOn(booking: BookingWritten) {
    const { agreedMatchId, inviteUserId: userId } = purpose;
    if (!agreedMatchId && !userId) return setBooked(booking);
    onFulfilled?.();
    const invite = { kind: 'session', bookingId: booking.id, userId };
    leaveFor(userId ? { pathname: '/invite', params: invite } : `/booking/${booking.id}`);
  }

  const exits = { onLeave: leaveFor, onClose };
  if (purpose.moveId)
    return <MoveSheet bookingId={purpose.moveId} wish={wish} onMoved={onFulfilled} {...exits} />;
  if (booked) return <BookedSheet booked={booked} {...exits} />;
  return <NewBookingSheet wish={wish} purpose={purpose} preset={preset} onBooked={goOn} {...exits} />;
}
