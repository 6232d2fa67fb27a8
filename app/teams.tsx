import { router } from 'expo-router';

import { TeamList } from '@/components/teams/TeamList';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/i18n';

export default function MyTeams() {
  const { t } = useText();
  return (
    <Screen
      title={t('teams.title')}
      backTo="/events"
      scroll={false}
      floating={
        <FloatingButton icon="add" label={t('teams.create')} onPress={() => router.push('/team/new')} />
      }
    >
      <TeamList />
    </Screen>
  );
}
