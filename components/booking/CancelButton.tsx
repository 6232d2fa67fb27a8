import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Text } from '@/components/ui/Text';
import { toast, toastProblem } from '@/components/ui/Toast';
import { useCancelBooking } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { cancelProblem } from '@/lib/rules/booking';
import type { Booking } from '@/types/bookings';

/** For the owner, or with a reason for an admin. Past the cutoff, pressing it says why it cannot be done. */
export function CancelButton({ booking, compact }: { booking: Booking; compact?: boolean }) {
  const { t } = useText();
  const { span } = useClubTime();
  const club = useClub();
  const userId = useMe().user.id;
  const cancel = useCancelBooking();
  const isOwner = booking.owner.id === userId;
  const problem = cancelProblem(club, booking, { userId, role: club.role }, useNow());
  const button = { compact, label: t('booking.cancel.action') };

  if (problem) return <Button {...button} variant="dangerLine" onPress={() => toastProblem(problem)} />;

  async function confirm(reason: string) {
    await cancel.mutateAsync({ bookingId: booking.id, reason: reason || undefined });
    toast(t('booking.cancel.done'));
  }

  return (
    <ConfirmButton
      {...button}
      title={t('booking.cancel.title')}
      message={`${span(booking.start, booking.end)} · ${booking.courtName}`}
      cancelLabel={t('booking.cancel.keep')}
      reason={isOwner ? undefined : 'required'}
      onConfirm={confirm}
    >
      {(!isOwner || booking.players.length > 0) && (
        <Text variant="small" tone="muted">
          {t(isOwner ? 'booking.cancel.playersTold' : 'booking.cancel.everyoneTold')}
        </Text>
      )}
    </ConfirmButton>
  );
}
