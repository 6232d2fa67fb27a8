import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SHARED_FILES_FOLDER } from '@/lib/device/cachedFiles';
import { tokenStorage } from '@/lib/device/tokenStorage';

import { book, on } from '../../support/courtClub';
import { playMatch } from '../../support/matches';
import { fireEvent, localPush, openApp, screen, server, waitFor } from '../support';

const press = async (name: string) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function deleteAccount() {
  fireEvent(await screen.findByLabelText('I understand that this cannot be undone'), 'valueChange', true);
  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText('Your account has been deleted');
}

test('acceptance 12: deletion cancels the booking, keeps the match and leaves nothing on the phone', async () => {
  const { club, members, courts } = await server.foundClub(['Ana', 'Bruno'], { courts: 1 });
  const [ana, bruno] = members;
  await book(ana, on(courts[0], 18));
  const match = await playMatch([ana, bruno]);
  const app = await openApp(ana, '/delete-account');
  await screen.findByText('Court 1 · Tomorrow, 18:00–19:00');
  await screen.findByText('1 match');
  expect(screen.queryByText('Remove my posts')).toBeNull();
  await waitFor(async () => expect(await stored()).toContain(ana.email));
  await waitFor(() => expect(localPush.scheduled).toHaveLength(1));
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  const download = new File(Paths.cache, SHARED_FILES_FOLDER, 'my-data.json');
  await press('Download my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(download.uri, expect.anything()));
  expect(await download.text()).toContain(ana.email);

  await deleteAccount();

  screen.getByText('1 booking is cancelled, and its court is free again.');
  screen.getByText('1 match stays, under “Former member”.');
  expect(download.exists).toBe(false);
  await waitFor(() => expect(app.getPathnameWithParams()).toBe('/sign-in'));
  expect(await stored()).not.toMatch(new RegExp([ana.id, ana.email, club.id].join('|')));
  expect([await tokenStorage.read(), localPush.scheduled]).toEqual([null, []]);
  expect((await bruno.send('POST', '/bookings', on(courts[0], 18))).status).toBeLessThan(300);
  expect(JSON.stringify(await bruno.must('GET', `/matches/${match.id}`))).toContain('Former member');
});

test('someone without a club deletes their account', async () => {
  const visitor = await server.signUp('Vera');
  await openApp(visitor, '/delete-account');
  await deleteAccount();
  expect((await visitor.send('GET', '/me')).status).toBe(401);
});

test('the last admin hands over to the proposed member and leaves', async () => {
  const { admin, members } = await server.foundClub(['Ana']);
  const app = await openApp(admin, '/leave-club');
  await press('Leave this club');
  await screen.findByText(/^Ana becomes admin of/);
  await press('Leave');
  await screen.findByText(/^You have left/);
  await waitFor(() => expect(app.getPathname()).toBe('/clubs'));
  expect((await members[0].must('GET', '/me')).memberships).toMatchObject([{ role: 'admin' }]);
});

test('the only member closes the club', async () => {
  const { admin } = await server.foundClub();
  const app = await openApp(admin, '/leave-club');
  await press('Close this club');
  await press('Close for good');
  await waitFor(() => expect(app.getPathname()).toBe('/clubs'));
  expect((await admin.must('GET', '/me')).memberships).toEqual([]);
});
