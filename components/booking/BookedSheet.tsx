import { AlertsOffer } from '@/components/alerts/AlertsOffer';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { useBooking } from '@/lib/hooks/useBookings';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { BookingWritten } from '@/types/bookings';

import { BookingFacts } from './BookingFacts';
import { CourtTimeHead } from './CourtTimeHead';
import { RefusedDates } from './DatesPreview';
import type { SheetExits } from './sheetExits';

export function BookedSheet({ booked, onLeave, onClose }: { booked: BookingWritten } & SheetExits) {
  const { t, nameOf } = useText();
  const booking = useBooking(booked.id).data ?? booked;
  const { id, owner, seriesId } = booking;
  const isOwn = owner.id === useMe().user.id;
  const isCancelled = booking.status === 'cancelled';
  const title = isOwn ? t('booking.book.booked') : t('booking.book.bookedFor', { name: nameOf(owner) });
  const invite = { kind: booking.isOpenSession ? 'session' : 'match', bookingId: id };

  return (
    <Sheet
      visible
      title={isCancelled ? t('booking.cancel.done') : title}
      typedTitle={!isOwn}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <CourtTimeHead {...booking} />
      <BookingFacts booking={booking} />
      <RefusedDates dates={booked.skipped ?? []} />
      <Row equal>
        {seriesId ? (
          <Button
            compact
            variant="partner"
            label={t('booking.series.see')}
            onPress={() => onLeave(`/booking/series/${id}`)}
          />
        ) : (
          isOwn &&
          !isCancelled && (
            <Button
              compact
              variant="partner"
              label={t('booking.book.invite')}
              onPress={() => onLeave({ pathname: '/invite', params: invite })}
            />
          )
        )}
        <Button
          compact
          variant="outline"
          label={t('booking.book.see')}
          onPress={() => onLeave(`/booking/${id}`)}
        />
      </Row>
      <AlertsOffer after="booking" />
    </Sheet>
  );
}
