import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nextWeeklyStart } from '@/lib/rules/bookingWish';
import { lengthOf, piecesOf, rowsOf } from '@/lib/rules/gridLayout';
import { minutesAfter } from '@/lib/rules/ranges';
import { isConfirmed, withSlotChange } from '@/lib/rules/slotChanges';
import { closedSlotsUnder, openRange, slotsOfDay } from '@/lib/rules/slots';

import { berlinTime } from '../support/courtClub';

const SEEDED = { seed: 20270301 };

test('a column fills its rows exactly and shows each booking once, whatever became of the hours', () => {
  const stretch = fc.record({
    gap: fc.nat(12),
    length: fc.integer({ min: 1, max: 8 }),
    isBlock: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.constantFrom('2027-03-21', '2027-03-28', '2027-10-31'),
      fc.constantFrom(30, 60),
      fc.constantFrom(['00:00', '24:00'], ['08:15', '13:00'], ['14:00', '22:00'], undefined),
      fc.array(stretch, { maxLength: 4 }),
      (day, slotMinutes, sun, stretches) => {
        const club = { timeZone: 'Europe/Berlin', slotMinutes, openingHours: { sun } };
        const bookings = [];
        const blocks = [];
        let end = berlinTime(0, day);
        for (const { gap, length, isBlock } of stretches) {
          const start = minutesAfter(end, gap * 15);
          end = minutesAfter(start, length * 15);
          (isBlock ? blocks : bookings).push({ start, end });
        }
        const rows = rowsOf(
          slotsOfDay(club, day),
          closedSlotsUnder(bookings, slotsOfDay(club, day), club, day),
          club,
        );
        const pieces = piecesOf({ open: [openRange(club, day) ?? []].flat() }, rows, {
          bookings,
          blocks,
          minSlots: 2,
        });

        let filled = 0;
        for (const { offset, minutes } of pieces) {
          expect(offset).toBe(filled);
          filled += minutes;
        }
        expect(filled).toBe(lengthOf(rows));
        expect(pieces.flatMap((piece) => (piece.kind === 'booking' ? [piece.booking] : []))).toEqual(
          bookings,
        );
      },
    ),
    SEEDED,
  );
});

test('changes to a day end in the newest copy, in any order and however often they arrive', () => {
  const copies = [1, 2, 3].flatMap((version) => [
    { id: 'kept', version, status: 'confirmed' },
    { id: 'gone', version, status: version === 3 ? 'cancelled' : 'confirmed' },
  ]);
  const twice = [...copies, ...copies];
  fc.assert(
    fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (arrivals) => {
      const day = arrivals.reduce((last, booking) => withSlotChange(last, { booking }), {
        bookings: [],
        blocks: [],
      });
      expect(day.bookings.filter(isConfirmed)).toEqual([{ id: 'kept', version: 3, status: 'confirmed' }]);
    }),
    SEEDED,
  );
});

test.each([
  ['an upcoming booking, across the clock change', berlinTime(9, '2027-03-20'), '2027-03-29'],
  ['an old booking', berlinTime(9, '2027-04-14'), '2027-04-19'],
  ['an old booking whose time is still to come today', berlinTime(9, '2027-04-12'), '2027-04-12'],
  ['an old booking whose time has gone today', berlinTime(19, '2027-04-12'), '2027-04-19'],
])('the weekly repeat of %s keeps its weekday and clock time', (_, now, day) => {
  expect(nextWeeklyStart(berlinTime(18, '2027-03-22'), new Date(now), 'Europe/Berlin')).toBe(
    berlinTime(18, day),
  );
});

test('blocks that lie over each other show the topmost, and too short a stretch is not free', () => {
  const club = { timeZone: 'Europe/Berlin', slotMinutes: 60, openingHours: { tue: ['08:00', '16:00'] } };
  const peak = { days: ['tue'], from: '15:00', to: '22:00' };
  const during = (from, to) => ({ start: berlinTime(from), end: berlinTime(to) });
  const rows = rowsOf(slotsOfDay(club, '2027-03-02'), [], { ...club, peak });
  const blocks = [
    { ...during(9, 14), reason: 'Works' },
    { ...during(10, 13), reason: 'Juniors', eventId: 'juniors' },
    { ...during(11, 12), reason: 'Rain', weather: true },
  ];
  const pieces = piecesOf({ open: [during(8, 16)] }, rows, { bookings: [], blocks, minSlots: 2 });
  expect(pieces.map((piece) => piece.block?.reason ?? piece.kind).join(' ')).toBe(
    'spare Works Juniors Rain Juniors Works slot peak',
  );
});
