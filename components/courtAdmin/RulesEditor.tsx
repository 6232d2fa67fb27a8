import { useEffect, useEffectEvent } from 'react';

import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { SectionHead } from '@/components/ui/SectionHead';
import { Segments } from '@/components/ui/Segments';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useEditForm } from '@/lib/hooks/useEditForm';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { FAIR_USE_MAX, SLOTS_MAX } from '@/types/clubs';

import { PeakFields } from './PeakFields';
import { inSlots, PROPOSED, rulesForm, rulesOf } from './rulesForm';
import { SettingsScreen } from './SettingsScreen';

const SLOT_LENGTHS = [30, 60] as const;

/** With `proposing`, the form opens with the limits that suit a new club filled in. */
export function RulesEditor({ proposing }: { proposing: boolean }) {
  const { t } = useText();
  const { duration } = useClubTime();
  const stored = rulesOf(useClub());
  const form = useEditForm(rulesForm, stored);
  const { slotMinutes, maxUpcomingBookings } = form.values;
  const { minSlots, maxSlots } = inSlots(form.values);

  const propose = useEffectEvent(() => {
    form.set('bookAheadDays', String(PROPOSED.bookAheadDays));
    form.set('maxUpcomingBookings', PROPOSED.maxUpcomingBookings);
  });
  useEffect(() => {
    if (proposing) propose();
  }, [proposing]);

  const labels = {
    slotMinutes: t('courtAdmin.hours.slotLength'),
    shortest: t('courtAdmin.hours.shortest'),
    longest: t('courtAdmin.hours.longest'),
    cancelCutoffHours: t('courtAdmin.hours.cutoff'),
    bookAheadDays: t('courtAdmin.hours.ahead'),
    maxUpcomingBookings: t('courtAdmin.fairUse.upcoming'),
    peak: t('courtAdmin.fairUse.peak'),
    maxGuests: t('courtAdmin.fairUse.guests'),
  };
  const lengthField = (name: 'shortest' | 'longest', slots: number) => ({
    ...form.field(name),
    label: labels[name],
    hint:
      slots * slotMinutes === form.values[name]
        ? undefined
        : t('courtAdmin.hours.rounded', { length: duration(form.values[name]) }),
    value: slots * slotMinutes,
    step: slotMinutes,
    format: duration,
  });

  return (
    <SettingsScreen
      title={t('courtAdmin.hours.booking')}
      form={form}
      labels={labels}
      worded={{
        slotMinutes: duration(stored.slotMinutes),
        shortest: duration(stored.shortest),
        longest: duration(stored.longest),
      }}
    >
      {proposing && form.isDirty && <Notice message={t('courtAdmin.fairUse.proposed', PROPOSED)} />}
      <Field label={labels.slotMinutes}>
        <Segments
          label={labels.slotMinutes}
          options={SLOT_LENGTHS.map((minutes) => ({ value: minutes, label: duration(minutes) }))}
          {...form.field('slotMinutes')}
        />
      </Field>
      <Stepper min={slotMinutes} max={maxSlots * slotMinutes} {...lengthField('shortest', minSlots)} />
      <Stepper
        min={minSlots * slotMinutes}
        max={SLOTS_MAX * slotMinutes}
        {...lengthField('longest', maxSlots)}
      />
      <TextField
        label={labels.cancelCutoffHours}
        hint={t('courtAdmin.hours.cutoffHint')}
        inputMode="numeric"
        {...form.field('cancelCutoffHours')}
      />
      <Stepper label={labels.maxGuests} min={0} max={FAIR_USE_MAX.guests} {...form.field('maxGuests')} />

      <SectionHead title={t('courtAdmin.fairUse.title')} />
      <TextField
        label={labels.bookAheadDays}
        hint={t('courtAdmin.hours.aheadHint')}
        inputMode="numeric"
        {...form.field('bookAheadDays')}
      />
      <ToggleRow
        label={t('courtAdmin.fairUse.limitUpcoming')}
        hint={t('courtAdmin.fairUse.limitUpcomingHint')}
        value={maxUpcomingBookings !== null}
        onChange={(on) =>
          form.set(
            'maxUpcomingBookings',
            on ? (stored.maxUpcomingBookings ?? PROPOSED.maxUpcomingBookings) : null,
          )
        }
      />
      {maxUpcomingBookings !== null && (
        <Stepper
          label={labels.maxUpcomingBookings}
          min={1}
          max={FAIR_USE_MAX.upcoming}
          {...form.field('maxUpcomingBookings')}
          value={maxUpcomingBookings}
        />
      )}
      <PeakFields {...form.field('peak')} stored={stored.peak} />
    </SettingsScreen>
  );
}
