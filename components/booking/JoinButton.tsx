import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useJoinSession } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';

import { useClash } from './useClash';

/** One tap, unless the member already plays then. `inList` makes it smaller, and names the session to screen readers. */
export function JoinButton({ booking, inList }: { booking: Booking; inList?: boolean }) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const online = useOnline();
  const join = useJoinSession();
  const clash = useClash(booking, booking.id);
  const session = `${booking.courtName}, ${dayTime(booking.start)}`;
  const button = {
    variant: 'partner',
    compact: inList,
    label: t('booking.session.join'),
    accessibilityLabel: inList ? t('booking.session.joinNamed', { session }) : undefined,
  } as const;

  async function takePlace() {
    await join.mutateAsync({ bookingId: booking.id });
    toast(t('booking.session.joined', { session }));
  }

  return clash ? (
    <ConfirmButton
      {...button}
      danger={false}
      title={t('booking.session.joinClash')}
      message={clash}
      confirmLabel={t('booking.session.joinAnyway')}
      onConfirm={takePlace}
    />
  ) : (
    <Button
      {...button}
      loading={join.isPending}
      disabled={!online}
      onPress={() => quickAction(takePlace())}
    />
  );
}
