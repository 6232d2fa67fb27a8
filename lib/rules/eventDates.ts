import type { Problem } from '@/types/errors';
import type { EventFields } from '@/types/events';

import { type BlockTimes, repeatProblem, weeklyRanges } from './blocks';
import { clockOf, dayOf, daysBetween, instantAt, sameTimeAfterDays, shiftDay } from './clubTime';
import { hasPassed, minutesOf } from './ranges';

const REPEAT_WEEKS_MAX = 52;
const WEEKLY_DAYS_MAX = 6;

type Times = Pick<EventFields, 'start' | 'end' | 'registrationDeadline'>;

/** What is wrong with an event's fields taken together. A time that has passed may stay as it was `before`. */
export function eventProblem(event: EventFields, now: Date, before?: Times): Problem | null {
  const isNewAndPast = (field: keyof Times) =>
    event[field] !== before?.[field] && hasPassed(event[field], now);
  const at = (field: string, code: Problem['code']) => ({ code, params: { field } });
  if (isNewAndPast('start')) return at('start', 'event_in_past');
  if (event.end <= event.start) return at('end', 'end_before_start');
  if (event.registrationDeadline > event.start) return at('registrationDeadline', 'deadline_after_start');
  if (isNewAndPast('registrationDeadline')) return at('registrationDeadline', 'deadline_in_past');
  return event.format === 'team' && event.teamSize === null ? at('teamSize', 'required') : null;
}

export function weeklyEventProblem(times: BlockTimes, timeZone: string): Problem | null {
  if (times.weeklyUntil && minutesOf(times) > WEEKLY_DAYS_MAX * 24 * 60) {
    return { code: 'weekly_event_too_long', params: { field: 'end', days: WEEKLY_DAYS_MAX } };
  }
  return repeatProblem(times, timeZone, REPEAT_WEEKS_MAX);
}

const daysApart = (one: string, other: string, timeZone: string) =>
  daysBetween(dayOf(one, timeZone), dayOf(other, timeZone));

/** A deadline for another date, as far before it on the club's clock. */
function deadlineOn(start: string, model: Times, timeZone: string) {
  const deadline = sameTimeAfterDays(
    model.registrationDeadline,
    daysApart(model.start, start, timeZone),
    timeZone,
  );
  return deadline < start ? deadline : start;
}

/** An event for each week up to a day, or the one alone. */
export const datesOfEvent = (first: EventFields, weeklyUntil: string | undefined, timeZone: string) =>
  weeklyRanges({ ...first, weeklyUntil }, timeZone).map((range, week) =>
    week === 0
      ? first
      : { ...first, ...range, registrationDeadline: deadlineOn(range.start, first, timeZone) },
  );

/** A deadline that was not sent follows a start that it equalled, or that moved ahead of it. */
function keptDeadline(before: Times, start: string) {
  const follows = before.registrationDeadline === before.start || before.registrationDeadline > start;
  return follows ? start : before.registrationDeadline;
}

/** An event and its later dates, before and after an edit. Later dates move as the first did on the club's clock. */
export function editedDates<Event extends EventFields>(
  event: Event,
  later: Event[],
  sent: Partial<EventFields>,
  timeZone: string,
) {
  const edited = { ...event, registrationDeadline: keptDeadline(event, sent.start ?? event.start), ...sent };
  const hasMoved = edited.start !== event.start || edited.end !== event.end;
  const hasNewDeadline = edited.registrationDeadline !== event.registrationDeadline;

  function timesOf(date: Times): Times {
    const day = shiftDay(dayOf(date.start, timeZone), daysApart(event.start, edited.start, timeZone));
    const start = hasMoved ? instantAt(day, clockOf(edited.start, timeZone), timeZone) : date.start;
    return {
      start,
      end: hasMoved
        ? sameTimeAfterDays(edited.end, daysApart(edited.start, start, timeZone), timeZone)
        : date.end,
      registrationDeadline: hasNewDeadline ? deadlineOn(start, edited, timeZone) : keptDeadline(date, start),
    };
  }
  return [
    { before: event, after: edited },
    ...later.map((date) => ({ before: date, after: { ...date, ...sent, ...timesOf(date) } })),
  ];
}
