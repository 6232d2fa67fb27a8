import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import type { ZoneOffsets } from '@/types/timeZones';

import { DAY_MS, MINUTE_MS } from './isoTime';

/** How far a clock is ahead of UTC at a Unix time, both in milliseconds. */
export type OffsetAt = (time: number) => number;

// Only the offset is taken from date-fns-tz: its wall times pass through the device's own zone,
// and come out an hour wrong around that zone's clock changes.
function platformMinutes(time: number, timeZone: string) {
  try {
    const [hours = '', minutes] = formatInTimeZone(time, timeZone, 'xxx').split(':');
    return Number(hours) * 60 + (hours.startsWith('-') ? -1 : 1) * Number(minutes);
  } catch {
    // Old phones know fewer zones.
    return undefined;
  }
}

const ANSWERS_KEPT = 10_000;
const platformAnswers = new Map<string, number | undefined>();

// Callers ask for the same few offsets again and again, and each costs two Intl calls.
function recallPlatformMinutes(time: number, timeZone: string) {
  const key = `${timeZone} ${Math.floor(time / MINUTE_MS)}`;
  if (platformAnswers.size >= ANSWERS_KEPT) platformAnswers.clear();
  if (!platformAnswers.has(key)) platformAnswers.set(key, platformMinutes(time, timeZone));
  return platformAnswers.get(key);
}

/** Reads a table of offsets. For a time before its first row, the platform's own rules answer if they can. */
export const offsetsFrom =
  (offsets: ZoneOffsets, timeZone: string): OffsetAt =>
  (time) => {
    let minutes: number | undefined;
    for (const [from, offset] of offsets) {
      if (from > time) break;
      minutes = offset;
    }
    return (minutes ?? recallPlatformMinutes(time, timeZone) ?? offsets[0]?.[1] ?? 0) * MINUTE_MS;
  };

const learned = new Map<string, OffsetAt>();
let rulesOf = (timeZone: string) => offsetsFrom([], timeZone);

/** A phone's zone rules may be years old, so the app follows the offsets that the server sends. */
export function learnOffsets({ timeZone, zoneOffsets }: { timeZone: string; zoneOffsets: ZoneOffsets }) {
  learned.set(timeZone, offsetsFrom(zoneOffsets, timeZone));
}

/** Node's rules are as old as its release, so the server takes every zone's from a package. */
export function takeZoneRulesFrom(source: typeof rulesOf) {
  rulesOf = source;
  learned.clear();
}

export function offsetsOf(timeZone: string): OffsetAt {
  let offsetAt = learned.get(timeZone);
  if (!offsetAt) learned.set(timeZone, (offsetAt = rulesOf(timeZone)));
  return offsetAt;
}

/**
 * When a clock shows `wall`, which is written as if it were UTC.
 * A repeated time means its first showing; a skipped time moves on by the length of the skip.
 */
export function whenClockShows(wall: number, offsetAt: OffsetAt) {
  const [before, after] = [offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)];
  if (before === after) return wall - before;
  return wall - ([before, after].find((guess) => offsetAt(wall - guess) === guess) ?? before);
}
