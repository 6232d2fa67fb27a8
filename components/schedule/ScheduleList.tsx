import { BookCourtPrompt } from '@/components/booking/BookCourtPrompt';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSchedule } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';

import { renderEntry } from './ScheduleEntryCard';

export function ScheduleList({ when }: { when: 'upcoming' | 'past' }) {
  const { t } = useText();
  const query = useSchedule(when);
  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      renderItem={renderEntry}
      skeleton={<Skeleton count={3} />}
      empty={
        <BookCourtPrompt
          icon="calendar-outline"
          title={t(when === 'past' ? 'schedule.nothingPast' : 'schedule.nothingUpcoming')}
          message={t('schedule.nothingUpcomingMessage')}
        />
      }
    />
  );
}
