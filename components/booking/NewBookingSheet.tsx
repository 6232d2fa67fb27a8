import { useState } from 'react';

import { MatchForBooking } from '@/components/invitations/MatchForBooking';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { QueryView } from '@/components/ui/QueryView';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { BookingPurpose, Wish } from '@/lib/rules/bookingWish';
import type { BookingWritten } from '@/types/bookings';

import { BookingTerms } from './BookingTerms';
import { CourtTimeHead } from './CourtTimeHead';
import { OwnerField } from './OwnerField';
import { RepeatFields } from './RepeatFields';
import { SessionDetailFields, SessionFields } from './SessionFields';
import type { SheetExits } from './sheetExits';
import { TimeChoiceFields } from './TimeChoiceFields';
import { type BookingPreset, useBookingDraft } from './useBookingDraft';

interface Props extends SheetExits {
  wish: Wish;
  purpose: BookingPurpose;
  preset?: BookingPreset;
  onBooked: (booking: BookingWritten) => void;
}

export function NewBookingSheet({ wish, purpose, preset, onBooked, onLeave, onClose }: Props) {
  const { t, nameOf } = useText();
  const isAdmin = useClub().role === 'admin';
  const draft = useBookingDraft(wish, purpose, onBooked, preset);
  const [showsMore, setShowsMore] = useState(false);
  const { choice, form, extras, setExtras, isOwn, isPossible } = draft;
  const { courtId, start } = choice.time;
  const isWeekly = extras.weeklyUntil !== undefined;
  // The grid hears of the member's own booking before the reply comes.
  const isTheirsByNow = form.isSubmitting && Boolean(choice.problem);
  const invitees = preset?.invite ?? [];

  const footer = (
    <SaveFooter
      long
      label={
        isWeekly && isPossible
          ? t('booking.series.book', { count: draft.freeDates })
          : t('booking.book.confirm')
      }
      form={{ ...form, problem: draft.refusal, problems: form.problem ? {} : form.problems }}
      disabled={!isPossible}
      onPress={draft.save}
    />
  );

  return (
    <Sheet
      visible
      title={t('booking.book.title')}
      unsaved={draft.hasTypedText}
      onClose={onClose}
      footer={footer}
    >
      <CourtTimeHead {...choice.time} />
      <QueryView query={choice.query}>
        {() => (
          <>
            <TimeChoiceFields
              choice={choice}
              quiet={isWeekly || isTheirsByNow}
              onOpenBooking={(id) => onLeave(`/booking/${id}`)}
            />
            {isOwn && (
              <MatchForBooking
                start={start}
                value={extras.agreedMatchId}
                onChange={(agreedMatchId) => setExtras({ agreedMatchId })}
              />
            )}
            {(choice.fits || isWeekly || isTheirsByNow) && <SessionFields form={form} />}
            {isOwn && invitees.length > 0 && (
              <ToggleRow
                label={t('booking.book.askAgain')}
                hint={invitees.map(nameOf).join(', ')}
                value={extras.invite.length > 0}
                onChange={(isOn) => setExtras({ invite: isOn ? invitees : [] })}
              />
            )}
            {showsMore ? (
              <>
                {isAdmin && !preset?.inSeries && (
                  <OwnerField value={extras.owner} onChange={(owner) => setExtras({ owner })} />
                )}
                {!preset?.inSeries && <RepeatFields draft={draft} />}
                <SessionDetailFields form={form} />
              </>
            ) : (
              <MenuRow
                icon="options-outline"
                label={t('booking.book.more')}
                detail={t(isAdmin ? 'booking.book.moreForAdmins' : 'booking.book.moreHint')}
                onPress={() => setShowsMore(true)}
              />
            )}
            {isOwn && !isWeekly && !choice.problem && (
              <BookingTerms choice={choice} aboutId={extras.agreedMatchId} />
            )}
            {isAdmin && choice.fits && !showsMore && (
              <Button
                compact
                variant="plain"
                icon="ban"
                label={t('booking.book.blockInstead')}
                onPress={() => onLeave({ pathname: '/admin/blocks', params: { courtId, start } })}
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
