import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';

import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { TimeFormats } from '@/lib/i18n/timeFormats';
import { radius, space, TOUCH_TARGET, useAccent } from '@/lib/theme';
import { weekdaySchema } from '@/types/clubs';

import type { DayChoice } from './DaySheet';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends DayChoice {
  /** Days that get a dot. */
  marked?: readonly string[];
  /** What the dot means, for screen readers. */
  markLabel?: string;
  onMonthChange?: (firstDay: string) => void;
}

const monthOf = (day: string) => day.slice(0, 7);
const NoHeader = () => null;

// The library takes a component for its days. One made in each render would remount them, and lose the focus.
const Choice = createContext<(Props & { time: TimeFormats }) | null>(null);

function Day({ date }: { date?: DateData }) {
  const choice = use(Choice);
  const { accent, accentText } = useAccent();
  if (!date || !choice) return null;
  const { value, onChange, min, max, marked, markLabel, time } = choice;
  const day = date.dateString;
  const chosen = day === value;
  const hasDot = marked?.includes(day);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={hasDot && markLabel ? `${time.date(day)}, ${markLabel}` : time.date(day)}
      disabled={Boolean((min && day < min) || (max && day > max))}
      onPress={() => onChange(day)}
      style={[styles.day, chosen && { backgroundColor: accent }]}
    >
      <Text
        variant="strong"
        maxFontSizeMultiplier={1.2}
        tabular
        tone={chosen ? 'onAccent' : day === time.today ? 'accent' : 'text'}
      >
        {date.day}
      </Text>
      {!chosen && hasDot && <View style={[styles.dot, { backgroundColor: accentText }]} />}
    </Touchable>
  );
}

/** The library lays out the month; the head and the days are ours, for the theme, the language and the labels. */
export function MonthCalendar(props: Props) {
  const { value, min, max, onMonthChange } = props;
  const { t } = useText();
  const time = useClubTime();
  const [month, setMonth] = useState(monthOf(value || time.today));
  const firstDay = `${month}-01`;

  function turn(months: number) {
    const shown = lightFormat(addMonths(parseISO(firstDay), months), 'yyyy-MM');
    setMonth(shown);
    onMonthChange?.(`${shown}-01`);
  }

  return (
    <View>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          disabled={min !== undefined && month <= monthOf(min)}
          repeats
          onPress={() => turn(-1)}
        />
        <Text variant="cardTitle" accessibilityLiveRegion="polite">
          {time.month(firstDay)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          disabled={max !== undefined && month >= monthOf(max)}
          repeats
          onPress={() => turn(1)}
        />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {weekdaySchema.options.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.2}
            center
            style={styles.weekday}
          >
            {t(`common.weekdays.${weekday}`).slice(0, 3)}
          </Text>
        ))}
      </View>
      <Choice value={{ ...props, time }}>
        <Calendar
          key={month}
          initialDate={firstDay}
          firstDay={1}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={calendarTheme}
          style={styles.calendar}
        />
      </Choice>
    </View>
  );
}

const calendarTheme = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: space.sm },
  weekday: { flex: 1 },
  // Room for six weeks, so that the arrows stay in place from month to month.
  calendar: { minHeight: 6 * TOUCH_TARGET, paddingLeft: 0, paddingRight: 0 },
  day: {
    alignSelf: 'stretch',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  dot: { position: 'absolute', bottom: 3, width: 5, height: 5, borderRadius: radius.pill },
});
