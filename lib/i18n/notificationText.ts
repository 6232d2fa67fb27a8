import { setsSeenFrom } from '@/lib/rules/matchResult';
import { screenOf } from '@/lib/rules/notices';
import type { AlertData } from '@/types/devices';
import { noticeKinds } from '@/types/notices';
import type { Notification } from '@/types/notifications';
import type { Language } from '@/types/people';
import type { Names } from '@/types/references';

import { timeFormats } from './timeFormats';
import { type Translator, translators } from './translator';

type Worded = Pick<Notification, 'type' | 'params' | 'names' | 'timeZone'>;

/** The players and the score as the reader saw them, with their own side first. */
function matchWords(match: NonNullable<Names['match']>, { t, nameOf }: Translator) {
  const [ours, theirs] = match.mySide === 'B' ? [match.teamB, match.teamA] : [match.teamA, match.teamB];
  const [one, other] = [ours, theirs].map((side) => side.map(nameOf).join(' & '));
  return {
    opponents: other,
    sides: t('notifications.versus', { one, other }),
    score: setsSeenFrom(match.mySide ?? 'A', match.sets)
      .map(({ a, b }) => `${a}–${b}`)
      .join(', '),
  };
}

/** A notification as one sentence. It names the date, never "tomorrow", since it may be read days later. */
export function notificationText({ type, params, names, timeZone }: Worded, language: Language) {
  const translator = translators[language];
  const { t, nameOf, reasonOf } = translator;
  const { start, end, formerStart, count = 1, more } = params;
  const formatsAt = (instant: string) => timeFormats(timeZone, language, instant);
  const dateTime = (instant?: string) => instant && formatsAt(instant).dateTime(instant);
  const isSameDay = (one: string, other: string) => formatsAt(one).dayOf(one) === formatsAt(one).dayOf(other);
  const deleted = t('notifications.deleted');

  const wording = noticeKinds[type].wording?.(params, names) ?? type;
  const notice = t(`notifications.types.${wording}`, {
    reason: names.reason && reasonOf(names.reason),
    actor: nameOf(names.actor),
    user: nameOf(names.user),
    club: names.club,
    court: names.court ?? deleted,
    formerCourt: names.formerCourt ?? names.court ?? deleted,
    event: names.event ?? deleted,
    team: names.team ?? deleted,
    news: names.news ?? deleted,
    when: dateTime(start),
    formerWhen: dateTime(formerStart),
    until: end && start && isSameDay(start, end) ? formatsAt(end).time(end) : dateTime(end),
    time: start && formatsAt(start).time(start),
    count,
    ...(names.match && {
      ...matchWords(names.match, translator),
      played: dateTime(names.match.playedAt),
    }),
  });
  return more ? t('notifications.andMore', { notice, more }) : notice;
}

/** A notification as it is shown outside the app, whether pushed, mailed, scheduled or heard live. */
export function alertOf(notification: Worded & { id?: string; clubId: string }, language: Language) {
  const { id, clubId, type, names, params, timeZone } = notification;
  const data: AlertData = { ...(id && { id }), clubId, screen: screenOf(type, params, timeZone) };
  return { title: names.club, message: notificationText(notification, language), data };
}
