import type { Club } from '@/types/clubs';
import type { Problem } from '@/types/errors';
import type { EventSummary, MyRegistration } from '@/types/events';

import { cancelDeadline } from './booking';
import { hasPassed, minutesAfter } from './ranges';

type Cutoff = Pick<Club, 'cancelCutoffHours'>;
type Timing = Pick<EventSummary, 'status' | 'start' | 'end' | 'registrationDeadline'>;
type Standing = Pick<MyRegistration, 'status' | 'promotedAt'>;

/** An early deadline: a day before the start, or an hour or a quarter before once that has passed. */
export const suggestedDeadline = (start: string, now: Date) =>
  [24 * 60, 60].map((minutes) => minutesAfter(start, -minutes)).find((time) => !hasPassed(time, now)) ??
  minutesAfter(start, -15);

/** Why not even an admin can change an event's list. */
export function endedProblem(event: Timing, now: Date): Problem | null {
  if (event.status === 'cancelled') return { code: 'event_cancelled' };
  return hasPassed(event.end, now) ? { code: 'event_over' } : null;
}

/** Why members can no longer change their entries. */
export const frozenProblem = (event: Timing, now: Date): Problem | null =>
  endedProblem(event, now) ?? (hasPassed(event.start, now) ? { code: 'event_started' } : null);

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
