import { useLocalSearchParams } from 'expo-router';

import { RotationPlayers } from '@/components/rotations/RotationPlayers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRotation } from '@/lib/hooks/useRotations';
import { useText } from '@/lib/i18n';

export default function RotationPlayersScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRotation(id);
  return (
    <Screen title={t('matches.rotation.players')} backTo={`/rotation/${id}`} onRefresh={query.refetch}>
      <QueryView query={query}>{(rotation) => <RotationPlayers rotation={rotation} />}</QueryView>
    </Screen>
  );
}
