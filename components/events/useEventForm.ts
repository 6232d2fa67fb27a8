import { useEditForm } from '@/lib/hooks/useEditForm';
import { shiftDay } from '@/lib/rules/clubTime';
import { type EventFields, eventFieldsInput } from '@/types/events';
import { daySchema } from '@/types/fields';
import { typedNumber } from '@/types/typedNumber';

const WEEKS_SUGGESTED = 12;

const eventFormSchema = eventFieldsInput
  .extend({ capacity: typedNumber(eventFieldsInput.shape.capacity), weeklyUntil: daySchema.nullable() })
  .transform(({ teamSize, weeklyUntil, ...fields }) => ({
    ...fields,
    teamSize: fields.format === 'team' ? teamSize : null,
    weeklyUntil: weeklyUntil ?? undefined,
  }));

type EventValues = Omit<EventFields, 'capacity' | 'teamSize'> & {
  capacity: string;
  teamSize: number;
  weeklyUntil: string | null;
};

function valuesOfEvent(event: EventFields): EventValues {
  const { type, title, description, place, feeNote, start, end, registrationDeadline, format, courtIds } =
    event;
  const asTyped = { capacity: String(event.capacity), teamSize: event.teamSize ?? 2, weeklyUntil: null };
  return {
    type,
    title,
    description,
    place,
    feeNote,
    start,
    end,
    registrationDeadline,
    format,
    courtIds,
    ...asTyped,
  };
}

export const suggestedLastDay = (firstDay: string) => shiftDay(firstDay, 7 * WEEKS_SUGGESTED);

export const useEventForm = (event: EventFields) => useEditForm(eventFormSchema, valuesOfEvent(event));
export type EventFormState = ReturnType<typeof useEventForm>;
