import { useState } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { DayField } from '@/components/ui/DayField';
import { Row } from '@/components/ui/Layout';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { shiftDay } from '@/lib/rules/clubTime';
import type { Days } from '@/types/clubData';

const LENGTHS = { month: 30, quarter: 90, year: 365 };
type Preset = keyof typeof LENGTHS | 'all' | 'other';

/** A period that ends today, or any other. With `all` chosen, the caller ignores `days`. */
export function usePeriod(first: Preset) {
  const { today } = useClubTime();
  const endingToday = (length: number) => ({ from: shiftDay(today, 1 - length), to: today });
  const [preset, setPreset] = useState(first);
  const [chosen, setDays] = useState<Days>(endingToday(LENGTHS.month));
  const days = preset === 'all' || preset === 'other' ? chosen : endingToday(LENGTHS[preset]);
  return { preset, setPreset, days, setDays };
}

export function PeriodChoice({
  period,
  presets,
}: {
  period: ReturnType<typeof usePeriod>;
  presets: Preset[];
}) {
  const { t } = useText();
  const { preset, setPreset, days, setDays } = period;
  return (
    <>
      <ChipGroup
        label={t('admin.data.period')}
        hideLabel
        options={presets.map((value) => ({ value, label: t(`admin.data.periods.${value}`) }))}
        value={preset}
        onChange={setPreset}
      />
      {preset === 'other' && (
        <Row equal>
          <DayField
            label={t('admin.data.from')}
            value={days.from}
            max={days.to}
            onChange={(from) => setDays({ ...days, from })}
          />
          <DayField
            label={t('admin.data.to')}
            value={days.to}
            min={days.from}
            onChange={(to) => setDays({ ...days, to })}
          />
        </Row>
      )}
    </>
  );
}
