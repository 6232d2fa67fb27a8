import { frozenProblem, placesLeft } from '@/lib/rules/events';
import type { RegistrationStatus } from '@/types/events';
import type { NotificationType } from '@/types/notifications';
import type { References } from '@/types/references';

import type { ClubChange } from '../../platform/context';
import { notify } from '../notifications';
import { findEvent } from './reading';

interface Entry {
  id: string;
  teamId: string | null;
  eventId: string;
  start: string;
}

export const teamNoticeFor = (status: RegistrationStatus) =>
  status === 'waitlisted' ? 'event.teamWaitlisted' : 'event.teamRegistered';

/** Tells an entry's players what happened to it. */
export async function notifyEntry(
  change: ClubChange,
  entry: Entry,
  type: NotificationType,
  references: References = {},
) {
  const players = await change.db
    .selectFrom('registrationPlayers')
    .select('userId')
    .where('registrationId', '=', entry.id)
    .execute();
  await notify(
    change,
    players.map(({ userId }) => userId),
    type,
    { eventId: entry.eventId, start: entry.start, teamId: entry.teamId ?? undefined, ...references },
  );
}

/** Gives an event's free places to the waitlist, first come first served. */
export async function fillPlaces(change: ClubChange, eventId: string) {
  const { db, now, nowIso } = change;
  const event = await findEvent(change, eventId);
  if (frozenProblem(event, now)) return;
  const firstInLine = db
    .selectFrom('registrations')
    .select('id')
    .where('eventId', '=', eventId)
    .where('status', '=', 'waitlisted')
    .orderBy('seq')
    .limit(placesLeft(event));
  const promoted = await db
    .updateTable('registrations')
    .set({ status: 'registered', registeredAt: nowIso, promoted: true })
    .where('id', 'in', firstInLine)
    .returning(['id', 'teamId'])
    .execute();
  for (const entry of promoted)
    await notifyEntry(change, { ...entry, eventId, start: event.start }, 'event.promoted');
}

/** Withdraws an entry whatever the cutoff, tells a team that it is out, and passes the place on. */
export async function withdrawEntry(change: ClubChange, entry: Entry, actorId?: string) {
  await change.db
    .updateTable('registrations')
    .set({ status: 'withdrawn' })
    .where('id', '=', entry.id)
    .execute();
  if (entry.teamId) await notifyEntry(change, entry, 'event.teamWithdrawn', { actorId });
  await fillPlaces(change, entry.eventId);
}
