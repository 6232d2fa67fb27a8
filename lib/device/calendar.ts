// The newer API asks to read the member's calendars first. This form needs no permission on Android or iOS 17.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEntry } from './calendarTypes';

/** Opens the phone's own form for a new entry, filled in. */
export async function addToCalendar({ title, place, start, end }: CalendarEntry) {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) await requestCalendarPermissionsAsync();
  await createEventInCalendarAsync({
    title,
    location: place,
    startDate: new Date(start),
    endDate: new Date(end),
  });
}
