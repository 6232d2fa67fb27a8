import { ChipChecks } from '@/components/ui/ChipChecks';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Stepper } from '@/components/ui/Stepper';
import { TimeField } from '@/components/ui/TimeField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useText } from '@/lib/i18n';
import { FAIR_USE_MAX, type Peak, weekdaySchema } from '@/types/clubs';

import type { FieldOf } from './fieldOf';

const WEEKDAY_EVENINGS: Peak = {
  days: ['mon', 'tue', 'wed', 'thu', 'fri'],
  from: '18:00',
  to: '22:00',
  maxPerWeek: 2,
};

export function PeakFields({
  value: peak,
  onChange,
  problem,
  stored,
}: FieldOf<Peak | null> & { stored: Peak | null }) {
  const { t } = useText();
  return (
    <>
      <ToggleRow
        label={t('courtAdmin.fairUse.limitPeak')}
        hint={t('courtAdmin.fairUse.limitPeakHint')}
        value={peak !== null}
        onChange={(on) => onChange(on ? (stored ?? WEEKDAY_EVENINGS) : null)}
      />
      {peak && (
        <Field problem={problem}>
          <Column gap="md">
            <ChipChecks
              label={t('courtAdmin.fairUse.days')}
              options={weekdaySchema.options.map((day) => ({
                value: day,
                label: t(`common.weekdays.${day}`),
              }))}
              value={peak.days}
              onChange={(days) => onChange({ ...peak, days })}
            />
            <Row equal>
              <TimeField
                label={t('courtAdmin.fairUse.from')}
                value={peak.from}
                onChange={(from) => onChange({ ...peak, from })}
              />
              <TimeField
                endOfDay
                label={t('courtAdmin.fairUse.to')}
                value={peak.to}
                onChange={(to) => onChange({ ...peak, to })}
              />
            </Row>
            <Stepper
              label={t('courtAdmin.fairUse.perWeek')}
              min={0}
              max={FAIR_USE_MAX.peakPerWeek}
              value={peak.maxPerWeek}
              onChange={(maxPerWeek) => onChange({ ...peak, maxPerWeek })}
            />
          </Column>
        </Field>
      )}
    </>
  );
}
