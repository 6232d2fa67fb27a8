import { useState } from 'react';

import { List } from '@/components/ui/List';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { openTab } from '@/components/ui/navigation';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useSchedule, useScheduleBetween } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';
import { shiftDay } from '@/lib/rules/clubTime';
import { daysOfEntry } from '@/lib/rules/schedule';
import type { ScheduleEntry } from '@/types/schedule';

import { renderEntry } from './ScheduleEntryCard';

export function ScheduleCalendar() {
  const { t } = useText();
  const time = useClubTime();
  const [date, setDate] = useState(time.today);
  const firstDay = `${date.slice(0, 7)}-01`;
  const query = useScheduleBetween(firstDay, shiftDay(firstDay, 30));
  // What is still to come is always kept on the phone, so it shows without a signal.
  const upcoming = useSchedule('upcoming').items;
  const entries = query.data?.items ?? upcoming;
  const daysOf = (entry: ScheduleEntry) => daysOfEntry(entry, time.timeZone);
  const bookCourt = {
    label: t('schedule.bookCourt'),
    onPress: () => openTab({ pathname: '/courts', params: { date } }),
  };

  return (
    <List
      header={
        <>
          <MonthCalendar
            value={date}
            onChange={setDate}
            onMonthChange={setDate}
            marked={entries.flatMap(daysOf)}
            markLabel={t('schedule.marked')}
          />
          <SectionHead title={time.day(date)} action={date >= time.today ? bookCourt : undefined} />
        </>
      }
      items={entries.filter((entry) => daysOf(entry).includes(date))}
      keyOf={({ id }) => id}
      renderItem={renderEntry}
      onRefresh={query.refetch}
      empty={
        <QueryView query={query}>{() => <Text tone="muted">{t('schedule.nothingThatDay')}</Text>}</QueryView>
      }
    />
  );
}
