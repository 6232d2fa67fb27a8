import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';

import { clockOf, dayOf as clubDayOf, daysBetween, isRepeatedTime } from '@/lib/rules/clubTime';
import type { Language } from '@/types/people';

import { translators } from './translator';

const dateLocales = { en: () => enGB, es: () => es, it: () => it };

/** An instant, or a calendar day written YYYY-MM-DD. */
type When = string | number | Date;

const isDay = (when: When): when is string => typeof when === 'string' && when.length === 10;

const NEAR_DAYS: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Every way in which the app writes a date or a time. A date outside the year of `today` shows its year. */
export function timeFormats(timeZone: string, language: Language, today: string) {
  const { t } = translators[language];
  const options = { locale: dateLocales[language]() };
  const dayOf = (when: When) => (isDay(when) ? when : clubDayOf(new Date(when), timeZone));
  const write = (when: When, pattern: string) => format(parseISO(dayOf(when)), pattern, options);

  const time = (instant: When) => clockOf(new Date(instant), timeZone);
  const date = (when: When) =>
    write(when, dayOf(when).slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy');
  const day = (when: When) => {
    const near = NEAR_DAYS[daysBetween(today, dayOf(when))];
    return near ? t(`common.${near}`) : date(when);
  };
  const isRepeated = (instant: When) => isRepeatedTime(new Date(instant), timeZone);
  const changeNote = (...instants: When[]) =>
    instants.some(isRepeated) ? ` (${t('grid.afterClockChange')})` : '';
  const dayTime = (instant: When) => `${day(instant)}, ${time(instant)}${changeNote(instant)}`;
  const endTime = (end: When) => (isRepeated(end) ? time(end) : time(end).replace('00:00', '24:00'));
  const timeRange = (start: When, end: When) => `${time(start)}–${endTime(end)}${changeNote(start, end)}`;

  return {
    timeZone,
    today,
    dayOf,
    time,
    timeRange,
    date,
    day,
    dayTime,
    dateTime: (instant: When) => `${date(instant)}, ${time(instant)}${changeNote(instant)}`,
    span: (start: When, end: When) =>
      dayOf(start) === dayOf(new Date(end).getTime() - 1)
        ? `${day(start)}, ${timeRange(start, end)}`
        : `${dayTime(start)} – ${dayTime(end)}`,
    dayMonth: (when: When) => write(when, 'd MMM'),
    weekday: (when: When) => write(when, 'EEE'),
    month: (when: When) => write(when, 'LLLL yyyy'),
    monthName: (when: When) => write(when, 'LLLL'),
    duration: (minutes: number) =>
      [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`]
        .filter(Boolean)
        .join(' '),
  };
}
export type TimeFormats = ReturnType<typeof timeFormats>;
