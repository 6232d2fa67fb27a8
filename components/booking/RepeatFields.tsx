import { DayField } from '@/components/ui/DayField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { lastBookableDay } from '@/lib/rules/booking';
import { lastSeriesDay } from '@/lib/rules/bookingSeries';
import { shiftDay } from '@/lib/rules/clubTime';

import { DatesPreview } from './DatesPreview';
import { RegularsField } from './RegularsField';
import { OpensDayBeforeToggle } from './SessionFields';
import type { BookingDraft } from './useBookingDraft';

const DATES_PROPOSED = 8;

const earlier = (one: string, other: string) => (one < other ? one : other);

/** Makes a booking weekly, and shows what would become of each date. */
export function RepeatFields({ draft }: { draft: BookingDraft }) {
  const { t } = useText();
  const club = useClub();
  const now = useNow();
  const { extras, setExtras, form } = draft;
  const firstDay = useClubTime().dayOf(draft.choice.time.start);
  const lastDay = draft.isOwn
    ? earlier(lastSeriesDay(firstDay), lastBookableDay(club, now))
    : lastSeriesDay(firstDay);
  const proposed = earlier(shiftDay(firstDay, 7 * (DATES_PROPOSED - 1)), lastDay);
  const isOutOfReach = lastDay < shiftDay(firstDay, 7);
  const reach =
    lastDay < lastSeriesDay(firstDay) ? t('errors.too_far_ahead', { days: club.bookAheadDays }) : undefined;

  return (
    <>
      <ToggleRow
        label={t('booking.series.repeat')}
        hint={isOutOfReach ? reach : undefined}
        value={extras.weeklyUntil !== undefined}
        disabled={isOutOfReach && !extras.weeklyUntil}
        onChange={(isOn) => setExtras({ weeklyUntil: isOn ? proposed : undefined })}
      />
      {extras.weeklyUntil && (
        <>
          <DayField
            label={t('booking.series.until')}
            hint={reach}
            min={firstDay}
            max={lastDay}
            value={extras.weeklyUntil}
            onChange={(weeklyUntil) => setExtras({ weeklyUntil })}
          />
          <DatesPreview
            query={draft.preview}
            courtId={draft.choice.time.courtId}
            onUseCourt={(time) =>
              setExtras({
                otherCourts: [...extras.otherCourts.filter(({ start }) => start !== time.start), time],
              })
            }
          />
          <RegularsField
            ownerId={extras.owner.id}
            value={extras.regulars}
            onChange={(regulars) => setExtras({ regulars })}
          />
          {!form.values.isOpenSession && <OpensDayBeforeToggle {...form.field('opensDayBefore')} />}
        </>
      )}
    </>
  );
}
