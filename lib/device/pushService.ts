import * as Notifications from 'expo-notifications';
import * as z from 'zod';

import { ALERT_CHANNEL as channelId, alertDataSchema, devicePlatformSchema } from '@/types/devices';

import type { Alert, PushService } from './pushTypes';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const permissionOf = ({ granted }: { granted: boolean }) => (granted ? 'granted' : 'denied');

// iOS plays no sound for a notification that names none.
const contentOf = ({ title, message, data }: Alert) => ({ title, body: message, data, sound: true });

// A gateway's data arrives in the raw payload of each platform, and the app's own in the content.
const pushedSchema = z.union([
  z.object({ payload: alertDataSchema }).transform(({ payload }) => payload),
  z
    .object({ remoteMessage: z.object({ data: alertDataSchema }) })
    .transform(({ remoteMessage }) => remoteMessage.data),
]);

const dataIn = ({ request }: Notifications.Notification) =>
  alertDataSchema.safeParse(request.content.data).data ?? pushedSchema.safeParse(request.trigger).data;

let scheduling = Promise.resolve();

/** One replacement at a time, or an older list could outlive a newer one. */
function schedule(alerts: Parameters<PushService['schedule']>[0]) {
  const replace = async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const alert of alerts) {
      await Notifications.scheduleNotificationAsync({
        content: contentOf(alert),
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: alert.at, channelId },
      });
    }
  };
  scheduling = scheduling.then(replace, replace);
  return scheduling;
}

export const pushService: PushService = {
  isBrowser: false,

  async requestPermission(channelName) {
    // Android 13 shows no prompt until the app has a channel. iOS ignores this.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  register: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ type, data }) => ({
        token: String(data),
        platform: devicePlatformSchema.parse(type),
        sandbox: __DEV__,
      }),
      () => null,
    ),

  onReceive(handler) {
    const report = (notification: Notifications.Notification, isOpened: boolean) => {
      if (isOpened) Notifications.clearLastNotificationResponse();
      const data = dataIn(notification);
      if (data) handler({ data, isOpened });
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => report(notification, false)),
      Notifications.addNotificationResponseReceivedListener(({ notification }) => report(notification, true)),
    ];
    // The tap that started the app came before any listener.
    const launch = Notifications.getLastNotificationResponse();
    if (launch) report(launch.notification, true);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async show(alert) {
    // A push has the same identifier, so one that comes late replaces this.
    const identifier = alert.data.id;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: contentOf(alert),
      trigger: { channelId },
    });
  },

  schedule,

  showUnread: Notifications.setBadgeCountAsync,

  async clear() {
    await Promise.all([
      schedule([]),
      Notifications.dismissAllNotificationsAsync(),
      pushService.showUnread(0),
    ]);
  },
};
