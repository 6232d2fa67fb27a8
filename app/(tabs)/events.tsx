import { EventList } from '@/components/events/EventList';
import { NewEventButton } from '@/components/events/NewEventButton';
import { TabScreen } from '@/components/frames/TabScreen';
import { TeamsRow } from '@/components/teams/TeamsRow';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export default function EventsTab() {
  const { t } = useText();
  const isAdmin = useClub().role === 'admin';
  return (
    <TabScreen title={t('common.tabs.events')} scroll={false} floating={isAdmin && <NewEventButton />}>
      <EventList header={<TeamsRow />} />
    </TabScreen>
  );
}
