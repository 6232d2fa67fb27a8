import { BookingInvitations } from '@/components/invitations/BookingInvitations';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { cancelProblem } from '@/lib/rules/booking';
import { everyoneOn, joinProblem, lineUpProblem } from '@/lib/rules/openSessions';
import type { BookingDetail } from '@/types/bookings';

import { BookingBadge } from './BookingBadge';
import { BookingFacts } from './BookingFacts';
import { BookingMenu } from './BookingMenu';
import { CancelButton } from './CancelButton';
import { CourtTimeHead } from './CourtTimeHead';
import { LineUp } from './LineUp';

export function BookingOverview({ booking }: { booking: BookingDetail }) {
  const { t, explain } = useText();
  const club = useClub();
  const userId = useMe().user.id;
  const now = useNow();
  const isOwner = booking.owner.id === userId;
  const cancelRefusal = cancelProblem(club, booking, { userId, role: club.role }, now);
  const joinRefusal = joinProblem(booking, userId, now);

  return (
    <>
      <Card cancelled={booking.status === 'cancelled'}>
        <BookingBadge booking={booking} />
        <CourtTimeHead {...booking} />
        <BookingFacts booking={booking} />
      </Card>
      {booking.cancelReason ? (
        <Notice
          tone="muted"
          message={t('booking.detail.cancelledBecause', { reason: booking.cancelReason })}
        />
      ) : null}
      {joinRefusal?.code === 'session_full' && (
        <Notice tone="partner" icon="people" message={explain(joinRefusal)} />
      )}
      <LineUp booking={booking} />
      <BookingInvitations booking={booking} />
      {everyoneOn(booking).includes(userId) && <BookingMenu booking={booking} />}
      {(isOwner ? !lineUpProblem(booking, now) : !cancelRefusal) && <CancelButton booking={booking} />}
    </>
  );
}
