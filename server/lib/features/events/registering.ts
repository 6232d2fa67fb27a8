import { endedProblem, placesLeft, registrationProblem, withdrawalProblem } from '@/lib/rules/events';
import { teamEntryProblem, teamPlayers } from '@/lib/rules/teams';
import type { ParsedInputOf } from '@/types/endpoint';
import type { eventEndpoints } from '@/types/endpoints/events';
import type { NotificationType } from '@/types/notices';

import { notifyEntry, teamNoticeFor, withdrawEntry } from './places';
import { findEvent, liveEntries, liveEntriesOf, promotedAt, type StoredEvent } from './reading';
import type { MemberChange } from '../../platform/context';
import { notFound, Refusal, refusal } from '../../platform/refusal';
import { audit } from '../audit';
import { captainedTeam } from '../teams';

type EntryInput = ParsedInputOf<typeof eventEndpoints.register>;

/** The entry of the named team, or else the one that the member plays for. */
function findEntry(change: MemberChange, { eventId, teamId, userId = change.userId }: EntryInput) {
  const entries = liveEntries(change)
    .where('eventId', '=', eventId)
    .select(['id', 'teamId', 'eventId', 'status', promotedAt.as('promotedAt')]);
  const mine = liveEntriesOf(change, userId).select('registrations.id');
  return (teamId ? entries.where('teamId', '=', teamId) : entries.where('id', 'in', mine)).executeTakeFirst();
}

/** Whether an admin is acting for a member, which no deadline or cutoff stands in the way of. */
function isOnBehalf({ role }: MemberChange, { userId }: EntryInput) {
  if (userId && role !== 'admin') throw refusal('admins_only');
  return userId !== undefined;
}

async function lineUpOf(change: MemberChange, event: StoredEvent, { teamId, userId }: EntryInput) {
  if (!teamId) {
    if (event.format === 'team') throw refusal('team_needed');
    if (!userId) return [change.userId];
    await change.db
      .selectFrom('memberships')
      .select('userId')
      .where((where) => where.and({ clubId: change.club.id, userId, status: 'active' }))
      .executeTakeFirstOrThrow(notFound);
    return [userId];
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
  const onBehalf = isOnBehalf(change, input);
  const problem = onBehalf ? endedProblem(event, now) : registrationProblem(event, now);
  if (problem) throw new Refusal(problem);
  const playerIds = await lineUpOf(change, event, input);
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
  const tell = (type: NotificationType) =>
    notifyEntry(change, { ...entry, start: event.start }, type, { actorId: userId });
  if (entry.teamId) await tell(teamNoticeFor(entry.status));
  else if (onBehalf) {
    await tell(hasPlace ? 'event.added' : 'event.addedToWaitlist');
    await audit(change, 'event.registered', { eventId: event.id, userId: input.userId });
  }
  return entry;
}

export async function withdraw(change: MemberChange, input: EntryInput) {
  const event = await findEvent(change, input.eventId);
  const onBehalf = isOnBehalf(change, input);
  const entry = await findEntry(change, input);
  if (!entry) throw refusal('not_registered');
  const problem = onBehalf
    ? endedProblem(event, change.now)
    : withdrawalProblem(change.club, event, entry, change.now);
  if (problem) throw new Refusal(problem);
  if (entry.teamId && !onBehalf) await captainedTeam(change, entry.teamId);

  const withdrawn = { ...entry, start: event.start };
  await withdrawEntry(change, withdrawn, change.userId);
  if (onBehalf) {
    if (!entry.teamId) await notifyEntry(change, withdrawn, 'event.removed', { actorId: change.userId });
    await audit(change, 'event.withdrawn', { eventId: event.id, userId: input.userId });
  }
  return { status: 'withdrawn' } as const;
}
