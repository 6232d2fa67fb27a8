import { createURL, openURL } from 'expo-linking';
import { type Href, router } from 'expo-router';

import { hasUnsavedForm, openTab } from '@/components/ui/navigation';
import { toast, toastProblem } from '@/components/ui/Toast';
import { problemOf } from '@/lib/client/ApiError';
import { markRead } from '@/lib/hooks/useInbox';
import { switchClub } from '@/lib/hooks/useMe';
import { currentText } from '@/lib/i18n';
import { clockOf, dayOf } from '@/lib/rules/clubTime';
import { useCurrentClub } from '@/store/useCurrentClub';
import type { AlertData } from '@/types/devices';
import type { NotificationType } from '@/types/notifications';

type Path = Extract<Href, string>;

/** Types whose screen is not the one of the booking, match, event, team or post that they name. */
const FIXED_SCREENS: Partial<Record<NotificationType, Path>> = {
  'membership.requested': '/admin/members?show=requests',
  'membership.approved': '/',
  'membership.promoted': '/admin',
  'member.reported': '/admin/reports',
  'team.invited': '/invitations',
  'team.removed': '/teams',
};

function screenOf(about: AlertData, timeZone: string): Path {
  const fixed = FIXED_SCREENS[about.type];
  if (fixed) return fixed;
  if (about.type.startsWith('connection.')) return `/member/${about.actorId}`;
  if (about.type === 'slot.freed' && about.start) {
    return `/courts?date=${dayOf(about.start, timeZone)}&time=${clockOf(about.start, timeZone)}`;
  }
  if (about.invitationId && about.type !== 'invitation.courtBooked') {
    return `/invitations?invitationId=${about.invitationId}`;
  }
  if (about.bookingId) return `/booking/${about.bookingId}`;
  if (about.matchId) return `/match/${about.matchId}`;
  if (about.eventId) return `/event/${about.eventId}`;
  if (about.teamId) return `/team/${about.teamId}`;
  if (about.newsId) return `/news/${about.newsId}`;
  return '/inbox';
}

const TAB_PATH = /^\/(courts\?.*)?$/;

/** Opens a notification's subject in its own club. */
async function openSubject(about: AlertData, open: (path: Path) => unknown) {
  const { t } = currentText();
  // A change of club starts every open screen afresh.
  if (about.clubId !== useCurrentClub.getState().clubId && hasUnsavedForm())
    return toast(t('notifications.finishFormFirst'), 'accent');
  if (about.id) markRead([about.id]);
  try {
    await switchClub(about.clubId);
  } catch (error) {
    return toastProblem(problemOf(error));
  }
  const { club } = useCurrentClub.getState();
  if (club?.id !== about.clubId) return toast(t('notifications.leftClub'), 'danger');
  const path = screenOf(about, club.timeZone);
  // A change of club or role redraws the navigator, which has to happen before it is used.
  setTimeout(() => (TAB_PATH.test(path) && router.canDismiss() ? openTab(path) : open(path)));
}

export const openInboxRow = (about: AlertData) => openSubject(about, router.navigate);

/** An alert that was tapped outside the app comes in as a deep link. */
export const openAlert = (about: AlertData) => openSubject(about, (path) => openURL(createURL(path)));
