import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RecordMatchForm } from '@/components/matches/RecordMatchForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDraftStart } from '@/lib/hooks/useMatchDraft';
import { useText } from '@/lib/i18n';
import type { DraftSource } from '@/lib/rules/matchDraft';

export default function NewMatchScreen() {
  const { t } = useText();
  const start = useDraftStart(useLocalSearchParams<DraftSource>());
  // Once open, the form stays open, even if its source can no longer be read.
  const [isOpen, setOpen] = useState(false);
  if (start.data && !isOpen) setOpen(true);
  if (isOpen) return <RecordMatchForm start={start.data ?? {}} />;
  return (
    <Screen title={t('matches.record.title')} backTo="/ranking">
      <QueryView query={start}>{() => null}</QueryView>
    </Screen>
  );
}
