// What a browser cannot show. Only the native modules are replaced.
import NetInfo from '@react-native-community/netinfo';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Appearance, BackHandler, Platform, Share, StyleSheet, View } from 'react-native';

import { SETTLE_MS } from '@/lib/rules/taps';
import { palettes } from '@/lib/theme';
import { usePreferences } from '@/store/usePreferences';

import { fireEvent, network, openApp, screen, server, setAppState, waitFor } from './support';
import { PASSWORD } from '../support/client';
import { book, on, openSession, TODAY } from '../support/courtClub';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {},
  File: class {
    uri: string;
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create() {}
    write(text) {
      mockFiles.set(this.uri, text);
    }
  },
}));

const mockFiles = new Map<string, string>();
const button = (name: string | RegExp) => screen.findByRole('button', { name });
const press = async (name: string | RegExp) => fireEvent.press(await button(name));

describe('the connection', () => {
  test('follows the phone’s network, and a return to the app shows what was missed', async () => {
    const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
    await openApp(members[0], '/courts');
    await button('Court 1, 12:00–13:00, Free');
    const tell = (isConnected) =>
      (jest.mocked(NetInfo.addEventListener).mock.lastCall[0] as any)({ isConnected });

    network.goOffline();
    tell(false);
    await screen.findByText(/^Offline – last updated/);
    network.goOnline();
    tell(true);
    await waitFor(() =>
      expect([screen.queryAllByText(/^Offline/).length, network.isLive()]).toEqual([0, true]),
    );

    setAppState('background');
    network.silenceSocket();
    await book(members[1], on(courts[0], 12, 13, TODAY));
    network.silenceSocket(false);
    setAppState('active');
    await button('Court 1, 12:00–13:00, Booked by Ben');
  });
});

describe('a link', () => {
  const linking = require('expo-linking');
  const listen = jest.spyOn(linking, 'addEventListener');
  const follow = (url: string) => (listen.mock.lastCall[1] as any)({ url });

  test('to another club’s session opens it, but never at the cost of an open form', async () => {
    const { admin } = await server.foundClub([], { name: 'A first club' });
    const away = await server.foundClub(['Ben'], { name: 'B second club', courts: 1 });
    await server.addMember(away, admin);
    const { id } = await openSession(away.members[0], on(away.courts[0], 10));
    const link = `https://club.example.org/booking/${id}?clubId=${away.club.id}`;
    const app = await openApp(admin, '/admin/club');

    fireEvent.changeText(await screen.findByDisplayValue('A first club'), 'Half a name');
    await screen.findByDisplayValue('Half a name');
    follow(link);
    await screen.findByText(/Save or discard your changes first/);
    await waitFor(() => expect(app.getPathname()).toBe('/admin/club'));

    fireEvent.changeText(await screen.findByDisplayValue('Half a name'), 'A first club');
    await screen.findByDisplayValue('A first club');
    follow(link);
    await button(/^Join/);
    expect(app.getPathname()).toBe(`/booking/${id}`);
  });

  if (Platform.OS === 'android') {
    test('that started the app leaves Back a way to Home', async () => {
      const listeners = jest.spyOn(BackHandler, 'addEventListener');
      const app = await openApp((await server.foundClub()).admin, '/inbox');
      await button('Back');
      expect(router.canGoBack()).toBe(false);

      expect(listeners.mock.calls.some(([, onBack]) => (onBack as any)())).toBe(true);
      await waitFor(() => expect(app.getPathname()).toBe('/'));
    });
  }
});

test('the screen where a sign-in ended is not opened for the next user of the phone', async () => {
  const { members } = await server.foundClub(['Ana', 'Ben']);
  const [ana, ben] = members;
  const app = await openApp(ana, '/delete-account');
  await ana.must('POST', '/auth/logout');

  fireEvent.changeText(await screen.findByLabelText('E-mail'), ben.email);
  await screen.findByDisplayValue(ben.email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await screen.findByDisplayValue(PASSWORD);
  await press('Sign in');
  await screen.findByText('Hi, Ben');
  expect(app.getPathname()).toBe('/');
});

test('the share sheet gets a session’s link, and the member’s data as a file', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { admin, courts } = await server.foundClub([], { courts: 1 });
  const { id } = await openSession(admin, on(courts[0], 10));
  await openApp(admin, `/booking/${id}`);
  await press(/^Share/);
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(`${server.origin}/booking/${id}`),
    }),
  );

  router.push('/settings/data');
  await press(/^Download/);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: 'application/json' }),
  );
  expect(mockFiles.get(jest.mocked(shareAsync).mock.lastCall[0])).toContain(admin.email);
});

test('preferences saved without a theme open dark, and a choice reaches the platform', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await usePreferences.persist
    .getOptions()
    .storage.setItem('preferences', { state: { language: 'en', accent: 'tide' } as any, version: 0 });
  await usePreferences.persist.rehydrate();
  await openApp((await server.foundClub()).admin, '/settings');
  const ink = () => StyleSheet.flatten(screen.getByText('Notifications').props.style).color;
  expect(await screen.findByRole('radio', { name: /Tide/ })).toBeChecked();
  expect(ink()).toBe(palettes.dark.text);

  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));
  await waitFor(() =>
    expect([ink(), setColorScheme.mock.lastCall]).toEqual([palettes.light.text, ['light']]),
  );
  fireEvent.press(screen.getByRole('radio', { name: 'System' }));
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('unspecified'));
});

test('a second tap on one spot, and a tap on a row that a live event has just moved, do nothing', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
  const [ana, ben] = members;
  const sessions = [];
  for (const [day, hour] of [
    ['02', 10],
    ['02', 12],
    ['03', 14],
    ['03', 16],
  ] as const)
    sessions.push(await openSession(ben, on(courts[0], hour, hour + 1, `2027-03-${day}`)));
  await openApp(ana, '/sessions');
  const rows = () => screen.queryAllByLabelText(/^Join: /);
  const hasRows = (count) => waitFor(() => expect(rows().length).toBe(count));
  await hasRows(4);

  // Nothing is laid out here, so each Join button is given a line of its own.
  const lastSeenWith = {};
  jest.spyOn(View.prototype as any, 'measureInWindow').mockImplementation(function (this: any, done: any) {
    if (!/^Join: /.test(this.props.accessibilityLabel)) return;
    const labels = rows().map(({ props }) => props.accessibilityLabel);
    done(0, 100 * labels.indexOf(this.props.accessibilityLabel), 100, 44);
    lastSeenWith[labels.length] = performance.now();
  });
  function tapFirstRowAt(time: number) {
    const [root] = screen.UNSAFE_root.findAll(({ props }) => props.onStartShouldSetResponderCapture);
    const [row] = rows();
    const { now } = performance;
    performance.now = () => time;
    const isTaken = root.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 50, pageY: 20 } });
    if (!isTaken) fireEvent.press(row);
    performance.now = now;
  }

  await ben.must('DELETE', `/bookings/${sessions[0].id}`);
  await hasRows(3);
  tapFirstRowAt(lastSeenWith[4] + 300);
  await ben.must('DELETE', `/bookings/${sessions[3].id}`);
  await hasRows(2);
  const joins = () => network.requests.filter((request) => request.endsWith('/join'));
  expect(joins()).toEqual([]);

  const settled = performance.now() + SETTLE_MS;
  tapFirstRowAt(settled);
  tapFirstRowAt(settled + 120);
  await hasRows(1);
  expect(joins()).toEqual([`POST /bookings/${sessions[1].id}/join`]);
});
