import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { MenuRow } from '@/components/ui/MenuRow';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useCourtList } from '@/lib/hooks/useCourtAdmin';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { DAILY_LIMIT } from '@/lib/rules/booking';
import { clubCode } from '@/lib/rules/clubCode';
import { weekdayOf } from '@/lib/rules/clubTime';
import { weekdaySchema } from '@/types/clubs';

export function ClubInfo({ header }: { header: ReactNode }) {
  const { t } = useText();
  const { id, description, address, role } = useClub();
  return (
    <>
      {header}
      <Card title={t('club.about')}>
        {description !== '' && <LinkedText tone="secondary" text={description} />}
        {address !== '' && <FactRow icon="location-outline" text={address} />}
        <FactRow icon="pricetag-outline" text={t('club.code', { code: clubCode({ id }) })} />
      </Card>
      <Courts />
      <Hours />
      <Rules />
      {role === 'admin' && (
        <MenuRow icon="create-outline" label={t('club.edit')} onPress={() => router.push('/admin/club')} />
      )}
    </>
  );
}

function Courts() {
  const { t } = useText();
  const query = useCourtList();
  return (
    <Card title={t('club.courts')}>
      <QueryView query={query} skeleton={<Skeleton shape="row" count={1} />}>
        {({ items }) => {
          const courts = items.filter(({ active }) => active);
          if (courts.length === 0) return <Text tone="muted">{t('club.noCourts')}</Text>;
          return courts.map(({ id, name, surface, indoor, hours }) => (
            <FactRow
              key={id}
              icon={indoor ? 'home-outline' : 'sunny-outline'}
              text={[name, surface, indoor && t('club.indoor'), hours.length > 0 && t('club.ownHours')]
                .filter(Boolean)
                .join(' · ')}
            />
          ));
        }}
      </QueryView>
    </Card>
  );
}

function Hours() {
  const { t } = useText();
  const { openingHours } = useClub();
  const { today, timeZone } = useClubTime();
  return (
    <Card title={t('club.hours')}>
      {weekdaySchema.options.map((weekday) => {
        const isToday = weekday === weekdayOf(today);
        const look = {
          variant: isToday ? 'smallStrong' : 'small',
          tone: isToday ? 'accent' : 'secondary',
        } as const;
        return (
          <Row key={weekday} spread>
            <Text {...look}>{t(`common.weekdays.${weekday}`)}</Text>
            <Text {...look} tabular>
              {openingHours[weekday]?.join('–') ?? t('club.closed')}
            </Text>
          </Row>
        );
      })}
      <Text variant="caption" tone="muted">
        {t('club.timeZone', { zone: timeZone.replace(/_/g, ' ') })}
      </Text>
    </Card>
  );
}

function Rules() {
  const { t } = useText();
  const { duration } = useClubTime();
  const { rules, slotMinutes, minSlots, maxSlots, bookAheadDays, cancelCutoffHours: hours } = useClub();
  const { maxUpcomingBookings, peak, maxGuests } = useClub();
  const length = [...new Set([minSlots, maxSlots])].map((slots) => duration(slots * slotMinutes)).join(' – ');
  return (
    <Card title={t('club.rules')}>
      {rules !== '' && <LinkedText tone="secondary" text={rules} />}
      <FactRow icon="time-outline" text={t('club.bookingLength', { length })} />
      <FactRow icon="calendar-outline" text={t('club.bookAhead', { count: bookAheadDays })} />
      <FactRow icon="layers-outline" text={t('club.dailyLimit', { max: DAILY_LIMIT })} />
      {maxUpcomingBookings !== null && (
        <FactRow icon="albums-outline" text={t('club.upcomingLimit', { count: maxUpcomingBookings })} />
      )}
      {peak && (
        <FactRow
          icon="flame-outline"
          text={t('club.peakLimit', {
            ...peak,
            days: peak.days.map((day) => t(`common.weekdays.${day}`).slice(0, 3)).join(', '),
          })}
        />
      )}
      {maxGuests > 0 && (
        <FactRow icon="person-add-outline" text={t('club.guestLimit', { count: maxGuests })} />
      )}
      <FactRow
        icon="close-circle-outline"
        text={hours > 0 ? t('club.cutoff', { hours }) : t('club.noCutoff')}
      />
    </Card>
  );
}
