import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { space } from '@/lib/theme';

export function GridShortcuts({ onFindFree }: { onFindFree: () => void }) {
  const { t } = useText();
  const { role } = useClub();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      <Chip icon="flash" label={t('grid.nextFree.title')} onPress={onFindFree} />
      <Chip icon="people" label={t('booking.session.list')} onPress={() => router.push('/sessions')} />
      <Chip icon="calendar" label={t('schedule.title')} onPress={() => router.push('/schedule')} />
      {role === 'admin' && (
        <Chip icon="ban" label={t('grid.blockCourts')} onPress={() => router.push('/admin/blocks')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs },
});
