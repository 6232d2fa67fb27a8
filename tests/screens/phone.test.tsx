import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';

import { queryClient } from '@/lib/client/queryClient';
import { signOut } from '@/lib/client/session';
import { reportError } from '@/lib/device/crashReporter';
import { openSettings } from '@/lib/device/openSettings';
import { tokenStorage } from '@/lib/device/tokenStorage';
import * as inboxHooks from '@/lib/hooks/useInbox';

import {
  fireEvent,
  localPush,
  network,
  openApp,
  restartApp,
  screen,
  server,
  setAppState,
  waitFor,
} from './support';
import { berlinTime, book, on, openSession, TODAY } from '../support/courtClub';
import { LOCAL_TOKEN } from './support/localPush';

jest.mock('@/lib/device/openSettings', () => ({ openSettings: jest.fn() }));
jest.mock('@/lib/hooks/useInbox', () => ({
  __esModule: true,
  ...jest.requireActual('@/lib/hooks/useInbox'),
}));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { width: 4000, height: 3000, saveAsync: async () => ({ base64: mockPixel }) };
  const edit = { crop: () => edit, resize: () => edit, renderAsync: async () => image };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => edit } };
});

const mockPixel =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

describe('notifications', () => {
  // As the phone does, hand a link in the app's own scheme back to the app.
  const linking = require('expo-linking');
  const listen = jest.spyOn(linking, 'addEventListener');
  const openURL = jest
    .spyOn(linking, 'openURL')
    .mockImplementation(async (url) => (listen.mock.lastCall[1] as any)({ url }));
  beforeEach(() => void openURL.mockClear());

  test('a join request lights the bell and alerts, and its row opens the requests and becomes read', async () => {
    const { club, admin } = await server.foundClub();
    const app = await openApp(admin);
    await waitFor(() => expect(network.requests).toContain('GET /me/reminders'));

    await (await server.signUp('Cleo')).must('POST', `/clubs/${club.id}/join`);
    await press(/Notifications, 1 unread/);
    const message = `Cleo asks to join ${club.name}`;
    fireEvent.press(await screen.findByText(message));

    await waitFor(() => expect(app.getPathname()).toBe('/admin/members'));
    await waitFor(async () => expect(await admin.must('GET', '/notifications/unread')).toEqual({ count: 0 }));
    expect(localPush.shown).toMatchObject([{ title: club.name, message }]);
  });

  test('an invitation is accepted in one tap in the inbox', async () => {
    const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
    const [ana, ben] = members;
    const { id: bookingId } = await openSession(ana, on(courts[0], 18));
    await ana.must('POST', '/invitations', { kind: 'session', userId: ben.id, bookingId });

    await openApp(ben, '/inbox');
    await press(/Accept/);
    await waitFor(async () =>
      expect((await ana.must('GET', `/bookings/${bookingId}`)).players).toHaveLength(1),
    );
  });

  test('tapping an alert from another club switches to that club and opens its subject', async () => {
    const { members } = await server.foundClub(['Ana'], { name: 'A first club' });
    const other = await server.foundClub([], { name: 'B second club', courts: 1 });
    const ana = await server.addMember(other, members[0]);
    const booking = await book(ana, on(other.courts[0], 18));
    const app = await openApp(ana);

    await waitFor(() => expect(localPush.scheduled).toHaveLength(1));
    localPush.fire({ data: localPush.scheduled[0].data, isOpened: true });
    await waitFor(() => expect(app.getPathname()).toBe(`/booking/${booking.id}`));
    expect(await AsyncStorage.getItem('personal.club')).toContain(other.club.id);
    expect(openURL.mock.calls).toEqual([[linking.createURL(`/booking/${booking.id}`)]]);
  });

  test('a form never carries one club’s values into another', async () => {
    const { admin } = await server.foundClub([], { name: 'A first club' });
    const other = await admin.must('POST', '/clubs', { name: 'B second club', timeZone: 'Europe/Berlin' });
    const app = await openApp(admin, '/admin/club');
    const tapAlert = () =>
      localPush.fire({ data: { clubId: other.id, screen: '/admin/reports' }, isOpened: true });
    async function rename(from: string, to: string) {
      fireEvent.changeText(await screen.findByDisplayValue(from), to);
      await screen.findByDisplayValue(to);
    }
    await waitFor(() => expect(network.requests).toContain('POST /devices'));

    await rename('A first club', 'Half a name');
    tapAlert();
    await screen.findByText(/Save or discard your changes first/);

    await rename('Half a name', 'A first club');
    tapAlert();
    await waitFor(() => expect(app.getPathname()).toBe('/admin/reports'));
    await press('Back');
    expect(await screen.findByLabelText('Club name')).toHaveDisplayValue('B second club');
  });

  test('the empty inbox leads down to Courts, not to a second set of tabs', async () => {
    const app = await openApp((await server.foundClub()).admin);
    await press('Notifications');
    await screen.findByText('All quiet');
    await press('Book a court');

    await waitFor(() => expect(app.getPathname()).toBe('/courts'));
    expect(router.canDismiss()).toBe(false);
  });

  test('the phone schedules its own reminders, drops a cancelled one, and never alerts twice', async () => {
    const { members, courts } = await server.foundClub(['Ana'], { courts: 1 });
    const [ana] = members;
    await book(ana, on(courts[0], 10));
    await openApp(ana, '/inbox');
    const later = await book(ana, on(courts[0], 18));
    await waitFor(() => expect(localPush.scheduled).toHaveLength(2));
    await ana.must('DELETE', `/bookings/${later.id}`);
    await waitFor(() => expect(localPush.scheduled).toHaveLength(1));

    const [{ message, at }] = localPush.scheduled;
    expect(message).toBe('Reminder: you play on Court 1, Tue 2 Mar, 10:00');
    expect(Math.round((at.getTime() - Date.now()) / 3_600_000)).toBe(2);
    await server.clock.set(berlinTime(10, TODAY));
    await server.sweep();
    await screen.findByText(message);
    expect(localPush.shown).toEqual([]);
  });

  test('a booking that is cancelled in another club loses its reminder', async () => {
    const { members } = await server.foundClub(['Ana'], { name: 'A first club' });
    const other = await server.foundClub([], { name: 'B second club', courts: 1 });
    const ana = await server.addMember(other, members[0]);
    const booking = await book(ana, on(other.courts[0], 18));
    await openApp(ana);
    await waitFor(() => expect([localPush.scheduled.length, queryClient.isFetching()]).toEqual([1, 0]));

    await other.admin.must('DELETE', `/bookings/${booking.id}`, { reason: 'Rain' });
    await waitFor(() => expect(localPush.scheduled).toEqual([]));
  });

  test('denied permission shows the banner and registers nothing, until it is given in Settings', async () => {
    localPush.isPermitted = false;
    await openApp((await server.foundClub()).admin);
    await screen.findByText(/Notifications are off on this phone/);
    expect(network.requests).not.toContain('POST /devices');

    localPush.isPermitted = true;
    setAppState('active');
    await waitFor(() => expect(network.requests).toContain('POST /devices'));
    await waitFor(async () => expect(await server.devices()).toMatchObject([{ token: LOCAL_TOKEN }]));
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });
});

