import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { FormError } from '@/components/ui/FormError';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { haptics } from '@/lib/device/haptics';
import { useBooking, useChangeBooking } from '@/lib/hooks/useBookings';
import { useMovePreview } from '@/lib/hooks/useBookingSeries';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { moveProblem } from '@/lib/rules/booking';
import { staysByAdmin } from '@/lib/rules/bookingSeries';
import type { Wish } from '@/lib/rules/bookingWish';
import { isSameCourtTime, minutesOf } from '@/lib/rules/ranges';
import type { Booking, Scope } from '@/types/bookings';

import { BookingTerms } from './BookingTerms';
import { CourtTimeHead } from './CourtTimeHead';
import { DatesPreview } from './DatesPreview';
import { ScopeSegments } from './ScopeSegments';
import type { SheetExits } from './sheetExits';
import { TimeChoiceFields } from './TimeChoiceFields';
import { useTellIfClosed } from './useTellIfClosed';
import { useTimeChoice } from './useTimeChoice';

interface Props extends SheetExits {
  wish: Wish;
  onMoved?: () => void;
}

/** Confirms another court, start or length for a booking. */
export function MoveSheet({ bookingId, ...props }: Props & { bookingId: string }) {
  const { t } = useText();
  const query = useBooking(bookingId);
  if (query.data) return <OpenMoveSheet booking={query.data} {...props} />;
  return (
    <Sheet visible title={t('booking.move.title')} onClose={props.onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Sheet>
  );
}

function OpenMoveSheet({ booking, wish, onMoved, onLeave, onClose }: Props & { booking: Booking }) {
  const { t } = useText();
  const { span } = useClubTime();
  const club = useClub();
  const now = useNow();
  const online = useOnline();
  const userId = useMe().user.id;
  const change = useChangeBooking();
  const tellIfClosed = useTellIfClosed();
  const [scope, setScope] = useState<Scope>('one');
  const choice = useTimeChoice(wish, {
    ownerId: booking.owner.id,
    movingId: booking.id,
    byAdmin: (time) => staysByAdmin(booking, time, userId),
    usualMinutes: minutesOf(booking),
  });

  const { courtId, courtName, start, end } = choice.time;
  const keepsItsStart = courtId === booking.courtId && start === booking.start;
  const isUnchanged = isSameCourtTime(choice.time, booking);
  // A new length alone leaves each later date on its own court and at its own start.
  const move = { bookingId: booking.id, scope, end, ...(!keepsItsStart && { courtId, start }) };
  const tooLate = moveProblem(club, booking, choice.time, now);
  const isPossible = choice.day !== undefined && !choice.problem && !tooLate && !isUnchanged;
  const preview = useMovePreview(move, isPossible && scope === 'later');
  const refusal = change.variables?.end === end && !choice.problem ? change.error?.problem : null;

  async function confirm() {
    const { skipped = [] } = await tellIfClosed(change.mutateAsync(move));
    haptics.success();
    const done = t('booking.move.done', { court: courtName, when: span(start, end) });
    toast(skipped.length > 0 ? `${done} ${t('booking.series.unchanged', { count: skipped.length })}` : done);
    onMoved?.();
    onClose();
  }

  const footer = (
    <>
      <FormError problem={tooLate ?? refusal} />
      <Button
        label={t(keepsItsStart ? 'common.save' : 'booking.move.confirm')}
        loading={change.isPending}
        disabled={!online || !isPossible}
        // The refusal is shown above the button.
        onPress={() => confirm().catch(() => {})}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t(keepsItsStart ? 'booking.move.length' : 'booking.move.title')}
      onClose={onClose}
      footer={footer}
    >
      <CourtTimeHead {...choice.time} />
      {!isUnchanged && (
        <FactRow
          icon="swap-horizontal"
          text={t('booking.move.instead', {
            court: booking.courtName,
            when: span(booking.start, booking.end),
          })}
        />
      )}
      <QueryView query={choice.query}>
        {() => <TimeChoiceFields choice={choice} onOpenBooking={(id) => onLeave(`/booking/${id}`)} />}
      </QueryView>
      <ScopeSegments booking={booking} value={scope} onChange={setScope} />
      {isPossible && scope === 'later' && (
        <>
          <DatesPreview query={preview} courtId={courtId} />
          {preview.data?.items.some(({ problem }) => problem) && (
            <FactRow icon="information-circle-outline" text={t('booking.move.othersStay')} />
          )}
        </>
      )}
      {isPossible && booking.players.length > 0 && (
        <FactRow icon="people-outline" text={t('booking.move.playersStay')} />
      )}
      {isPossible && !keepsItsStart && booking.owner.id === userId && (
        <BookingTerms choice={choice} aboutId={booking.id} />
      )}
    </Sheet>
  );
}
