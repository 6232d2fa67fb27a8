// What a phone needs and a browser would forgive.
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { tokenStorage } from '@/lib/device/tokenStorage';
import { en } from '@/lib/i18n/en';
import { usePreferences } from '@/store/usePreferences';

import { PASSWORD } from '../../support/client';
import { fireEvent, openApp, screen, server, waitFor } from '../support';

const press = async (name: string | RegExp) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const type = async (label: string, text: string) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await screen.findByDisplayValue(text);
};

test('a keychain that fails at sign-in is shown on the form, and read out', async () => {
  const vera = await server.signUp('Vera');
  await openApp(null);
  jest.spyOn(tokenStorage, 'write').mockRejectedValueOnce(new Error('Keychain locked'));

  await type('E-mail', vera.email);
  await type('Password', PASSWORD);
  await press('Sign in');

  await screen.findByText('Something went wrong. Try again');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Something went wrong. Try again',
    ),
  );
});

test('a result that lacks players is read out as such', async () => {
  await openApp((await server.foundClub()).admin, '/match/new');
  await press('Save result');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(en.matches.record.missingPlayers),
  );
});

test('a switch has a label that a phone knows', async () => {
  await openApp((await server.foundClub()).admin, '/settings/notifications');
  expect((await screen.findByLabelText('Bookings')).props.accessibilityLabel).toBe('Bookings');
});

test('a calendar’s day outlives a render, and so keeps a screen reader’s focus', async () => {
  await openApp((await server.foundClub()).admin, '/schedule');
  fireEvent.press(await screen.findByText('Calendar'));
  const day = await screen.findByLabelText('Mon 15 Mar');

  usePreferences.setState({ language: 'es' });
  expect((await screen.findByLabelText(/^lun 15 mar/)) === day).toBe(true);
});

if (Platform.OS === 'ios') {
  test('a dialog over a sheet shares its one modal, which does not animate', async () => {
    await openApp((await server.foundClub()).admin, '/admin/courts?add=1');
    await type('Surface (optional)', 'Sand');
    await press('Close');
    await screen.findByRole('button', { name: 'Discard' });

    expect(screen.UNSAFE_getAllByType(Modal).map(({ props }) => props.animationType)).toEqual([undefined]);
    await press('Discard');
    await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0));
  });
}

test('a form keeps its focused input clear of the keyboard and of its footer', async () => {
  await openApp((await server.foundClub()).admin, '/admin/club');
  await screen.findByLabelText('Rules');
  const footer = screen.UNSAFE_root.find(({ props }) => props.offset?.opened === 0);
  fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 72 } } });
  await waitFor(() => expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBe(104));
});
