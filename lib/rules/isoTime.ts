// A day of the grid writes hundreds of instants, and Date takes a microsecond or two for each.

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const DAYS_KEPT = 5000;

const days = new Map<number, string>();
const twoDigits = (number: number) => (number < 10 ? `0${number}` : `${number}`);

/** The UTC day of a Unix time, as YYYY-MM-DD. */
export function isoDay(time: number) {
  const number = Math.floor(time / DAY_MS);
  let day = days.get(number);
  if (day === undefined) {
    if (days.size >= DAYS_KEPT) days.clear();
    day = new Date(time).toISOString().slice(0, -14);
    days.set(number, day);
  }
  return day;
}

/** Its UTC time of day, as HH:mm. */
export function isoClock(time: number) {
  const minutes = Math.floor((time - Math.floor(time / DAY_MS) * DAY_MS) / MINUTE_MS);
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** The same as `new Date(time).toISOString()`. */
export const isoInstant = (time: number) =>
  time % MINUTE_MS === 0 ? `${isoDay(time)}T${isoClock(time)}:00.000Z` : new Date(time).toISOString();
