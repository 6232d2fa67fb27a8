import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { toast, toastProblem } from '@/components/ui/Toast';
import { useCancelBooking } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { serverNow, useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { cancelProblem } from '@/lib/rules/booking';
import type { Booking, Scope } from '@/types/bookings';
import type { Problem } from '@/types/errors';

import { ScopeSegments } from './ScopeSegments';
import { useTellIfClosed } from './useTellIfClosed';

/** For the owner, or with a reason for an admin. Past the cutoff, pressing it says why it cannot be done. */
export function CancelButton({ booking, compact }: { booking: Booking; compact?: boolean }) {
  const { t } = useText();
  const club = useClub();
  const userId = useMe().user.id;
  const online = useOnline();
  const [isAsking, setAsking] = useState(false);
  const problemAt = (now: Date) => cancelProblem(club, booking, { userId, role: club.role }, now);
  const problem = problemAt(useNow());
  return (
    <>
      <Button
        compact={compact}
        variant={compact ? 'exit' : 'dangerLine'}
        label={t('booking.cancel.action')}
        disabled={!problem && !online}
        onPress={() => (problem ? toastProblem(problem) : setAsking(true))}
      />
      {isAsking && !problem && (
        <CancelDialog booking={booking} problemAt={problemAt} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

interface DialogProps {
  booking: Booking;
  problemAt: (now: Date) => Problem | null;
  onClose: () => void;
}

function CancelDialog({ booking, problemAt, onClose }: DialogProps) {
  const { t } = useText();
  const { span } = useClubTime();
  const isOwner = booking.owner.id === useMe().user.id;
  const cancel = useCancelBooking();
  const tellIfClosed = useTellIfClosed();
  const [scope, setScope] = useState<Scope>('one');

  // The cutoff takes the dialog away, and with the start the button too, so the reason is given on the way out.
  const explainIfTooLate = useEffectEvent(() => {
    const problem = cancel.isIdle && problemAt(serverNow());
    if (problem) toastProblem(problem);
  });
  useEffect(() => () => explainIfTooLate(), []);

  async function confirm(reason: string) {
    await tellIfClosed(cancel.mutateAsync({ bookingId: booking.id, scope, reason: reason || undefined }));
    toast(t(scope === 'one' ? 'booking.cancel.done' : 'booking.cancel.doneLater'));
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      danger
      title={t('booking.cancel.title')}
      message={`${span(booking.start, booking.end)} · ${booking.courtName}`}
      confirmLabel={t('booking.cancel.action')}
      cancelLabel={t('booking.cancel.keep')}
      reason={isOwner ? undefined : 'required'}
      loading={cancel.isPending}
      problem={cancel.error?.problem}
      // The dialog shows the refusal.
      onConfirm={(reason) => confirm(reason).catch(() => {})}
      onClose={onClose}
    >
      <ScopeSegments booking={booking} value={scope} onChange={setScope} />
      {(!isOwner || booking.players.length > 0) && (
        <Text variant="small" tone="muted">
          {t(isOwner ? 'booking.cancel.playersTold' : 'booking.cancel.everyoneTold')}
        </Text>
      )}
    </ConfirmDialog>
  );
}
