import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useText } from '@/lib/i18n';
import { type OpeningHours, type Weekday, weekdaySchema } from '@/types/clubs';
import type { FieldProblems } from '@/types/errors/fieldProblems';

type Hours = [open: string, close: string];

const USUAL_HOURS: Hours = ['08:00', '22:00'];

const weekWith = (hoursOn: (day: Weekday) => Hours | undefined): OpeningHours =>
  Object.fromEntries(weekdaySchema.options.flatMap((day) => (hoursOn(day) ? [[day, hoursOn(day)]] : [])));

/** The same hours with Monday first, so that two equal weeks also serialise alike. */
export const inWeekOrder = (week: OpeningHours) => weekWith((day) => week[day]);

interface Props {
  value: OpeningHours;
  onChange: (week: OpeningHours) => void;
  problems: FieldProblems;
}

export function OpeningHoursFields({ value: week, onChange, problems }: Props) {
  const { t } = useText();
  const [editing, setEditing] = useState<Weekday | null>(null);
  const set = (day: Weekday, hours?: Hours) => onChange(inWeekOrder({ ...week, [day]: hours }));

  return weekdaySchema.options.map((day) => {
    const hours = week[day];
    const name = t(`common.weekdays.${day}`);
    const problem = problems[`openingHours.${day}`];
    const summary = hours ? hours.join('–') : t('courtAdmin.hours.closed');
    const isExpanded = editing === day || problem !== undefined;
    const isSameAllWeek = weekdaySchema.options.every((other) => week[other]?.join() === hours?.join());
    return (
      <Card
        key={day}
        title={name}
        highlight={isExpanded ? 'accent' : undefined}
        accessibilityLabel={`${name}: ${summary}`}
        onPress={() => setEditing(editing === day ? null : day)}
        trailing={
          <Row>
            <Text variant="strong" tabular tone={hours ? 'text' : 'muted'}>
              {summary}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" size={18} />
          </Row>
        }
        actions={
          isExpanded && (
            <>
              <ToggleRow
                label={t('courtAdmin.hours.openThatDay')}
                value={hours !== undefined}
                onChange={(isOpen) => set(day, isOpen ? (Object.values(week)[0] ?? USUAL_HOURS) : undefined)}
              />
              {hours && (
                <Field problem={problem}>
                  <Row equal>
                    <TimeField
                      label={t('courtAdmin.hours.opens')}
                      value={hours[0]}
                      onChange={(open) => set(day, [open, hours[1]])}
                    />
                    <TimeField
                      endOfDay
                      label={t('courtAdmin.hours.closes')}
                      value={hours[1]}
                      onChange={(close) => set(day, [hours[0], close])}
                    />
                  </Row>
                </Field>
              )}
              {hours && !isSameAllWeek && (
                <Button
                  compact
                  variant="outline"
                  icon="copy-outline"
                  label={t('courtAdmin.hours.sameEveryDay')}
                  onPress={() => onChange(weekWith(() => hours))}
                />
              )}
            </>
          )
        }
      />
    );
  });
}
