import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';

import { useText } from '@/lib/i18n';
import { timeFormats } from '@/lib/i18n/timeFormats';
import { dayOf } from '@/lib/rules/clubTime';
import { useCurrentClub } from '@/store/useCurrentClub';

import { useFromClock } from './useNow';

export const phoneTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

/** Date and time formats in the member's language and the current club's time, or else in `timeZone`. */
export function useClubTime(timeZone?: string) {
  const { language } = useText();
  const clubZone = useCurrentClub(({ club }) => club?.timeZone);
  const zone = timeZone ?? clubZone ?? phoneTimeZone();
  const today = useFromClock((now) => dayOf(now, zone));
  return useMemo(() => timeFormats(zone, language, today), [zone, language, today]);
}
