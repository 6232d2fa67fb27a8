import { Column } from '@/components/ui/Layout';
import { SectionHead } from '@/components/ui/SectionHead';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';

import { CourtTimeRow } from './CourtTimeRow';

/** The bookings that use up the member's daily limit. Each opens, so that it can be cancelled. */
export function HeldBookings({ held, onOpen }: { held: Booking[]; onOpen: (booking: Booking) => void }) {
  const { t } = useText();
  return (
    <Column gap="sm">
      <SectionHead title={t('booking.book.held')} />
      {held.map((booking) => (
        <CourtTimeRow key={booking.id} time={booking} onPick={onOpen} />
      ))}
    </Column>
  );
}
