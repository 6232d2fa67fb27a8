import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { BlockSuggestion } from '@/components/courtAdmin/blockForm';
import { BlockList } from '@/components/courtAdmin/BlockList';
import { NewBlockSheet } from '@/components/courtAdmin/NewBlockSheet';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { useCourtList } from '@/lib/hooks/useCourtAdmin';
import { useText } from '@/lib/i18n';
import { idSchema, instantInput } from '@/types/fields';

export default function BlockAdminScreen() {
  const { t } = useText();
  const { courtId, start } = useLocalSearchParams();
  const courts = useCourtList().data?.items.filter(({ active }) => active) ?? [];
  const [suggestion, setSuggestion] = useState<BlockSuggestion | null>(
    courtId || start
      ? { courtId: idSchema.safeParse(courtId).data, start: instantInput.safeParse(start).data }
      : null,
  );

  return (
    <Screen
      title={t('admin.pages.blocks')}
      backTo="/admin"
      scroll={false}
      floating={
        <FloatingButton icon="add" label={t('courtAdmin.blocks.add')} onPress={() => setSuggestion({})} />
      }
    >
      <BlockList courts={courts} />
      {suggestion && (
        <NewBlockSheet courts={courts} suggestion={suggestion} onClose={() => setSuggestion(null)} />
      )}
    </Screen>
  );
}
