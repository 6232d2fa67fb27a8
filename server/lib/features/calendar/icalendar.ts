import ical, { ICalEventStatus } from 'ical-generator';

const REFRESH_SECONDS = 3600;

export interface Entry {
  /** With the id and the version, reading an entry again updates it. */
  id: string;
  version?: number;
  title: string;
  place: string;
  start: string;
  end: string;
  url?: string;
  isCancelled?: boolean;
}

/** Entries in UTC. A `name` makes it a feed to subscribe to; the library does not escape it, so it must be our own words. */
export function icalendarOf(entries: Entry[], now: Date, name?: string) {
  const calendar = ical({
    prodId: { company: 'Beach Volleyball Club', product: 'Plans' },
    ...(name && { name, ttl: REFRESH_SECONDS }),
    events: entries.map(({ id, version, title, place, start, end, url, isCancelled }) => ({
      id,
      sequence: version ?? 0,
      stamp: now,
      start: new Date(start),
      end: new Date(end),
      summary: title,
      location: place || null,
      url,
      status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    })),
  });
  return `${calendar.toString()}\r\n`;
}