describe('what the phone keeps', () => {
  test('a cold start with no server shows what was saved and its time, and recovers by itself', async () => {
    const { club, members } = await server.foundClub(['Ana']);
    await openApp(members[0], '/inbox');
    const welcome = `Welcome to ${club.name}! Your request was approved`;
    await screen.findByText(welcome);

    network.goOffline();
    await restartApp('/inbox');
    await screen.findByText(/^Offline – last updated (07:59|08:00)/);
    expect(screen.getByText(welcome)).toBeTruthy();

    network.goOnline();
    await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
  });

  test('sign-out leaves nothing of the member on the phone, and revokes the token', async () => {
    const { club, members, courts } = await server.foundClub(['Ana'], { courts: 1 });
    const [ana] = members;
    await book(ana, on(courts[0], 18));
    const app = await openApp(ana);
    const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    await waitFor(async () => expect(await stored()).toContain(ana.email));
    await waitFor(() => expect(localPush.scheduled).toHaveLength(1));
    expect(await stored()).not.toContain(ana.token);

    await signOut();
    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
    expect(await stored()).not.toMatch(new RegExp([ana.id, ana.email, club.id].join('|')));
    expect([await tokenStorage.read(), localPush.scheduled]).toEqual([null, []]);
    expect((await ana.send('GET', '/me')).status).toBe(401);
  });
});

describe('the profile photo', () => {
  const picker = jest.mocked(ImagePicker) as any;
  const photoOf = async (actor) => (await actor.must('GET', '/me')).user.photoUrl;

  function setAccess(status: 'granted' | 'denied') {
    for (const source of ['MediaLibrary', 'Camera']) {
      picker[`get${source}PermissionsAsync`].mockResolvedValue({ status });
      picker[`request${source}PermissionsAsync`].mockResolvedValue({ status, granted: status === 'granted' });
    }
    for (const launch of [picker.launchImageLibraryAsync, picker.launchCameraAsync]) {
      launch.mockReset().mockResolvedValue({ assets: [{ uri: 'file:///beach.heic' }] });
    }
  }

  test('acceptance 11: with photo access denied, a tap explains, links to Settings and changes nothing', async () => {
    const { admin } = await server.foundClub();
    const { url } = await admin.must('PUT', '/me/photo', new Uint8Array(Buffer.from(mockPixel, 'base64')), {
      'content-type': 'image/png',
    });
    setAccess('denied');
    await openApp(admin, '/profile');

    await press('Change your profile photo');
    await screen.findByText(/may not open your photos, so nothing was changed/);
    await press('Take a photo');
    await screen.findByText(/may not use the camera/);
    await press('Open Settings');

    expect(openSettings).toHaveBeenCalled();
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
    expect(await photoOf(admin)).toBe(url);
  });

  test('a picked photo is saved, and can be removed', async () => {
    const { admin } = await server.foundClub();
    setAccess('granted');
    await openApp(admin, '/profile');

    await press('Change your profile photo');
    await press('Choose a photo');
    await screen.findByText('Photo saved');
    expect(await photoOf(admin)).toMatch('/api/images/');

    await press('Change your profile photo');
    await press('Remove the photo');
    await screen.findByText('Photo removed');
    expect(await photoOf(admin)).toBeNull();
  });
});

test('a screen that crashes is reported, and offers a way back', async () => {
  const error = new Error('A bug');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(inboxHooks, 'useInbox').mockImplementation(() => {
      throw error;
    }),
  ];
  const app = await openApp((await server.foundClub()).admin);
  await press('Notifications');
  await screen.findByText('Ball in the net');
  expect(reportError).toHaveBeenCalledWith(error);

  await press('Go to Home');
  await screen.findByRole('button', { name: 'Notifications' });
  expect(app.getPathname()).toBe('/');
  spies.forEach((spy) => spy.mockRestore());
});
