import { useState } from 'react';

import { Column } from '@/components/ui/Layout';
import { SectionHead } from '@/components/ui/SectionHead';
import { useNextFreeCourts } from '@/lib/hooks/useAvailability';
import { useText } from '@/lib/i18n';
import { type Wish, wishFor } from '@/lib/rules/bookingWish';
import { minutesOf } from '@/lib/rules/ranges';
import type { BookingDetail } from '@/types/bookings';

import { BookSheet } from './BookSheet';
import { CourtTimeRow } from './CourtTimeRow';
import { presetFrom } from './useBookingDraft';

const OFFERED = 3;

/** For the owner of a booking that the club cancelled: the next free times, with the same players asked. */
export function OtherTimes({ booking }: { booking: BookingDetail }) {
  const { t } = useText();
  const [wish, setWish] = useState<Wish>();
  const free = useNextFreeCourts(minutesOf(booking), booking.start).data?.items.slice(0, OFFERED) ?? [];
  return (
    <>
      {free.length > 0 && (
        <Column gap="sm">
          <SectionHead title={t('booking.detail.otherTimes')} />
          {free.map((time) => (
            <CourtTimeRow key={time.start} time={time} onPick={() => setWish(wishFor(time))} />
          ))}
        </Column>
      )}
      {wish && (
        <BookSheet
          wish={wish}
          preset={presetFrom(booking, booking.owner.id)}
          onClose={() => setWish(undefined)}
        />
      )}
    </>
  );
}
