import type { ScheduleEntry } from '@/types/schedule';

import { dayOf, daysTouched } from './clubTime';

/** The club-local days on which an entry falls. An agreed match has only a start. */
export const daysOfEntry = (entry: ScheduleEntry, timeZone: string) =>
  entry.kind === 'invitation' ? [dayOf(entry.start, timeZone)] : daysTouched(entry, timeZone);
