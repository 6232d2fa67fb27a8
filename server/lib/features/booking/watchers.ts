import { sql } from 'kysely';

import { dayOf } from '@/lib/rules/clubTime';
import { everyoneOn } from '@/lib/rules/openSessions';
import { collides, hasPassed, minutesAfter } from '@/lib/rules/ranges';
import { openRange } from '@/lib/rules/slots';
import { isFree } from '@/lib/rules/wantedBookings';
import type { Booking, CourtTime } from '@/types/bookings';
import type { Club } from '@/types/clubs';

import type { ClubChange, ClubReading } from '../../platform/context';
import { notify, notifyEach } from '../notifications';
import { blockedWithAny } from '../relations';
import { referencesTo } from './bookingRows';
import { occupancyOf } from './occupancy';
import { currentWatches, endWatches, isOneOf, type Watch } from './watches';

/** The watches on these times' courts, from the first of the times to the last. */
function watchesAround(reading: ClubReading, times: CourtTime[]) {
  const instants = times.flatMap(({ start, end }) => [start, end]).sort();
  return currentWatches(reading)
    .where(sql<boolean>`court_id = any(${[...new Set(times.map(({ courtId }) => courtId))]}::uuid[])`)
    .where(sql<boolean>`starts_at < ${instants.at(-1)} and ends_at > ${instants[0]}`);
}

/** The shortest bookings that would give a member some of the time that they watch, soonest first. */
function waysToHave(club: Club, watch: CourtTime) {
  const open = openRange(club, dayOf(watch.start, club.timeZone));
  const ways: CourtTime[] = [];
  for (let start = open?.start; start && start < watch.end; start = minutesAfter(start, club.slotMinutes)) {
    const way = { courtId: watch.courtId, start, end: minutesAfter(start, club.minSlots * club.slotMinutes) };
    if (way.end > watch.start) ways.push(way);
  }
  return ways;
}

/** Ends the watches on these times, and tells their members, where something can now really be booked. */
export async function tellWatchersOfFreeTime(change: ClubChange, freed: CourtTime[]) {
  if (freed.length === 0) return;
  const { club, now } = change;
  const watches = await watchesAround(change, freed).execute();
  if (watches.length === 0) return;
  const hopes = watches.map((watch) => ({
    watch,
    ways: waysToHave(club, watch).filter(({ start }) => !hasPassed(start, now)),
  }));
  const occupancy = await occupancyOf(
    change,
    hopes.flatMap(({ ways }) => ways),
  );
  const met = hopes.flatMap(({ watch, ways }) => {
    const free = ways.find((way) => isFree(club, occupancy, way));
    return free ? { watch, free } : [];
  });

  // Neighbouring slots that one member watches are one piece of news.
  const keyAt = ({ userId, courtId }: Watch, instant: string) => `${userId} ${courtId} ${instant}`;
  const ends = new Set(met.map(({ watch }) => keyAt(watch, watch.end)));
  await notifyEach(
    change,
    'slot.freed',
    met
      .filter(({ watch }) => !ends.has(keyAt(watch, watch.start)))
      .map(({ watch, free }) => ({
        recipients: [watch.userId],
        references: { courtId: free.courtId, start: free.start },
      })),
  );
  await endWatches(
    change,
    met.map(({ watch }) => watch),
  );
}

/** A watcher hears of a free place once. Their watch goes on, since the court itself may still free up. */
export async function tellWatchersOfFreePlace(change: ClubChange, sessions: Booking[]) {
  if (sessions.length === 0) return;
  const untold = await watchesAround(change, sessions).where('toldOfPlace', '=', false).execute();
  for (const session of sessions) {
    const players = everyoneOn(session);
    const watches = untold.filter((watch) => collides(watch, session) && !players.includes(watch.userId));
    if (watches.length === 0) continue;
    const told = await change.db
      .updateTable('slotWatches')
      .set({ toldOfPlace: true })
      .where(isOneOf(watches))
      .where('userId', 'not in', blockedWithAny(change.club.id, players))
      .returning('userId')
      .execute();
    const watchers = told.map(({ userId }) => userId);
    await notify(change, watchers, 'session.placeFreed', referencesTo(session));
  }
}
