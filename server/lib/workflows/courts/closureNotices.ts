import { sql } from 'kysely';

import { everyoneOn } from '@/lib/rules/openSessions';
import { byStart, hasPassed, overlaps } from '@/lib/rules/ranges';
import type { Booking, TimeRange } from '@/types/bookings';

import { bookingsById } from '../../features/booking';
import { listClosures } from '../../features/courts';
import { eventsOnCourts, playersByEvent } from '../../features/events';
import { notifyEach } from '../../features/notifications';
import type { MemberChange } from '../../platform/context';

export type Lifted = TimeRange & { seriesId: string | null; courtIds: string[] };

/** A game that a closure falls on, as a notice names it. */
type Game = TimeRange & { playerIds: string[]; eventId?: string };

async function gamesOf(change: MemberChange, events: (TimeRange & { id: string })[]): Promise<Game[]> {
  const players = await playersByEvent(change, events, 'registered');
  return events.map(({ id, start, end }) => ({ eventId: id, start, end, playerIds: players.get(id) ?? [] }));
}

const tellPlayers = (change: MemberChange, type: 'courts.closed' | 'courts.reopened', games: Game[]) =>
  notifyEach(
    change,
    type,
    games.sort(byStart).map(({ playerIds, eventId, start }) => ({
      recipients: playerIds,
      references: { eventId, start, actorId: change.userId },
    })),
  );

/** Those on the cancelled bookings have had their notice, so this one is for the players of the events. */
export async function tellOfClosure(
  change: MemberChange,
  seriesId: string,
  cancelled: Booking[],
  events: (TimeRange & { id: string })[],
) {
  await change.db
    .updateTable('series')
    .set({ cancelledBookingIds: cancelled.map(({ id }) => id) })
    .where('id', '=', seriesId)
    .execute();
  await tellPlayers(change, 'courts.closed', await gamesOf(change, events));
}

/** Tells those whose game can be played after all: it has not ended, and no other closure still covers it. */
export async function tellOfReopening(change: MemberChange, lifted: Lifted[]) {
  const closures = await change.db
    .selectFrom('series')
    .select('cancelledBookingIds')
    .where(sql<boolean>`id = any(${lifted.map(({ seriesId }) => seriesId)}::uuid[])`)
    .execute();
  const bookings = await bookingsById(
    change,
    closures.flatMap(({ cancelledBookingIds }) => cancelledBookingIds),
  ).execute();
  const courtIds = lifted.flatMap((time) => time.courtIds);
  const games = [
    ...bookings.map((booking) => ({
      start: booking.start,
      end: booking.end,
      playerIds: everyoneOn(booking),
    })),
    ...(await gamesOf(change, await eventsOnCourts(change, lifted, { courtIds, orOnNone: true }))),
  ];

  const stillClosed = (await listClosures(change)).items;
  const isFreed = (game: Game) =>
    !hasPassed(game.end, change.now) &&
    lifted.some((time) => overlaps(time, game)) &&
    !stillClosed.some((time) => overlaps(time, game));
  await tellPlayers(change, 'courts.reopened', games.filter(isFreed));
}
