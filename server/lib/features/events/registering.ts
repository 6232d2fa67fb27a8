import { placesLeft, registrationProblem, withdrawalProblem } from '@/lib/rules/events';
import { teamEntryProblem, teamPlayers } from '@/lib/rules/teams';
import type { ParsedInputOf } from '@/types/endpoint';
import type { eventEndpoints } from '@/types/events';

import { notifyEntry, withdrawEntry } from './places';
import { findEvent, liveEntries, liveEntriesOf, promotedAt, type StoredEvent } from './reading';
import type { MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { announce } from '../../platform/transactions';
import { captainedTeam } from '../teams';

type EntryInput = ParsedInputOf<typeof eventEndpoints.register>;

/** The entry of the named team, or else the one that the caller plays for. */
function findEntry(change: MemberChange, { eventId, teamId }: EntryInput) {
  const entries = liveEntries(change)
    .where('eventId', '=', eventId)
    .select(['id', 'teamId', 'eventId', 'status', promotedAt.as('promotedAt')]);
  const mine = liveEntriesOf(change, change.userId).select('registrations.id');
  return (teamId ? entries.where('teamId', '=', teamId) : entries.where('id', 'in', mine)).executeTakeFirst();
}

async function lineUpOf(change: MemberChange, event: StoredEvent, teamId: EntryInput['teamId']) {
  if (!teamId) {
    if (event.format === 'team') throw refusal('team_needed');
    return [change.userId];
  }
  const team = await captainedTeam(change, teamId);
  const problem = teamEntryProblem(team, change.userId, event.teamSize);
  if (problem) throw new Refusal(problem);

  const playerIds = teamPlayers(team).map(({ id }) => id);
  const clash = await liveEntries(change)
    .innerJoin('registrationPlayers', 'registrationId', 'registrations.id')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('teamId', 'is distinct from', teamId)
    .where('userId', 'in', playerIds)
    .executeTakeFirst();
  if (clash) throw refusal('player_already_entered');
  return playerIds;
}

/** Registering twice changes nothing; registering after a withdrawal starts at the back. */
export async function register(change: MemberChange, input: EntryInput) {
  const { db, now, nowIso, userId } = change;
  const event = await findEvent(change, input.eventId);
  const problem = registrationProblem(event, now);
  if (problem) throw new Refusal(problem);
  const playerIds = await lineUpOf(change, event, input.teamId);
  const existing = await findEntry(change, input);
  if (existing) return existing;

  const hasPlace = placesLeft(event) > 0;
  const entry = await db
    .insertInto('registrations')
    .values({
      eventId: event.id,
      teamId: input.teamId,
      status: hasPlace ? 'registered' : 'waitlisted',
      createdAt: nowIso,
      registeredAt: hasPlace ? nowIso : null,
    })
    .returning(['id', 'teamId', 'eventId', 'status'])
    .executeTakeFirstOrThrow();
  await db
    .insertInto('registrationPlayers')
    .values(playerIds.map((playerId) => ({ registrationId: entry.id, userId: playerId })))
    .execute();
  if (entry.teamId)
    await notifyEntry(change, { ...entry, start: event.start }, 'event.teamRegistered', { actorId: userId });
  announce(change, ['events']);
  return entry;
}

export async function withdraw(change: MemberChange, input: EntryInput) {
  const event = await findEvent(change, input.eventId);
  const entry = await findEntry(change, input);
  if (!entry) throw refusal('not_registered');
  const problem = withdrawalProblem(change.club, event, entry, change.now);
  if (problem) throw new Refusal(problem);
  if (entry.teamId) await captainedTeam(change, entry.teamId);

  await withdrawEntry(change, { ...entry, start: event.start }, change.userId);
  return { status: 'withdrawn' } as const;
}
