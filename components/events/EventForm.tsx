import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useForm } from '@/lib/hooks/useForm';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { suggestedDeadline } from '@/lib/rules/events';
import { minutesAfter, minutesOf } from '@/lib/rules/ranges';
import { type EventFields, eventFieldsInput, eventFormatSchema, eventTypeSchema } from '@/types/events';
import { TEAM_SIZE_MAX } from '@/types/teams';
import { typedNumber } from '@/types/typedNumber';

import { MomentField } from './MomentField';

const formSchema = eventFieldsInput.extend({
  capacity: typedNumber(eventFieldsInput.shape.capacity),
});

interface Props {
  title: string;
  submitLabel: string;
  initial: EventFields;
  onSave: (fields: EventFields) => Promise<unknown>;
  children?: ReactNode;
}

export function EventForm({ title, submitLabel, initial, onSave, children }: Props) {
  const { t } = useText();
  const now = useNow();
  const form = useForm(formSchema, {
    ...initial,
    capacity: String(initial.capacity),
    teamSize: initial.teamSize ?? 2,
  });
  const { start, end, registrationDeadline, format } = form.values;
  const closesEarly = registrationDeadline !== start;

  /** The end and the deadline keep their distance from the start. */
  function moveStart(moved: string) {
    const shift = minutesOf({ start, end: moved });
    form.set('start', moved);
    form.set('end', minutesAfter(end, shift));
    form.set('registrationDeadline', minutesAfter(registrationDeadline, shift));
  }

  const footer = <SaveFooter label={submitLabel} form={form} long onPress={() => form.submit(onSave)} />;

  return (
    <Screen title={title} backTo="/admin/events" unsaved={form.isDirty} footer={footer}>
      <ChipGroup
        label={t('events.admin.type')}
        options={eventTypeSchema.options.map((value) => ({ value, label: t(`events.types.${value}`) }))}
        {...form.field('type')}
      />
      <TextField label={t('events.admin.title')} {...form.field('title')} />
      <MomentField name="start" {...form.field('start')} onChange={moveStart} />
      <MomentField name="end" {...form.field('end')} />
      <ToggleRow
        label={t('events.admin.closesEarly')}
        value={closesEarly}
        onChange={(early) => form.set('registrationDeadline', early ? suggestedDeadline(start, now) : start)}
      />
      {closesEarly && <MomentField name="registrationDeadline" {...form.field('registrationDeadline')} />}
      <ChipGroup
        label={t('events.admin.format')}
        options={eventFormatSchema.options.map((value) => ({ value, label: t(`events.formats.${value}`) }))}
        {...form.field('format')}
      />
      {format === 'team' && (
        <Stepper label={t('events.admin.teamSize')} min={2} max={TEAM_SIZE_MAX} {...form.field('teamSize')} />
      )}
      <TextField
        label={t(`events.admin.capacity.${format}`)}
        inputMode="numeric"
        {...form.field('capacity')}
      />
      <TextField label={t('events.admin.place')} {...form.field('place')} />
      <TextField
        label={t('events.admin.feeNote')}
        hint={t('events.admin.feeHint')}
        {...form.field('feeNote')}
      />
      <TextField label={t('events.admin.description')} multiline {...form.field('description')} />
      {children}
    </Screen>
  );
}
