import { describe, expect, it } from 'vitest';

import { cancelProblem, timeProblem } from '@/lib/rules/booking';
import { limitProblem } from '@/lib/rules/bookingLimits';
import { courtsOnDay } from '@/lib/rules/courtHours';
import { freeGaps, nearestGaps } from '@/lib/rules/freeGaps';
import { joinProblem } from '@/lib/rules/openSessions';
import { minutesAfter, uncoveredParts } from '@/lib/rules/ranges';
import { slotsOfDay } from '@/lib/rules/slots';
import { isFree } from '@/lib/rules/wantedBookings';

import { daily, settings } from '../support/clubTimes';

const date = '2027-06-07';
const at = (time) => new Date(`${date}T${time}Z`).toISOString();
const between = (from, to) => ({ start: at(from), end: at(to) });
const club = settings({ timeZone: 'UTC', maxSlots: 3, openingHours: daily('08:00', '14:00') });
const booking = (changes = {}) => ({
  ...between('12:00', '13:00'),
  courtId: 'a',
  status: 'confirmed',
  isOpenSession: true,
  playersNeeded: 1,
  owner: { id: 'ana' },
  players: [],
  guestCount: 0,
  ...changes,
});

describe('booking rules', () => {
  it.each([
    ['10:00', '13:00', undefined],
    ['09:00', '10:00', 'slot_past'],
    ['13:00', '15:00', 'outside_hours'],
    ['10:30', '11:30', 'off_slot'],
    ['10:00', '11:30', 'off_slot'],
    ['10:00', '14:00', 'bad_duration'],
    ['10:00', '10:30', 'bad_duration'],
  ])('at 09:00, %s to %s gives %s', (from, to, code) => {
    expect(timeProblem(club, between(from, to), new Date(at('09:00')))?.code).toBe(code);
  });

  it('opens a whole day at once, as it comes within reach', () => {
    const weekAhead = { ...club, bookAheadDays: 7 };
    const problemAt = (now) => timeProblem(weekAhead, between('13:00', '14:00'), new Date(now))?.code;
    expect(problemAt('2027-05-30T23:59:59Z')).toBe('too_far_ahead');
    expect(problemAt('2027-05-31T00:00:00Z')).toBeUndefined();
  });

  it.each([
    ['ana', 'member', 2, '10:00:00.000', undefined],
    ['ana', 'member', 2, '10:00:00.001', 'past_cutoff'],
    ['ana', 'admin', 2, '11:00', 'past_cutoff'],
    ['ana', 'member', 0, '11:59:59.999', undefined],
    ['ana', 'member', 0, '12:00', 'past_cutoff'],
    ['ben', 'member', 2, '08:00', 'forbidden'],
    ['ben', 'admin', 2, '12:59', undefined],
    ['ben', 'admin', 2, '13:00', 'booking_ended'],
  ])(
    '%s (%s, cutoff %i h) cancelling Ana’s noon booking at %s gives %s',
    (userId, role, hours, time, code) => {
      const problem = cancelProblem(
        { cancelCutoffHours: hours },
        booking(),
        { userId, role },
        new Date(at(time)),
      );
      expect(problem?.code).toBe(code);
    },
  );

  it.each([
    [{}, false, undefined],
    [{ players: [{ id: 'ben' }] }, false, undefined],
    [{ players: [{ id: 'cleo' }] }, true, 'session_full'],
    [{ guestCount: 1 }, false, 'session_full'],
    [{ owner: { id: 'ben' } }, false, 'own_session'],
    [{ isOpenSession: false }, false, 'session_closed'],
    [{ isOpenSession: false }, true, undefined],
    [{ status: 'cancelled' }, true, 'booking_cancelled'],
    [{ start: at('09:00') }, true, 'booking_started'],
  ])('Ben joining %j, invited %s, gives %s', (changes, invited, code) => {
    expect(joinProblem(booking(changes), 'ben', new Date(at('09:00')), invited)?.code).toBe(code);
  });

  it('counts only bookings that have not started towards the daily limit', () => {
    const noCaps = { ...club, maxUpcomingBookings: null, peak: null };
    const held = [booking({ id: 'noon' }), booking({ id: 'early', ...between('09:00', '10:00') })];
    const problemOf = (id, now) =>
      limitProblem(noCaps, held, { id, ...between('13:00', '14:00') }, new Date(at(now)));
    expect(problemOf('new', '08:59')).toEqual({ code: 'daily_limit', params: { max: 2 } });
    expect(problemOf('new', '09:00')).toBeNull();
    expect(problemOf('noon', '08:59')).toBeNull();
  });
});

describe('free gaps', () => {
  const now = new Date(at('08:30'));
  const day = {
    date,
    slots: slotsOfDay(club, date),
    courts: courtsOnDay(
      club,
      [
        { id: 'a', name: 'A', active: true, hours: [] },
        { id: 'b', name: 'B', active: true, hours: [] },
        { id: 'c', name: 'C', active: false, hours: [] },
      ],
      date,
    ),
    bookings: [booking(between('11:00', '12:00'))],
    blocks: [{ courtId: 'b', ...between('08:00', '10:15') }],
  };
  const brief = (gaps) => gaps.map(({ courtId, start }) => `${courtId} ${start.slice(11, 13)}`);

  it('offers durations up to the next booking or closing', () => {
    const occupancy = { courts: day.courts, taken: [...day.bookings, ...day.blocks] };
    const fitting = (courtId, from) =>
      [60, 120, 180].filter((minutes) =>
        isFree(club, occupancy, { courtId, start: at(from), end: minutesAfter(at(from), minutes) }),
      );
    expect(fitting('a', '09:00')).toEqual([60, 120]);
    expect(fitting('b', '11:00')).toEqual([60, 120, 180]);
    expect(fitting('a', '13:00')).toEqual([60]);
    expect(fitting('c', '09:00')).toEqual([]);
  });

  it('lists gaps by time, or by nearness to a lost slot', () => {
    expect(brief(freeGaps(day, 120, now))).toEqual(['a 09', 'b 11', 'a 12', 'b 12']);
    const wanted = { courtId: 'a', start: at('11:00') };
    expect(brief(nearestGaps(day, wanted, 60, now)).slice(0, 4)).toEqual(['b 11', 'a 10', 'a 12', 'b 12']);
  });

  it('finds what a set of ranges leaves uncovered', () => {
    const others = [between('12:00', '13:00'), between('07:00', '10:00'), between('08:30', '09:00')];
    expect(uncoveredParts(between('08:00', '14:00'), others)).toEqual([
      between('10:00', '12:00'),
      between('13:00', '14:00'),
    ]);
  });
});
