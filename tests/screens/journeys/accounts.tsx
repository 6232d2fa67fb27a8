import { en } from '@/lib/i18n/en';

import { PASSWORD } from '../../support/client';
import { fireEvent, network, openApp, screen, server, waitFor } from '../support';

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

test('sign-in shows problems in the chosen language, keeps the form and then opens the deep link', async () => {
  const {
    members: [ana],
  } = await server.foundClub(['Ana']);
  const app = await openApp(null, '/settings/notifications');

  await press('Español', 'radio');
  await type('Correo electrónico', ana.email.toUpperCase());
  await press('Iniciar sesión');
  await screen.findByText('Rellena este campo');
  await type('Contraseña', 'not my password');
  await press('Iniciar sesión');
  await screen.findByText('Correo o contraseña incorrectos');

  await type('Contraseña', PASSWORD);
  await press('Iniciar sesión');
  await waitFor(() => expect(app.getPathname()).toBe('/settings/notifications'));
});

const lastCode = async () => (await server.mails()).at(-1).text.match(/\b\d{6}\b/)[0];

test('a forgotten password is replaced after a code, with fields that the phone can fill in', async () => {
  const vera = await server.signUp('Vera');
  const app = await openApp(null);
  const autofill = async (label: string) => (await screen.findByLabelText(label)).props.autoComplete;
  expect([await autofill('E-mail'), await autofill('Password')]).toEqual(['email', 'current-password']);

  await type('E-mail', ` ${vera.email.toUpperCase()} `);
  await press('Forgot your password?');
  await press('Send the code');
  expect(await autofill('Code')).toBe('one-time-code');
  await type('Code', `${(await lastCode()).replace(/^.../, '$&\u00a0')}\n`);
  expect(await autofill('New password')).toBe('new-password');
  await type('New password', 'a new password');
  network.loseNextReply();
  await press('Save');

  await waitFor(() => expect(app.getPathname()).toBe('/clubs'));
  await vera.must('POST', '/auth/login', { email: vera.email, password: 'a new password' });
});

test('a club link pasted into the search opens, and one approved in advance leads to Home', async () => {
  const { admin } = await server.foundClub();
  const { token } = await admin.must('POST', '/invite-links', { approves: true });
  const app = await openApp(await server.signUp('Vera'));

  const message = `Come and play with us at Costa Dorada Beach Club! https://club.example/join/${token.toUpperCase()}.`;
  const search = await screen.findByLabelText('Club name or invite link');
  fireEvent.changeText(search, message.slice(0, search.props.maxLength));
  await press('Join the club');

  await screen.findByText(/^Welcome to/);
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('a visitor finds a club without its accents, withdraws, asks again and hears of the rejection', async () => {
  const admin = await server.signUp('Admin');
  await admin.must('POST', '/clubs', { name: 'Beach Köln', timeZone: 'Europe/Berlin' });
  await (
    await server.signUp('Other')
  ).must('POST', '/clubs', { name: 'Playa Sur', timeZone: 'Europe/Madrid' });
  const bruno = await server.signUp('Bruno');
  const app = await openApp(bruno, '/ranking');

  await screen.findByText('Playa Sur');
  await type('Club name or invite link', 'koln');
  await waitFor(() => expect(screen.queryByText('Playa Sur')).toBeNull());
  await press('Ask to join: Beach Köln');
  await press('Withdraw request');
  await press('Withdraw');
  await waitFor(() => expect(app.getPathname()).toBe('/clubs'));

  await press('Ask to join: Beach Köln');
  await screen.findByText(/The admins of Beach Köln have your request/);
  await admin.must('PATCH', `/members/${bruno.id}`, { status: 'rejected' });
  await screen.findByText(/Beach Köln did not accept your request/);
});

test('a member of two clubs switches from Home', async () => {
  const {
    club,
    members: [ana],
  } = await server.foundClub(['Ana']);
  const second = await ana.must('POST', '/clubs', { name: 'Zandvoort Smash', timeZone: 'Europe/Amsterdam' });
  await openApp(ana);

  for (const { name } of [second, club]) {
    fireEvent.press(await screen.findByLabelText(/Switch or join a club/));
    await screen.findByText('Your clubs');
    fireEvent.press(screen.getAllByText(name)[0]);
    await screen.findByLabelText(`${name}: Switch or join a club`);
  }
});

test('a member whom an admin removes is told why the club has gone', async () => {
  const { club, admin, members } = await server.foundClub(['Ana']);
  const app = await openApp(members[0]);
  await screen.findByText('Hi, Ana');

  await admin.must('PATCH', `/members/${members[0].id}`, { status: 'left' });

  await screen.findByText(`You are no longer a member of ${club.name}`);
  await waitFor(() => expect(app.getPathname()).toBe('/clubs'));
});

test('Settings confirms the address with a code and changes the password', async () => {
  const vera = await server.signUp('Vera');
  await openApp(vera, '/settings');

  await press(/^Confirm your e-mail/);
  await press('Send the code');
  await screen.findByLabelText('Code');
  await type('Code', await lastCode());
  await press(/^Change password/);
  await type('Current password', 'not my password');
  await type('New password', 'a new password');
  await press('Save');
  await screen.findByText('That is not your current password');
  await type('Current password', PASSWORD);
  await press('Save');
  await screen.findByText('Password saved');

  const { user } = await vera.must('POST', '/auth/login', { email: vera.email, password: 'a new password' });
  expect(user.emailProven).toBe(true);
});

test('a toggle is saved, and flips back when it cannot be', async () => {
  const {
    members: [ana],
  } = await server.foundClub(['Ana']);
  await openApp(ana, '/settings/notifications');
  // The testing library knows only iOS's switch, so both are found by label and read by their props.
  const toggle = (name: string) => screen.findByLabelText(name);
  const isOn = ({ props }) => props.value ?? props.on;

  fireEvent(await toggle('Matches'), 'valueChange', false);
  await waitFor(async () =>
    expect((await ana.must('GET', '/me')).user.notificationPrefs).toMatchObject({
      matches: false,
      events: true,
    }),
  );

  network.goOffline();
  fireEvent(await toggle('Events'), 'valueChange', false);
  await screen.findByText(en.errors.outcome_unknown);
  await waitFor(async () => expect(isOn(await toggle('Events'))).toBe(true));
});

test('an admin promotes and removes members, and steps down only once there is another admin', async () => {
  const {
    admin,
    members: [ana],
  } = await server.foundClub(['Ana', 'Bruno']);
  const app = await openApp(admin, '/admin/members');
  async function change(name: string, action: string) {
    await press(new RegExp(`^${name}`));
    await press(action);
    await screen.findByRole('button', { name: 'Cancel' });
    await press(action);
  }

  await change(admin.displayName, 'Take away admin role');
  await screen.findByText(/A club needs an admin/);
  await press('Cancel');
  await press('Close');

  await change('Bruno', 'Remove from club');
  await waitFor(() => expect(screen.queryByText('Bruno')).toBeNull());
  await change('Ana', 'Make admin');
  await screen.findByText('Ana is now an admin');
  await change(admin.displayName, 'Take away admin role');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  const { items } = await ana.must('GET', '/members');
  expect(Object.fromEntries(items.map(({ user, role }) => [user.displayName, role]))).toEqual({
    Ana: 'admin',
    [admin.displayName]: 'member',
  });
});
