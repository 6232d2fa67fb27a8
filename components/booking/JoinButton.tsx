import { Button } from '@/components/ui/Button';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useJoinSession } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';

/** `inList` makes it smaller, and names the session to screen readers. */
export function JoinButton({ booking, inList }: { booking: Booking; inList?: boolean }) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const online = useOnline();
  const join = useJoinSession();
  const session = `${booking.courtName}, ${dayTime(booking.start)}`;
  return (
    <Button
      variant="partner"
      compact={inList}
      label={t('booking.session.join')}
      accessibilityLabel={inList ? t('booking.session.joinNamed', { session }) : undefined}
      loading={join.isPending}
      disabled={!online}
      onPress={() =>
        quickAction(join.mutateAsync({ bookingId: booking.id }), () => toast(t('booking.session.joined')))
      }
    />
  );
}
