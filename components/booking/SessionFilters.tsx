import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Segments } from '@/components/ui/Segments';
import { Strip } from '@/components/ui/Strip';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { shiftDay, weekdayOf } from '@/lib/rules/clubTime';
import type { Weekday } from '@/types/clubs';

export interface SessionFilter {
  connections: boolean;
  myLevel: boolean;
  days: Weekday[];
}

interface Props {
  value: SessionFilter;
  onChange: (filter: SessionFilter) => void;
}

export function SessionFilters({ value, onChange }: Props) {
  const { t } = useText();
  const { today, weekday } = useClubTime();
  const week = Array.from({ length: 7 }, (_, days) => shiftDay(today, days));
  const whose = [
    { value: false, label: t('booking.session.all') },
    { value: true, label: t('booking.session.withConnections') },
  ];
  const toggle = (day: Weekday) =>
    onChange({
      ...value,
      days: value.days.includes(day) ? value.days.filter((other) => other !== day) : [...value.days, day],
    });

  return (
    <Column gap="xs">
      <Segments
        label={t('schedule.view')}
        options={whose}
        value={value.connections}
        onChange={(connections) => onChange({ ...value, connections })}
      />
      <Strip>
        <Chip
          icon="stats-chart"
          label={t('booking.session.myLevel')}
          selected={value.myLevel}
          onPress={() => onChange({ ...value, myLevel: !value.myLevel })}
        />
        {week.map((day) => (
          <Chip
            key={day}
            label={weekday(day)}
            accessibilityLabel={t(`common.weekdays.${weekdayOf(day)}`)}
            selected={value.days.includes(weekdayOf(day))}
            onPress={() => toggle(weekdayOf(day))}
          />
        ))}
      </Strip>
    </Column>
  );
}
