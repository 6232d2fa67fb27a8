import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { dayRange } from '@/lib/rules/clubTime';
import type { TimeRange } from '@/types/bookings';
import type { ParsedInputOf } from '@/types/endpoint';
import type { eventEndpoints } from '@/types/endpoints/events';
import type { EventEntry, RegistrationStatus } from '@/types/events';

import type { ClubReading, MemberReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { personIn } from '../../platform/people';
import { notFound } from '../../platform/refusal';
import { wantedTimes } from '../courts';

type Reader = Pick<MemberReading, 'db' | 'club' | 'userId'>;

const countOf = (status: RegistrationStatus) =>
  sql<number>`(select count(*)::int from registrations as counted
    where counted.event_id = events.id and counted.status = ${sql.lit(status)})`;

/** An event under its names in the API. The courts that it holds are those of its blocks. */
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
  'events.seriesId',
  sql<string[]>`array(select court_id::text from blocks where event_id = events.id)`.as('courtIds'),
  countOf('registered').as('registeredCount'),
  countOf('waitlisted').as('waitlistedCount'),
] as const;

const courtNames = sql<string[]>`array(
  select name from blocks join courts on courts.id = court_id where event_id = events.id order by seq)`;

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
    .select([...eventColumns, courtNames.as('courtNames'), jsonObjectFrom(mine).as('myRegistration')]);
}

/** The summaries of the events in which the reader is registered or waitlisted. */
export const registeredEvents = (reader: Reader) =>
  eventSummaries(reader).where('events.id', 'in', liveEntriesOf(reader, reader.userId).select('eventId'));

export function listEvents(
  reading: MemberReading,
  { when, date, seriesId, nextDateOnly, ...page }: ParsedInputOf<typeof eventEndpoints.list>,
) {
  const { club, nowIso } = reading;
  const upcoming = when === 'upcoming';
  let events = eventSummaries(reading).where('events.endsAt', upcoming ? '>' : '<=', nowIso);
  if (date) {
    const day = dayRange(date, club.timeZone);
    events = events.where('events.endsAt', '>', day.start).where('events.startsAt', '<', day.end);
  }
  if (seriesId) events = events.where('events.seriesId', '=', seriesId);
  if (nextDateOnly && upcoming) {
    // A cancelled date does not hide the one after it.
    events = events.where(sql<boolean>`(not exists (select from events as earlier
      where earlier.series_id = events.series_id and earlier.starts_at < events.starts_at
        and earlier.ends_at > ${nowIso} and (earlier.status <> 'cancelled' or events.status = 'cancelled')))`);
  }
  return paginate(events, page, {
    by: ['events.startsAt', 'events.id'],
    direction: upcoming ? 'asc' : 'desc',
  });
}

export function readEvent(reader: Reader, { eventId }: { eventId: string }) {
  const players = sql<EventEntry['players']>`(
    select coalesce(json_agg(${personIn('users')} order by users.search_name, users.id), '[]')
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
const storedEvents = ({ db, club }: ClubReading) =>
  db
    .selectFrom('events')
    .select([...eventColumns, 'events.description'])
    .where('clubId', '=', club.id);

export const findEvent = (reading: ClubReading, eventId: string) =>
  storedEvents(reading).where('id', '=', eventId).executeTakeFirstOrThrow(notFound);
export type StoredEvent = Awaited<ReturnType<typeof findEvent>>;

/** The dates of a weekly event that come after this one and are still to be played. */
export const laterDatesOf = (reading: ClubReading, { seriesId, start }: StoredEvent) =>
  storedEvents(reading)
    .where('seriesId', '=', seriesId)
    .where('startsAt', '>', start)
    .where('startsAt', '>', reading.nowIso)
    .where('status', '<>', 'cancelled')
    .orderBy('startsAt')
    .orderBy('id')
    .execute();

/** The events still to end that hold one of these courts at one of these times, soonest first. */
export const eventsOnCourts = (
  { db, club, nowIso }: ClubReading,
  ranges: TimeRange[],
  { courtIds, orOnNone }: { courtIds: string[]; orOnNone: boolean },
) =>
  db
    .selectFrom('events')
    .select(['id', 'title', 'startsAt as start', 'endsAt as end'])
    .where('clubId', '=', club.id)
    .where('status', '<>', 'cancelled')
    .where('endsAt', '>', nowIso)
    .where(
      sql<boolean>`exists (select from ${wantedTimes(ranges)}
        where wanted.starts_at < events.ends_at and wanted.ends_at > events.starts_at)
      and coalesce((select court_ids && ${courtIds}::uuid[] from block_times where event_id = events.id), ${orOnNone})`,
    )
    .orderBy('startsAt')
    .orderBy('id')
    .execute();

/** The players of each event that has any: those on the waitlist too, unless `status` says otherwise. */
export async function playersByEvent(
  reading: ClubReading,
  events: { id: string }[],
  status?: RegistrationStatus,
) {
  const entries = liveEntries(reading)
    .innerJoin('registrationPlayers', 'registrationId', 'registrations.id')
    .select(['eventId', sql<string[]>`array_agg(user_id::text)`.as('playerIds')])
    .where(sql<boolean>`event_id = any(${events.map(({ id }) => id)}::uuid[])`)
    .groupBy('eventId');
  const rows = await (status ? entries.where('status', '=', status) : entries).execute();
  return new Map(rows.map(({ eventId, playerIds }) => [eventId, playerIds]));
}
