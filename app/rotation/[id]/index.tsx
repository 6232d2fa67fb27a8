import { router, useLocalSearchParams } from 'expo-router';

import { useLinkedClub } from '@/components/clubs/useLinkedClub';
import { RotationBoard } from '@/components/rotations/RotationBoard';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRotation } from '@/lib/hooks/useRotations';
import { useText } from '@/lib/i18n';

export default function RotationScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  useLinkedClub();
  const query = useRotation(id);
  const players = query.data && (
    <IconButton
      icon="people-outline"
      label={t('matches.rotation.players')}
      onPress={() => router.push(`/rotation/${id}/players`)}
    />
  );
  return (
    <Screen title={t('matches.rotation.title')} actions={players} backTo="/ranking" onRefresh={query.refetch}>
      <QueryView query={query}>{(rotation) => <RotationBoard rotation={rotation} />}</QueryView>
    </Screen>
  );
}
