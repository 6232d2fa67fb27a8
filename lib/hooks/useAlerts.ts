import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { applyChange } from '@/lib/client/staleness';
import { reportError } from '@/lib/device/crashReporter';
import { pushService } from '@/lib/device/pushService';
import { useText } from '@/lib/i18n';
import { alertOf } from '@/lib/i18n/notificationText';
import { onSignOut } from '@/store/personal';
import { useConnection } from '@/store/useConnection';
import { usePushStatus } from '@/store/usePushStatus';
import type { AlertData } from '@/types/devices';
import { deviceEndpoints } from '@/types/endpoints/devices';
import { notificationEndpoints } from '@/types/endpoints/notifications';

import { useAlertSetup } from './useAlertSetup';
import { useRead } from './useEndpoint';
import { useLiveEvent } from './useLiveEvent';

/** How long after a notice is heard live its push may still be on the way. */
const PUSH_WAIT_MS = 15_000;

onSignOut(pushService.clear);

/** An app in the background is not told of a push, so it judges only a wait that it spent in front. Returns how to stop. */
function afterWaitingForPush(judge: () => void) {
  let isInFront = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', () => (isInFront = false));
  function endWait() {
    subscription.remove();
    if (isInFront) judge();
  }
  const timer = setTimeout(endWait, PUSH_WAIT_MS);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Has a phone that pushes do not reach schedule its own reminders, which fire with the app closed. */
function useOwnReminders(isWanted: boolean, isPushed: boolean) {
  const { language } = useText();
  const coming = useRead(deviceEndpoints.reminders, {}, { enabled: isWanted }).data?.items;
  useEffect(() => {
    // Until the list is known, what was scheduled before is the best there is.
    if (!isPushed && !coming) return;
    const { clockOffset } = useConnection.getState();
    const alerts = (isPushed ? [] : (coming ?? []))
      .map((reminder) => ({
        ...alertOf(reminder, language),
        at: new Date(Date.parse(reminder.dueAt) - clockOffset),
      }))
      .filter(({ at }) => at.getTime() > Date.now());
    pushService.schedule(alerts).catch(reportError);
  }, [coming, isPushed, language]);
}

/**
 * Alerts come from one source, so that the member sees each once: the server's pushes while those arrive, and
 * otherwise a phone's app itself. A gateway may take pushes and lose them, so the phone checks for itself.
 */
export function useAlerts(onOpen: (about: AlertData) => void) {
  useAlertSetup();
  const { language } = useText();
  const { permission, isPushed, missedPush } = usePushStatus();
  const canAlertItself = permission === 'granted' && !pushService.isBrowser;
  const trustsPushes = isPushed && !missedPush;
  const [alertedIds] = useState(() => new Set<string | undefined>());
  const [waits] = useState(() => new Set<() => void>());
  useEffect(() => () => waits.forEach((stop) => stop()), [waits]);

  useEffect(
    () =>
      pushService.onReceive(({ data, isOpened }) => {
        applyChange({ topics: ['notifications'] });
        // The app's own alerts are received too, but they are in the set already, or have no id.
        if (data.id && !alertedIds.has(data.id) && !isOpened) usePushStatus.setState({ missedPush: false });
        alertedIds.add(data.id);
        if (isOpened) onOpen(data);
      }),
    [alertedIds, onOpen],
  );

  useLiveEvent('notification.created', ({ notification }) => {
    if (!canAlertItself || notification.type.endsWith('.reminder')) return;
    const showUnlessPushed = () => {
      if (alertedIds.has(notification.id)) return;
      alertedIds.add(notification.id);
      pushService.show(alertOf(notification, language)).catch(reportError);
      if (isPushed) usePushStatus.setState({ missedPush: true });
    };
    if (isPushed) waits.add(afterWaitingForPush(showUnlessPushed));
    else showUnlessPushed();
  });

  useOwnReminders(canAlertItself && !trustsPushes, trustsPushes);

  const unread = useRead(notificationEndpoints.unread, {}).data?.count;
  useEffect(() => {
    if (unread !== undefined) pushService.showUnread(unread).catch(reportError);
  }, [unread]);
}
