import type { Club } from '@/types/clubs';
import type { Problem } from '@/types/errors';
import type { EventFields, EventSummary, MyRegistration } from '@/types/events';

import { cancelDeadline } from './booking';
import { hasPassed, minutesAfter } from './ranges';

type Cutoff = Pick<Club, 'cancelCutoffHours'>;
type Timing = Pick<EventSummary, 'status' | 'start' | 'end' | 'registrationDeadline'>;
type Standing = Pick<MyRegistration, 'status' | 'promotedAt'>;

/** What is wrong with an event's fields taken together. */
export function eventFieldsProblem(event: EventFields): Problem | null {
  if (event.end <= event.start) return { code: 'end_before_start', params: { field: 'end' } };
  if (event.registrationDeadline > event.start) {
    return { code: 'deadline_after_start', params: { field: 'registrationDeadline' } };
  }
  if (event.format === 'team' && event.teamSize === null) {
    return { code: 'required', params: { field: 'teamSize' } };
  }
  return null;
}

/** An early deadline: a day before the start, or an hour before once that has passed. */
export function suggestedDeadline(start: string, now: Date) {
  const dayBefore = minutesAfter(start, -24 * 60);
  return hasPassed(dayBefore, now) ? minutesAfter(start, -60) : dayBefore;
}

/** Why an event's entries no longer change at all. */
export function frozenProblem(event: Timing, now: Date): Problem | null {
  if (event.status === 'cancelled') return { code: 'event_cancelled' };
  if (hasPassed(event.end, now)) return { code: 'event_over' };
  return hasPassed(event.start, now) ? { code: 'event_started' } : null;
}

export function registrationProblem(event: Timing, now: Date): Problem | null {
  const closed = event.status === 'closed' || hasPassed(event.registrationDeadline, now);
  return frozenProblem(event, now) ?? (closed ? { code: 'registration_closed' } : null);
}

/** The club's cutoff binds an entry that has a place, unless the place reached it inside the cutoff. */
export function withdrawalDeadline(club: Cutoff, event: Timing, entry: Standing) {
  const cutoff = cancelDeadline(club, event.start);
  const promotedLate = entry.promotedAt !== null && entry.promotedAt > cutoff;
  return entry.status === 'waitlisted' || promotedLate ? event.start : cutoff;
}

export function withdrawalProblem(club: Cutoff, event: Timing, entry: Standing, now: Date): Problem | null {
  const late = now.toISOString() > withdrawalDeadline(club, event, entry);
  return (
    frozenProblem(event, now) ??
    (late ? { code: 'past_cutoff', params: { hours: club.cancelCutoffHours } } : null)
  );
}

export const placesLeft = (event: Pick<EventSummary, 'capacity' | 'registeredCount'>) =>
  event.capacity - event.registeredCount;
