import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Week from 'react-native-calendars/src/expandableCalendar/week';

import { Button } from '@/components/ui/Button';
import { DaySheet } from '@/components/ui/DaySheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { prefetchDay } from '@/lib/hooks/useAvailability';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useFromClock } from '@/lib/hooks/useNow';
import { useWeekSchedule } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';
import { lastBookableDay } from '@/lib/rules/booking';
import { shiftDay } from '@/lib/rules/clubTime';
import { daysOfEntry } from '@/lib/rules/schedule';
import { colors, radius, space, TOUCH_TARGET, useAccent } from '@/lib/theme';

import { MAX_TEXT_SCALE } from './gridMeasures';
import { useSwipe } from './useSwipe';

interface DayProps {
  date?: DateData;
  marking?: { selected?: boolean; disabled?: boolean; marked?: boolean };
  onPress?: (date: DateData) => void;
}

function StripDay({ date, marking, onPress }: DayProps) {
  const { t } = useText();
  const time = useClubTime();
  const { accent } = useAccent();
  if (!date) return null;
  const day = date.dateString;
  const isChosen = Boolean(marking?.selected);
  const tone = isChosen ? 'onAccent' : day === time.today ? 'accent' : undefined;
  const words = { center: true, numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={marking?.marked ? `${time.date(day)}, ${t('schedule.marked')}` : time.date(day)}
      disabled={marking?.disabled}
      onPressIn={() => prefetchDay(day)}
      onPress={() => onPress?.(date)}
      style={[styles.day, isChosen && { backgroundColor: accent }]}
    >
      <Text {...words} variant="tiny" tone={tone ?? 'muted'} style={styles.weekday}>
        {time.weekday(day)}
      </Text>
      <Text {...words} variant="heading" tone={tone} tabular>
        {date.day}
      </Text>
      {marking?.marked && (
        <View style={[styles.dot, { backgroundColor: isChosen ? colors.onAccent : accent }]} />
      )}
    </Touchable>
  );
}

/** Seven days at a time. Its weeks begin on today's weekday, so the first one holds no day that is over. */
export function DateStrip({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const { t } = useText();
  const time = useClubTime();
  const club = useClub();
  const lastDay = useFromClock((now) => lastBookableDay(club, now));
  const [isPicking, setPicking] = useState(false);

  function turn(weeks: number) {
    const next = shiftDay(date, 7 * weeks);
    const passesToday = date > time.today && next < time.today;
    onChange(passesToday ? time.today : next > lastDay ? lastDay : next);
  }
  const swipe = useSwipe(turn);

  const nearDays = Array.from({ length: 13 }, (_, index) => shiftDay(date, index - 6));
  const daysOfPlay = useWeekSchedule(date).flatMap((entry) => daysOfEntry(entry, time.timeZone));
  const markOf = (day: string) => ({
    selected: day === date,
    disabled: day > lastDay,
    marked: daysOfPlay.includes(day),
  });

  return (
    <View>
      <Row gap="xs" style={styles.head}>
        <Fill>
          <Touchable
            aria-label={`${t('grid.pickDay')}: ${time.month(date)}`}
            onPress={() => setPicking(true)}
            style={styles.month}
          >
            <Text variant="cardTitle">{time.month(date)}</Text>
            <Icon name="chevron-down" size={16} tone="muted" />
          </Touchable>
        </Fill>
        {date !== time.today && (
          <Button compact variant="plain" label={t('common.today')} onPress={() => onChange(time.today)} />
        )}
        <IconButton icon="chevron-back" label={t('grid.previousWeek')} onPress={() => turn(-1)} />
        <IconButton
          icon="chevron-forward"
          label={t('grid.nextWeek')}
          disabled={date >= lastDay}
          onPress={() => turn(1)}
        />
      </Row>
      <View role="radiogroup" aria-label={t('grid.pickDay')} {...swipe}>
        <Week
          current={date}
          firstDay={new Date(time.today).getUTCDay()}
          markedDates={Object.fromEntries(nearDays.map((day) => [day, markOf(day)]))}
          dayComponent={StripDay}
          onDayPress={({ dateString }) => onChange(dateString)}
          theme={weekTheme}
          style={styles.week}
        />
      </View>
      <DaySheet
        visible={isPicking}
        title={t('grid.pickDay')}
        value={date}
        max={lastDay}
        onChange={onChange}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

const weekTheme = { calendarBackground: 'transparent' };

const styles = StyleSheet.create({
  head: { paddingLeft: space.lg, paddingRight: space.xs },
  month: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 6, paddingRight: 6 },
  day: { alignSelf: 'stretch', minHeight: 50, justifyContent: 'center', borderRadius: radius.input },
  dot: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
  },
  weekday: { textTransform: 'uppercase' },
});
