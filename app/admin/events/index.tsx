import { EventList } from '@/components/events/EventList';
import { NewEventButton } from '@/components/events/NewEventButton';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/i18n';

export default function ManageEvents() {
  const { t } = useText();
  return (
    <Screen title={t('common.tabs.events')} backTo="/admin" scroll={false} floating={<NewEventButton />}>
      <EventList editing />
    </Screen>
  );
}
