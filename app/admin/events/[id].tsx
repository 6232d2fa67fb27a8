import { useLocalSearchParams } from 'expo-router';

import { EventEditor } from '@/components/events/EventEditor';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useClubEvent } from '@/lib/hooks/useEvents';
import { useText } from '@/lib/i18n';

export default function EditEvent() {
  const { t, explain } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClubEvent(id);
  if (query.data && query.data.status !== 'cancelled') return <EventEditor event={query.data} />;
  return (
    <Screen title={t('events.admin.edit')} backTo="/admin/events">
      <QueryView query={query}>
        {() => <Notice tone="danger" message={explain({ code: 'event_cancelled' })} />}
      </QueryView>
    </Screen>
  );
}
