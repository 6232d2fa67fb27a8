import { TimeZoneField } from '@/components/clubs/TimeZoneField';
import { Notice } from '@/components/ui/Notice';
import { useEditForm } from '@/lib/hooks/useEditForm';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import {
  clubSettingsInput,
  dayHoursSchema,
  type OpeningHours,
  type Weekday,
  weekdaySchema,
  weekWith,
} from '@/types/clubs';

import { OpeningHoursFields } from './OpeningHoursFields';
import { SettingsScreen } from './SettingsScreen';

/** Each day is a field of its own, so that another admin's change to Monday survives one to Tuesday. */
const byDay = <Value,>(valueOn: (day: Weekday) => Value): Record<Weekday, Value> => ({
  mon: valueOn('mon'),
  tue: valueOn('tue'),
  wed: valueOn('wed'),
  thu: valueOn('thu'),
  fri: valueOn('fri'),
  sat: valueOn('sat'),
  sun: valueOn('sun'),
});

const hoursForm = clubSettingsInput
  .pick({ timeZone: true })
  .extend(byDay(() => dayHoursSchema.nullable()))
  .transform(({ timeZone, ...days }) => ({
    timeZone,
    openingHours: weekWith((day) => days[day] ?? undefined),
  }));

export function HoursEditor() {
  const { t } = useText();
  const { timeZone, openingHours } = useClub();
  const form = useEditForm(hoursForm, { timeZone, ...byDay((day) => openingHours[day] ?? null) });

  function setWeek(week: OpeningHours) {
    for (const day of weekdaySchema.options) {
      if (week[day]?.join() !== form.values[day]?.join()) form.set(day, week[day] ?? null);
    }
  }

  return (
    <SettingsScreen
      title={t('courtAdmin.hours.opening')}
      form={form}
      labels={{ timeZone: t('courtAdmin.hours.timeZone'), ...byDay((day) => t(`common.weekdays.${day}`)) }}
      worded={byDay((day) => openingHours[day]?.join('–') ?? t('courtAdmin.hours.closed'))}
    >
      <OpeningHoursFields
        value={weekWith((day) => form.values[day] ?? undefined)}
        onChange={setWeek}
        problemOn={(day) => form.field(day).problem}
      />
      <TimeZoneField {...form.field('timeZone')} />
      {form.values.timeZone !== timeZone && <Notice message={t('courtAdmin.hours.newZone')} />}
    </SettingsScreen>
  );
}
