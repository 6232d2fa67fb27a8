import { router } from 'expo-router';
import { useState } from 'react';

import { BookingsHitSheet } from '@/components/courtAdmin/BookingsHitSheet';
import { EventFormFields } from '@/components/events/EventFormFields';
import { useEventForm } from '@/components/events/useEventForm';
import { leaveSaved } from '@/components/ui/navigation';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/Toast';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { usePublishEvent } from '@/lib/hooks/useEventAdmin';
import { useText } from '@/lib/i18n';
import { instantAt, shiftDay } from '@/lib/rules/clubTime';

export default function NewEvent() {
  const { t } = useText();
  const { today, timeZone } = useClubTime();
  const [day] = useState(shiftDay(today, 7));
  const start = instantAt(day, '10:00', timeZone);
  const form = useEventForm({
    type: 'tournament',
    title: '',
    description: '',
    place: '',
    feeNote: '',
    start,
    end: instantAt(day, '13:00', timeZone),
    registrationDeadline: start,
    capacity: 16,
    format: 'individual',
    teamSize: null,
    courtIds: [],
  });
  const publish = usePublishEvent((event) => {
    toast(t('events.admin.published'));
    leaveSaved(() => router.replace(`/event/${event.id}`));
  });
  const save = () => form.submit((_, whole) => publish.start(whole));

  return (
    <Screen
      title={t('events.admin.create')}
      backTo="/admin/events"
      unsaved={form.isDirty}
      footer={<SaveFooter label={t('events.admin.publish')} form={form} long onPress={save} />}
    >
      <EventFormFields form={form} mayRepeat />
      {publish.waiting && <BookingsHitSheet waiting={publish.waiting} cause="event" />}
    </Screen>
  );
}
