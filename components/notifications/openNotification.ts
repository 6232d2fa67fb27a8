import { createURL, openURL } from 'expo-linking';
import { type Href, router } from 'expo-router';

import { hasUnsavedForm, isAppPath, openTab } from '@/components/ui/navigation';
import { toast, toastProblem } from '@/components/ui/Toast';
import { problemOf } from '@/lib/client/ApiError';
import { pushService } from '@/lib/device/pushService';
import { markRead } from '@/lib/hooks/useInbox';
import { switchClub } from '@/lib/hooks/useMe';
import { currentText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';
import type { AlertData } from '@/types/devices';

const TAB_PATH = /^\/(courts|ranking|events|club|profile)?(\?|$)/;
/** Screens that belong to no club, such as those that someone who was removed is sent to. */
const CLUBLESS_PATH = /^\/(clubs|inbox|settings)\b/;

/** Makes the notice's club the current one, or says why not. */
async function enterClub(clubId: string) {
  const { t } = currentText();
  try {
    await switchClub(clubId);
  } catch (error) {
    toastProblem(problemOf(error));
    return false;
  }
  const isIn = useCurrentClub.getState().club?.id === clubId;
  if (!isIn) toast(t('notifications.leftClub'), 'danger');
  return isIn;
}

/** Opens a notice's screen in its own club, and tells whether it did. */
export async function openSubject({ id, clubId, screen }: AlertData, open: (path: Href & string) => unknown) {
  const path = isAppPath(screen) ? screen : '/inbox';
  const needsClub = !CLUBLESS_PATH.test(path);
  // A change of club starts every open screen afresh.
  if (needsClub && clubId !== useCurrentClub.getState().clubId && hasUnsavedForm()) {
    toast(currentText().t('notifications.finishFormFirst'), 'accent');
    return false;
  }
  if (id) markRead([id]);
  if (needsClub && !(await enterClub(clubId))) return false;
  // A change of club or role redraws the navigator, which has to happen before it is used.
  setTimeout(() => (TAB_PATH.test(path) && router.canDismiss() ? openTab(path) : open(path)));
  return true;
}

export const openInboxRow = (about: AlertData) => openSubject(about, router.navigate);

/** On a phone the tap may have started the app, so it comes in as a deep link, which waits for the navigator. */
export const openAlert = (about: AlertData) =>
  openSubject(about, pushService.isBrowser ? router.navigate : (path) => openURL(createURL(path)));
