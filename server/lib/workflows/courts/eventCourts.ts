import { sql } from 'kysely';

import type { CancelChoice } from '@/types/blocks';
import type { ParsedInputOf } from '@/types/endpoint';
import type { eventEndpoints } from '@/types/endpoints/events';

import { cancelAsAdmin } from '../bookings';
import { bookingsInTheWay, requireAgreed } from './bookingsHit';
import { tellWatchersOfFreeTime } from '../../features/booking';
import { courtsOf, courtTimesOf, liftBlockTimes, storeBlockTimes } from '../../features/courts';
import { changeEvents, createEvents, type PlannedEvent, readEvent } from '../../features/events';
import type { MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';

type Input<Name extends keyof typeof eventEndpoints> = ParsedInputOf<(typeof eventEndpoints)[Name]>;

/** Makes the blocks of these events what the events now say. A cancelled one holds no court. */
async function holdCourts(change: MemberChange, events: PlannedEvent[], cancelBookings: CancelChoice) {
  const courts = await courtsOf(change.db, change.club.id);
  if (events.some(({ courtIds }) => courtIds.some((id) => !courts.some((court) => court.id === id)))) {
    throw refusal('not_found', { field: 'courtIds' });
  }
  const wanted = events
    .filter(({ status, courtIds }) => status !== 'cancelled' && courtIds.length > 0)
    .map(({ id, title, start, end, courtIds }) => ({ eventId: id, reason: title, start, end, courtIds }));
  const { times, bookingIds } = await bookingsInTheWay(change, wanted);
  await requireAgreed(change, bookingIds, cancelBookings, 'slot_taken');
  const cancelled = await cancelAsAdmin(change, bookingIds, { reason: wanted[0]?.reason });

  const lifted = await liftBlockTimes(change, sql`event_id = any(${events.map(({ id }) => id)}::uuid[])`);
  await storeBlockTimes(change, times);
  await tellWatchersOfFreeTime(change, [...cancelled, ...courtTimesOf(lifted)]);
}

export async function publishEvent(change: MemberChange, { cancelBookings, ...input }: Input<'create'>) {
  const { eventId, events } = await createEvents(change, input);
  await holdCourts(change, events, cancelBookings);
  return readEvent(change, { eventId });
}

export async function editEvent(change: MemberChange, { cancelBookings, ...input }: Input<'update'>) {
  const changedOnCourt = await changeEvents(change, input);
  await holdCourts(change, changedOnCourt, cancelBookings);
  return readEvent(change, input);
}
