import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScheduleCalendar } from '@/components/schedule/ScheduleCalendar';
import { ScheduleList } from '@/components/schedule/ScheduleList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useText } from '@/lib/i18n';
import { space } from '@/lib/theme';

const VIEWS = ['upcoming', 'past', 'calendar'] as const;

export default function ScheduleScreen() {
  const { t } = useText();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const options = VIEWS.map((value) => ({ value, label: t(`schedule.${value}`) }));
  return (
    <Screen title={t('schedule.title')} scroll={false}>
      <View style={styles.views}>
        <Segments label={t('schedule.view')} options={options} value={view} onChange={setView} />
      </View>
      {view === 'calendar' ? <ScheduleCalendar /> : <ScheduleList key={view} when={view} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
