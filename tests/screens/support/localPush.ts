import { Platform } from 'react-native';

import type { Alert, PushService, ReceivedAlert } from '@/lib/device/pushTypes';

export const LOCAL_TOKEN = 'local-push-token';

const handlers = new Set<(alert: ReceivedAlert) => void>();

/** The phone's side of notifications, for a test to set up, fire and inspect. */
export const localPush = {
  isPermitted: true,
  shown: [] as Alert[],
  scheduled: [] as (Alert & { at: Date })[],
  fire: (alert: ReceivedAlert) => handlers.forEach((handler) => handler(alert)),
  reset: () => void Object.assign(localPush, { isPermitted: true, shown: [], scheduled: [] }),
};

const permission = async () => (localPush.isPermitted ? 'granted' : 'denied');

export const pushService: PushService = {
  isBrowser: false,
  requestPermission: permission,
  permission,
  showUnread: async () => {},
  register: async () => ({ token: LOCAL_TOKEN, platform: Platform.OS as 'ios' | 'android' }),
  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  show: async (alert) => void localPush.shown.push(alert),
  schedule: async (alerts) => void (localPush.scheduled = alerts),
  clear: async () => void Object.assign(localPush, { shown: [], scheduled: [] }),
};
