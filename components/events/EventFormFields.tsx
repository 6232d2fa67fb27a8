import { ChipChecks } from '@/components/ui/ChipChecks';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ClubTimeNote } from '@/components/ui/ClubTimeNote';
import { DayField } from '@/components/ui/DayField';
import { SectionHead } from '@/components/ui/SectionHead';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useCourtList } from '@/lib/hooks/useCourtAdmin';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { daysBetween } from '@/lib/rules/clubTime';
import { suggestedDeadline } from '@/lib/rules/events';
import { hasPassed, minutesAfter, minutesOf } from '@/lib/rules/ranges';
import { eventFormatSchema, eventTypeSchema } from '@/types/events';
import { TEAM_SIZE_MAX } from '@/types/teams';

import { MomentField } from './MomentField';
import { type EventFormState, suggestedLastDay } from './useEventForm';

/** `mayRepeat` is for a new event. Once published, each date is an event of its own. */
export function EventFormFields({ form, mayRepeat }: { form: EventFormState; mayRepeat?: boolean }) {
  const { t } = useText();
  const { dayOf } = useClubTime();
  const now = useNow();
  const courts = useCourtList().data?.items ?? [];
  const { start, end, registrationDeadline, format, courtIds, weeklyUntil } = form.values;
  const closesEarly = registrationDeadline !== start;
  const holdable = courts.filter(({ id, active }) => active || courtIds.includes(id));

  /** The end keeps its distance from the start, and so does a deadline that would then still lie ahead. */
  function moveStart(moved: string) {
    const shift = minutesOf({ start, end: moved });
    const deadline = minutesAfter(registrationDeadline, shift);
    form.set('start', moved);
    form.set('end', minutesAfter(end, shift));
    if (!closesEarly || !hasPassed(deadline, now)) form.set('registrationDeadline', deadline);
    else if (!hasPassed(registrationDeadline, now)) form.set('registrationDeadline', moved);
    if (weeklyUntil && weeklyUntil <= dayOf(moved)) form.set('weeklyUntil', suggestedLastDay(dayOf(moved)));
  }

  return (
    <>
      <ChipGroup
        label={t('events.admin.type')}
        options={eventTypeSchema.options.map((value) => ({ value, label: t(`events.types.${value}`) }))}
        {...form.field('type')}
      />
      <TextField label={t('events.admin.title')} {...form.field('title')} />

      <SectionHead title={t('events.admin.whenAndWhere')} />
      <MomentField name="start" {...form.field('start')} onChange={moveStart} />
      <MomentField name="end" {...form.field('end')} />
      <ClubTimeNote at={start} />
      {mayRepeat && (
        <ToggleRow
          label={t('courtAdmin.blocks.weekly')}
          value={weeklyUntil !== null}
          onChange={(weekly) => form.set('weeklyUntil', weekly ? suggestedLastDay(dayOf(start)) : null)}
        />
      )}
      {weeklyUntil !== null && (
        <DayField
          label={t('courtAdmin.blocks.weeklyUntil')}
          hint={t('events.admin.dates', {
            count: Math.floor(daysBetween(dayOf(start), weeklyUntil) / 7) + 1,
          })}
          min={dayOf(start)}
          {...form.field('weeklyUntil')}
        />
      )}
      {holdable.length > 0 && (
        <ChipChecks
          label={t('events.admin.courts')}
          hint={t('events.admin.courtsHint')}
          options={holdable.map(({ id, name }) => ({ value: id, label: name, typed: true }))}
          {...form.field('courtIds')}
        />
      )}
      <TextField label={t('events.admin.place')} {...form.field('place')} />

      <SectionHead title={t('events.registrations')} />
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
      <ToggleRow
        label={t('events.admin.closesEarly')}
        value={closesEarly}
        onChange={(early) => form.set('registrationDeadline', early ? suggestedDeadline(start, now) : start)}
      />
      {closesEarly && <MomentField name="registrationDeadline" {...form.field('registrationDeadline')} />}
      <TextField
        label={t('events.admin.feeNote')}
        hint={t('events.admin.feeHint')}
        {...form.field('feeNote')}
      />
      <TextField label={t('events.admin.description')} multiline {...form.field('description')} />
    </>
  );
}
