import { useState } from 'react';

import { Clashes } from '@/components/ui/Clashes';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { useChangeBooking } from '@/lib/hooks/useBookings';
import { useEditForm } from '@/lib/hooks/useEditForm';
import { useText } from '@/lib/i18n';
import { type BookingDetail, type Scope, sessionInput } from '@/types/bookings';

import { ScopeSegments } from './ScopeSegments';
import { SessionDetailFields, SessionFields } from './SessionFields';
import { useTellIfClosed } from './useTellIfClosed';

export function EditSessionSheet({ booking, onClose }: { booking: BookingDetail; onClose: () => void }) {
  const { t } = useText();
  const change = useChangeBooking();
  const tellIfClosed = useTellIfClosed();
  const [scope, setScope] = useState<Scope>('one');
  const { isOpenSession, playersNeeded, guests, level, note, opensDayBefore } = booking;
  const form = useEditForm(sessionInput, {
    isOpenSession,
    playersNeeded,
    guests,
    level,
    note: note ?? '',
    opensDayBefore,
  });
  const joined = booking.players.length;

  const save = () =>
    form.submit(async (changes) => {
      const { skipped } = await tellIfClosed(
        change.mutateAsync({ bookingId: booking.id, scope, ...changes }),
      );
      if (skipped?.length) toast(t('booking.series.unchanged', { count: skipped.length }), 'accent');
      onClose();
    });

  const labels = {
    isOpenSession: t('booking.book.openSession'),
    playersNeeded: t('booking.book.playersNeeded'),
    guests: t('booking.guests.title'),
    level: t('common.level'),
    note: t('booking.session.note'),
    opensDayBefore: t('booking.series.opens'),
  };
  const worded = {
    guests: guests.join(', '),
    level: t(level ? `common.levels.${level}` : 'booking.session.anyLevel'),
  };
  const footer = (
    <>
      <Clashes form={form} labels={labels} worded={worded} />
      <SaveFooter label={t('common.save')} form={form} onPress={save} />
    </>
  );

  return (
    <Sheet visible title={t('booking.session.edit')} unsaved={form.isDirty} onClose={onClose} footer={footer}>
      <ScopeSegments booking={booking} value={scope} onChange={setScope} />
      <SessionFields form={form} joined={joined} />
      <SessionDetailFields form={form} joined={joined} />
    </Sheet>
  );
}
