import { router } from 'expo-router';
import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Layout';
import { MenuRow, MenuGroup } from '@/components/ui/MenuRow';
import { quickAction } from '@/components/ui/quickAction';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { useChangeBooking } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { mayChange } from '@/lib/rules/booking';
import { wishFor } from '@/lib/rules/bookingWish';
import { weekdayOf } from '@/lib/rules/clubTime';
import { placesTaken } from '@/lib/rules/openSessions';
import { hasPassed } from '@/lib/rules/ranges';
import type { Booking, BookingChanges } from '@/types/bookings';
import type { BookingSeries, SeriesDate } from '@/types/bookingSeries';

import { BookCourtPrompt } from './BookCourtPrompt';
import { BookSheet } from './BookSheet';
import { RegularsField } from './RegularsField';
import { OpensDayBeforeToggle } from './SessionFields';
import { presetFrom } from './useBookingDraft';

function SeriesHead({ next: { start, end, courtName, owner } }: { next: Booking }) {
  const { t, nameOf } = useText();
  const { timeRange, dayOf } = useClubTime();
  return (
    <Card>
      <Text variant="figure" tone="accent">
        {timeRange(start, end)}
      </Text>
      <Text variant="strong">{`${t(`common.weekdays.${weekdayOf(dayOf(start))}`)} · ${courtName}`}</Text>
      <FactRow icon="person-outline" text={nameOf(owner)} />
    </Card>
  );
}

/** Each change is saved at once, for every date still to come. */
function SeriesSettings({ series, next }: { series: BookingSeries; next: Booking }) {
  const change = useChangeBooking();
  const isBusy = !useOnline() || change.isPending;
  const save = (changes: Pick<BookingChanges, 'regulars' | 'opensDayBefore'>) =>
    quickAction(change.mutateAsync({ bookingId: next.id, scope: 'later', ...changes }));
  return (
    <Card>
      <RegularsField
        ownerId={series.owner.id}
        value={series.regulars}
        disabled={isBusy}
        onChange={(regulars) => save({ regulars: regulars.map(({ id }) => id) })}
      />
      {!next.isOpenSession && (
        <OpensDayBeforeToggle
          value={series.opensDayBefore}
          disabled={isBusy}
          onChange={(opensDayBefore) => save({ opensDayBefore })}
        />
      )}
    </Card>
  );
}

export function SeriesOverview({ series }: { series: BookingSeries }) {
  const { t } = useText();
  const { span } = useClubTime();
  const now = useNow();
  const actor = { userId: useMe().user.id, role: useClub().role };
  const [adding, setAdding] = useState<SeriesDate>();
  const booked = series.dates.flatMap(({ booking }) => booking ?? []);
  const next = booked.find(({ start }) => !hasPassed(start, now));
  const last = booked.at(-1);
  if (series.dates.length === 0) return <BookCourtPrompt icon="repeat" title={t('booking.series.over')} />;

  const session = last && {
    ...presetFrom(last, series.owner.id).session,
    opensDayBefore: series.opensDayBefore,
  };
  const playing = (booking: Booking) =>
    t('booking.series.playing', { number: placesTaken(booking) + 1, max: booking.playersNeeded + 1 });

  return (
    <>
      {next && <SeriesHead next={next} />}
      {next && mayChange(next, actor) && <SeriesSettings series={series} next={next} />}
      <Column gap="sm">
        <SectionHead title={t('booking.series.dates')} />
        <MenuGroup>
          {series.dates.map((date) => (
            <MenuRow
              key={date.week}
              icon={date.booking ? 'checkmark-circle' : 'add-circle-outline'}
              label={span(date.start, date.end)}
              detail={
                date.booking ? `${date.courtName} · ${playing(date.booking)}` : t('booking.series.notBooked')
              }
              onPress={() => (date.booking ? router.push(`/booking/${date.booking.id}`) : setAdding(date))}
            />
          ))}
        </MenuGroup>
      </Column>
      {adding && (
        <BookSheet
          wish={wishFor(adding)}
          preset={{ session, owner: series.owner, inSeries: { id: series.id, week: adding.week } }}
          onClose={() => setAdding(undefined)}
        />
      )}
    </>
  );
}
