import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { blockProblem, weeklyRanges, closureFromNow } from '@/lib/rules/blocks';
import { timeProblem } from '@/lib/rules/booking';
import { clockOf, dayOf, dayRange, daysTouched, instantAt, shiftDay } from '@/lib/rules/clubTime';
import { minutesAfter, minutesOf, overlaps, uncoveredParts } from '@/lib/rules/ranges';
import { closedSlotsUnder, slotsOfDay } from '@/lib/rules/slots';

import { anyDayInAnyZone, anyHours, daily, settings, wallClock } from '../support/clubTimes';

const seeded = { seed: 20270328, numRuns: 400 };
const berlin = (open, close, more = {}) => settings({ openingHours: daily(open, close), ...more });

afterEach(() => vi.unstubAllEnvs());

describe('slots', () => {
  it('keep their wall-clock time across a clock change', () => {
    const club = berlin('14:00', '18:00');
    expect(slotsOfDay(club, '2027-03-27')[0]).toMatchObject({
      start: '2027-03-27T13:00:00.000Z',
      label: '14:00',
    });
    expect(slotsOfDay(club, '2027-03-28')[0]).toMatchObject({
      start: '2027-03-28T12:00:00.000Z',
      label: '14:00',
    });
  });

  it('show club time on a phone whose own clocks skip that hour', () => {
    vi.stubEnv('TZ', 'America/New_York');
    expect(new Date('2027-03-14T12:00:00Z').getHours()).toBe(8);
    expect(slotsOfDay(berlin('02:00', '03:00'), '2027-03-14')).toEqual([
      { start: '2027-03-14T01:00:00.000Z', end: '2027-03-14T02:00:00.000Z', label: '02:00', repeated: false },
    ]);
  });

  it('skip the missing hour and mark the repeated one', () => {
    const labels = (day) =>
      slotsOfDay(berlin('01:00', '04:00'), day).map(
        ({ label, repeated }) => label + (repeated ? ' again' : ''),
      );
    expect(labels('2027-03-28')).toEqual(['01:00', '03:00']);
    expect(labels('2027-10-31')).toEqual(['01:00', '02:00', '02:00 again', '03:00']);
  });

  it('drop a last part slot, and a closed day has none', () => {
    const club = settings({ openingHours: { mon: ['08:15', '10:45'] } });
    expect(slotsOfDay(club, '2027-06-07').map(({ label }) => label)).toEqual(['08:15', '09:15']);
    expect(slotsOfDay(club, '2027-06-08')).toEqual([]);
  });

  it('follow each other inside their own day, in any zone', () => {
    fc.assert(
      fc.property(
        anyDayInAnyZone,
        anyHours,
        fc.constantFrom(30, 60),
        ({ timeZone, day }, hours, slotMinutes) => {
          const slots = slotsOfDay(settings({ timeZone, slotMinutes, openingHours: daily(...hours) }), day);
          slots.forEach((slot, index) => {
            expect(minutesOf(slot)).toBe(slotMinutes);
            expect(wallClock(slot.start, timeZone)).toBe(`${day} ${slot.label}`);
            expect(daysTouched(slot, timeZone)).toEqual([day]);
            if (index > 0) expect(slot.start).toBe(slots[index - 1].end);
          });
          expect(new Set(slots.map(({ label, repeated }) => label + repeated)).size).toBe(slots.length);
        },
      ),
      seeded,
    );
  });

  it('are exactly the times that can be booked', () => {
    const now = new Date('2026-12-01T00:00:00Z');
    fc.assert(
      fc.property(
        anyDayInAnyZone,
        anyHours,
        fc.constantFrom(30, 60),
        ({ timeZone, day }, hours, slotMinutes) => {
          const club = settings({ timeZone, slotMinutes, bookAheadDays: 999, openingHours: daily(...hours) });
          const whole = dayRange(day, timeZone);
          const bookable = [];
          for (let start = whole.start; start < whole.end; start = minutesAfter(start, 15)) {
            if (!timeProblem(club, { start, end: minutesAfter(start, slotMinutes) }, now))
              bookable.push(start);
          }
          expect(bookable).toEqual(slotsOfDay(club, day).map(({ start }) => start));
        },
      ),
      { ...seeded, numRuns: 150 },
    );
  });

  it('and closed rows together cover any kept booking', () => {
    fc.assert(
      fc.property(anyDayInAnyZone, anyHours, fc.nat(84), ({ timeZone, day }, hours, quarters) => {
        const club = settings({ timeZone, openingHours: daily(...hours) });
        const start = minutesAfter(dayRange(day, timeZone).start, quarters * 15);
        const kept = { start, end: minutesAfter(start, 90) };
        const slots = slotsOfDay(club, day);
        const closed = closedSlotsUnder([kept], slotsOfDay(club, day), club, day);
        expect(uncoveredParts(kept, [...slots, ...closed])).toEqual([]);
        expect(closed.filter((row) => slots.some((slot) => overlaps(slot, row)))).toEqual([]);
      }),
      seeded,
    );
  });
});

