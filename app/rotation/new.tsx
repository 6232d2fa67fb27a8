import { useLocalSearchParams } from 'expo-router';

import { NewRotationForm } from '@/components/rotations/NewRotationForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOccasion } from '@/lib/hooks/useRotations';
import { useText } from '@/lib/i18n';
import type { OccasionKey } from '@/types/occasions';

export default function NewRotationScreen() {
  const { t } = useText();
  const occasion = useOccasion(useLocalSearchParams<OccasionKey>());
  if (occasion.data || !occasion.isEnabled) return <NewRotationForm occasion={occasion.data} />;
  return (
    <Screen title={t('matches.rotation.new')} backTo="/ranking">
      <QueryView query={occasion}>{() => null}</QueryView>
    </Screen>
  );
}
