import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useText } from '@/lib/i18n';
import {
  type DayHours,
  type OpeningHours,
  USUAL_HOURS,
  type Weekday,
  weekdaySchema,
  weekWith,
} from '@/types/clubs';
import type { Problem } from '@/types/errors';

interface Props {
  value: OpeningHours;
  onChange: (week: OpeningHours) => void;
  problemOn: (day: Weekday) => Problem | undefined;
}

export function OpeningHoursFields({ value: week, onChange, problemOn }: Props) {
  const { t } = useText();
  const [editing, setEditing] = useState<Weekday | null>(null);
  const set = (day: Weekday, hours?: DayHours) =>
    onChange(weekWith((other) => (other === day ? hours : week[other])));

  const days = weekdaySchema.options.map((day) => {
    const hours = week[day];
    const name = t(`common.weekdays.${day}`);
    const problem = problemOn(day);
    const summary = hours ? hours.join('–') : t('courtAdmin.hours.closed');
    const isExpanded = editing === day || problem !== undefined;
    const isSameAllWeek = Object.values(week).every((other) => other.join() === hours?.join());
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
                  onPress={() => onChange(weekWith((other) => week[other] && hours))}
                />
              )}
            </>
          )
        }
      />
    );
  });
  return <Column gap="sm">{days}</Column>;
}
