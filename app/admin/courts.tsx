import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CourtCard } from '@/components/courtAdmin/CourtCard';
import { CourtSheet } from '@/components/courtAdmin/CourtSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCourtList } from '@/lib/hooks/useCourtAdmin';
import { useText } from '@/lib/i18n';
import type { Court } from '@/types/courts';

export default function CourtAdminScreen() {
  const { t } = useText();
  const { add } = useLocalSearchParams<{ add?: string }>();
  const query = useCourtList();
  const [editing, setEditing] = useState<Court | 'new' | null>(add ? 'new' : null);
  const courts = query.data?.items;
  const addCourt = { label: t('courtAdmin.courts.add'), onPress: () => setEditing('new') };
  const nextCourt = {
    name: t('courtAdmin.courts.nameExample', { number: (courts?.length ?? 0) + 1 }),
    surface: courts?.at(-1)?.surface ?? null,
    active: true,
    indoor: courts?.at(-1)?.indoor ?? false,
    hours: [],
  };

  return (
    <Screen
      title={t('admin.pages.courts')}
      backTo="/admin"
      onRefresh={query.refetch}
      floating={courts?.length ? <FloatingButton icon="add" {...addCourt} /> : undefined}
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="grid-outline"
              title={t('courtAdmin.courts.emptyTitle')}
              message={t('courtAdmin.courts.emptyMessage')}
              action={addCourt}
            />
          ) : (
            items.map((court) => <CourtCard key={court.id} court={court} onPress={() => setEditing(court)} />)
          )
        }
      </QueryView>
      {editing && courts && (
        <CourtSheet court={editing === 'new' ? nextCourt : editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
