import { useState } from 'react';

import { quickAction } from '@/components/members/quickAction';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { toast } from '@/components/ui/Toast';
import { useLeaveSession } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';

export function LeaveButton({ booking, compact }: { booking: Booking; compact?: boolean }) {
  const { t } = useText();
  const { span } = useClubTime();
  const online = useOnline();
  const leave = useLeaveSession();
  const [isAsking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    quickAction(leave.mutateAsync({ bookingId: booking.id }), () => toast(t('booking.session.left')));
  }

  return (
    <>
      <Button
        variant="outline"
        compact={compact}
        label={t('booking.session.leave')}
        loading={leave.isPending}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        danger
        title={t('booking.session.leaveTitle')}
        message={`${booking.courtName}, ${span(booking.start, booking.end)}`}
        confirmLabel={t('booking.session.leave')}
        cancelLabel={t('booking.session.stay')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
