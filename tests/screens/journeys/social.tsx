import { printAsync } from 'expo-print';
import { Share } from 'react-native';

import { berlinTime, book, on, openSession } from '../../support/courtClub';
import { inviteTo, statusOf } from '../../support/social';
import { fireEvent, openApp, screen, server, waitFor } from '../support';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const pressLast = async (name: string) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test('a profile connects, reports, blocks and unblocks', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Ben']);
  const [ana, ben] = members;
  await openApp(ana, `/member/${ben.id}`);

  await press('Connect with Ben');
  await screen.findByRole('button', { name: 'Withdraw the request to Ben' });
  await ben.must('POST', '/connections', { userId: ana.id });
  await screen.findByText('Connected');

  await press('More actions');
  await press('Report to the admins');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Rude at the net');
  await press('Send report');
  await screen.findByText('Report sent to the admins');
  expect((await admin.must('GET', '/reports')).items).toMatchObject([{ reason: 'Rude at the net' }]);

  await press('More actions');
  await press('Block member');
  await screen.findByText('Block Ben?');
  await pressLast('Block member');
  await screen.findByText('You blocked this member.');
  expect(screen.queryByText('Invite to match')).toBeNull();

  await press('Unblock Ben');
  await press('Invite to match');
  await press('Send invitation');
  await screen.findByText('No answer yet');
  expect((await ben.must('GET', '/invitations')).items).toMatchObject([{ kind: 'match', status: 'pending' }]);
});

test('Home warns of a clash and answers an invitation in one tap', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 2 });
  const [ana, ben] = members;
  await book(ben, on(courts[1], 10, 12));
  const invitation = await inviteTo(await openSession(ana, on(courts[0], 11)), ana, ben);
  await openApp(ben, '/');

  await screen.findByText('Clashes with your schedule: 10:00–12:00');
  await press('Accept the invitation from Ana');

  await waitFor(() => expect(screen.queryByText('Invited you')).toBeNull());
  expect(await statusOf(ana, invitation)).toBe('accepted');
});

test('a declined match takes another player, and a proposed time is checked against the courts', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo'], { courts: 1 });
  const [ana, ben, cleo] = members;
  await book(cleo, on(courts[0], 18, 20));
  await openApp(ana, '/invite');

  await press('Add Ben to the invitation');
  await screen.findByText(/^No court can be booked from then/);
  await press('20:00');
  await screen.findByText(/^1 court is free then/);
  fireEvent.press(screen.getByRole('radio', { name: 'Singles' }));
  await press('Send invitation');
  await screen.findByText('No answer yet');
  const [first] = (await ben.must('GET', '/invitations')).items;
  await ben.must('POST', `/invitations/${first.id}/decline`);
  await screen.findByText('Declined');

  await press('Invite players');
  await press('Add Cleo to the invitation');
  await press('Send invitation');
  await screen.findByText('No answer yet');
  expect((await cleo.must('GET', '/invitations')).items).toMatchObject([
    { start: berlinTime(20), format: 'singles' },
  ]);
});

test('notifications are read once seen, and stand out while the inbox is open', async () => {
  const [ana] = (await server.foundClub(['Ana'])).members;
  const unread = async () => (await ana.must('GET', '/notifications/unread')).count;
  await openApp(ana, '/');

  await press('Notifications, 1 unread');
  await screen.findByLabelText('Unread');
  await waitFor(async () => expect(await unread()).toBe(0));
  expect(screen.getByLabelText('Unread')).toBeTruthy();
  await press('Back');

  await screen.findByRole('button', { name: 'Notifications' });
});

test('a club link goes to the share sheet and the printer, and stops working once it is revoked', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const [ana] = (await server.foundClub(['Ana'], { name: 'Playa Sur' })).members;
  await openApp(ana, '/invite-link');

  await press('Make a link');
  await press('Share');
  const [{ token }] = (await ana.must('GET', '/invite-links')).items;
  expect(share).toHaveBeenCalledWith({
    message: `Come and play beach volleyball with me at Playa Sur ${server.origin}/join/${token}`,
  });

  await press('Print a poster');
  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringMatching(`Playa Sur[^]*/join/${token}`) });

  await press('Revoke the link made by Ana');
  await pressLast('Revoke');
  await screen.findByText('Bring a friend');
  expect((await ana.must('GET', `/join/${token}`)).state).toBe('revoked');
});
