import { eventFieldsProblem } from '@/lib/rules/events';
import { hasPassed } from '@/lib/rules/ranges';
import type { ParsedInputOf } from '@/types/endpoint';
import { type eventEndpoints, type EventFields, eventFieldsInput } from '@/types/events';

import { fillPlaces } from './places';
import { findEvent, liveEntries, readEvent, type StoredEvent } from './reading';
import type { MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { announce } from '../../platform/transactions';
import { audit } from '../audit';
import { notify } from '../notifications';

/** A change to one of these matters to those who are already in. */
const ANNOUNCED_FIELDS = ['type', 'title', 'description', 'place', 'feeNote', 'start', 'end'] as const;

/** Checks the fields together and gives them as columns. */
function columnsOf(event: EventFields) {
  const problem = eventFieldsProblem(event);
  if (problem) throw new Refusal(problem);
  const { start, end, teamSize, ...columns } = eventFieldsInput.parse(event);
  return { ...columns, startsAt: start, endsAt: end, teamSize: event.format === 'team' ? teamSize : null };
}

function requireFutureStart({ now }: MemberChange, start: string) {
  if (hasPassed(start, now)) throw refusal('event_in_past', { field: 'start' });
}

export async function createEvent(change: MemberChange, input: ParsedInputOf<typeof eventEndpoints.create>) {
  requireFutureStart(change, input.start);
  const columns = columnsOf({
    description: '',
    place: '',
    feeNote: '',
    format: 'individual',
    teamSize: null,
    registrationDeadline: input.start,
    ...input,
  });
  const { id: eventId } = await change.db
    .insertInto('events')
    .values({ ...columns, clubId: change.club.id, createdAt: change.nowIso })
    .returning('id')
    .executeTakeFirstOrThrow();
  await audit(change, 'event.created', { eventId });
  announce(change, ['events']);
  return readEvent(change, { eventId });
}

/** A deadline that was not sent follows a start that it equalled, or that moved ahead of it. */
function deadlineFor(before: StoredEvent, start: string) {
  const follows = before.registrationDeadline === before.start || before.registrationDeadline > start;
  return follows ? start : before.registrationDeadline;
}

export async function changeEvent(
  change: MemberChange,
  { eventId, ...sent }: ParsedInputOf<typeof eventEndpoints.update>,
) {
  const before = await findEvent(change, eventId);
  if (before.status === 'cancelled') throw refusal('event_cancelled');
  const after = { ...before, registrationDeadline: deadlineFor(before, sent.start ?? before.start), ...sent };
  if (after.start !== before.start) requireFutureStart(change, after.start);
  const columns = columnsOf(after);
  if (after.capacity < before.registeredCount) {
    throw refusal('capacity_below_registered', { field: 'capacity', count: before.registeredCount });
  }

  const players = await liveEntries(change)
    .innerJoin('registrationPlayers', 'registrationId', 'registrations.id')
    .select('userId')
    .where('eventId', '=', eventId)
    .execute();
  if (players.length > 0 && columns.teamSize !== before.teamSize) {
    throw refusal('event_format_fixed', { field: 'format' });
  }

  await change.db
    .updateTable('events')
    .set({ ...columns, status: after.status })
    .where('id', '=', eventId)
    .execute();

  const cancelled = after.status === 'cancelled';
  const outcome = cancelled ? 'event.cancelled' : 'event.changed';
  if (cancelled || ANNOUNCED_FIELDS.some((field) => after[field] !== before[field])) {
    const playerIds = players.map(({ userId }) => userId);
    await notify(change, playerIds, outcome, { eventId, start: after.start, actorId: change.userId });
  }
  await fillPlaces(change, eventId);
  await audit(change, outcome, { eventId });
  announce(change, ['events']);
  return readEvent(change, { eventId });
}
