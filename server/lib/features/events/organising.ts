import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { datesOfEvent, editedDates, eventProblem, weeklyEventProblem } from '@/lib/rules/eventDates';
import { hasPassed } from '@/lib/rules/ranges';
import type { ParsedInputOf } from '@/types/endpoint';
import type { eventEndpoints } from '@/types/endpoints/events';
import type { EventFields, EventStatus } from '@/types/events';

import type { MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { audit, auditEdit } from '../audit';
import { createSeries } from '../courts';
import { notify, notifyEach } from '../notifications';
import { dropFormerMembers } from './lineUps';
import { fillPlaces } from './places';
import { findEvent, laterDatesOf, playersByEvent, type StoredEvent } from './reading';

type Input<Name extends keyof typeof eventEndpoints> = Omit<
  ParsedInputOf<(typeof eventEndpoints)[Name]>,
  'cancelBookings'
>;

export type PlannedEvent = EventFields & { id: string; seriesId: string | null; status: EventStatus };

interface Edit {
  before: StoredEvent;
  after: StoredEvent;
}

/** A change to one of these matters to those who are already in. */
const ANNOUNCED_FIELDS = ['type', 'title', 'description', 'place', 'feeNote', 'start', 'end'] as const;
/** A change to one of these shows on the courts that it holds. */
const HELD_FIELDS = ['title', 'start', 'end', 'courtIds'] as const;

const differs = ({ before, after }: Edit, fields: readonly (keyof StoredEvent)[]) =>
  fields.some((field) => String(after[field]) !== String(before[field]));

const teamSizeOf = ({ format, teamSize }: EventFields) => (format === 'team' ? teamSize : null);

/** Inserts or updates any number of dates in one statement. */
async function storeEvents({ db, club, nowIso }: MemberChange, events: PlannedEvent[]) {
  const rows = events.map((event) => ({ ...event, teamSize: teamSizeOf(event) }));
  const columns = `type, title, description, place, fee_note, starts_at, ends_at, capacity, format, team_size,
    registration_deadline, status`;
  await sql`
    insert into events (club_id, created_at, id, series_id, ${sql.raw(columns)})
    select ${club.id}, ${nowIso}, planned.* from json_to_recordset(${JSON.stringify(rows)}) as planned (
      id uuid, "seriesId" uuid, type text, title text, description text, place text, "feeNote" text,
      start timestamptz, "end" timestamptz, capacity int, format text, "teamSize" int,
      "registrationDeadline" timestamptz, status text
    )
    on conflict (id) do update set (${sql.raw(columns)}) = (select ${sql.raw(columns)} from (select excluded.*) as new)
  `.execute(db);
}

/** Stores an event, or one for each week, and tells the club once. */
export async function createEvents(change: MemberChange, { weeklyUntil, ...sent }: Input<'create'>) {
  const { club, now, userId } = change;
  const first: EventFields = {
    description: '',
    place: '',
    feeNote: '',
    format: 'individual',
    teamSize: null,
    registrationDeadline: sent.start,
    courtIds: [],
    ...sent,
  };
  const problem = eventProblem(first, now) ?? weeklyEventProblem({ ...first, weeklyUntil }, club.timeZone);
  if (problem) throw new Refusal(problem);

  const eventId = randomUUID();
  const seriesId = weeklyUntil ? await createSeries(change, 'event', weeklyUntil) : null;
  const events = datesOfEvent(first, weeklyUntil, club.timeZone).map((date, week): PlannedEvent => ({
    ...date,
    id: week === 0 ? eventId : randomUUID(),
    seriesId,
    status: 'open',
  }));
  await storeEvents(change, events);
  await notify(change, 'everyone', 'event.published', { eventId, start: first.start, actorId: userId });
  await audit(change, 'event.created', { eventId });
  return { eventId, events };
}

function checkEdit({ now }: MemberChange, { before, after }: Edit, hasPlayers: boolean) {
  const problem = eventProblem(after, now, before);
  if (problem) throw new Refusal(problem);
  if (after.capacity < before.registeredCount) {
    throw refusal('capacity_below_registered', { field: 'capacity', count: before.registeredCount });
  }
  if (hasPlayers && teamSizeOf(after) !== before.teamSize)
    throw refusal('event_format_fixed', { field: 'format' });
}

function tellPlayers(
  change: MemberChange,
  edits: Edit[],
  players: Map<string, string[]>,
  cancelled: boolean,
) {
  const notices = edits
    .filter((edit) => cancelled || differs(edit, ANNOUNCED_FIELDS))
    .map(({ before, after: { id, start } }) => ({
      recipients: players.get(id) ?? [],
      references: {
        eventId: id,
        start,
        formerStart: before.start === start ? undefined : before.start,
        actorId: change.userId,
      },
    }));
  return notifyEach(change, cancelled ? 'event.cancelled' : 'event.changed', notices);
}

/** Changes one date, or it and the later ones. Gives those whose courts must follow. */
export async function changeEvents(change: MemberChange, { eventId, scope, ...sent }: Input<'update'>) {
  const event = await findEvent(change, eventId);
  if (event.status === 'cancelled') throw refusal('event_cancelled');
  const later = scope === 'later' ? await laterDatesOf(change, event) : [];
  const edits = editedDates(event, later, sent, change.club.timeZone);
  const players = await playersByEvent(change, [event, ...later]);
  for (const edit of edits) checkEdit(change, edit, players.has(edit.before.id));

  await storeEvents(
    change,
    edits.map(({ after }) => after),
  );
  const cancelled = sent.status === 'cancelled';
  await tellPlayers(change, edits, players, cancelled);
  for (const { before, after } of edits) {
    const isBack = hasPassed(before.start, change.now) && after.start !== before.start;
    if (isBack) await dropFormerMembers(change, before.id);
    if (before.waitlistedCount > 0) await fillPlaces(change, before.id);
  }
  if (cancelled) await audit(change, 'event.cancelled', { eventId });
  else await auditEdit(change, 'event.changed', { eventId }, event, sent);
  return edits.filter((edit) => cancelled || differs(edit, HELD_FIELDS)).map(({ after }) => after);
}
