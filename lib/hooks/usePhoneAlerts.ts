import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { call } from '@/lib/client/call';
import { reportError } from '@/lib/device/crashReporter';
import { pushService } from '@/lib/device/pushService';
import { currentText, useText } from '@/lib/i18n';
import { alertOf } from '@/lib/i18n/notificationText';
import { onSignOut } from '@/store/personal';
import { useConnection } from '@/store/useConnection';
import { usePushStatus } from '@/store/usePushStatus';
import { type AlertData, deviceEndpoints } from '@/types/devices';

import { refreshTopics, useRead } from './useEndpoint';
import { useLiveEvent } from './useLiveEvent';

onSignOut(pushService.clear);

const notePermission = (isGranted: boolean) =>
  usePushStatus.setState({ permission: isGranted ? 'granted' : 'denied' });

/** Asks once, then only looks, since the member may change their mind in Settings. */
function usePermission() {
  useEffect(() => {
    pushService.requestPermission(currentText().t('device.push.channel')).then(notePermission, reportError);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') pushService.hasPermission().then(notePermission, reportError);
    });
    return () => subscription.remove();
  }, []);
  return usePushStatus(({ permission }) => permission === 'granted');
}

async function registerPhone() {
  const device = await pushService.register();
  return device !== null && (await call(deviceEndpoints.register, device)).hasGateway;
}

/**
 * Alerts come from one source, so that the member sees each once: the server's gateway when it has one for
 * this phone, and otherwise the app itself, from the live channel and from reminders that it schedules.
 */
export function usePhoneAlerts(onOpen: (about: AlertData) => void) {
  const { language } = useText();
  const isPermitted = usePermission();
  // As a query, a registration is repeated after every gap in the connection, and its answer is kept offline.
  const { data: isPushed } = useQuery({ queryKey: ['device'], queryFn: registerPhone, enabled: isPermitted });
  const alertsItself = isPermitted && isPushed !== true;

  useEffect(
    () =>
      pushService.onReceive(({ data, isOpened }) => {
        void refreshTopics(['notifications']);
        if (isOpened) onOpen(data);
      }),
    [onOpen],
  );

  useLiveEvent('notification.created', ({ notification }) => {
    if (!alertsItself || notification.type.endsWith('.reminder')) return;
    pushService.show(alertOf(notification, language)).catch(reportError);
  });

  const coming = useRead(deviceEndpoints.reminders, {}, { enabled: alertsItself }).data?.items;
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
