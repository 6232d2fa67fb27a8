export interface CalendarEntry {
  title: string;
  place: string;
  start: string;
  end: string;
  /** The same entry as an iCalendar file, for a browser. */
  asFile(): Promise<{ fileName: string; content: string }>;
}
