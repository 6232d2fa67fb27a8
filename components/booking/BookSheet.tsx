import { type Href, router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { BookingPurpose, Wish } from '@/lib/rules/bookingWish';
import type { Booking } from '@/types/bookings';

import { BookingFacts } from './BookingFacts';
import { BookingTerms } from './BookingTerms';
import { CourtTimeHead } from './CourtTimeHead';
import { DurationChips } from './DurationChips';
import { HeldBookings } from './HeldBookings';
import { NearestFree } from './NearestFree';
import { SessionFields } from './SessionFields';
import { useBookingDraft } from './useBookingDraft';

interface Props {
  wish: Wish;
  purpose?: BookingPurpose;
  onBooked?: (booking: Booking) => void;
  onClose: () => void;
}

/** Opens ready to confirm. Once the court is the member's, the same sheet offers what comes next. */
export function BookSheet({ wish, purpose = {}, onBooked, onClose }: Props) {
  const { t } = useText();
  const time = useClubTime();
  const online = useOnline();
  const isAdmin = useClub().role === 'admin';
  const draft = useBookingDraft(wish, purpose, onBooked);
  const { wanted, minutes, durations, fits, left, booked, problem } = draft;

  function leaveFor(href: Href) {
    onClose();
    router.push(href);
  }

  if (booked) {
    const invite = { kind: booked.isOpenSession ? 'session' : 'match', bookingId: booked.id };
    return (
      <Sheet
        visible
        title={t('booking.book.booked')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <CourtTimeHead {...booked} />
        <BookingFacts booking={booked} />
        <Row equal>
          <Button
            compact
            variant="partner"
            label={t('booking.book.invite')}
            onPress={() => leaveFor({ pathname: '/invite', params: invite })}
          />
          <Button
            compact
            variant="outline"
            label={t('booking.book.see')}
            onPress={() => leaveFor(`/booking/${booked.id}`)}
          />
        </Row>
      </Sheet>
    );
  }

  const isPossible = fits && left > 0;
  const confirm = (
    <Button
      label={t('booking.book.confirm')}
      loading={draft.isSaving}
      disabled={!online || !isPossible}
      onPress={draft.save}
    />
  );

  return (
    <Sheet visible title={t('booking.book.title')} onClose={onClose} footer={confirm}>
      <CourtTimeHead {...wanted} />
      <QueryView query={draft.query}>
        {(day) => (
          <>
            {problem ? (
              <FormError problem={problem} />
            ) : !fits ? (
              <Notice message={t('booking.book.doesNotFit', { duration: time.duration(minutes) })} />
            ) : (
              !online && <Notice tone="muted" icon="cloud-offline" message={t('common.needsConnection')} />
            )}
            {left === 0 && <HeldBookings held={draft.held} onOpen={({ id }) => leaveFor(`/booking/${id}`)} />}
            {left > 0 && durations.length > 0 && (
              <DurationChips durations={durations} value={minutes} onChange={draft.setMinutes} />
            )}
            {left > 0 && !fits && <NearestFree day={day} wanted={wanted} onPick={draft.moveTo} />}
            {isPossible && (
              <>
                <SessionFields value={draft.session} onChange={draft.setSession} />
                <BookingTerms wanted={wanted} purpose={purpose} isLastOfDay={left === 1} />
              </>
            )}
            {isAdmin && fits && (
              <Button
                compact
                variant="plain"
                icon="ban"
                label={t('booking.book.blockInstead')}
                onPress={() =>
                  leaveFor({
                    pathname: '/admin/blocks',
                    params: { courtId: wanted.courtId, start: wanted.start },
                  })
                }
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
