import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Week from 'react-native-calendars/src/expandableCalendar/week';

import { IconButton } from '@/components/ui/IconButton';
import { Fill } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { prefetchDay } from '@/lib/hooks/useAvailability';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useWeekSchedule } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';
import { shiftDay } from '@/lib/rules/clubTime';
import { daysOfEntry } from '@/lib/rules/schedule';
import { radius, useAccent, useColors } from '@/lib/theme';

import { MAX_TEXT_SCALE } from './gridMeasures';
import { useLastDay } from './useLastDay';
import { useSwipe } from './useSwipe';

interface DayProps {
  date?: DateData;
  marking?: { selected?: boolean; disabled?: boolean; marked?: boolean };
  onPress?: (date: DateData) => void;
}

function StripDay({ date, marking, onPress }: DayProps) {
  const { t } = useText();
  const time = useClubTime();
  const colors = useColors();
  const { accent, accentText } = useAccent();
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
      {/* It keeps its room when there is none, so large text never reaches it. */}
      <View
        style={[styles.dot, marking?.marked && { backgroundColor: isChosen ? colors.onAccent : accentText }]}
      />
    </Touchable>
  );
}

/** Seven days at a time. Its weeks begin on today's weekday, so the first one holds no day that is over. */
export function DateStrip({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const { t } = useText();
  const time = useClubTime();
  const lastDay = useLastDay();
  // A phone turns the week with a swipe, and needs its width for the days.
  const hasArrows = useWindowDimensions().width >= WIDTH_FOR_ARROWS;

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
    <View style={styles.strip}>
      {hasArrows && (
        <IconButton repeats icon="chevron-back" label={t('grid.previousWeek')} onPress={() => turn(-1)} />
      )}
      <Fill>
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
      </Fill>
      {hasArrows && (
        <IconButton
          repeats
          icon="chevron-forward"
          label={t('grid.nextWeek')}
          disabled={date >= lastDay}
          onPress={() => turn(1)}
        />
      )}
    </View>
  );
}

const WIDTH_FOR_ARROWS = 480;

const weekTheme = { calendarBackground: 'transparent' };

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 6, paddingRight: 6 },
  day: {
    alignSelf: 'stretch',
    minHeight: 50,
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: radius.input,
  },
  dot: { alignSelf: 'center', width: 5, height: 5, borderRadius: radius.pill },
  weekday: { textTransform: 'uppercase' },
});
