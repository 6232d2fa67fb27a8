import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nextClosure } from '@/lib/rules/blocks';
import { instantAt, shiftDay, weekdayOf } from '@/lib/rules/clubTime';
import { openRangesOf } from '@/lib/rules/courtHours';
import { liesWithin } from '@/lib/rules/slots';

import { daily } from '../support/clubTimes';

const at = (hour) => `2027-03-01T${hour}:00:00.000Z`;
const closure = (id, from, to) => ({ id, start: at(from), end: at(to), reason: id });

test('closures that touch are one, and one that has ended or stands apart is not part of it', () => {
  const all = [
    closure('past', 10, 11),
    closure('rain', 11, 13),
    closure('more', 13, 15),
    closure('later', 18, 20),
  ];
  expect(nextClosure(all, new Date(at(12)))).toEqual({
    start: at(11),
    end: at(15),
    reason: 'rain',
    closureIds: ['rain', 'more'],
  });
  expect(nextClosure(all, new Date(at(20)))).toBeNull();
});

test('a court is open in exactly the hours that the club and one of its periods share', () => {
  const club = { timeZone: 'Europe/Rome', slotMinutes: 60, openingHours: daily('08:00', '22:00') };
  const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;
  const dayOfYear = fc.nat(364);
  const period = fc.record({
    from: dayOfYear,
    days: fc.nat(300),
    opens: fc.nat(15),
    hours: fc.integer({ min: 1, max: 9 }),
  });
  fc.assert(
    fc.property(fc.array(period, { minLength: 1, maxLength: 3 }), dayOfYear, (periods, nth) => {
      const dayAt = (index) => shiftDay('2027-01-01', index % 365);
      const day = dayAt(nth);
      const hours = periods.map(({ from, days, opens, hours: length }) => ({
        from: dayAt(from).slice(5),
        to: dayAt(from + days).slice(5),
        openingHours: { [weekdayOf(day)]: [clock(opens), clock(opens + length)] },
      }));
      const open = openRangesOf(club, { active: true, hours }, day);
      for (let hour = 4; hour < 24; hour++) {
        const slot = {
          start: instantAt(day, clock(hour), club.timeZone),
          end: instantAt(day, clock(hour + 1), club.timeZone),
        };
        const inPeriod = periods.some(
          ({ from, days, opens, hours: length }) =>
            (nth - from + 365) % 365 <= days && hour >= opens && hour < opens + length,
        );
        expect(liesWithin(slot, open)).toBe(inPeriod && hour >= 8 && hour < 22);
      }
    }),
    { seed: 19, numRuns: 300 },
  );
});
