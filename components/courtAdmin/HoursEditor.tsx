import { TimeZoneField } from '@/components/clubs/TimeZoneField';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { SectionHead } from '@/components/ui/SectionHead';
import { Segments } from '@/components/ui/Segments';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useHoursChange } from '@/lib/hooks/useCourtAdmin';
import { useForm } from '@/lib/hooks/useForm';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { type Club, clubSettingsInput, SLOTS_MAX } from '@/types/clubs';
import { typedNumber } from '@/types/typedNumber';

import { BookingsHitSheet } from './BookingsHitSheet';
import { inWeekOrder, OpeningHoursFields } from './OpeningHoursFields';

const SLOT_LENGTHS = [30, 60] as const;

const { cancelCutoffHours, bookAheadDays } = clubSettingsInput.shape;
const hoursForm = clubSettingsInput
  .pick({ openingHours: true, timeZone: true, slotMinutes: true, minSlots: true, maxSlots: true })
  .extend({ cancelCutoffHours: typedNumber(cancelCutoffHours), bookAheadDays: typedNumber(bookAheadDays) });

const valuesOf = (club: Club) => ({
  openingHours: inWeekOrder(club.openingHours),
  timeZone: club.timeZone,
  slotMinutes: club.slotMinutes,
  minSlots: club.minSlots,
  maxSlots: club.maxSlots,
  cancelCutoffHours: String(club.cancelCutoffHours),
  bookAheadDays: String(club.bookAheadDays),
});

export function HoursEditor() {
  const { t } = useText();
  const { duration } = useClubTime();
  const club = useClub();
  const form = useForm(hoursForm, valuesOf(club));
  const change = useHoursChange(() => {
    form.markSaved();
    toast(t('common.saved'));
  });
  const { slotMinutes, minSlots, maxSlots } = form.values;
  const asDuration = (slots: number) => duration(slots * slotMinutes);

  // The limits count slots, so they are converted to keep their length in time.
  function changeSlotLength(minutes: Club['slotMinutes']) {
    const converted = (slots: number) => Math.min(SLOTS_MAX, Math.ceil((slots * slotMinutes) / minutes));
    form.set('slotMinutes', minutes);
    form.set('minSlots', converted(minSlots));
    form.set('maxSlots', converted(maxSlots));
  }

  const save = () => form.submit((settings) => change.start({ clubId: club.id, ...settings }));

  return (
    <Screen
      title={t('admin.pages.hours')}
      backTo="/admin"
      unsaved={form.isDirty}
      footer={
        <SaveFooter label={t('common.save')} form={form} long disabled={!form.isDirty} onPress={save} />
      }
    >
      <SectionHead title={t('courtAdmin.hours.opening')} />
      <Column gap="sm">
        <OpeningHoursFields {...form.field('openingHours')} problems={form.problems} />
      </Column>
      <TimeZoneField {...form.field('timeZone')} />

      <SectionHead title={t('courtAdmin.hours.booking')} />
      <Field label={t('courtAdmin.hours.slotLength')}>
        <Segments
          label={t('courtAdmin.hours.slotLength')}
          options={SLOT_LENGTHS.map((minutes) => ({ value: minutes, label: duration(minutes) }))}
          value={slotMinutes}
          onChange={changeSlotLength}
        />
      </Field>
      <Stepper
        label={t('courtAdmin.hours.shortest')}
        min={1}
        max={maxSlots}
        format={asDuration}
        {...form.field('minSlots')}
      />
      <Stepper
        label={t('courtAdmin.hours.longest')}
        min={minSlots}
        max={SLOTS_MAX}
        format={asDuration}
        {...form.field('maxSlots')}
      />
      <TextField
        label={t('courtAdmin.hours.cutoff')}
        hint={t('courtAdmin.hours.cutoffHint')}
        inputMode="numeric"
        {...form.field('cancelCutoffHours')}
      />
      <TextField
        label={t('courtAdmin.hours.ahead')}
        hint={t('courtAdmin.hours.aheadHint')}
        inputMode="numeric"
        {...form.field('bookAheadDays')}
      />
      {change.waiting && <BookingsHitSheet waiting={change.waiting} cause="hours" />}
    </Screen>
  );
}
