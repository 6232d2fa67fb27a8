import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox } from '@/components/ui/InputBox';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { GUEST_NAME_MAX, NOTE_MAX } from '@/types/bookings';
import { PLAYERS_NEEDED, LEVELS } from '@/types/constants';
import type { Problem } from '@/types/errors';
import type { Level } from '@/types/people';

export interface SessionValues {
  isOpenSession: boolean;
  playersNeeded: number;
  guests: string[];
  level: Level | null;
  note: string;
  opensDayBefore: boolean;
}

interface Props {
  form: {
    values: SessionValues;
    field<Name extends keyof SessionValues>(
      name: Name,
    ): { value: SessionValues[Name]; onChange: (value: SessionValues[Name]) => void; problem?: Problem };
  };
  /** How many members have joined. */
  joined?: number;
}

export function SessionFields({ form, joined = 0 }: Props) {
  const { t } = useText();
  const { isOpenSession, guests } = form.values;
  return (
    <>
      <ToggleRow
        label={t('booking.book.openSession')}
        hint={t('booking.book.openSessionHint')}
        {...form.field('isOpenSession')}
      />
      {isOpenSession && (
        <Stepper
          label={t('booking.book.playersNeeded')}
          hint={t(
            guests.length > 0 ? 'booking.book.playersNeededWithGuests' : 'booking.book.playersNeededHint',
          )}
          min={Math.max(PLAYERS_NEEDED.min, joined + guests.length)}
          max={PLAYERS_NEEDED.max}
          {...form.field('playersNeeded')}
        />
      )}
    </>
  );
}

function GuestsField({ form, joined = 0 }: Props) {
  const { t } = useText();
  const { maxGuests } = useClub();
  const { value: guests, onChange, problem } = form.field('guests');
  const places = form.field('playersNeeded');
  const taken = joined + guests.length;
  if (maxGuests === 0 && guests.length === 0) return null;

  function add() {
    onChange([...guests, '']);
    if (taken >= places.value) places.onChange(taken + 1);
  }

  return (
    <Field
      label={t('booking.guests.title')}
      hint={t('booking.guests.hint', { max: maxGuests })}
      problem={problem}
    >
      {guests.map((name, index) => (
        <InputBox
          key={index}
          aria-label={t('booking.guests.name', { number: index + 1 })}
          placeholder={t('booking.guests.name', { number: index + 1 })}
          autoFocus={name === ''}
          autoCapitalize="words"
          maxLength={GUEST_NAME_MAX}
          value={name}
          onChangeText={(typed) => onChange(guests.map((other, place) => (place === index ? typed : other)))}
          trailing={
            <IconButton
              icon="close"
              tone="muted"
              label={t('booking.guests.remove', { number: index + 1 })}
              onPress={() => onChange(guests.filter((_, place) => place !== index))}
            />
          }
        />
      ))}
      {guests.length < maxGuests && taken < PLAYERS_NEEDED.max && (
        <Button
          compact
          variant="outline"
          icon="person-add-outline"
          label={t('booking.guests.add')}
          onPress={add}
        />
      )}
    </Field>
  );
}

/** Guests, and the level and note that other players read. */
export function SessionDetailFields({ form, joined }: Props) {
  const { t } = useText();
  const { isOpenSession, opensDayBefore } = form.values;
  const levels = [
    { value: null, label: t('booking.session.anyLevel') },
    ...LEVELS.map((level) => ({ value: level, label: t(`common.levels.${level}`) })),
  ];
  return (
    <>
      <GuestsField form={form} joined={joined} />
      {(isOpenSession || opensDayBefore) && (
        <ChipGroup label={t('common.level')} options={levels} {...form.field('level')} />
      )}
      <TextField
        label={t('booking.session.note')}
        hint={t('booking.session.noteHint')}
        maxLength={NOTE_MAX}
        {...form.field('note')}
      />
    </>
  );
}

export function OpensDayBeforeToggle(props: {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}) {
  const { t } = useText();
  return <ToggleRow label={t('booking.series.opens')} hint={t('booking.series.opensHint')} {...props} />;
}
