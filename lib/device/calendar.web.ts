import type { CalendarEntry } from './calendarTypes';
import { shareFile } from './sharing';

/** A browser hands the file to the member's calendar. */
export async function addToCalendar({ asFile }: CalendarEntry) {
  const { fileName, content } = await asFile();
  await shareFile({ name: fileName, mimeType: 'text/calendar', text: content });
}
