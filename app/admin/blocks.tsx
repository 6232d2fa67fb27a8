import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { BlockSuggestion } from '@/components/courtAdmin/blockForm';
import { BlockList } from '@/components/courtAdmin/BlockList';
import { NewBlockSheet } from '@/components/courtAdmin/NewBlockSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { useCourtList } from '@/lib/hooks/useCourtAdmin';
import { useText } from '@/lib/i18n';
import { idSchema, instantInput } from '@/types/fields';

export default function BlockAdminScreen() {
  const { t } = useText();
  const { courtId, start } = useLocalSearchParams();
  const known = useCourtList().data?.items.filter(({ active }) => active);
  const courts = known ?? [];
  const [suggestion, setSuggestion] = useState<BlockSuggestion | null>(
    courtId || start
      ? { courtId: idSchema.safeParse(courtId).data, start: instantInput.safeParse(start).data }
      : null,
  );

  if (known?.length === 0) {
    return (
      <Screen title={t('admin.pages.blocks')} backTo="/admin">
        <EmptyState
          icon="grid-outline"
          title={t('courtAdmin.blocks.noCourt')}
          action={{ label: t('admin.pages.courts'), onPress: () => router.push('/admin/courts') }}
        />
      </Screen>
    );
  }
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
