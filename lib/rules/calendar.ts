/** An entry's title in a member's own calendar, the same from the feed, a file and the phone. */
export const calendarTitle = (what: string, clubName: string) => `${what} · ${clubName}`;
