import { router } from 'expo-router';

import { EventForm } from '@/components/events/EventForm';
import { leaveSaved } from '@/components/ui/navigation';
import { toast } from '@/components/ui/Toast';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { usePublishEvent } from '@/lib/hooks/useEvents';
import { useText } from '@/lib/i18n';
import { instantAt, shiftDay } from '@/lib/rules/clubTime';
import type { EventFields } from '@/types/events';

export default function NewEvent() {
  const { t } = useText();
  const { today, timeZone } = useClubTime();
  const publish = usePublishEvent();
  const inAWeekAt = (clock: string) => instantAt(shiftDay(today, 7), clock, timeZone);

  async function save(fields: EventFields) {
    const event = await publish.mutateAsync(fields);
    toast(t('events.admin.published'));
    leaveSaved(() => router.replace(`/event/${event.id}`));
  }

  return (
    <EventForm
      title={t('events.admin.create')}
      submitLabel={t('events.admin.publish')}
      onSave={save}
      initial={{
        type: 'tournament',
        title: '',
        description: '',
        place: '',
        feeNote: '',
        start: inAWeekAt('10:00'),
        end: inAWeekAt('13:00'),
        registrationDeadline: inAWeekAt('10:00'),
        capacity: 16,
        format: 'individual',
        courtIds: [],
        teamSize: null,
      }}
    />
  );
}
