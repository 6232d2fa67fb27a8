import { type AlertData, alertDataSchema } from '@/types/devices';
import { noticeKinds, type NotificationType } from '@/types/notices';
import type { References } from '@/types/references';

import { hasPassed } from './ranges';

export function isUrgent(type: NotificationType, about: References) {
  const { urgent = false } = noticeKinds[type];
  return typeof urgent === 'boolean' ? urgent : urgent(about);
}

/** When the subject of a notice written `now` is past. An instant that has passed already only dates the subject. */
export function pastAtOf(type: NotificationType, about: References, now: Date) {
  const { pastAt } = noticeKinds[type];
  const candidates = pastAt ? [pastAt(about)] : [about.start, about.end];
  return candidates.find((instant) => instant && !hasPassed(instant, now)) ?? null;
}

const SUBJECT_SCREENS = [
  ['agreedMatchId', '/agreed-match/'],
  ['rotationId', '/rotation/'],
  ['invitationId', '/invitations?invitationId='],
  ['bookingId', '/booking/'],
  ['matchId', '/match/'],
  ['eventId', '/event/'],
  ['teamId', '/team/'],
  ['newsId', '/news/'],
] as const;

/** The path that a notice opens: its kind's own, or that of the first thing that it names. */
export function screenOf(type: NotificationType, about: References, timeZone: string) {
  const own = noticeKinds[type].screen?.(about, timeZone);
  if (own) return own;
  const subject = SUBJECT_SCREENS.find(([reference]) => about[reference]);
  if (subject) return subject[1] + about[subject[0]];
  return about.actorId ? `/member/${about.actorId}` : '/inbox';
}

/** The link in an alert or a mail. It marks the notice as read, and opens its screen in its own club. */
export const linkTo = ({ screen, clubId, id }: AlertData) =>
  `/open?to=${encodeURIComponent(screen).replaceAll('%2F', '/')}&club=${clubId}${id ? `&notice=${id}` : ''}`;

/** Reads the parameters of such a link back. */
export const alertInLink = ({ to, club, notice }: Record<string, unknown>) =>
  alertDataSchema.safeParse({ screen: to, clubId: club, id: notice }).data;
