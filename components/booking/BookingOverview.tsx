import { BookingInvitations } from '@/components/invitations/BookingInvitations';
import { PlaySection } from '@/components/play/PlaySection';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { cancelProblem, mayChange } from '@/lib/rules/booking';
import { joinProblem, lineUpProblem } from '@/lib/rules/openSessions';
import { hasPassed } from '@/lib/rules/ranges';
import type { BookingDetail } from '@/types/bookings';

import { BookingBadge } from './BookingBadge';
import { BookingFacts } from './BookingFacts';
import { BookingMenu } from './BookingMenu';
import { CancelButton } from './CancelButton';
import { CourtTimeHead } from './CourtTimeHead';
import { LineUp } from './LineUp';
import { MoveButtons } from './MoveButtons';
import { OtherTimes } from './OtherTimes';

export function BookingOverview({ booking }: { booking: BookingDetail }) {
  const { t, explain, reasonOf } = useText();
  const club = useClub();
  const userId = useMe().user.id;
  const now = useNow();
  const actor = { userId, role: club.role };
  const isOwner = booking.owner.id === userId;
  const isCancelled = booking.status === 'cancelled';
  const isOver = hasPassed(booking.end, now);
  const joinRefusal = joinProblem(booking, userId, now);
  const offersCancel = isOwner ? !lineUpProblem(booking, now) : !cancelProblem(club, booking, actor, now);

  return (
    <>
      <Card
        cancelled={isCancelled}
        actions={mayChange(booking, actor) && !isCancelled && !isOver && <MoveButtons booking={booking} />}
      >
        <BookingBadge booking={booking} />
        <CourtTimeHead {...booking} />
        <BookingFacts booking={booking} />
      </Card>
      {booking.cancelReason ? (
        <>
          <Notice
            tone="muted"
            message={t('booking.detail.cancelledBecause', { reason: reasonOf(booking.cancelReason) })}
          />
          {isOwner && !isOver && <OtherTimes booking={booking} />}
        </>
      ) : null}
      {joinRefusal?.code === 'session_full' && (
        <Notice tone="partner" icon="people" message={explain(joinRefusal)} />
      )}
      {isOver && <PlaySection bookingId={booking.id} />}
      <LineUp booking={booking} />
      <BookingInvitations booking={booking} />
      {!isOver && <PlaySection bookingId={booking.id} />}
      <BookingMenu booking={booking} />
      {offersCancel && <CancelButton booking={booking} />}
    </>
  );
}
