import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CourtCard } from '@/components/courtAdmin/CourtCard';
import { CourtSheet } from '@/components/courtAdmin/CourtSheet';
import { NewCourtsSheet } from '@/components/courtAdmin/NewCourtsSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCourtList } from '@/lib/hooks/useCourtAdmin';
import { useText } from '@/lib/i18n';

export default function CourtAdminScreen() {
  const { t } = useText();
  const { add } = useLocalSearchParams<{ add?: string }>();
  const query = useCourtList();
  const [isAdding, setAdding] = useState(Boolean(add));
  const [editingId, setEditingId] = useState<string>();
  const courts = query.data?.items;
  const editing = courts?.find(({ id }) => id === editingId);
  const addCourt = { label: t('courtAdmin.courts.add'), onPress: () => setAdding(true) };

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
            items.map((court) => (
              <CourtCard key={court.id} court={court} onPress={() => setEditingId(court.id)} />
            ))
          )
        }
      </QueryView>
      {isAdding && courts && <NewCourtsSheet others={courts} onClose={() => setAdding(false)} />}
      {editing && <CourtSheet court={editing} onClose={() => setEditingId(undefined)} />}
    </Screen>
  );
}
