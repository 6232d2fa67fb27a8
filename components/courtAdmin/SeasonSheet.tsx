import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useForm } from '@/lib/hooks/useForm';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { shiftDay } from '@/lib/rules/clubTime';
import { type Period, periodInput } from '@/types/courts';

import type { FieldOf } from './fieldOf';
import { OpeningHoursFields } from './OpeningHoursFields';
import { CLUB_HOURS, inLeapYear, keepsClubHours } from './seasons';

interface Props {
  season: Period;
  onDone: (season: Period) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function SeasonSheet({ season, onDone, onRemove, onClose }: Props) {
  const { t } = useText();
  const club = useClub();
  const form = useForm(periodInput, season);
  const hasOwnHours = !keepsClubHours(form.values);
  // Once switched on it stays on, also where the club itself is open round the clock.
  const [showsHours, setShowsHours] = useState(hasOwnHours);

  function chooseHours(own: boolean) {
    setShowsHours(own);
    form.set('openingHours', own ? club.openingHours : CLUB_HOURS);
  }

  return (
    <Sheet
      visible
      title={t('courtAdmin.seasons.one')}
      onClose={onClose}
      unsaved={form.isDirty}
      footer={
        <>
          <Button label={t('common.done')} onPress={() => form.submit(onDone)} />
          {onRemove && (
            <Button variant="dangerLine" label={t('courtAdmin.seasons.remove')} onPress={onRemove} />
          )}
        </>
      }
    >
      <DayOfYearField edge="from" {...form.field('from')} />
      <DayOfYearField edge="to" {...form.field('to')} />
      <ToggleRow
        label={t('courtAdmin.seasons.ownHours')}
        hint={t('courtAdmin.seasons.ownHoursHint')}
        value={showsHours}
        onChange={chooseHours}
      />
      {showsHours && (
        <OpeningHoursFields
          value={form.values.openingHours}
          onChange={(week) => form.set('openingHours', week)}
          problemOn={(day) => form.problems[`openingHours.${day}`]}
        />
      )}
    </Sheet>
  );
}

const DAYS_OF_YEAR = Array.from({ length: 366 }, (_, index) => shiftDay(inLeapYear('01-01'), index).slice(5));
const MONTHS = [...new Set(DAYS_OF_YEAR.map((monthDay) => monthDay.slice(0, 2)))];
const daysOf = (month: string) => DAYS_OF_YEAR.filter((monthDay) => monthDay.startsWith(month));

/** Choosing a month takes all of it: a season begins on its first day and ends on its last. */
function DayOfYearField({ edge, value, onChange }: FieldOf<string> & { edge: 'from' | 'to' }) {
  const { t } = useText();
  const { monthName } = useClubTime();
  const month = value.slice(0, 2);
  return (
    <Row equal>
      <SelectField
        label={t(`courtAdmin.seasons.${edge}Month`)}
        options={MONTHS.map((each) => ({ value: each, label: monthName(inLeapYear(`${each}-01`)) }))}
        value={month}
        onChange={(chosen) => onChange(daysOf(chosen).at(edge === 'from' ? 0 : -1) ?? value)}
      />
      <SelectField
        label={t(`courtAdmin.seasons.${edge}Day`)}
        options={daysOf(month).map((monthDay, index) => ({ value: monthDay, label: String(index + 1) }))}
        value={value}
        onChange={onChange}
      />
    </Row>
  );
}
