import type { AlertData } from '@/types/devices';
import type { Notification } from '@/types/notifications';
import type { Language } from '@/types/people';

import { timeFormats } from './timeFormats';
import { translators } from './translator';

type Worded = Pick<Notification, 'type' | 'params' | 'names' | 'timeZone'>;

/** A cancellation says who cancelled and why, as far as that is known. A deleted team has no name left to give. */
function wordingOf(type: Worded['type'], { actor, reason, team }: Worded['names']) {
  if (type === 'team.removed' && !team) return 'notifications.teamDeleted';
  if (type === 'event.teamWithdrawn' && !team) return 'notifications.deletedTeamWithdrawn';
  if (type !== 'booking.cancelled' || !actor) return `notifications.types.${type}` as const;
  return reason ? 'notifications.cancelledBecause' : 'notifications.cancelledBy';
}

/** A notification as one sentence. It names the date, never "tomorrow", since it may be read days later. */
export function notificationText({ type, params, names, timeZone }: Worded, language: Language) {
  const { t, nameOf } = translators[language];
  const deleted = t('notifications.deleted');
  return t(wordingOf(type, names), {
    reason: names.reason,
    actor: nameOf(names.actor),
    user: nameOf(names.user),
    club: names.club,
    court: names.court ?? deleted,
    event: names.event ?? deleted,
    team: names.team ?? deleted,
    news: names.news ?? deleted,
    when: params.start && timeFormats(timeZone, language, params.start).dateTime(params.start),
  });
}

/** A notification as the phone shows it outside the app, whether pushed, scheduled or heard live. */
export function alertOf(notification: Worded & { id?: string; clubId: string }, language: Language) {
  const { id, clubId, type, names, params } = notification;
  const { count: _count, ...references } = params;
  const data: AlertData = { ...references, ...(id && { id }), clubId, type };
  return { title: names.club, message: notificationText(notification, language), data };
}
