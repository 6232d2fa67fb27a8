import moment from 'moment-timezone';

import { MINUTE_MS } from '@/lib/rules/isoTime';
import { type OffsetAt, offsetsFrom } from '@/lib/rules/zoneOffsets';
import type { ZoneOffsets } from '@/types/timeZones';

import { refusal } from '../refusal';

const YEARS_BACK = 3;
/** A club may take bookings ten years ahead. */
const YEARS_AHEAD = 12;

/** The package's rules for a zone. Its offsets count westwards. */
export function packagedRules(timeZone: string): OffsetAt {
  const zone = moment.tz.zone(timeZone);
  // Node accepts a few ids, such as PST, that the IANA database does not have.
  return zone ? (time) => -zone.utcOffset(time) * MINUTE_MS : offsetsFrom([], timeZone);
}

/** A zone's offsets over the years around `now`. Empty for an id that only Node knows. */
export function offsetsAround(now: Date, timeZone: string): ZoneOffsets {
  const zone = moment.tz.zone(timeZone);
  if (!zone) return [];
  const [first, last] = [
    Date.UTC(now.getUTCFullYear() - YEARS_BACK),
    Date.UTC(now.getUTCFullYear() + YEARS_AHEAD),
  ];
  const changes = zone.untils.filter((time) => first < time && time < last);
  return [first, ...changes].map((time) => [time, 0 - zone.utcOffset(time)]);
}

/** The id of a zone that was typed in any letter case. */
export function zoneNamed(typed: string) {
  const zone = moment.tz.zone(typed);
  if (!zone) throw refusal('invalid_input', { fields: { timeZone: { code: 'bad_time_zone', params: {} } } });
  return zone.name;
}

/** The columns of a new club in a zone. */
export function zoneColumns(typed: string, now: Date) {
  const timeZone = zoneNamed(typed);
  return { timeZone, zoneOffsets: JSON.stringify(offsetsAround(now, timeZone)) };
}
