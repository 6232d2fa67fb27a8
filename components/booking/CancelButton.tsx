import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { toast, toastProblem } from '@/components/ui/Toast';
import { useCancelBooking } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { cancelProblem } from '@/lib/rules/booking';
import type { Booking } from '@/types/bookings';

/** For the owner, or with a reason for an admin. Past the cutoff, pressing it says why it cannot be done. */
export function CancelButton({ booking, compact }: { booking: Booking; compact?: boolean }) {
  const { t } = useText();
  const { span } = useClubTime();
  const club = useClub();
  const userId = useMe().user.id;
  const online = useOnline();
  const cancel = useCancelBooking();
  const [isAsking, setAsking] = useState(false);
  const isOwner = booking.owner.id === userId;
  const problem = cancelProblem(club, booking, { userId, role: club.role }, useNow());

  function ask() {
    cancel.reset();
    if (problem) toastProblem(problem);
    else setAsking(true);
  }

  // It follows the promise, since a live event can take this button away before the reply is in.
  const confirm = (reason: string) =>
    cancel.mutateAsync({ bookingId: booking.id, reason: reason || undefined }).then(
      () => {
        setAsking(false);
        toast(t('booking.cancel.done'));
      },
      () => setAsking(true),
    );

  return (
    <>
      <Button
        variant="dangerLine"
        compact={compact}
        label={t('booking.cancel.action')}
        disabled={!online}
        onPress={ask}
      />
      <ConfirmDialog
        visible={isAsking}
        danger
        title={t('booking.cancel.title')}
        message={`${booking.courtName}, ${span(booking.start, booking.end)}`}
        confirmLabel={t('booking.cancel.action')}
        cancelLabel={t('booking.cancel.keep')}
        reason={isOwner ? undefined : 'required'}
        loading={cancel.isPending}
        problem={cancel.error?.problem}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      >
        {(!isOwner || booking.players.length > 0) && (
          <Text variant="small" tone="muted">
            {t(isOwner ? 'booking.cancel.playersTold' : 'booking.cancel.everyoneTold')}
          </Text>
        )}
      </ConfirmDialog>
    </>
  );
}
