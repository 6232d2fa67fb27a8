import fc from 'fast-check';
import { expect, test } from 'vitest';

import { timeFormats } from '@/lib/i18n/timeFormats';
import { clockOf, instantAt } from '@/lib/rules/clubTime';
import { isoInstant } from '@/lib/rules/isoTime';
import { learnOffsets, offsetsFrom } from '@/lib/rules/zoneOffsets';
import { offsetsAround, packagedRules } from '@/server/lib/platform/timeZones/zoneRules';

const NOW = new Date('2027-03-01T07:00:00Z');

test('an instant is written as Date writes it', () => {
  const anyTime = fc.tuple(fc.integer({ min: -1e9, max: 5e9 }), fc.constantFrom(0, 0, 1, 59_999));
  fc.assert(
    fc.property(anyTime, ([minutes, ms]) => {
      expect(isoInstant(minutes * 60_000 + ms)).toBe(new Date(minutes * 60_000 + ms).toISOString());
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("the offsets that the app is sent agree with the server's rules for ten years", () => {
  const zones = [
    'America/Vancouver',
    'America/Winnipeg',
    'America/Havana',
    'Africa/Casablanca',
    'Australia/Lord_Howe',
  ];
  fc.assert(
    fc.property(fc.constantFrom(...zones), fc.nat(24 * 3660), (zone, hours) => {
      const time = NOW.getTime() + hours * 3_600_000;
      expect(offsetsFrom(offsetsAround(NOW, zone), zone)(time) + 0).toBe(packagedRules(zone)(time) + 0);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("a zone that the phone does not know throws nothing, and follows the server's offsets once they come", () => {
  expect(clockOf('2027-12-10T15:00:00.000Z', 'America/Newer')).toBe('15:00');
  learnOffsets({ timeZone: 'America/Newer', zoneOffsets: offsetsAround(NOW, 'America/Vancouver') });
  expect(instantAt('2027-12-10', '08:00', 'America/Newer')).toBe('2027-12-10T15:00:00.000Z');
  expect(clockOf('2001-01-01T16:00:00.000Z', 'America/Newer')).toBe('08:00');
});

test('the hour that autumn repeats is told apart', () => {
  const { timeRange, dateTime } = timeFormats('Europe/Berlin', 'en', '2027-10-31');
  const at = (hour: number) => `2027-10-31T0${hour}:00:00.000Z`;
  expect([0, 1, 2].map((hour) => timeRange(at(hour), at(hour + 1)))).toEqual([
    '02:00–02:00 (after the clocks go back)',
    '02:00–03:00 (after the clocks go back)',
    '03:00–04:00',
  ]);
  expect(dateTime(at(0))).toBe('Sun 31 Oct, 02:00');
  expect(dateTime(at(1))).toBe('Sun 31 Oct, 02:00 (after the clocks go back)');
});
