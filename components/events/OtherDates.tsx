import { router } from 'expo-router';

import { Chip } from '@/components/ui/Chip';
import { Strip } from '@/components/ui/Strip';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useDatesOfEvent } from '@/lib/hooks/useEvents';
import { useText } from '@/lib/i18n';

/** The coming dates of a weekly event. Each has its own list, so a tick shows where the member is in. */
export function OtherDates({ eventId, seriesId }: { eventId: string; seriesId: string }) {
  const { t } = useText();
  const time = useClubTime();
  const dates = (useDatesOfEvent(seriesId).data?.items ?? []).filter(({ status }) => status !== 'cancelled');
  if (dates.every(({ id }) => id === eventId)) return null;
  return (
    <Strip role="radiogroup" aria-label={t('events.otherDates')}>
      {dates.map(({ id, start, myRegistration }) => (
        <Chip
          key={id}
          role="radio"
          label={time.dayMonth(start)}
          icon={myRegistration ? 'checkmark' : undefined}
          accessibilityLabel={
            myRegistration ? `${time.dayMonth(start)}, ${t('events.onTheList')}` : undefined
          }
          selected={id === eventId}
          onPress={() => router.setParams({ id })}
        />
      ))}
    </Strip>
  );
}
