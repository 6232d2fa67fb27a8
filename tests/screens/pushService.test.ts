import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// By its path, since the alias leads to the local version in tests.
import { pushService } from '../../lib/device/pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const system = Notifications as any;
const data = { type: 'news.published', clubId: 'club', newsId: 'post' } as const;

test("Android's channel exists before the permission is asked for", async () => {
  system.requestPermissionsAsync.mockImplementation(async () => ({
    granted: system.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await pushService.requestPermission('Club activity')).toBe(true);
});

test('a phone with no push token carries on without one', async () => {
  system.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'abc' });
  expect(await pushService.register()).toEqual({ platform: Platform.OS, token: 'abc' });
  system.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('Default FirebaseApp is not initialized'));
  expect(await pushService.register()).toBeNull();
});

test.each([
  ['the app', { content: { data }, trigger: null }],
  ['Apple', { content: {}, trigger: { type: 'push', payload: { aps: {}, ...data } } }],
  ['Google', { content: { data: null }, trigger: { type: 'push', remoteMessage: { data } } }],
])('the tap that started the app is delivered, for an alert from %s', (_sender, request) => {
  system.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const handler = jest.fn();
  pushService.onReceive(handler);
  expect(handler.mock.calls).toEqual([[{ data, isOpened: true }]]);
});

test('clearing while reminders are still being scheduled leaves none behind', async () => {
  let scheduled = 0;
  system.scheduleNotificationAsync.mockImplementation(async () => (scheduled += 1));
  system.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (scheduled = 0));
  const reminder = { title: 'Club', message: 'Reminder', data, at: new Date() };

  await Promise.all([pushService.schedule([reminder, reminder, reminder]), pushService.clear()]);
  expect([system.scheduleNotificationAsync.mock.calls.length, scheduled]).toEqual([3, 0]);
});
