import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { useEditSession } from '@/lib/hooks/useBookings';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';

import { SessionFields } from './SessionFields';

export function EditSessionSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useText();
  const online = useOnline();
  const edit = useEditSession();
  const [choice, setChoice] = useState({ isOpenSession: true, playersNeeded: booking.playersNeeded });
  const save = (
    <Button
      label={t('common.save')}
      loading={edit.isPending}
      disabled={!online}
      onPress={() => edit.mutate({ bookingId: booking.id, ...choice }, { onSuccess: onClose })}
    />
  );
  return (
    <Sheet visible title={t('booking.session.edit')} onClose={onClose} footer={save}>
      <SessionFields value={choice} onChange={setChoice} joined={booking.players.length} />
      <FormError problem={edit.error?.problem} />
    </Sheet>
  );
}
