import { useLocalSearchParams } from 'expo-router';

import { EventForm } from '@/components/events/EventForm';
import { EventStatusButtons } from '@/components/events/EventStatusButtons';
import { goBack, leaveSaved } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/Toast';
import { useChangeEvent, useClubEvent } from '@/lib/hooks/useEvents';
import { useText } from '@/lib/i18n';
import { type EventFields, eventFieldsInput } from '@/types/events';

export default function EditEvent() {
  const { t, explain } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClubEvent(id);
  const change = useChangeEvent();
  const event = query.data;

  async function save(fields: EventFields) {
    await change.mutateAsync({ eventId: id, ...fields });
    toast(t('common.saved'));
    leaveSaved(() => goBack('/admin/events'));
  }

  if (!event || event.status === 'cancelled') {
    return (
      <Screen title={t('events.admin.edit')} backTo="/admin/events">
        <QueryView query={query}>
          {() => <Notice tone="danger" message={explain({ code: 'event_cancelled' })} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <EventForm
      title={t('events.admin.edit')}
      submitLabel={t('common.save')}
      initial={eventFieldsInput.parse(event)}
      onSave={save}
    >
      <EventStatusButtons event={event} />
    </EventForm>
  );
}
