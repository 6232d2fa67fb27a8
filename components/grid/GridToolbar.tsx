import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DaySheet } from '@/components/ui/DaySheet';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { space, TOUCH_TARGET } from '@/lib/theme';

import { MAX_TEXT_SCALE } from './gridMeasures';
import { useLastDay } from './useLastDay';

interface Props {
  date: string;
  onPickDay: (date: string) => void;
  /** Left out while the club has no courts, and with it the shortcuts. */
  onFindFree?: () => void;
}

/** One line above the days: the month, which opens a calendar, and the ways on from the grid. */
export function GridToolbar({ date, onPickDay, onFindFree }: Props) {
  const { t } = useText();
  const time = useClubTime();
  const club = useClub();
  const lastDay = useLastDay();
  const [isPicking, setPicking] = useState(false);
  const isThisYear = date.slice(0, 4) === time.today.slice(0, 4);

  return (
    <Row gap="xs">
      <Touchable
        aria-label={`${t('grid.pickDay')}: ${time.month(date)}`}
        onPress={() => setPicking(true)}
        style={styles.month}
      >
        <Text variant="cardTitle" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {isThisYear ? time.monthName(date) : time.month(date)}
        </Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {date !== time.today && (
          <Chip icon="return-down-back" label={t('common.today')} onPress={() => onPickDay(time.today)} />
        )}
        {onFindFree && (
          <>
            <Chip
              icon="flash"
              label={t('grid.nextFree.short')}
              accessibilityLabel={t('grid.nextFree.title')}
              onPress={onFindFree}
            />
            <Chip icon="people" label={t('booking.session.list')} onPress={() => router.push('/sessions')} />
            <Chip icon="calendar" label={t('schedule.title')} onPress={() => router.push('/schedule')} />
            {club.role === 'admin' && (
              <Chip icon="ban" label={t('grid.blockCourts')} onPress={() => router.push('/admin/blocks')} />
            )}
          </>
        )}
      </ScrollView>
      <DaySheet
        visible={isPicking}
        title={t('grid.pickDay')}
        value={date}
        max={lastDay}
        onChange={onPickDay}
        onClose={() => setPicking(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  month: {
    minHeight: TOUCH_TARGET,
    flexShrink: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  chips: { gap: 6, paddingRight: space.md },
});
