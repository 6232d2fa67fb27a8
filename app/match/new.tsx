import { useLocalSearchParams } from 'expo-router';

import { RecordMatchForm } from '@/components/matches/RecordMatchForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDraftStart } from '@/lib/hooks/useMatchDraft';
import { useText } from '@/lib/i18n';
import type { DraftSource } from '@/lib/rules/matchDraft';

export default function NewMatchScreen() {
  const { t } = useText();
  const { bookingId, invitationId, rematchOf, correctionOf } = useLocalSearchParams<DraftSource>();
  const start = useDraftStart({ bookingId, invitationId, rematchOf, correctionOf });
  if (start.data) return <RecordMatchForm start={start.data} />;
  return (
    <Screen title={t('matches.record.title')} backTo="/ranking">
      <QueryView query={start}>{() => null}</QueryView>
    </Screen>
  );
}