describe('club time', () => {
  it('agrees with Intl, and days meet without a gap', () => {
    fc.assert(
      fc.property(anyDayInAnyZone, fc.nat(22 * 60), ({ timeZone, day }, minutes) => {
        const { start, end } = dayRange(day, timeZone);
        const instant = minutesAfter(start, minutes);
        expect(`${dayOf(instant, timeZone)} ${clockOf(instant, timeZone)}`).toBe(
          wallClock(instant, timeZone),
        );
        expect(wallClock(start, timeZone)).toContain(day);
        expect(wallClock(minutesAfter(start, -1), timeZone)).toContain(shiftDay(day, -1));
        expect(end).toBe(dayRange(shiftDay(day, 1), timeZone).start);
      }),
      seeded,
    );
  });

  it('takes the first showing of a repeated time, and moves a skipped one on', () => {
    expect(instantAt('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T00:30:00.000Z');
    expect(instantAt('2027-03-28', '02:30', 'Europe/Berlin')).toBe('2027-03-28T01:30:00.000Z');
  });
});

describe('a weekly block', () => {
  const times = { start: '2027-03-20T21:00:00.000Z', end: '2027-03-20T23:00:00.000Z' };
  const now = new Date('2027-03-01T00:00:00Z');

  it('keeps 22:00 to 24:00 across a clock change, up to and including its last day', () => {
    expect(weeklyRanges({ ...times, weeklyUntil: '2027-04-03' }, 'Europe/Berlin')).toEqual([
      times,
      { start: '2027-03-27T21:00:00.000Z', end: '2027-03-27T23:00:00.000Z' },
      { start: '2027-04-03T20:00:00.000Z', end: '2027-04-03T22:00:00.000Z' },
    ]);
  });

  it.each([
    [{ weeklyUntil: '2027-03-20' }, undefined],
    [{ weeklyUntil: '2027-03-19' }, 'repeat_before_start'],
    [{ weeklyUntil: '2030-01-01' }, 'repeat_too_long'],
    [{ weeklyUntil: '2027-05-01', end: '2027-03-28T00:00:00.000Z' }, 'block_too_long'],
    [{ start: '2027-02-01T00:00:00.000Z', end: '2027-03-01T00:00:00.000Z' }, 'slot_past'],
  ])('with %o is refused as %s', (changes, code) => {
    expect(blockProblem({ ...times, ...changes }, 'Europe/Berlin', now)?.code).toBe(code);
  });
});

describe('a closure from now', () => {
  const club = settings({ timeZone: 'UTC' });
  it.each([
    ['14:20:45', undefined, '14:00', '2027-06-07T22:00'],
    ['14:20:45', 1, '14:00', '2027-06-07T16:00'],
    ['14:00:00', 2, '14:00', '2027-06-07T16:00'],
    ['06:10:00', undefined, '06:10', '2027-06-07T22:00'],
    ['22:30:00', undefined, '22:30', '2027-06-08T00:00'],
  ])('at %s for %s hours runs from %s to %s', (time, hours, start, end) => {
    expect(closureFromNow(club, new Date(`2027-06-07T${time}Z`), hours)).toEqual({
      start: `2027-06-07T${start}:00.000Z`,
      end: `${end}:00.000Z`,
    });
  });
});
