import * as Calendar from 'expo-calendar/legacy';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushService } from '@/lib/device/pushService';
import { usePushStatus } from '@/store/usePushStatus';

import { fireEvent, network, openApp, screen, server, waitFor } from './support';
import { book, on } from '../support/courtClub';

// The real service in place of the local one, so that only the system's side is replaced.
jest.mock('@/lib/device/pushService', () => ({
  ...jest.requireActual('./support/localPush'),
  pushService: jest.requireActual('../../lib/device/pushService').pushService,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(async () => true),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const system = Notifications as any;
const data = { clubId: 'club', screen: '/news/post' };

// As the phone does, hand a link in the app's own scheme back to the app.
const linking = require('expo-linking');
const listen = jest.spyOn(linking, 'addEventListener');
jest.spyOn(linking, 'openURL').mockImplementation(async (url) => (listen.mock.lastCall[1] as any)({ url }));

beforeEach(() => {
  system.requestPermissionsAsync.mockResolvedValue({ granted: true });
  system.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });
  system.getLastNotificationResponse.mockReset();
  system.scheduleNotificationAsync.mockReset();
});

/** A gateway's push, in the shape in which this platform hands it to the app. */
const pushed = (data) => ({
  request: {
    content: { data: null },
    trigger: {
      type: 'push',
      ...(Platform.OS === 'ios' ? { payload: { aps: {}, ...data } } : { remoteMessage: { data } }),
    },
  },
});

test("Android's channel exists before the permission is asked for", async () => {
  system.requestPermissionsAsync.mockImplementation(async () => ({
    granted: system.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await pushService.requestPermission('Club activity')).toBe('granted');
});

test('a phone with no push token carries on without one', async () => {
  expect(await pushService.register(jest.fn())).toEqual({
    platform: Platform.OS,
    token: 'abc',
    sandbox: true,
  });
  system.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('Default FirebaseApp is not initialized'));
  expect(await pushService.register(jest.fn())).toBeNull();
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

test('a tap on a push starts the app on its screen, read, and a later tap leads to another club', async () => {
  const first = await server.foundClub(['Ana'], { name: 'A first club' });
  const second = await server.foundClub([], { name: 'B second club', courts: 1 });
  const ana = await server.addMember(second, first.members[0]);
  const booking = await book(ana, on(second.courts[0], 18));
  const post = await first.admin.must('POST', '/news', { title: 'New nets', body: 'Up on Friday.' });
  const [{ id }] = await ana.inbox();

  const notification = pushed({ id, clubId: first.club.id, screen: `/news/${post.id}` });
  system.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const app = await openApp(ana);
  await waitFor(() => expect(app.getPathname()).toBe(`/news/${post.id}`));
  await waitFor(() => expect(system.setBadgeCountAsync).toHaveBeenLastCalledWith(2));

  const [hearTap] = system.addNotificationResponseReceivedListener.mock.lastCall;
  hearTap({ notification: pushed({ clubId: second.club.id, screen: `/booking/${booking.id}` }) });
  await waitFor(() => expect(app.getPathname()).toBe(`/booking/${booking.id}`));
  fireEvent.press(await screen.findByRole('button', { name: 'Add to calendar' }));
  await waitFor(() =>
    expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Court 1 · B second club',
      location: '',
      startDate: new Date(booking.start),
      endDate: new Date(booking.end),
    }),
  );
});

test('a phone whose pushes do not arrive alerts and reminds by itself, until one does', async () => {
  const { club, admin, members, courts } = await server.foundClub(['Ana'], { courts: 1 });
  await book(members[0], on(courts[0], 18));
  const shown = () => system.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.body);
  await openApp(members[0], '/inbox');
  await waitFor(() =>
    expect([shown().length, network.requests.includes('POST /devices')]).toEqual([1, true]),
  );
  await waitFor(async () => expect(await server.devices()).toHaveLength(1));
  system.scheduleNotificationAsync.mockClear();
  // What a server with a gateway would have answered.
  usePushStatus.setState({ isPushed: true });

  // The wait for the push is ended by hand. A spy would make the testing library take the timers for fake.
  const { setTimeout } = globalThis;
  let endWait;
  globalThis.setTimeout = ((work, ...rest) => {
    if (work.name === 'endWait') endWait = work;
    return setTimeout(work, ...rest);
  }) as any;
  await admin.must('POST', '/news', { title: 'New nets', body: 'Up on Friday.' });
  await screen.findByText('Club news: New nets');
  expect(shown()).toEqual([]);
  globalThis.setTimeout = setTimeout;
  endWait();
  await waitFor(() => expect(shown()).toEqual(['Club news: New nets', expect.stringMatching(/^Reminder/)]));

  system.cancelAllScheduledNotificationsAsync.mockClear();
  system.addNotificationReceivedListener.mock.lastCall[0](pushed({ id: 'next', clubId: club.id }));
  await waitFor(() => expect(system.cancelAllScheduledNotificationsAsync).toHaveBeenCalled());
  expect(shown()).toHaveLength(2);
});
