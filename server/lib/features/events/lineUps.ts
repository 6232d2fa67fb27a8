import { sql } from 'kysely';

import type { ClubChange, ClubReading } from '../../platform/context';
import { notify } from '../notifications';
import { teamNoticeFor, withdrawEntry } from './places';
import { liveEntries, liveEntriesOf } from './reading';

/** The club's live entries in events that are still to be played. */
const comingEntries = (change: ClubReading) =>
  liveEntries(change)
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .where('events.clubId', '=', change.club.id)
    .where('events.status', '<>', 'cancelled')
    .where('events.startsAt', '>', change.nowIso)
    .select([
      'registrations.id',
      'registrations.teamId',
      'registrations.eventId',
      'registrations.status',
      'events.startsAt as start',
    ]);

export const comingEntriesOf = (change: ClubReading, userId: string) =>
  comingEntries(change).where(
    'registrations.id',
    'in',
    liveEntriesOf(change, userId).select('registrations.id'),
  );

/** The team's longest-standing member who is not in the event yet. */
function findSubstitute(change: ClubChange, teamId: string, eventId: string) {
  const entered = liveEntries(change)
    .innerJoin('registrationPlayers', 'registrationId', 'registrations.id')
    .select('userId')
    .where('eventId', '=', eventId);
  return change.db
    .selectFrom('teamMembers')
    .select('userId')
    .where('teamId', '=', teamId)
    .where('status', '=', 'accepted')
    .where('userId', 'not in', entered)
    .orderBy('seq')
    .executeTakeFirst();
}

/** Takes someone who left a team out of its line-ups. With nobody to step in, the team is withdrawn. */
export async function dropFromLineUps(change: ClubChange, teamId: string, userId: string) {
  for (const entry of await comingEntriesOf(change, userId).where('teamId', '=', teamId).execute()) {
    const { eventId, start } = entry;
    const substitute = await findSubstitute(change, teamId, eventId);
    if (substitute) {
      await change.db
        .updateTable('registrationPlayers')
        .set(substitute)
        .where('registrationId', '=', entry.id)
        .where('userId', '=', userId)
        .execute();
      await notify(change, [substitute.userId], teamNoticeFor(entry.status), { eventId, start, teamId });
    } else {
      await withdrawEntry(change, entry);
    }
  }
}

/** Withdraws a team from the events that are still to be played. */
export async function withdrawTeam(change: ClubChange, teamId: string, actorId?: string) {
  for (const entry of await comingEntries(change).where('teamId', '=', teamId).execute()) {
    await withdrawEntry(change, entry, actorId);
  }
}

/** Withdraws what a departing member still has in coming events, once they are out of their teams. */
export async function withdrawEntriesOf(change: ClubChange, userId: string) {
  for (const entry of await comingEntriesOf(change, userId).execute()) await withdrawEntry(change, entry);
}

/** Leaving spares the list of an event that has begun, so one that is put back in the future catches up. */
export async function dropFormerMembers(change: ClubChange, eventId: string) {
  const gone = await comingEntries(change)
    .innerJoin('registrationPlayers', 'registrationId', 'registrations.id')
    .select('userId')
    .where('eventId', '=', eventId)
    .where(
      sql<boolean>`not exists (select from memberships
        where club_id = events.club_id and user_id = registration_players.user_id and status = 'active')`,
    )
    .execute();
  for (const { teamId, userId } of gone) {
    if (teamId) await dropFromLineUps(change, teamId, userId);
    await withdrawEntriesOf(change, userId);
  }
}
