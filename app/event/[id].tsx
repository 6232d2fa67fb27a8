import { router, useLocalSearchParams } from 'expo-router';

import { useLinkedClub } from '@/components/clubs/useLinkedClub';
import { EventDetails } from '@/components/events/EventDetails';
import { SignUp } from '@/components/events/SignUp';
import { Withdrawal } from '@/components/events/Withdrawal';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useClubEvent } from '@/lib/hooks/useEvents';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export default function EventPage() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  useLinkedClub();
  const query = useClubEvent(id);
  const event = query.data;
  const editable = useClub().role === 'admin' && event && event.status !== 'cancelled';

  return (
    <Screen
      title={t('events.event')}
      backTo="/events"
      scroll={!event}
      actions={
        editable && (
          <IconButton
            icon="create-outline"
            label={t('events.admin.edit')}
            onPress={() => router.push(`/admin/events/${id}`)}
          />
        )
      }
      footer={
        event &&
        (event.myRegistration ? (
          <Withdrawal event={event} entry={event.myRegistration} />
        ) : (
          <SignUp event={event} />
        ))
      }
    >
      <QueryView query={query}>
        {(loaded) => <EventDetails event={loaded} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
