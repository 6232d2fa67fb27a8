import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { ParsedInputOf } from '@/types/endpoint';
import type { eventEndpoints, EventEntry, RegistrationStatus } from '@/types/events';

import type { ClubReading, MemberReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { personIn } from '../../platform/people';
import { notFound } from '../../platform/refusal';

type Reader = Pick<MemberReading, 'db' | 'club' | 'userId'>;

/** The stored columns of an event under their names in the API. */
const eventColumns = [
  'events.id',
  'events.clubId',
  'events.type',
  'events.title',
  'events.place',
  'events.feeNote',
  'events.startsAt as start',
  'events.endsAt as end',
  'events.capacity',
  'events.format',
  'events.teamSize',
  'events.registrationDeadline',
  'events.status',
] as const;

const countOf = (status: RegistrationStatus) =>
  sql<number>`(select count(*)::int from registrations as counted
    where counted.event_id = events.id and counted.status = ${sql.lit(status)})`;

const entryTeam = sql<EventEntry['team']>`(
  select json_build_object('id', id, 'name', name, 'captainId', captain_id)
  from teams where teams.id = registrations.team_id)`;

/** When the entry in `registrations` came off the waitlist, written as `toISOString` does. */
export const promotedAt = sql<string | null>`case when registrations.promoted
  then to_char(registrations.registered_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') end`;

const waitlistPosition = sql<number | null>`case when registrations.status = 'waitlisted' then (
  select count(*)::int from registrations as ahead
  where ahead.event_id = registrations.event_id and ahead.status = 'waitlisted'
    and ahead.seq <= registrations.seq) end`;

/** The entries that are registered or waitlisted. */
export const liveEntries = ({ db }: Pick<ClubReading, 'db'>) =>
  db.selectFrom('registrations').where('registrations.status', '<>', 'withdrawn');

/** Those of them that a member plays for. */
export const liveEntriesOf = (reading: Pick<ClubReading, 'db'>, userId: string) =>
  liveEntries(reading)
    .innerJoin('registrationPlayers', 'registrationPlayers.registrationId', 'registrations.id')
    .where('registrationPlayers.userId', '=', userId);

const inThisEvent = sql<boolean>`registrations.event_id = events.id`;

function eventSummaries(reader: Reader) {
  const mine = liveEntriesOf(reader, reader.userId)
    .where(inThisEvent)
    .select([
      'registrations.status',
      entryTeam.as('team'),
      waitlistPosition.as('waitlistPosition'),
      promotedAt.as('promotedAt'),
    ]);
  return reader.db
    .selectFrom('events')
    .where('events.clubId', '=', reader.club.id)
    .select([
      ...eventColumns,
      countOf('registered').as('registeredCount'),
      countOf('waitlisted').as('waitlistedCount'),
      jsonObjectFrom(mine).as('myRegistration'),
    ]);
}

/** The summaries of the events in which the reader is registered or waitlisted. */
export const registeredEvents = (reader: Reader) =>
  eventSummaries(reader).where('events.id', 'in', liveEntriesOf(reader, reader.userId).select('eventId'));

export function listEvents(
  reading: MemberReading,
  { when, ...page }: ParsedInputOf<typeof eventEndpoints.list>,
) {
  const upcoming = when === 'upcoming';
  return paginate(
    eventSummaries(reading).where('events.endsAt', upcoming ? '>' : '<=', reading.nowIso),
    page,
    {
      by: ['events.startsAt', 'events.id'],
      direction: upcoming ? 'asc' : 'desc',
    },
  );
}

export function readEvent(reader: Reader, { eventId }: { eventId: string }) {
  const players = sql<EventEntry['players']>`(
    select coalesce(json_agg(${personIn('users')} order by users.search_name), '[]')
    from registration_players join users on users.id = user_id
    where registration_id = registrations.id)`;
  const entries = liveEntries(reader)
    .where(inThisEvent)
    .select(['registrations.id', 'registrations.status', entryTeam.as('team'), players.as('players')])
    .orderBy('registrations.seq');
  return eventSummaries(reader)
    .where('events.id', '=', eventId)
    .select(['events.description', jsonArrayFrom(entries).as('registrations')])
    .executeTakeFirstOrThrow(notFound);
}

/** What the rules need of an event, without its entries. */
export const findEvent = ({ db, club }: ClubReading, eventId: string) =>
  db
    .selectFrom('events')
    .select([...eventColumns, 'events.description', countOf('registered').as('registeredCount')])
    .where('id', '=', eventId)
    .where('clubId', '=', club.id)
    .executeTakeFirstOrThrow(notFound);
export type StoredEvent = Awaited<ReturnType<typeof findEvent>>;
