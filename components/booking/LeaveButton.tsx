import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { toast } from '@/components/ui/Toast';
import { useLeaveSession } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';

export function LeaveButton({ booking, compact }: { booking: Booking; compact?: boolean }) {
  const { t } = useText();
  const { span } = useClubTime();
  const leave = useLeaveSession();
  return (
    <ConfirmButton
      variant={compact ? 'exit' : 'outline'}
      compact={compact}
      label={t('booking.session.leave')}
      title={t('booking.session.leaveTitle')}
      message={`${span(booking.start, booking.end)} · ${booking.courtName}`}
      cancelLabel={t('booking.session.stay')}
      onConfirm={() =>
        leave.mutateAsync({ bookingId: booking.id }).then(() => toast(t('booking.session.left')))
      }
    />
  );
}
