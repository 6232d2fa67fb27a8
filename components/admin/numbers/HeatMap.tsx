import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import { themedStyles, useAccent } from '@/lib/theme';
import type { Usage } from '@/types/clubData';
import { weekdaySchema } from '@/types/clubs';

import { percentOf } from './fullness';

/** A cell's share of the busiest hour gives its shade. Steps keep its figure readable in both themes. */
const SHADES = [
  { above: 0.8, opacity: 1 },
  { above: 0.55, opacity: 0.75 },
  { above: 0.3, opacity: 0.3 },
  { above: 0, opacity: 0.12 },
];

/** Eight columns leave no room to grow. Each cell is read out in full. */
const FIXED = { variant: 'tiny', allowFontScaling: false } as const;

const clockAt = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

export function HeatMap({ week }: Pick<Usage, 'week'>) {
  const { t } = useText();
  const styles = useStyles();
  const busiest = Math.max(1, ...week.map(percentOf));
  const hours = [...new Set(week.map(({ hour }) => hour))].sort((a, b) => a - b);
  return (
    <View style={styles.map}>
      <View aria-hidden style={styles.row}>
        <View style={styles.hour} />
        {weekdaySchema.options.map((weekday) => (
          <Text key={weekday} {...FIXED} tone="muted" center numberOfLines={1} style={styles.column}>
            {t(`common.weekdays.${weekday}`).slice(0, 3)}
          </Text>
        ))}
      </View>
      {hours.map((hour) => (
        <View key={hour} style={styles.row}>
          <Text aria-hidden {...FIXED} tone="muted" tabular style={styles.hour}>
            {clockAt(hour)}
          </Text>
          {weekdaySchema.options.map((weekday) => {
            const cell = week.find((other) => other.hour === hour && other.weekday === weekday);
            return cell ? (
              <Cell key={weekday} {...cell} busiest={busiest} />
            ) : (
              <View key={weekday} style={styles.column} />
            );
          })}
        </View>
      ))}
    </View>
  );
}

function Cell({ weekday, hour, busiest, ...fullness }: Usage['week'][number] & { busiest: number }) {
  const { t } = useText();
  const styles = useStyles();
  const { accent } = useAccent();
  const percent = percentOf(fullness);
  const opacity = SHADES.find(({ above }) => percent / busiest > above)?.opacity ?? 0;
  const label = t('admin.data.usage.cell', {
    weekday: t(`common.weekdays.${weekday}`),
    time: clockAt(hour),
    percent,
  });
  return (
    <View accessible role="img" aria-label={label} style={[styles.column, styles.cell]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: accent, opacity }]} />
      <Text {...FIXED} tabular center tone={opacity > 0.5 ? 'onAccent' : percent > 0 ? 'text' : 'muted'}>
        {percent > 0 ? percent : '·'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  map: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  hour: { width: 34 },
  column: { flex: 1 },
  cell: {
    minHeight: 24,
    justifyContent: 'center',
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
