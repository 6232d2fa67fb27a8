import { useEffect } from 'react';
import { AppState } from 'react-native';

import { call } from '@/lib/client/call';
import { reportError } from '@/lib/device/crashReporter';
import { pushService } from '@/lib/device/pushService';
import type { AlertPermission } from '@/lib/device/pushTypes';
import { currentText } from '@/lib/i18n';
import { usePushStatus } from '@/store/usePushStatus';
import { deviceEndpoints } from '@/types/endpoints/devices';

import { useRead, useWrite } from './useEndpoint';
import { useOnline } from './useOnline';

export const useReach = (enabled = true) => useRead(deviceEndpoints.myReach, {}, { enabled });
export const useClubReach = () => useRead(deviceEndpoints.clubReach, {});
export const useSendTest = () => useWrite(deviceEndpoints.test);

const serverKey = async () => (await call(deviceEndpoints.pushKey, {})).publicKey;

/** Registers this device if alerts are allowed, and takes it off the server once they no longer are. */
async function followPermission(permission: AlertPermission) {
  usePushStatus.setState({ permission });
  const device = permission === 'granted' ? await pushService.register(serverKey) : null;
  if (device) {
    const { hasGateway } = await call(deviceEndpoints.register, device);
    usePushStatus.setState({ isPushed: hasGateway });
  } else if (permission !== 'granted' && usePushStatus.getState().isPushed) {
    await call(deviceEndpoints.unregister, {});
    usePushStatus.setState({ isPushed: false });
  }
  return { permission, isRegistered: device !== null };
}

const askPermission = () => pushService.requestPermission(currentText().t('device.push.channel'));

/** In a browser, call it inside a tap. */
export const turnOnAlerts = () => askPermission().then(followPermission);

// What failed for want of a connection is done again when that is back.
const follow = (permission: AlertPermission) => followPermission(permission).catch(() => {});

/**
 * A phone asks at once. After that, and always in a browser, the app only looks: at each return, since the
 * member may have changed their mind in Settings, and since a token or subscription can change unannounced.
 */
export function useAlertSetup() {
  const isOnline = useOnline();

  useEffect(() => {
    const look = () => void pushService.permission().then(follow, reportError);
    if (pushService.isBrowser || usePushStatus.getState().permission !== 'unknown') look();
    else askPermission().then(follow, reportError);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => subscription.remove();
  }, [isOnline]);
}
